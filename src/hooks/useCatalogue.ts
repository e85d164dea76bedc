import type { Catalogue } from '@/domain/catalogue';

import { useAppStore } from './useAppStore';

export function useCatalogue(): Catalogue {
  return useAppStore('catalogue', (state) => state.catalogue);
}
