import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { uploadFile } from '@/lib/api/upload-file';
import { useAuthStore } from '@/lib/auth-store';

import { useDeviceServices } from './use-device-services';
import { useOpenProfile } from './use-open-profile';

/**
 * The mutation's variable is the URI of a recording, which is deleted after the request.
 * `onTranscript` runs also after the calling component has unmounted, because the server classifies
 * the words only when they are submitted. It does not run once the profile is closed.
 */
export function useTranscriptionMutation(
  onTranscript: (text: string) => void,
): UseMutationResult<{ text: string }, Error, string> {
  const { createUploadPart, deleteLocalFile } = useDeviceServices();
  const { id: profileId } = useOpenProfile();
  return useMutation({
    async mutationFn(uri) {
      try {
        const part = await createUploadPart({ uri, name: 'recording.m4a', type: 'audio/mp4' });
        return await uploadFile('/transcriptions', part);
      } finally {
        deleteLocalFile(uri);
      }
    },
    onSuccess({ text }) {
      if (useAuthStore.getState().openProfile?.id === profileId) onTranscript(text);
    },
  });
}
