import type { ControllerContext } from './context';

/** Returns the URI of the downloaded copy of `url`, or else its address on the server. */
export function getMediaUri({ services, stores, api }: ControllerContext, url: string): string {
  const path = stores.offlineMedia.getState().pathsByUrl.get(url);
  return path ? services.files.getUri(path) : api.resolveUrl(url);
}
