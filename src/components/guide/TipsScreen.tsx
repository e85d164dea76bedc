import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SCREEN_CONTENT_STYLE } from '@/components/layout/ScreenScrollView';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { SectionTitle } from '@/design-system';
import { listTips } from '@/domain/guide';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useTranslator } from '@/hooks/useTranslator';

import { GuideEmptyState } from './GuideEmptyState';
import { TipRow } from './TipRow';

export function TipsScreen({ destinationId }: { destinationId: string }): ReactElement {
  const { t, localize } = useTranslator();
  const catalogue = useCatalogue();
  const destination = catalogue.destinations.get(destinationId);
  if (!destination) return <NotFoundScreen isInTabs />;
  const sections = [
    { key: 'local', title: localize(destination.name), data: listTips(catalogue, destinationId) },
    { key: 'country', title: t('guide.country'), data: listTips(catalogue, null) },
  ].filter(({ data }) => data.length > 0);
  return (
    <Screen isInTabs>
      <ScreenHeader hasBackButton title={t('destination.tips')} />
      <SectionList
        sections={sections}
        keyExtractor={(tip) => tip.id}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => <SectionTitle title={section.title} />}
        renderItem={({ item }) => <TipRow tip={item} />}
        ListEmptyComponent={<GuideEmptyState />}
      />
    </Screen>
  );
}
