import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface PhotoKey {
  profileId: string;
  id: string;
}

/** Both delete methods succeed when there is nothing to delete. */
export interface PhotoStorage {
  writePhoto(key: PhotoKey, jpeg: Buffer): Promise<void>;
  /** Resolves to null when the file does not exist. */
  readPhoto(key: PhotoKey): Promise<Buffer | null>;
  deletePhoto(key: PhotoKey): Promise<void>;
  deleteProfilePhotos(profileId: string): Promise<void>;
}

/** Converts the error for a missing file to null. ENOTDIR means that its directory is missing. */
function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT' || error.code === 'ENOTDIR') return null;
  throw error;
}

export function createDiskPhotoStorage(rootDirectory: string): PhotoStorage {
  const getProfileDirectory = (profileId: string): string => path.join(rootDirectory, profileId);
  const getPhotoPath = (key: PhotoKey): string =>
    path.join(getProfileDirectory(key.profileId), `${key.id}.jpg`);

  return {
    async writePhoto(key, jpeg) {
      await mkdir(getProfileDirectory(key.profileId), { recursive: true, mode: 0o700 });
      await writeFile(getPhotoPath(key), jpeg, { mode: 0o600 });
    },
    readPhoto: (key) => readFile(getPhotoPath(key)).catch(ignoreMissingFile),
    async deletePhoto(key) {
      await rm(getPhotoPath(key)).catch(ignoreMissingFile);
    },
    deleteProfilePhotos: (profileId) =>
      rm(getProfileDirectory(profileId), { force: true, recursive: true }),
  };
}
