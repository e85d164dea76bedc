import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A block that stands for content while it loads. `className` gives its size. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View aria-hidden className={`animate-pulse rounded-card bg-control ${className}`} />;
}
