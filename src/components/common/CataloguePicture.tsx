import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsDownloaded, useMediaUri } from '@/hooks/useMediaUri';

interface CataloguePictureProps {
  /** A media URL from a record. */
  url: string;
  /** Size and corner classes. */
  className: string;
  isBlurred?: boolean;
}

/** A decorative image over a placeholder, which stays visible when the image cannot load. */
export function CataloguePicture({
  url,
  className,
  isBlurred,
}: CataloguePictureProps): ReactElement {
  const uri = useMediaUri(url);
  const isDownloaded = useIsDownloaded(url);
  const isOnline = useIsOnline();
  return (
    <View className={`items-center justify-center overflow-hidden bg-control ${className}`}>
      <Icon name="image" size={22} color="border" />
      {/* The key repeats a failed request once the connection returns. */}
      <Image
        key={String(isDownloaded || isOnline)}
        source={{ uri }}
        recyclingKey={url}
        cachePolicy={isDownloaded ? 'memory' : 'memory-disk'}
        blurRadius={isBlurred ? 6 : 0}
        transition={150}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
