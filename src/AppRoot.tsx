import '../global.css';

import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, Suspense, use, useEffect } from 'react';

import type { App } from './createApp';
import { FONT_ASSETS } from './design-system/fonts';
import { AppProviders } from './providers/AppProviders';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('../app', true, /\.tsx$/);

interface AppRootProps {
  app: Promise<App>;
}

function LoadedApp({ app }: AppRootProps): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <AppProviders app={use(app)}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}

/** The splash screen stays until the fonts and the local data are loaded. */
export function AppRoot(props: AppRootProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <Suspense>
      <LoadedApp {...props} />
    </Suspense>
  );
}
