import type { CatalogueImage } from '@ambavi/contract';

import type { MediaLayout } from '../../mediaLayout.ts';
import { type BuildContext, getRequiredValue } from '../buildContext.ts';
import { type IllustratedEntry, listIllustratedEntries } from '../content/content.ts';
import { findPhotoPath } from '../content/sourceData.ts';
import { type BuildTask, getFileFingerprint, resolveTasks } from './buildCache.ts';
import { IMAGE_SETTINGS, convertImage } from './images.ts';
import { type MediaFile, getMediaFilePath, storeMediaFile } from './mediaFiles.ts';

interface ImageFiles {
  image: MediaFile;
  thumbnail: MediaFile;
}

interface ImageSource {
  file: string;
  credit: CatalogueImage['credit'];
}

export type BuiltImage = ImageFiles & Pick<ImageSource, 'credit'>;

/** Returns the entry's supplied photos, or its illustration when there is none. */
function listImageSources(entry: IllustratedEntry, context: BuildContext): ImageSource[] {
  const photos = entry.photos.flatMap(({ file: fileName, author, licence, sourceUrl }) => {
    const file = findPhotoPath(context.sourceData, fileName);
    return file ? [{ file, credit: { author, licence, sourceUrl } }] : [];
  });
  if (photos.length > 0) return photos;
  const file = getRequiredValue(context.content.illustrationPaths, entry.illustration);
  return [{ file, credit: null }];
}

function createImageTask(file: string, layout: MediaLayout): BuildTask<ImageFiles> {
  return {
    inputs: [IMAGE_SETTINGS, getFileFingerprint(file)],
    async build() {
      const { image, thumbnail } = await convertImage(file);
      return {
        image: await storeMediaFile(layout, image, 'webp'),
        thumbnail: await storeMediaFile(layout, thumbnail, 'webp'),
      };
    },
    listOutputPaths: ({ image, thumbnail }) =>
      [image, thumbnail].map(({ url }) => getMediaFilePath(layout, url)),
  };
}

/** Builds every image in use, and returns a lookup of an entry's images. */
export async function buildImages(
  context: BuildContext,
): Promise<(entry: IllustratedEntry) => BuiltImage[]> {
  const tasks = new Map(
    listIllustratedEntries(context.content)
      .flatMap((entry) => listImageSources(entry, context))
      .map(({ file }) => [file, createImageTask(file, context.layout)]),
  );
  const results = await resolveTasks(context, tasks, { label: 'Images', isRequired: () => true });
  return (entry) =>
    listImageSources(entry, context).map(({ file, credit }) => ({
      ...getRequiredValue(results, file),
      credit,
    }));
}
