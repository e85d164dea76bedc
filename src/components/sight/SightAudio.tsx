import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Sight } from '@ambavi/contract';

import { PackControl } from '@/components/downloads/PackControl';
import { Banner } from '@/design-system';
import { findOwnedTour, getAudioAvailability } from '@/domain/access';
import type { PackRef } from '@/domain/packs';
import { useOwnedProducts, useSightAccess } from '@/hooks/useAccess';
import { useAppStore } from '@/hooks/useAppStore';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useIsDownloaded } from '@/hooks/useMediaUri';
import { useTranslator } from '@/hooks/useTranslator';

import { SightPlayer } from './SightPlayer';

const NOTICE_ICONS = {
  textOnly: 'file-text',
  missingLanguage: 'volume-x',
  needsPurchase: 'lock',
} as const;

/** Offers the pack that holds the sight's audio; a download waits for the connection. */
function DownloadOffer({ sight }: { sight: Sight }): ReactElement {
  const { t, lang } = useTranslator();
  const tour = findOwnedTour(sight.id, useCatalogue(), useOwnedProducts());
  const packRef: PackRef = tour
    ? { packType: 'tour', ownerId: tour.id, lang }
    : { packType: 'guide', ownerId: sight.destinationId, lang };
  return (
    <View className="gap-3">
      <Banner icon="wifi-off" message={t('sight.needsDownload')} />
      <PackControl packRef={packRef} />
    </View>
  );
}

/** The full player, or the reason why there is none. */
export function SightAudio({
  sight,
  isLoaded,
}: {
  sight: Sight;
  isLoaded: boolean;
}): ReactElement | null {
  const { t, lang } = useTranslator();
  const availability = getAudioAvailability(sight, lang, useSightAccess(sight.id));
  const track = sight.audio[lang];
  const isDownloaded = useIsDownloaded(track?.url);
  const isConnected = useAppStore('connection', (state) => state.connectionType !== 'none');
  if (availability !== 'available') {
    return (
      <Banner tone="info" icon={NOTICE_ICONS[availability]} message={t(`sight.${availability}`)} />
    );
  }
  if (!isDownloaded && !isConnected && !isLoaded) return <DownloadOffer sight={sight} />;
  return track ? <SightPlayer sightId={sight.id} track={track} isLoaded={isLoaded} /> : null;
}
