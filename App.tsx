import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppServices } from './src/app/useAppServices';
import { ServicesContext } from './src/context/ServicesContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashScreen } from './src/screens/CrashScreen';
import type { DeviceServices } from './src/services/device';

void SplashScreen.preventAutoHideAsync();

type Props = { services: DeviceServices };

export function App({ services: deviceServices }: Props): ReactElement | null {
  // The services live above the error boundary, so the queue keeps running after a crash.
  const services = useAppServices(deviceServices);
  const [hasFonts, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, ...Ionicons.font });
  const isReady = services !== null && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
              <CrashScreen
                onRestart={resetErrorBoundary}
                onRestartAtEvents={() => {
                  services.selection.closeEvent();
                  resetErrorBoundary();
                }}
              />
            )}
          >
            <RootNavigator />
          </ErrorBoundary>
        </QueryClientProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
