import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { nativeServices } from '@/lib/device/native-services';
import type { DeviceServices } from '@/lib/device-services';

import { browserServices, getBrowserApiUrl } from './browser-services';
import { createFakeStoreBilling } from './fake-store-billing';
import { FakeVideoView } from './fake-video-view';

const DEV_SERVER_PORT = 3000;

/** The dev server runs on the machine that serves the bundle, so a phone needs no setting. */
function getDefaultApiUrl(bundleHost: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleHost}:${DEV_SERVER_PORT}`;
}

export function createDevServices(): DeviceServices {
  const standIns = { storeBilling: createFakeStoreBilling(), VideoView: FakeVideoView };

  if (Platform.OS === 'web') {
    const apiUrl = getBrowserApiUrl() ?? getDefaultApiUrl(window.location.hostname);
    return { ...browserServices, ...standIns, apiUrl };
  }

  const [bundleHost = 'localhost'] = Constants.expoConfig?.hostUri?.split(':') ?? [];
  return { ...nativeServices, ...standIns, apiUrl: getDefaultApiUrl(bundleHost) };
}
