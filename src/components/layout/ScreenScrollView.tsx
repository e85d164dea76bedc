import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SCREEN_MARGIN } from '@/design-system';

/** For a list's `contentContainerStyle`. The bottom padding clears the raised tab button. */
export const SCREEN_CONTENT_STYLE = {
  flexGrow: 1,
  paddingHorizontal: SCREEN_MARGIN,
  paddingBottom: 36,
};

export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}
