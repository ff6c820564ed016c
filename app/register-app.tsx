import '@/global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { setApiOrigin } from '@/lib/api/http-client';
import { restoreAuthState } from '@/lib/auth-store';
import type { DeviceServices } from '@/lib/device-services';
import { connectQueryManagers } from '@/lib/query-client';

import { App } from './app';

/** Starts the app with the dependencies that an entry point has constructed. */
export function registerApp(services: DeviceServices): void {
  void preventAutoHideAsync();
  setApiOrigin(services.apiUrl);
  connectQueryManagers();
  const authRestoration = restoreAuthState(services.tokenStorage);

  registerRootComponent(() => <App services={services} authRestoration={authRestoration} />);
}
