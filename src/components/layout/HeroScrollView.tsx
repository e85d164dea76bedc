import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CatalogueImage, LocalizedText } from '@ambavi/contract';

import { FallbackMark } from '@/components/common/CatalogueText';
import { PictureCarousel } from '@/components/common/PictureCarousel';
import { PictureCredit } from '@/components/common/PictureCredit';
import { AppText, Title } from '@/design-system';
import { useTranslator } from '@/hooks/useTranslator';

import { BackButton } from './BackButton';
import { SCREEN_CONTENT_STYLE } from './ScreenScrollView';

const TITLE_OVERLAP_PT = 60;
const BAR_HEIGHT_PT = 64;

interface HeroScrollViewProps {
  images: CatalogueImage[];
  /** Shows blurred thumbnails, for a locked sight. */
  isBlurred?: boolean;
  title: LocalizedText;
  subtitle: ReactNode;
  /** An overlay `IconButton` opposite the back button. */
  action?: ReactNode;
  children: ReactNode;
}

/** A detail screen's body: pictures, a title over their faded edge, the content, and the credit. */
export function HeroScrollView({ images, title, ...props }: HeroScrollViewProps): ReactElement {
  const { localize } = useTranslator();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [imageIndex, setImageIndex] = useState(0);
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const heroHeight = Math.min(window.width * 0.9, window.height * 0.42);
  const titleOffset = heroHeight - TITLE_OVERLAP_PT - BAR_HEIGHT_PT - insets.top;
  return (
    <>
      <View
        pointerEvents="box-none"
        className={`absolute inset-x-0 top-0 z-10 flex-row items-center justify-between gap-3 px-3 ${isTitleHidden ? 'border-b border-border bg-background' : ''}`}
        style={{ paddingTop: insets.top, minHeight: insets.top + BAR_HEIGHT_PT }}
      >
        <BackButton isOverlay />
        {isTitleHidden && (
          <AppText variant="row" maxFontSizeMultiplier={1.2} className="flex-1">
            {localize(title)}
          </AppText>
        )}
        {props.action}
      </View>
      <ScrollView
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setIsTitleHidden(nativeEvent.contentOffset.y > titleOffset)}
      >
        <PictureCarousel
          images={images}
          isBlurred={props.isBlurred}
          height={heroHeight}
          index={imageIndex}
          onIndexChange={setImageIndex}
        />
        <View style={[SCREEN_CONTENT_STYLE, { marginTop: -TITLE_OVERLAP_PT }]}>
          <Title text={localize(title)} suffix={<FallbackMark text={title} />} />
          <AppText variant="caption" color="body" className="pb-4 pt-1">
            {props.subtitle}
          </AppText>
          {props.children}
          <View className="pt-2">
            <PictureCredit credit={images[imageIndex]?.credit ?? null} />
          </View>
        </View>
      </ScrollView>
    </>
  );
}
