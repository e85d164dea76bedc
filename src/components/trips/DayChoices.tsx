import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Row } from '@/design-system';
import { findNewRefs, getDays, type ItemRef, type Trip } from '@/domain/trips/trip';
import { useTranslator } from '@/hooks/useTranslator';

import { formatDayTitle, formatStopCount } from './tripText';

interface DayChoicesProps {
  trip: Trip;
  /** A day that already holds all of these cannot be chosen. */
  refs: ItemRef[];
  icon: IconName;
  onSelect: (dayIndex: number) => void;
}

export function DayChoices({ trip, refs, icon, onSelect }: DayChoicesProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  return (
    <View>
      {getDays(trip).map((items, dayIndex) => {
        const isSelectable = findNewRefs(items, refs).length > 0;
        return (
          <Row
            key={dayIndex}
            title={formatDayTitle(trip, dayIndex, translator)}
            caption={isSelectable ? formatStopCount(items.length, t) : t('trips.alreadyOnDay')}
            trailing={
              <View className="w-11 items-center">
                <Icon
                  name={isSelectable ? icon : 'check'}
                  color={isSelectable ? 'text' : 'accent'}
                />
              </View>
            }
            onPress={isSelectable ? () => onSelect(dayIndex) : undefined}
          />
        );
      })}
    </View>
  );
}
