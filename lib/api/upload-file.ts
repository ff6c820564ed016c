import type { UploadPart } from '../device-services';
import { executeRequest } from './http-client';
import type { PathFor, ResponseBody } from './operation-types';

/** Covers a slow upload and the server's reading of the file. */
const UPLOAD_TIMEOUT_MS = 90_000;

/** Posts one file as the learner. `onProgress` receives the fraction sent, from 0 to 1. */
export function uploadFile<Path extends PathFor<'post'>>(
  path: Path,
  part: UploadPart,
  onProgress?: (fraction: number) => void,
): Promise<ResponseBody<'post', Path>> {
  const formData = new FormData();
  // React Native's FormData also accepts a LocalFile, which the DOM types do not describe.
  formData.append('file', part as Blob);

  return executeRequest('learner', {
    method: 'post',
    url: path,
    data: formData,
    // Android refuses FormData under axios's default type. The platform adds the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
  });
}
