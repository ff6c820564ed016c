import AsyncStorage from '@react-native-async-storage/async-storage';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { useEffect, useEffectEvent, useState } from 'react';

import { useDeviceServices } from '@/hooks/use-device-services';
import { useOpenProfile } from '@/hooks/use-open-profile';

type PhotoSource = 'camera' | 'library';

/** Keeps small print legible for text recognition, at a fraction of a full photo's upload. */
const MAX_EDGE_PIXELS = 2400;
const JPEG_QUALITY = 0.85;

/** The profile that last opened the picker, so that a recovered photo never goes to a sibling. */
const PICKER_PROFILE_KEY = 'chalkstep.photo-picker-profile';

export interface PhotoPicker {
  pickPhoto: (source: PhotoSource) => void;
  isPreparing: boolean;
  /** A key of the `photo` locale namespace. */
  notice: 'denied' | 'pickerFailed' | null;
}

/** Always re-encodes, because an iPhone's library hands over HEIC. */
async function convertToJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return file.uri;
}

/** Returns the photo that `profileId` took before Android destroyed the activity, if any. */
async function getPendingAsset(profileId: string): Promise<ImagePickerAsset | undefined> {
  const result = await getPendingResultAsync();
  if (!result || (await AsyncStorage.getItem(PICKER_PROFILE_KEY)) !== profileId) return undefined;
  if ('code' in result) throw new Error(`The pending picker result has error code ${result.code}.`);
  return result.assets?.[0];
}

/** Calls `onPhoto` with the URI of a JPEG file. */
export function usePhotoPicker(onPhoto: (uri: string) => void): PhotoPicker {
  const { id: profileId } = useOpenProfile();
  const { deleteLocalFile, requestCameraPermission } = useDeviceServices();
  const [isPreparing, setIsPreparing] = useState(false);
  const [notice, setNotice] = useState<PhotoPicker['notice']>(null);

  async function deliverAsset(asset: ImagePickerAsset | undefined): Promise<void> {
    if (!asset) return;
    setIsPreparing(true);
    try {
      onPhoto(await convertToJpeg(asset));
    } finally {
      setIsPreparing(false);
      // The picker's copy in the app's cache directory still has the photo's metadata.
      deleteLocalFile(asset.uri);
    }
  }

  async function launchPicker(source: PhotoSource): Promise<void> {
    if (source === 'camera' && !(await requestCameraPermission())) {
      setNotice('denied');
      return;
    }
    await AsyncStorage.setItem(PICKER_PROFILE_KEY, profileId);
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const result = await launch({ mediaTypes: 'images' });
    await deliverAsset(result.assets?.[0]);
  }

  const deliverRecoveredAsset = useEffectEvent(deliverAsset);
  useEffect(() => {
    getPendingAsset(profileId)
      .then((asset) => deliverRecoveredAsset(asset))
      .catch(() => setNotice('pickerFailed'));
  }, [profileId]);

  function pickPhoto(source: PhotoSource): void {
    setNotice(null);
    launchPicker(source).catch(() => setNotice('pickerFailed'));
  }

  return { pickPhoto, isPreparing, notice };
}
