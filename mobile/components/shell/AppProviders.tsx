import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { useAppSelector } from '@/hooks/useStore';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import type { AppStore } from '@/store/createStore';
import { startApp } from '@/store/lifecycle';
import { LayoutProvider } from '@/theme/LayoutContext';
import { ThemeContext } from '@/theme/ThemeContext';

export interface AppProps {
  services: Services;
  /** Created by the entry point, which shares it with the background task. */
  store: AppStore;
}

/** Renders nothing until storage has been read, since it holds the theme and the first screen. */
function StartedApp({ children }: { children: ReactNode }): ReactNode {
  const hasStarted = useAppSelector((state) => state.device.hasStarted);
  const theme = useAppSelector((state) => state.settings.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  if (!hasStarted) return null;
  return <ThemeContext value={theme === 'system' ? systemScheme : theme}>{children}</ThemeContext>;
}

export function AppProviders({
  services,
  store,
  children,
}: AppProps & { children: ReactNode }): ReactNode {
  useEffect(() => store.dispatch(startApp()), [store]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <Provider store={store}>
          <LayoutProvider>
            <StartedApp>{children}</StartedApp>
          </LayoutProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
