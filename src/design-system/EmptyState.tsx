import { Image } from 'expo-image';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import cityPicture from '../../assets/empty-city.png';
import mountainsPicture from '../../assets/empty-mountains.png';
import { AppText } from './AppText';

const PICTURES = { city: cityPicture, mountains: mountainsPicture };
const MIN_PICTURE_SIZE = 72;
const MAX_PICTURE_SIZE = 220;
const BOTTOM_RADIUS_FRACTION = 0.11;

interface EmptyStateProps {
  picture: keyof typeof PICTURES;
  title: string;
  body: string;
  /** The next step, usually a `Button`. */
  children?: ReactNode;
}

/** The picture takes the height that the text and `children` leave, so that they stay in view. */
export function EmptyState({ picture, title, body, children }: EmptyStateProps): ReactElement {
  const [size, setSize] = useState(0);
  return (
    <View className="grow items-center justify-center gap-2 pt-5">
      <View
        className="w-full grow items-center"
        style={{ minHeight: MIN_PICTURE_SIZE, maxHeight: MAX_PICTURE_SIZE }}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.height)}
      >
        <Image
          source={PICTURES[picture]}
          accessibilityLabel=""
          style={{
            position: 'absolute',
            width: size,
            height: size,
            borderRadius: size * BOTTOM_RADIUS_FRACTION,
            borderTopLeftRadius: size / 2,
            borderTopRightRadius: size / 2,
          }}
        />
      </View>
      <AppText variant="heading" role="heading" className="pt-3 text-center">
        {title}
      </AppText>
      <AppText color="muted" className="pb-3 text-center">
        {body}
      </AppText>
      {children}
    </View>
  );
}
