import './i18n';

import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { Icon, type IconName } from './components/Icon';
import { SnackbarHost } from './components/SnackbarHost';
import { createPaperTheme } from './constants/libraryThemes';
import { useStartup } from './hooks/useStartup';
import { useTheme } from './hooks/useTheme';
import { RootNavigator } from './navigation/RootNavigator';
import { DeviceServicesContext } from './services/DeviceServicesContext';
import type { DeviceServices } from './services/types';

void preventAutoHideAsync();

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size }) => <Icon name={name as IconName} size={size} />,
};

interface AppProps {
  services: DeviceServices;
  apiUrl: string;
}

export function App({ services, apiUrl }: AppProps): ReactElement | null {
  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const isReady = useStartup(services, apiUrl);

  useEffect(() => {
    if (isReady) {
      void hideAsync();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <DeviceServicesContext value={services}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme} settings={paperSettings}>
            <StatusBar style="auto" />
            <View style={{ flex: 1, backgroundColor: theme.colors.background }}>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
              <SnackbarHost />
            </View>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </DeviceServicesContext>
  );
}
