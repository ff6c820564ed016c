import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationAction,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DeviceServicesContext } from '@/hooks/use-device-services';
import { OpenProfileContext } from '@/hooks/use-open-profile';
import { type AccessScope, type OpenProfile, useAuthStore } from '@/lib/auth-store';
import type { DeviceServices } from '@/lib/device-services';
import { i18n } from '@/lib/i18n';
import type { Language } from '@/lib/languages';
import { createQueryClient } from '@/lib/query-client';

import { createFakeServices } from './fake-services';

export const TEST_PROFILE: OpenProfile = {
  id: 'profile-leo',
  firstName: 'Leo',
  grade: '8',
  language: 'en',
  colorIndex: 0,
};

const TEST_TOKENS = { account: 'account-token', parent: 'parent-token', learner: 'learner-token' };

interface RenderOptions {
  services?: Partial<DeviceServices>;
  language?: Language;
  /** Null renders with no open profile. */
  profile?: OpenProfile | null;
  tokens?: Partial<Record<AccessScope, string | null>>;
}

export async function renderWithProviders(
  element: ReactElement,
  {
    services,
    language = 'en',
    profile = { ...TEST_PROFILE, language },
    tokens,
  }: RenderOptions = {},
): Promise<{ queryClient: QueryClient }> {
  await i18n.changeLanguage(language);
  useAuthStore.setState({ tokens: { ...TEST_TOKENS, ...tokens }, openProfile: profile });
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({ queries: { ...queries, retry: false }, mutations });

  render(
    <GestureHandlerRootView>
      <DeviceServicesContext value={createFakeServices(services)}>
        <QueryClientProvider client={queryClient}>
          <OpenProfileContext value={profile}>{element}</OpenProfileContext>
        </QueryClientProvider>
      </DeviceServicesContext>
    </GestureHandlerRootView>,
  );
  await act(() => Promise.resolve());
  return { queryClient };
}

interface Destination {
  name: string;
  params?: object;
}

const TestStack = createNativeStackNavigator();

/**
 * Renders one screen on top of an empty route named "Previous". `getCurrentRoute` returns the
 * destination of the screen's last navigation, which need not be registered.
 */
export async function renderScreen(
  screen: ComponentType<never>,
  { params, ...options }: RenderOptions & { params?: object } = {},
): Promise<{ queryClient: QueryClient; getCurrentRoute: () => Destination | undefined }> {
  const navigationRef = createNavigationContainerRef<ParamListBase>();
  let destination: Destination | undefined;

  const { queryClient } = await renderWithProviders(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ index: 1, routes: [{ name: 'Previous' }, { name: 'Current', params }] }}
      onUnhandledAction={({ payload }: NavigationAction) => {
        const { name, params: destinationParams } = payload as Destination;
        destination = { name, params: destinationParams };
      }}
    >
      <TestStack.Navigator screenOptions={{ headerShown: false }}>
        <TestStack.Screen name="Previous">{() => null}</TestStack.Screen>
        <TestStack.Screen name="Current" component={screen as ComponentType} />
      </TestStack.Navigator>
    </NavigationContainer>,
    options,
  );
  return { queryClient, getCurrentRoute: () => destination ?? navigationRef.getCurrentRoute() };
}
