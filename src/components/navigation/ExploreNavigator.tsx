import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_OPTIONS } from './stackOptions';

export function ExploreNavigator(): ReactElement {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
