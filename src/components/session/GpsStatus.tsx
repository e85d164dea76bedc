import { type ReactElement, useEffect, useState } from 'react';

import { AppText } from '@/design-system';
import {
  canReadPosition,
  isFixAccurate,
  type LocationFix,
  MAX_FIX_AGE_MS,
} from '@/domain/location';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';

/** Returns the newest fix until it is too old to trigger a stop. */
function useFreshFix(): LocationFix | null {
  const fix = useAppStore('location', (state) => state.fix);
  const [expiredFix, setExpiredFix] = useState<LocationFix | null>(null);
  useEffect(() => {
    if (!fix) return;
    const remainingMs = fix.timestampMs + MAX_FIX_AGE_MS - Date.now();
    const timeout = setTimeout(() => setExpiredFix(fix), Math.max(0, remainingMs));
    return () => clearTimeout(timeout);
  }, [fix]);
  return fix === expiredFix ? null : fix;
}

export function GpsStatus(): ReactElement {
  const { t, formatDistance } = useTranslator();
  const hasAccess = useAppStore('location', ({ access }) => canReadPosition(access));
  const fix = useFreshFix();
  if (fix && isFixAccurate(fix)) {
    const accuracy = formatDistance(fix.accuracyM ?? 0);
    return <AppText variant="caption">{t('session.gpsAccuracy', { accuracy })}</AppText>;
  }
  const searchingKey = fix ? 'session.gpsWeak' : 'session.gpsSearching';
  return (
    <AppText variant="caption" color="warning">
      {t(hasAccess ? searchingKey : 'session.gpsOff')}
    </AppText>
  );
}
