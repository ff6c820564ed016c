import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Photo } from '@/lib/api/lesson-types';
import { type ResponseBody, sendRequest } from '@/lib/api/send-request';
import { uploadFile } from '@/lib/api/upload-file';

import { useDeviceServices } from './use-device-services';
import { useSafetyReplyHandler } from './use-safety-card';

export const PHOTOS_QUERY_KEY = ['photos'];

export function usePhotoQuery(id: string | null): UseQueryResult<Photo> {
  return useQuery({
    queryKey: [...PHOTOS_QUERY_KEY, id],
    queryFn:
      id === null
        ? skipToken
        : ({ signal }) =>
            sendRequest('get', '/photos/{id}', { scope: 'learner', path: { id }, signal }),
  });
}

/** The mutation's variable is the URI of a local JPEG file. */
export function useUploadPhotoMutation(
  onProgress: (fraction: number) => void,
): UseMutationResult<ResponseBody<'post', '/problems/image'>, Error, string> {
  const queryClient = useQueryClient();
  const { createUploadPart } = useDeviceServices();
  const handleSafetyReply = useSafetyReplyHandler();

  return useMutation({
    async mutationFn(uri) {
      onProgress(0);
      const part = await createUploadPart({ uri, name: 'page.jpg', type: 'image/jpeg' });
      return uploadFile('/problems/image', part, onProgress);
    },
    onSuccess(reply) {
      handleSafetyReply(reply);
      if (reply.photo) queryClient.setQueryData([...PHOTOS_QUERY_KEY, reply.photo.id], reply.photo);
    },
  });
}
