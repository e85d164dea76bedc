import type { ReactElement } from 'react';

import { CatalogueParagraphs } from '@/components/common/CatalogueText';
import { Screen } from '@/components/layout/Screen';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { SectionTitle } from '@/design-system';
import { listTips } from '@/domain/guide';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

import { ArticleLayout } from './ArticleLayout';
import { TipRow } from './TipRow';

const RELATED_TIP_COUNT = 3;

export function TipScreen({ tipId }: { tipId: string }): ReactElement {
  const { t, localize } = useTranslator();
  const catalogue = useCatalogue();
  const tip = catalogue.tips.get(tipId);
  if (!tip) return <NotFoundScreen />;
  const destination = catalogue.destinations.get(tip.destinationId ?? '');
  const tips = listTips(catalogue, tip.destinationId);
  const index = tips.indexOf(tip);
  const nextTips = [...tips.slice(index + 1), ...tips.slice(0, index)].slice(0, RELATED_TIP_COUNT);
  return (
    <Screen>
      <ArticleLayout
        title={tip.title}
        subtitle={joinParts(
          t(`tipCategories.${tip.category}`),
          destination ? localize(destination.name) : t('guide.country'),
        )}
      >
        <CatalogueParagraphs text={tip.body} />
        {nextTips.length > 0 && <SectionTitle title={t('guide.relatedTips')} />}
        {nextTips.map((nextTip) => (
          <TipRow key={nextTip.id} tip={nextTip} />
        ))}
      </ArticleLayout>
    </Screen>
  );
}
