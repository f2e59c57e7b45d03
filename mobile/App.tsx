import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { AppProviders, type AppProps } from '@/components/shell/AppProviders';
import { fontAssets } from '@/theme/fonts';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

function Routes(): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return <ExpoRoot context={routeContext} />;
}

export function App({ services, store }: AppProps): ReactNode {
  // If a font fails to load, the app opens in the system font.
  const [hasFonts, fontError] = useFonts(fontAssets);
  return (
    <AppProviders services={services} store={store}>
      {(hasFonts || fontError) && <Routes />}
    </AppProviders>
  );
}
