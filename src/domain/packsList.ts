import type { Language } from '@ambavi/contract';

import { isTourOwned } from './access';
import type { Catalogue } from './catalogue';
import { getPackKey, type InstalledPack, type PackRef } from './packs';
import type { PackTransfer } from './packsStatus';

export interface PackGroups {
  inProgress: PackRef[];
  ready: PackRef[];
  /** Owned tours that have no pack in the current language. */
  available: PackRef[];
}

interface PackSources {
  catalogue: Catalogue;
  ownedProducts: Record<string, unknown>;
  installedByKey: Record<string, InstalledPack>;
  transfersByKey: Record<string, PackTransfer>;
  lang: Language;
}

/** Each pack is in one group: an installed pack is `inProgress` while it is being updated. */
export function groupPacks(sources: PackSources): PackGroups {
  const { catalogue, ownedProducts, installedByKey, transfersByKey, lang } = sources;
  const hasNoTransfer = (ref: PackRef): boolean => !(getPackKey(ref) in transfersByKey);
  return {
    inProgress: Object.values(transfersByKey).map((transfer) => transfer.ref),
    ready: Object.values(installedByKey)
      .sort((first, second) => second.sequenceNumber - first.sequenceNumber)
      .map((pack) => pack.ref)
      .filter(hasNoTransfer),
    available: [...catalogue.tours.values()]
      .filter((tour) => isTourOwned(tour, ownedProducts))
      .map((tour): PackRef => ({ packType: 'tour', ownerId: tour.id, lang }))
      .filter((ref) => hasNoTransfer(ref) && !(getPackKey(ref) in installedByKey)),
  };
}
