import type { ReactElement } from 'react';

import type { Coordinate } from '@ambavi/contract';

import { PinMarker } from '@/components/map/PinMarker';
import { RouteLine } from '@/components/map/RouteLine';
import type { TripDay } from '@/hooks/useTripDay';

import { createRecordPin } from './recordParts';

export function getDayCoordinates({ stops, legs }: TripDay): Coordinate[] {
  return [...stops, ...legs.flatMap((leg) => leg.path)];
}

/** A day's legs and numbered stops, as map layers. */
export function DayLayers({ day }: { day: TripDay }): ReactElement {
  return (
    <>
      {/* A route ends on the nearest street, which can be some way from the pin. */}
      {day.legs.map((leg) => (
        <RouteLine
          key={leg.from.item.id}
          path={[leg.from, ...leg.path, leg.to].map(({ lat, lng }) => ({ lat, lng }))}
          isApproximate={leg.isApproximate}
        />
      ))}
      {day.stops.map(({ item, record }) => (
        <PinMarker
          key={item.id}
          pin={{
            ...createRecordPin(record),
            pinStyle: 'stop',
            number: item.order + 1,
            icon: undefined,
          }}
        />
      ))}
    </>
  );
}
