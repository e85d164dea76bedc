import type { MediaLayout } from '../../mediaLayout.ts';
import type { BuildContext } from '../buildContext.ts';
import { type AudioSource, getTrackKey } from './audioSources.ts';
import { type BuildTask, getFileFingerprint, resolveTasks } from './buildCache.ts';
import { type MediaFile, getMediaFilePath, storeMediaFile } from './mediaFiles.ts';
import { readRecording } from './recordings.ts';
import {
  type Speech,
  type SpeechRequest,
  createSpeechPool,
  createSpeechRequest,
} from './speech.ts';

export interface BuiltTrack {
  file: MediaFile;
  durationSec: number;
  isSynthetic: boolean;
}

function createTrackTask(
  source: AudioSource,
  layout: MediaLayout,
  synthesize: (request: SpeechRequest) => Promise<Speech>,
): BuildTask<BuiltTrack> {
  const isSynthetic = source.sourceType === 'speech';
  return {
    inputs: isSynthetic
      ? createSpeechRequest(source.text, source.language)
      : [source.language, getFileFingerprint(source.file)],
    async build() {
      const { bytes, extension, durationS } = isSynthetic
        ? {
            ...(await synthesize(createSpeechRequest(source.text, source.language))),
            extension: 'mp3',
          }
        : await readRecording(source.file);
      const file = await storeMediaFile(layout, bytes, extension);
      return { file, durationSec: Math.ceil(durationS), isSynthetic };
    },
    listOutputPaths: ({ file }) => [getMediaFilePath(layout, file.url)],
  };
}

/** Returns the tracks by `getTrackKey`: the cached ones, and those that `isRequired` selects. */
export async function buildAudio(
  context: BuildContext,
  sources: AudioSource[],
  isRequired: (trackKey: string) => boolean,
): Promise<Map<string, BuiltTrack>> {
  const pool = createSpeechPool();
  try {
    const tasks = new Map(
      sources.map((source) => [
        getTrackKey(source.sightId, source.language),
        createTrackTask(source, context.layout, (request) => pool.run(request)),
      ]),
    );
    return await resolveTasks(context, tasks, { label: 'Audio', isRequired });
  } finally {
    await pool.destroy();
  }
}
