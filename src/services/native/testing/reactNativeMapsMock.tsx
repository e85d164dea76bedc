import { type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const animateToRegion = jest.fn();

export default function MapView({ ref, ...props }: { ref: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return <View {...props} testID="MapView" />;
}

export function UrlTile(props: object) {
  return <View {...props} testID="UrlTile" />;
}

export function Marker(props: object) {
  return <View {...props} testID="Marker" />;
}

export function Polyline(props: object) {
  return <View {...props} testID="Polyline" />;
}
