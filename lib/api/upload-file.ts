import type { UploadPart } from '../device-services';
import { executeRequest, formatPath, type RequestScope } from './http-client';
import type { PathFor, ResponseBody } from './operation-types';

/** Covers a slow upload and the server's reading of the file. */
const UPLOAD_TIMEOUT_MS = 90_000;

interface UploadOptions {
  scope: RequestScope;
  path?: object;
  query?: object;
  fields?: Record<string, string>;
  fieldName: string;
  part: UploadPart;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Posts one file as multipart form data. */
export function uploadFile<Path extends PathFor<'post'>>(
  pathTemplate: Path,
  { scope, path, query, fields = {}, fieldName, part, onProgress, signal }: UploadOptions,
): Promise<ResponseBody<'post', Path>> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  // React Native's FormData also accepts a LocalFile, which the DOM types do not describe.
  formData.append(fieldName, part as Blob);

  return executeRequest(scope, {
    method: 'post',
    url: formatPath(pathTemplate, path),
    params: query,
    data: formData,
    // Android refuses FormData under axios's default type. The platform adds the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
  });
}
