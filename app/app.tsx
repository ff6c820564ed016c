import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DeviceServicesContext } from '@/hooks/use-device-services';
import { useAuthStore } from '@/lib/auth-store';
import { getDeviceRegion } from '@/lib/device-region';
import type { DeviceServices } from '@/lib/device-services';
import { i18n } from '@/lib/i18n';

import { ErrorBoundary } from './error-boundary';
import { IdentityProvider } from './identity-provider';
import { RootNavigator } from './navigation/root-navigator';

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  JetBrainsMono_400Regular,
  ...Ionicons.font,
};

interface AppProps {
  services: DeviceServices;
  /** Resolves when the stored tokens are in the auth store. */
  authRestoration: Promise<void>;
}

export function App({ services, authRestoration }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isAuthRestored, setIsAuthRestored] = useState(false);
  const profileLanguage = useAuthStore((state) => state.openProfile?.language);
  const isReady = isAuthRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void authRestoration.finally(() => setIsAuthRestored(true));
  }, [authRestoration]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(profileLanguage ?? getDeviceRegion().language);
  }, [profileLanguage]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceServicesContext value={services}>
          <StatusBar style="auto" />
          <ErrorBoundary>
            <IdentityProvider>
              <RootNavigator />
            </IdentityProvider>
          </ErrorBoundary>
        </DeviceServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
