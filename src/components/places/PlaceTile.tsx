import type { ReactElement } from 'react';

import type { Place } from '@ambavi/contract';

import { PLACE_ICONS } from '@/components/map/pins';
import { IconTile } from '@/design-system';

const COLORS = { restaurant: 'error', bar: 'body', shop: 'position', event: 'warning' } as const;

export function PlaceTile({ category }: Pick<Place, 'category'>): ReactElement {
  return <IconTile icon={PLACE_ICONS[category]} color={COLORS[category]} />;
}
