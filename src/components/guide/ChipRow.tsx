import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SCREEN_MARGIN } from '@/design-system';

/** One line of chips that scrolls from edge to edge. Goes inside the screen's margins. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -SCREEN_MARGIN }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: SCREEN_MARGIN }}
    >
      {children}
    </ScrollView>
  );
}
