import type { ReactElement } from 'react';

import type { CatalogueImage } from '@ambavi/contract';

import { IconTile } from '@/design-system';

import { CataloguePicture } from './CataloguePicture';

/** The 56 pt picture at the start of a row: the first of a record's `images`. */
export function Thumbnail({ images }: { images: CatalogueImage[] }): ReactElement {
  const [image] = images;
  if (!image) return <IconTile icon="image" />;
  return <CataloguePicture url={image.thumbnailUrl} className="h-14 w-14 rounded-thumbnail" />;
}
