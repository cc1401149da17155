import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { startLaunchCleanup } from './src/backup/launchCleanup';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ErrorScreen } from './src/components/ErrorScreen';
import { ICON_FONT_ASSETS } from './src/components/Icon';
import { DependenciesContext } from './src/context/DependenciesContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { createQueryClient } from './src/hooks/queryClient';
import { useDatabaseStartup } from './src/hooks/useDatabaseStartup';
import { useSettings } from './src/hooks/useSettings';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { OperationContext } from './src/operations/operationContext';
import type { PlatformServices } from './src/services/platformServices';
import { FONT_ASSETS } from './src/theme/typography';

function ThemedNavigator(): ReactNode {
  const { themeMode } = useSettings();
  return (
    <ThemeProvider themeMode={themeMode}>
      <RootNavigator />
    </ThemeProvider>
  );
}

function ConnectedApp({ dependencies }: { dependencies: OperationContext }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => startLaunchCleanup(dependencies), [dependencies]);
  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <ThemedNavigator />
      </QueryClientProvider>
    </DependenciesContext>
  );
}

export function App({ services }: { services: PlatformServices }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const startup = useDatabaseStartup(services);
  const isReady = (areFontsLoaded || fontError !== null) && startup.status !== 'opening';

  useEffect(() => {
    if (isReady) {
      services.hideSplashScreen();
    }
  }, [isReady, services]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          {/* The error screens follow the system theme, because the setting is in the database. */}
          <ThemeProvider themeMode="system">
            <ErrorBoundary>
              {startup.status === 'open' ? (
                <ConnectedApp dependencies={startup.dependencies} />
              ) : (
                <ErrorScreen
                  title="Could not open your collection"
                  message="Nothing has been deleted. Check that this phone has some free space, then try again."
                  onRetry={startup.retry}
                />
              )}
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
