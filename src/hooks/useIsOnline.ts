import { isOnline } from '@/store/connectionStore';

import { useAppStore } from './useAppStore';

export function useIsOnline(): boolean {
  return useAppStore('connection', isOnline);
}
