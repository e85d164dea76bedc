import type { AudioTrack, Language, Sight } from '@ambavi/contract';

import { findOwnedTour, getSightAccess } from '@/domain/access';
import { localizeText } from '@/domain/language';
import type { LockScreenInfo } from '@/services/audio';

import type { ControllerContext } from '../context';
import { getMediaUri } from '../mediaUri';
import type { PurchaseController } from '../purchaseController';

export interface PlayableTrack extends AudioTrack {
  sight: Sight;
  lang: Language;
}

/** Returns the sight's track in `lang`, unless it has none or the user may not hear it. */
export function findPlayableTrack(
  { stores }: ControllerContext,
  sightId: string,
  lang: Language,
): PlayableTrack | undefined {
  const { catalogue } = stores.catalogue.getState();
  const sight = catalogue.sights.get(sightId);
  const track = sight?.audio[lang];
  const access = getSightAccess(sightId, catalogue, stores.entitlements.getState().byProductId);
  return sight && track && access === 'full' ? { ...track, sight, lang } : undefined;
}

/** Resolves to the track's URL on the server, with a new access token where the track is paid. */
export async function requestStreamUri(
  { stores, api }: ControllerContext,
  purchases: PurchaseController,
  track: PlayableTrack,
): Promise<string> {
  const { catalogue } = stores.catalogue.getState();
  const ownedTour = findOwnedTour(
    track.sight.id,
    catalogue,
    stores.entitlements.getState().byProductId,
  );
  const accessToken = ownedTour && (await purchases.requestAccessToken(ownedTour.productId));
  return api.resolveUrl(track.url, accessToken);
}

export function getLockScreenInfo(
  context: ControllerContext,
  record: Pick<Sight, 'name' | 'images' | 'destinationId'>,
): LockScreenInfo {
  const { lang } = context.stores.settings.getState();
  const { catalogue } = context.stores.catalogue.getState();
  const destination = catalogue.destinations.get(record.destinationId);
  const [image] = record.images;
  return {
    title: localizeText(record.name, lang),
    subtitle: destination ? localizeText(destination.name, lang) : '',
    artworkUri: image ? getMediaUri(context, image.url) : '',
  };
}
