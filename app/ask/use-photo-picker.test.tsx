import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';

import { renderScreen, TEST_PROFILE } from '@/test/render-app';

import { AskScreen } from './ask-screen';

const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(() => Promise.resolve(null)),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({
        release: jest.fn(),
        saveAsync: async ({ format }: { format: string }) => ({ uri: `file:///page.${format}` }),
      }),
    }),
  },
}));

const PICKER_RESULT: ImagePicker.ImagePickerResult = {
  canceled: false,
  assets: [{ uri: 'file:///page.heic', width: 3024, height: 4032 }],
};
const PHOTO_ROUTE = { name: 'Photo', params: { uri: 'file:///page.jpeg' } };

async function renderWithPendingPhoto(ownerProfileId: string) {
  await AsyncStorage.setItem('chalkstep.photo-picker-profile', ownerProfileId);
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValueOnce(PICKER_RESULT);
  return renderScreen(AskScreen);
}

it('converts a library photo to a smaller JPEG', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValueOnce(PICKER_RESULT);
  const { getCurrentRoute } = await renderScreen(AskScreen);
  fireEvent.press(screen.getByRole('button', { name: 'Choose a photo' }));

  await waitFor(() => expect(getCurrentRoute()).toEqual(PHOTO_ROUTE));
  expect(mockResize).toHaveBeenCalledWith({ height: 2400 });
});

it("deletes the picker's copy of the photo", async () => {
  const deleteLocalFile = jest.fn();
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValueOnce(PICKER_RESULT);
  await renderScreen(AskScreen, { services: { deleteLocalFile } });

  fireEvent.press(screen.getByRole('button', { name: 'Choose a photo' }));

  await waitFor(() => expect(deleteLocalFile).toHaveBeenCalledWith('file:///page.heic'));
});

it('links to Settings when the camera is denied', async () => {
  const requestCameraPermission = () => Promise.resolve(false);
  await renderScreen(AskScreen, { services: { requestCameraPermission } });
  fireEvent.press(screen.getByRole('button', { name: 'Take a photo' }));

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('recovers a photo taken before Android destroyed the activity', async () => {
  const { getCurrentRoute } = await renderWithPendingPhoto(TEST_PROFILE.id);

  await waitFor(() => expect(getCurrentRoute()).toEqual(PHOTO_ROUTE));
});

it("does not recover a sibling's photo", async () => {
  const { getCurrentRoute } = await renderWithPendingPhoto('profile-sibling');
  await act(() => new Promise((resolve) => setTimeout(resolve)));

  expect(getCurrentRoute()?.name).toBe('Current');
});
