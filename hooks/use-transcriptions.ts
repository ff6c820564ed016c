import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { uploadFile } from '@/lib/api/upload-file';

import { useDeviceServices } from './use-device-services';

/** The mutation's variable is the URI of a recording, which is deleted after the request. */
export function useTranscriptionMutation(): UseMutationResult<{ text: string }, Error, string> {
  const { createUploadPart, deleteLocalFile } = useDeviceServices();
  return useMutation({
    async mutationFn(uri) {
      try {
        const part = await createUploadPart({ uri, name: 'recording.m4a', type: 'audio/mp4' });
        return await uploadFile('/transcriptions', { scope: 'learner', fieldName: 'file', part });
      } finally {
        deleteLocalFile(uri);
      }
    },
  });
}
