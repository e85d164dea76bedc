import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPackOwner } from '@/components/downloads/packDescription';
import { AppText, Button } from '@/design-system';
import { findPackSummary, getPackKey, type PackRef } from '@/domain/packs';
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

  const formatNames = (refs: PackRef[]): string =>
    refs.map((ref) => getPackOwner(catalogue, ref, translator).name).join('; ');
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
      <AppText variant="caption" color="body" aria-live="polite">
        {isEveryPackQueued
          ? t('trips.pendingPacks', { names: formatNames(missingRefs) })
          : t('trips.missingPacks', { names: formatNames(unqueuedRefs) })}
      </AppText>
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
