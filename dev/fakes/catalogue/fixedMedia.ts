import { strToU8, zipSync } from 'fflate';
import { md5 } from 'js-md5';

import type { AudioTrack, CatalogueImage } from '@ambavi/contract';

const FILE_SIZE_BYTES = { audio: 20_000, photo: 4_000, thumbnail: 500, tile: 1_000 };
const TILE_NAMES = ['13/5115/3050', '14/10231/6101', '15/20463/12203'];

/** Every fake media file by URL. Files are content-addressed, so all fake servers can share it. */
export const mediaByUrl = new Map<string, Uint8Array>();

export function addMedia(bytes: Uint8Array, extension: string): string {
  const url = `/media/${md5(bytes)}.${extension}`;
  mediaByUrl.set(url, bytes);
  return url;
}

/** The bytes repeat `label`, so they differ between files and cannot be decoded as media. */
function createBytes(label: string, fileType: keyof typeof FILE_SIZE_BYTES): Uint8Array {
  return strToU8(''.padEnd(FILE_SIZE_BYTES[fileType], `${fileType}:${label};`));
}

export function createImage(label: string): CatalogueImage {
  return {
    url: addMedia(createBytes(label, 'photo'), 'webp'),
    thumbnailUrl: addMedia(createBytes(label, 'thumbnail'), 'webp'),
    credit: null,
  };
}

export function createAudioTrack(label: string): AudioTrack {
  return { url: addMedia(createBytes(label, 'audio'), 'mp3'), durationSec: 90, isSynthetic: true };
}

/** Returns the URL of an archive of three tiles. */
export function createTileArchive(tileRegionId: string): string {
  const entries = TILE_NAMES.map((name) => [name, createBytes(`${tileRegionId}/${name}`, 'tile')]);
  return addMedia(zipSync(Object.fromEntries(entries), { level: 0, mtime: '2026-01-01' }), 'zip');
}
