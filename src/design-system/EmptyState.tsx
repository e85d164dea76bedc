import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import cityPicture from '../../assets/empty-city.png';
import mountainsPicture from '../../assets/empty-mountains.png';
import { AppText } from './AppText';
import { radii } from './tokens';

const PICTURES = { city: cityPicture, mountains: mountainsPicture };
const MAX_PICTURE_SIZE = 220;

interface EmptyStateProps {
  picture: keyof typeof PICTURES;
  title: string;
  body: string;
  /** The next step, usually a `Button`. */
  children?: ReactNode;
}

export function EmptyState({ picture, title, body, children }: EmptyStateProps): ReactElement {
  const size = Math.min(MAX_PICTURE_SIZE, useWindowDimensions().height / 4);
  return (
    <View className="grow items-center justify-center gap-2 py-6">
      <Image
        source={PICTURES[picture]}
        accessibilityLabel=""
        style={{
          width: size,
          height: size,
          borderRadius: radii.sheet,
          borderTopLeftRadius: size / 2,
          borderTopRightRadius: size / 2,
        }}
      />
      <AppText variant="heading" role="heading" className="pt-4 text-center">
        {title}
      </AppText>
      <AppText color="muted" className="pb-4 text-center">
        {body}
      </AppText>
      {children}
    </View>
  );
}
