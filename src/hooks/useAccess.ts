import { getSightAccess, type SightAccess } from '@/domain/access';
import type { EntitlementState } from '@/store/entitlementStore';

import { useAppStore } from './useAppStore';
import { useCatalogue } from './useCatalogue';

export function useOwnedProducts(): EntitlementState['byProductId'] {
  return useAppStore('entitlements', (state) => state.byProductId);
}

export function useSightAccess(sightId: string): SightAccess {
  return getSightAccess(sightId, useCatalogue(), useOwnedProducts());
}
