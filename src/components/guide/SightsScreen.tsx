import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Sight } from '@ambavi/contract';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { Chip } from '@/design-system';
import { filterByDestination } from '@/domain/catalogue';
import {
  getSightGroup,
  matchesSightFilter,
  NO_SIGHT_FILTER,
  SIGHT_GROUPS,
  type SightFilter,
} from '@/domain/guide';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useTranslator } from '@/hooks/useTranslator';

import { ChipRow } from './ChipRow';
import { GuideEmptyState } from './GuideEmptyState';
import { GuideList } from './GuideList';
import { SightRow } from './SightRow';

interface SightFiltersProps {
  sights: Sight[];
  filter: SightFilter;
  onChange: (filter: SightFilter) => void;
}

function SightFilters({ sights, filter, onChange }: SightFiltersProps): ReactElement {
  const { t } = useTranslator();
  const presentGroups = new Set(sights.map(getSightGroup));
  const groups = ['all' as const, ...SIGHT_GROUPS.filter((group) => presentGroups.has(group))];
  return (
    <>
      <ChipRow>
        {groups.map((group) => (
          <Chip
            key={group}
            label={t(`guide.${group}`)}
            isSelected={filter.group === group}
            onPress={() => onChange({ ...filter, group })}
          />
        ))}
      </ChipRow>
      <View className="flex-row flex-wrap gap-2">
        <Chip
          icon="unlock"
          label={t('guide.free')}
          isSelected={filter.isFreeOnly}
          onPress={() => onChange({ ...filter, isFreeOnly: !filter.isFreeOnly })}
        />
        <Chip
          icon="headphones"
          label={t('guide.audio')}
          isSelected={filter.isAudioOnly}
          onPress={() => onChange({ ...filter, isAudioOnly: !filter.isAudioOnly })}
        />
      </View>
    </>
  );
}

export function SightsScreen({ destinationId }: { destinationId: string }): ReactElement {
  const { t, lang } = useTranslator();
  const catalogue = useCatalogue();
  const [filter, setFilter] = useState(NO_SIGHT_FILTER);
  const destination = catalogue.destinations.get(destinationId);
  if (!destination) return <NotFoundScreen isInTabs />;
  const sights = filterByDestination(catalogue.sights, destinationId);
  const hasSights = sights.length > 0;
  return (
    <GuideList
      title={t('destination.sights')}
      destination={destination}
      records={sights.filter((sight) => matchesSightFilter(sight, filter, { catalogue, lang }))}
      filters={hasSights && <SightFilters sights={sights} filter={filter} onChange={setFilter} />}
      emptyState={
        <GuideEmptyState
          onClearFilters={hasSights ? () => setFilter(NO_SIGHT_FILTER) : undefined}
        />
      }
      renderRow={(sight, distanceText) => <SightRow sight={sight} locationText={distanceText} />}
    />
  );
}
