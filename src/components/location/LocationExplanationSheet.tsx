import type { ReactElement } from 'react';

import { AppText, Button, Sheet } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { useTranslator } from '@/hooks/useTranslator';

/** Says why the app needs the position, before the system asks. */
export function LocationExplanationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { location } = useApp().controllers;
  const { t } = useTranslator();

  function handleContinue(): void {
    onClose();
    void location.requestAccess();
  }

  return (
    <Sheet title={t('location.explainTitle')} onClose={onClose}>
      <AppText className="pb-2">{t('location.explainBody')}</AppText>
      <Button variant="primary" label={t('location.continue')} onPress={handleContinue} />
      <Button variant="plain" label={t('location.notNow')} onPress={onClose} />
    </Sheet>
  );
}
