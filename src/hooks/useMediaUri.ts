import { getMediaUri } from '@/controllers/mediaUri';

import { useApp } from './useApp';
import { useAppStore } from './useAppStore';

export function useIsDownloaded(url: string | undefined): boolean {
  return useAppStore('offlineMedia', (state) => url !== undefined && state.pathsByUrl.has(url));
}

/** Returns the downloaded file's URI, or else the server's. */
export function useMediaUri(url: string): string {
  const app = useApp();
  return useAppStore('offlineMedia', () => getMediaUri(app, url));
}
