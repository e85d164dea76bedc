import type { ReactElement } from 'react';

import { navigateBack } from '@/components/layout/BackButton';
import { Button, EmptyState } from '@/design-system';
import { useTranslator } from '@/hooks/useTranslator';

/** Pass `onClearFilters` when a filter is what hides the records. */
export function GuideEmptyState({ onClearFilters }: { onClearFilters?: () => void }): ReactElement {
  const { t } = useTranslator();
  return onClearFilters ? (
    <EmptyState picture="city" title={t('guide.noMatchTitle')} body={t('guide.noMatchBody')}>
      <Button label={t('guide.showAll')} onPress={onClearFilters} />
    </EmptyState>
  ) : (
    <EmptyState picture="mountains" title={t('guide.emptyTitle')} body={t('guide.emptyBody')}>
      <Button label={t('common.back')} onPress={navigateBack} />
    </EmptyState>
  );
}
