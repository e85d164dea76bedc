import { router } from 'expo-router';

import type { Coordinate, LocalizedText, Place, Sight } from '@ambavi/contract';

import type { IconName } from '@/design-system';

export const PLACE_ICONS: Record<Place['category'], IconName> = {
  restaurant: 'coffee',
  bar: 'moon',
  shop: 'shopping-bag',
  event: 'calendar',
};

/** `stop`, `current` and `reached` are numbered; `sight` and `place` are not. */
export type PinStyle = 'stop' | 'current' | 'reached' | 'sight' | 'place';

export interface Pin extends Coordinate {
  key: string;
  name: LocalizedText;
  pinStyle: PinStyle;
  number?: number;
  icon?: IconName;
  onPress?: () => void;
}

export function createSightPin(sight: Sight): Pin {
  const { id, name, lat, lng } = sight;
  return {
    key: `sight:${id}`,
    name,
    lat,
    lng,
    pinStyle: 'sight',
    icon: 'star',
    onPress: () => router.push(`/sights/${id}`),
  };
}

export function createStopPin(sight: Sight, index: number, pinStyle: PinStyle = 'stop'): Pin {
  return { ...createSightPin(sight), pinStyle, number: index + 1, icon: undefined };
}

export function createPlacePin(place: Place): Pin {
  const { id, name, lat, lng } = place;
  return {
    key: `place:${id}`,
    name,
    lat,
    lng,
    pinStyle: 'place',
    icon: PLACE_ICONS[place.category],
    onPress: () => router.push(`/places/${id}`),
  };
}
