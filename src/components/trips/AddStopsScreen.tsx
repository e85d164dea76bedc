import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import { CatalogueStatus } from '@/components/home/CatalogueStatus';
import { BackButton, navigateBack } from '@/components/layout/BackButton';
import { Screen } from '@/components/layout/Screen';
import { SCREEN_CONTENT_STYLE, ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SearchField } from '@/components/search/SearchField';
import { AppText, Button, EmptyState, Skeleton } from '@/design-system';
import type { SearchEntry } from '@/domain/search/entries';
import { getDayItems, type Trip } from '@/domain/trips/trip';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useSearch } from '@/hooks/useSearch';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

import { RecordCandidateRow, TourCandidateRow } from './CandidateRow';
import { Suggestions } from './Suggestions';
import { formatDayDate } from './tripText';

const SEARCHED_KINDS = ['sight', 'place', 'tour'] as const;

interface AddStopsScreenProps {
  trip: Trip;
  dayIndex: number;
}

/** Each press changes the trip at once, so several stops can be added in one visit. */
export function AddStopsScreen({ trip, dayIndex }: AddStopsScreenProps): ReactElement {
  const { destinations } = useCatalogue();
  const translator = useTranslator();
  const { t, localize } = translator;
  const [query, setQuery] = useState('');
  const { status, results } = useSearch(query, SEARCHED_KINDS);
  const count = getDayItems(trip, dayIndex).length;

  function renderResult({ kind, record }: SearchEntry): ReactElement | null {
    if (kind === 'destination' || kind === 'tip') return null;
    const destination = destinations.get(record.destinationId);
    const rowProps = { trip, dayIndex, locationText: destination && localize(destination.name) };
    if (kind === 'tour') return <TourCandidateRow {...rowProps} tour={record} />;
    return <RecordCandidateRow {...rowProps} record={record} />;
  }

  function renderBody(): ReactElement {
    if (destinations.size === 0) {
      return (
        <ScreenScrollView>
          <CatalogueStatus />
        </ScreenScrollView>
      );
    }
    if (status === 'idle') return <Suggestions trip={trip} dayIndex={dayIndex} />;
    return (
      <FlatList
        data={results}
        keyExtractor={({ kind, record }) => `${kind}:${record.id}`}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => renderResult(item)}
        ListEmptyComponent={
          status === 'indexing' ? (
            <Skeleton className="mt-2 h-14" />
          ) : (
            <EmptyState
              picture="city"
              title={t('trips.noResultsTitle')}
              body={t('trips.noResultsBody')}
            />
          )
        }
      />
    );
  }

  return (
    <Screen
      footer={
        <Button
          variant="primary"
          label={joinParts(t('trips.done'), count > 0 && t('common.stopCount', { count }))}
          onPress={navigateBack}
        />
      }
    >
      {/* No title row: on a small phone the keyboard would leave no room for the results. */}
      <View className="gap-2 px-screen py-3">
        <View className="flex-row items-center gap-3">
          <BackButton />
          <View className="flex-1">
            <SearchField value={query} onChangeText={setQuery} />
          </View>
        </View>
        <AppText variant="row" role="heading">
          {joinParts(
            t('trips.addToDay', { day: dayIndex + 1 }),
            formatDayDate(trip, dayIndex, translator),
          )}
        </AppText>
      </View>
      {renderBody()}
    </Screen>
  );
}
