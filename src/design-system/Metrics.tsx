import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function Metrics({ items }: { items: { value: string; caption: string }[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
      {items.map(({ value, caption }) => (
        <View key={caption} accessible>
          <AppText weight="semibold" color="text">
            {value}
          </AppText>
          <AppText variant="caption">{caption}</AppText>
        </View>
      ))}
    </View>
  );
}
