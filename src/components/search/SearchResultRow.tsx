import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { useCatalogueText } from '@/components/common/CatalogueText';
import { Thumbnail } from '@/components/common/Thumbnail';
import { SightRow } from '@/components/guide/SightRow';
import { TipRow } from '@/components/guide/TipRow';
import { PlaceRow } from '@/components/places/PlaceRow';
import { Icon, Row } from '@/design-system';
import { findEntryDestination, getEntryName, type SearchEntry } from '@/domain/search/entries';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

export const SearchResultRow = memo(function SearchResultRow({
  entry,
}: {
  entry: SearchEntry;
}): ReactElement {
  const { t, localize } = useTranslator();
  const renderText = useCatalogueText();
  const destination = findEntryDestination(entry, useCatalogue());
  const locationText = destination && localize(destination.name);
  const { kind, record } = entry;
  if (kind === 'sight') return <SightRow sight={record} locationText={locationText} />;
  if (kind === 'place') return <PlaceRow place={record} locationText={locationText} />;
  if (kind === 'tip') return <TipRow tip={record} locationText={locationText} />;
  return (
    <Row
      leading={<Thumbnail images={record.images} />}
      title={renderText(getEntryName(entry))}
      caption={joinParts(t(`search.${kind}`), locationText)}
      trailing={<Icon name="chevron-right" size={18} color="muted" />}
      onPress={() => router.push(`/${kind}s/${record.id}`)}
    />
  );
});
