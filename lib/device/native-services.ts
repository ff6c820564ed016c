import { File, Paths } from 'expo-file-system';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';

import type { DeviceServices, SharedFile } from '../device-services';

async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

function deleteLocalFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** The services that work in Expo Go as well as in a store build. */
export const nativeServices: Omit<DeviceServices, 'apiUrl' | 'storeBilling' | 'VideoView'> = {
  tokenStorage: { getItem: SecureStore.getItemAsync, setItem: SecureStore.setItemAsync },
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  createUploadPart: (file) => Promise.resolve(file),
  createMediaSource: (uri, headers) => Promise.resolve({ uri, headers }),
  deleteLocalFile,
  shareFile,
};
