import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/design-system';

import { useApp } from './useApp';
import { useTranslator } from './useTranslator';

/** Restores the store account's purchases and reports the outcome in a toast. */
export function useRestorePurchases(): { restorePurchases: () => void; isRestoring: boolean } {
  const { purchases } = useApp().controllers;
  const { t } = useTranslator();
  const { mutate, isPending } = useMutation({
    mutationFn: () => purchases.restore(),
    onSuccess: (count) =>
      showToast(count > 0 ? t('purchase.restored', { count }) : t('purchase.nothingToRestore')),
    onError: () => showToast(t('purchase.offline'), { tone: 'error' }),
  });
  return { restorePurchases: () => mutate(), isRestoring: isPending };
}
