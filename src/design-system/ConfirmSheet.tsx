import type { ReactElement } from 'react';

import { useTranslator } from '@/hooks/useTranslator';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called after `onConfirm` too. */
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { t } = useTranslator();

  function handleConfirm(): void {
    props.onConfirm();
    props.onClose();
  }

  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <AppText className="pb-2">{props.body}</AppText>
      <Button variant="danger" label={props.confirmLabel} onPress={handleConfirm} />
      <Button label={t('common.cancel')} onPress={props.onClose} />
    </Sheet>
  );
}
