import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPackOwner } from '@/components/downloads/packDescription';
import { AppText, Button } from '@/design-system';
import { findPackSummary, getPackKey } from '@/domain/packs';
import type { Trip } from '@/domain/trips/trip';
import { findMissingPacks } from '@/domain/trips/tripPacks';
import { useOwnedProducts } from '@/hooks/useAccess';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

export function MissingPacks({ trip }: { trip: Trip }): ReactElement | null {
  const { downloads } = useApp().controllers;
  const catalogue = useCatalogue();
  const translator = useTranslator();
  const { t, lang, formatSize } = translator;
  const transfersByKey = useAppStore('packTransfers', (transfers) => transfers.byKey);
  const missingRefs = findMissingPacks(trip, {
    catalogue,
    lang,
    ownedProducts: useOwnedProducts(),
    installedByKey: useAppStore('packs', (packs) => packs.installedByKey),
  });
  if (missingRefs.length === 0) return null;

  const unqueuedRefs = missingRefs.filter(
    (ref) => transfersByKey[getPackKey(ref)]?.state !== 'queued',
  );
  const sizeBytes = unqueuedRefs.reduce(
    (sum, ref) => sum + (findPackSummary(catalogue, ref)?.sizeBytes ?? 0),
    0,
  );
  const isEveryPackQueued = unqueuedRefs.length === 0;

  return (
    <View className="mt-4 gap-3 border-t border-border pt-4">
      <View accessible className="gap-0.5">
        <AppText variant="row" aria-live="polite">
          {t(isEveryPackQueued ? 'trips.pendingPacks' : 'trips.missingPacks')}
        </AppText>
        {(isEveryPackQueued ? missingRefs : unqueuedRefs).map((ref) => (
          <AppText key={getPackKey(ref)} variant="caption">
            {getPackOwner(catalogue, ref, translator).name}
          </AppText>
        ))}
      </View>
      {isEveryPackQueued ? (
        <Button label={t('trips.viewDownloads')} onPress={() => router.dismissTo('/downloads')} />
      ) : (
        <Button
          icon="download"
          label={joinParts(t('downloads.download'), formatSize(sizeBytes))}
          onPress={() => unqueuedRefs.forEach((ref) => downloads.start(ref))}
        />
      )}
    </View>
  );
}
