import { type ReactElement, useState } from 'react';

import { ConfirmSheet, IconButton, showToast } from '@/design-system';
import type { PackRef } from '@/domain/packs';
import type { PackStatus } from '@/domain/packsStatus';
import { useApp } from '@/hooks/useApp';
import { useTranslator } from '@/hooks/useTranslator';

interface PackRemovalButtonProps {
  packRef: PackRef;
  name: string;
  status: PackStatus;
  /** Turns an action's name into its button's accessibility label. */
  formatLabel: (action: string) => string;
}

/** Cancels the transfer if there is one, else deletes the installed pack. Asks before losing data. */
export function PackRemovalButton({
  packRef,
  name,
  status,
  formatLabel,
}: PackRemovalButtonProps): ReactElement {
  const { downloads } = useApp().controllers;
  const { t } = useTranslator();
  const [openSheet, setOpenSheet] = useState<'delete' | 'cancel' | null>(null);
  const isTransfer = status.state !== 'done' && status.state !== 'outdated';
  const closeSheet = (): void => setOpenSheet(null);
  const cancelTransfer = (): void => void downloads.cancel(packRef);

  async function deletePack(): Promise<void> {
    if (!(await downloads.remove(packRef))) showToast(t('downloads.deleteFailed'));
  }

  return (
    <>
      {isTransfer ? (
        <IconButton
          icon="x"
          label={formatLabel(t('downloads.cancel'))}
          onPress={status.bytesDone === 0 ? cancelTransfer : () => setOpenSheet('cancel')}
        />
      ) : (
        <IconButton
          icon="trash-2"
          label={formatLabel(t('downloads.delete'))}
          onPress={() => setOpenSheet('delete')}
        />
      )}
      {openSheet === 'cancel' && isTransfer && (
        <ConfirmSheet
          title={t('downloads.cancelTitle')}
          body={t('downloads.cancelBody', { name })}
          confirmLabel={t('downloads.cancelConfirm')}
          onConfirm={cancelTransfer}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('downloads.deleteTitle')}
          body={t(
            packRef.packType === 'tour' ? 'downloads.deleteTourBody' : 'downloads.deleteGuideBody',
            { name },
          )}
          confirmLabel={t('downloads.delete')}
          onConfirm={() => void deletePack()}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
