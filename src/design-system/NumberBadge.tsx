import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface NumberBadgeProps {
  number: number;
  isHighlighted?: boolean;
}

export function NumberBadge({ number, isHighlighted = false }: NumberBadgeProps): ReactElement {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-full border ${isHighlighted ? 'border-accent' : 'border-muted/50'}`}
    >
      <AppText variant="micro" color={isHighlighted ? 'accent' : 'body'}>
        {number}
      </AppText>
    </View>
  );
}
