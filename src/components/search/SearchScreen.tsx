import { type ReactElement, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';

import { CatalogueStatus } from '@/components/home/CatalogueStatus';
import { BackButton } from '@/components/layout/BackButton';
import { Screen } from '@/components/layout/Screen';
import { SCREEN_CONTENT_STYLE } from '@/components/layout/ScreenScrollView';
import { Button, EmptyState, Skeleton } from '@/design-system';
import { getEntryKey, type SearchEntry } from '@/domain/search/entries';
import { useCatalogue } from '@/hooks/useCatalogue';
import { type SearchState, useSearch } from '@/hooks/useSearch';
import { useTranslator } from '@/hooks/useTranslator';

import { SearchField } from './SearchField';
import { SearchResultRow } from './SearchResultRow';
import { SearchSuggestions } from './SearchSuggestions';

interface SearchPlaceholderProps {
  query: string;
  status: SearchState['status'];
  onChangeQuery: (query: string) => void;
}

function SearchPlaceholder({ query, status, onChangeQuery }: SearchPlaceholderProps): ReactElement {
  const { t } = useTranslator();
  if (useCatalogue().destinations.size === 0) return <CatalogueStatus />;
  if (status === 'idle') return <SearchSuggestions onSelect={onChangeQuery} />;
  if (status === 'indexing') {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-4 pt-2">
        <Skeleton className="h-14" />
        <Skeleton className="h-14" />
        <Skeleton className="h-14" />
      </View>
    );
  }
  return (
    <EmptyState
      picture="mountains"
      title={t('search.noResultsTitle', { query: query.trim() })}
      body={t('search.noResultsBody')}
    >
      <Button label={t('search.clear')} onPress={() => onChangeQuery('')} />
    </EmptyState>
  );
}

export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const { status, results } = useSearch(query);
  const listRef = useRef<FlatList<SearchEntry>>(null);

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen isInTabs>
      <View className="flex-row items-center gap-3 px-screen py-3">
        <BackButton />
        <View className="flex-1">
          <SearchField autoFocus value={query} onChangeText={changeQuery} />
        </View>
      </View>
      <FlatList
        ref={listRef}
        data={results}
        keyExtractor={getEntryKey}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => <SearchResultRow entry={item} />}
        ListEmptyComponent={
          <SearchPlaceholder query={query} status={status} onChangeQuery={changeQuery} />
        }
      />
    </Screen>
  );
}
