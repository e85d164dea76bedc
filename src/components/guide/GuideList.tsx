import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import type { Destination, Place, Sight } from '@ambavi/contract';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SCREEN_CONTENT_STYLE } from '@/components/layout/ScreenScrollView';
import { LocationExplanationSheet } from '@/components/location/LocationExplanationSheet';
import { Button } from '@/design-system';
import { sortByDistanceOrName } from '@/domain/guide';
import { useAppStore } from '@/hooks/useAppStore';
import { useCoarsePosition } from '@/hooks/useCoarsePosition';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

/** Large enough that GPS noise does not reorder the rows under the user's finger. */
const RESORT_DISTANCE_M = 50;

interface GuideListProps<Entry> {
  title: string;
  destination: Destination;
  records: Entry[];
  filters: ReactNode;
  emptyState: ReactElement;
  renderRow: (record: Entry, distanceText?: string) => ReactElement;
}

function LocationPrompt(): ReactElement | null {
  const { t } = useTranslator();
  const [isExplaining, setIsExplaining] = useState(false);
  const canAsk = useAppStore('location', ({ access }) => access === 'undetermined');
  if (!canAsk) return null;
  return (
    <>
      <Button
        variant="plain"
        icon="navigation"
        label={t('guide.sortByDistance')}
        className="self-start"
        onPress={() => setIsExplaining(true)}
      />
      {isExplaining && <LocationExplanationSheet onClose={() => setIsExplaining(false)} />}
    </>
  );
}

/** A screen that lists a destination's records, nearest first when the position is known. */
export function GuideList<Entry extends Sight | Place>(props: GuideListProps<Entry>): ReactElement {
  const { t, lang, localize, formatDistance } = useTranslator();
  const position = useCoarsePosition(RESORT_DISTANCE_M);
  return (
    <Screen isInTabs>
      <ScreenHeader
        hasBackButton
        title={props.title}
        subtitle={joinParts(
          localize(props.destination.name),
          t(position ? 'guide.byDistance' : 'guide.byName'),
        )}
      />
      <FlatList
        data={sortByDistanceOrName(props.records, position, lang)}
        keyExtractor={({ record }) => record.id}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        renderItem={({ item: { record, distanceM } }) =>
          props.renderRow(record, distanceM === null ? undefined : formatDistance(distanceM))
        }
        ListHeaderComponent={
          <View className="gap-2 pb-2">
            {props.filters}
            {props.records.length > 1 && <LocationPrompt />}
          </View>
        }
        ListEmptyComponent={props.emptyState}
      />
    </Screen>
  );
}
