import { useEffect } from 'react';

import { showToast } from '@/design-system';

import { useApp } from './useApp';
import { useTranslator } from './useTranslator';

export function usePlaybackFailureToast(): void {
  const { stores } = useApp();
  const { t, localize } = useTranslator();
  useEffect(
    () =>
      stores.player.subscribe(({ failure }, previous) => {
        if (!failure || failure === previous.failure) return;
        const sight = stores.catalogue.getState().catalogue.sights.get(failure.sightId);
        const name = sight ? localize(sight.name) : '';
        showToast(t(`player.${failure.cause}`, { name }), { tone: 'error' });
      }),
    [stores, t, localize],
  );
}
