import { type ReactElement, useRef } from 'react';
import { FlatList, Pressable, useWindowDimensions, View } from 'react-native';

import type { CatalogueImage } from '@ambavi/contract';

import { AppText, Fade } from '@/design-system';
import { useTranslator } from '@/hooks/useTranslator';

import { CataloguePicture } from './CataloguePicture';

interface PictureCarouselProps {
  images: CatalogueImage[];
  isBlurred?: boolean;
  height: number;
  index: number;
  onIndexChange: (index: number) => void;
}

/** Full-width pictures that fade into the background. The counter is the alternative to swiping. */
export function PictureCarousel({
  images,
  isBlurred,
  height,
  index,
  onIndexChange,
}: PictureCarouselProps): ReactElement {
  const { t } = useTranslator();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<CatalogueImage>>(null);
  return (
    <View style={{ height }}>
      <FlatList
        ref={listRef}
        aria-hidden
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={3}
        data={images}
        keyExtractor={(image) => image.url}
        getItemLayout={(_images, itemIndex) => ({
          length: width,
          offset: width * itemIndex,
          index: itemIndex,
        })}
        onScroll={({ nativeEvent }) =>
          onIndexChange(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item }) => (
          <View style={{ width, height }}>
            <CataloguePicture
              url={isBlurred ? item.thumbnailUrl : item.url}
              isBlurred={isBlurred}
              className="flex-1"
            />
          </View>
        )}
      />
      <Fade />
      {images.length > 1 && (
        <Pressable
          role="button"
          aria-label={t('sight.nextPicture', { number: index + 1, total: images.length })}
          onPress={() => listRef.current?.scrollToIndex({ index: (index + 1) % images.length })}
          className="absolute bottom-16 right-screen h-11 justify-center active:opacity-60"
        >
          <View className="rounded-full bg-background/75 px-3 py-1.5">
            <AppText variant="caption" weight="semibold" color="text">
              {`${index + 1} / ${images.length}`}
            </AppText>
          </View>
        </Pressable>
      )}
    </View>
  );
}
