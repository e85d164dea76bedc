import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Chip, SectionTitle } from '@/design-system';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useTranslator } from '@/hooks/useTranslator';

/** Type labels are indexed, so each of these finds every record of its type. */
const SUGGESTED_TYPES = [
  { key: 'search.tour', icon: 'headphones' },
  { key: 'sightTypes.fortress', icon: 'flag' },
  { key: 'sightTypes.museum', icon: 'image' },
  { key: 'sightTypes.viewpoint', icon: 'eye' },
  { key: 'places.restaurant', icon: 'coffee' },
  { key: 'places.event', icon: 'calendar' },
  { key: 'tipCategories.transport', icon: 'navigation' },
] as const;

export function SearchSuggestions({
  onSelect,
}: {
  onSelect: (query: string) => void;
}): ReactElement {
  const { t, localize } = useTranslator();
  const { destinations } = useCatalogue();
  return (
    <View>
      <AppText variant="caption">{t('search.hint')}</AppText>
      <SectionTitle title={t('search.suggestions')} />
      <View className="flex-row flex-wrap gap-2">
        {SUGGESTED_TYPES.map(({ key, icon }) => (
          <Chip key={key} icon={icon} label={t(key)} onPress={() => onSelect(t(key))} />
        ))}
      </View>
      <SectionTitle title={t('home.destinations')} />
      <View className="flex-row flex-wrap gap-2">
        {[...destinations.values()].map(({ id, name }) => (
          <Chip key={id} label={localize(name)} onPress={() => onSelect(localize(name))} />
        ))}
      </View>
    </View>
  );
}
