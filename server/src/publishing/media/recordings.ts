import { readFile } from 'node:fs/promises';

import { type IFormat, parseBuffer, parseFile } from 'music-metadata';

const UNSUPPORTED_MESSAGE = 'is not an MP3 or an M4A (AAC) recording';

/** The codec decides, not the file name, because the extension sets the served content type. */
function getExtension({ container = '', codec = '' }: IFormat): 'mp3' | 'm4a' {
  if (container === 'MPEG' && codec.endsWith('Layer 3')) return 'mp3';
  if (codec === 'MPEG-4/AAC') return 'm4a';
  throw new Error(`${UNSUPPORTED_MESSAGE}; found codec "${codec || 'unknown'}"`);
}

/** Throws with the cause if the header shows that `file` cannot be published. */
export async function inspectRecording(file: string): Promise<void> {
  if (!/\.(?:mp3|m4a)$/i.test(file)) throw new Error(UNSUPPORTED_MESSAGE);
  getExtension((await parseFile(file, { skipCovers: true })).format);
}

export async function readRecording(
  file: string,
): Promise<{ bytes: Uint8Array; extension: string; durationS: number }> {
  const bytes = await readFile(file);
  const { format } = await parseBuffer(bytes, { path: file }, { duration: true, skipCovers: true });
  if (!format.duration) throw new Error(`${file}: the recording has no duration`);
  return { bytes, extension: getExtension(format), durationS: format.duration };
}
