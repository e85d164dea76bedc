import {
  type Coordinate,
  getDistanceM,
  type Language,
  type LocalizedText,
  type Sight,
  type Tip,
  TIP_CATEGORIES,
} from '@ambavi/contract';

import type { Catalogue } from './catalogue';
import { localizeText } from './language';

// prettier-ignore
export const SIGHT_GROUPS = ['worship', 'heritage', 'arts', 'streets', 'outdoors', 'tastes'] as const;
type SightGroup = (typeof SIGHT_GROUPS)[number];

// prettier-ignore
const GROUP_BY_SIGHT_TYPE: Record<Sight['sightType'], SightGroup> = {
  church: 'worship', monastery: 'worship', mosque: 'worship', synagogue: 'worship',
  fortress: 'heritage', tower: 'heritage', palace: 'heritage', archaeology: 'heritage',
  museum: 'arts', gallery: 'arts', theatre: 'arts', monument: 'arts', artwork: 'arts',
  architecture: 'streets', square: 'streets', street: 'streets', bridge: 'streets', bath: 'streets',
  cableway: 'outdoors', park: 'outdoors', viewpoint: 'outdoors', nature: 'outdoors',
  market: 'tastes', winery: 'tastes',
};

export interface SightFilter {
  group: SightGroup | 'all';
  isFreeOnly: boolean;
  isAudioOnly: boolean;
}

export const NO_SIGHT_FILTER: SightFilter = { group: 'all', isFreeOnly: false, isAudioOnly: false };

export function getSightGroup(sight: Sight): SightGroup {
  return GROUP_BY_SIGHT_TYPE[sight.sightType];
}

export function isSightFree(sight: Sight, catalogue: Catalogue): boolean {
  return !catalogue.toursBySightId.has(sight.id);
}

export function matchesSightFilter(
  sight: Sight,
  filter: SightFilter,
  { catalogue, lang }: { catalogue: Catalogue; lang: Language },
): boolean {
  return (
    (filter.group === 'all' || getSightGroup(sight) === filter.group) &&
    (!filter.isFreeOnly || isSightFree(sight, catalogue)) &&
    (!filter.isAudioOnly || sight.audio[lang] !== undefined)
  );
}

interface GuideItem<Entry> {
  record: Entry;
  /** `null` when the position is unknown. */
  distanceM: number | null;
}

/** Sorts nearest first when `position` is known, and by the name in `lang` otherwise. */
export function sortByDistanceOrName<Entry extends Coordinate & { name: LocalizedText }>(
  records: Entry[],
  position: Coordinate | null,
  lang: Language,
): GuideItem<Entry>[] {
  const collator = new Intl.Collator(lang);
  return records
    .map((record) => ({ record, distanceM: position && getDistanceM(position, record) }))
    .sort(
      (first, second) =>
        (first.distanceM ?? 0) - (second.distanceM ?? 0) ||
        collator.compare(
          localizeText(first.record.name, lang),
          localizeText(second.record.name, lang),
        ),
    );
}

/** Returns the tips of a destination, or the country-wide ones for `null`, in category order. */
export function listTips(catalogue: Catalogue, destinationId: string | null): Tip[] {
  return [...catalogue.tips.values()]
    .filter((tip) => tip.destinationId === destinationId)
    .sort(
      (first, second) =>
        TIP_CATEGORIES.indexOf(first.category) - TIP_CATEGORIES.indexOf(second.category) ||
        first.id.localeCompare(second.id),
    );
}
