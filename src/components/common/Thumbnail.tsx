import type { ReactElement } from 'react';

import type { CatalogueImage } from '@ambavi/contract';

import { IconTile, useIsNarrowWindow } from '@/design-system';

import { CataloguePicture } from './CataloguePicture';

const SIZES = { small: 'h-11 w-11', regular: 'h-14 w-14' };

interface ThumbnailProps {
  images: CatalogueImage[];
  size?: keyof typeof SIZES;
}

/** The picture at the start of a row: the first of a record's `images`. */
export function Thumbnail({ images, size = 'regular' }: ThumbnailProps): ReactElement {
  const sizeClassName = SIZES[useIsNarrowWindow() ? 'small' : size];
  const [image] = images;
  if (!image) return <IconTile icon="image" />;
  return (
    <CataloguePicture url={image.thumbnailUrl} className={`rounded-thumbnail ${sizeClassName}`} />
  );
}
