import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { colors, ToastHost } from '@/design-system';
import { usePlaybackFailureToast } from '@/hooks/usePlaybackFailureToast';

import { STACK_OPTIONS } from './stackOptions';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export function RootNavigator(): ReactElement {
  usePlaybackFailureToast();
  return (
    <ThemeProvider value={THEME}>
      <StatusBar style="light" />
      <BottomSheetModalProvider>
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="player" options={{ animation: 'slide_from_bottom' }} />
        </Stack>
      </BottomSheetModalProvider>
      <ToastHost />
    </ThemeProvider>
  );
}
