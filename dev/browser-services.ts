import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '@/lib/device-services';

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  return response.blob();
}

/** Lets the browser tests point one exported bundle at a server on any port. */
export function getBrowserApiUrl(): string | null {
  return window.localStorage.getItem('chalkstep.dev.apiUrl');
}

/** Lets the screenshot tests enlarge the text. */
export function getBrowserFontScale(): number {
  return Number(window.localStorage.getItem('chalkstep.dev.fontScale') ?? 1);
}

/** Stand-ins for the native modules that a browser lacks. */
export const browserServices: Omit<DeviceServices, 'apiUrl' | 'storeBilling' | 'VideoView'> = {
  tokenStorage: AsyncStorage,

  async requestCameraPermission() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state !== 'denied';
  },

  async createUploadPart({ uri, name, type }) {
    const blob = await fetchBlob(uri);
    return new File([blob], name, { type: blob.type || type });
  },

  // A browser's audio and image elements cannot send headers.
  async createMediaSource(url, headers) {
    return { uri: URL.createObjectURL(await fetchBlob(url, headers)) };
  },

  deleteLocalFile: (uri) => URL.revokeObjectURL(uri),

  shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    return Promise.resolve();
  },
};
