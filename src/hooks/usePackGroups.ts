import { groupPacks, type PackGroups } from '@/domain/packsList';

import { useOwnedProducts } from './useAccess';
import { useAppStore } from './useAppStore';
import { useCatalogue } from './useCatalogue';

export function usePackGroups(): PackGroups {
  return groupPacks({
    catalogue: useCatalogue(),
    ownedProducts: useOwnedProducts(),
    installedByKey: useAppStore('packs', (packs) => packs.installedByKey),
    transfersByKey: useAppStore('packTransfers', (transfers) => transfers.byKey),
    lang: useAppStore('settings', (settings) => settings.lang),
  });
}
