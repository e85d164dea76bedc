import type {
  Destination,
  Language,
  PackFile,
  PackType,
  Place,
  Sight,
  Tip,
  Tour,
} from '@ambavi/contract';

export type DraftDestination = Omit<Destination, 'guides' | 'updatedAt'>;
export type DraftTour = Omit<Tour, 'packs' | 'version' | 'packSizeBytes' | 'isWithdrawn'>;

export interface PackKey {
  packType: PackType;
  ownerId: string;
  lang: Language;
}

export interface DraftPack extends PackKey {
  tileRegionId: string;
  files: PackFile[];
}

/** The whole catalogue as it should be, without the fields that publishing assigns. */
export interface PublicationDraft {
  destinations: DraftDestination[];
  /** A published tour that is absent here is withdrawn. */
  tours: DraftTour[];
  sights: Sight[];
  places: Place[];
  tips: Tip[];
  /**
   * A pack that is absent here is not offered, unless its tour is withdrawn. A guide pack holds no
   * audio of a sight in any tour; `findPaidSightIds` includes the withdrawn ones.
   */
  packs: DraftPack[];
}

export function formatPackKey({ packType, ownerId, lang }: PackKey): string {
  return `${packType}/${ownerId}/${lang}`;
}
