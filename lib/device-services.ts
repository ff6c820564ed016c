import type { StoreBilling } from './store-billing';

export interface TokenStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

/** A value for FormData: React Native uploads a LocalFile as it is, and a browser needs a Blob. */
export type UploadPart = LocalFile | Blob;

/** A source for expo-audio or expo-image. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

/** The dependencies that an entry point constructs and passes to the app. */
export interface DeviceServices {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  tokenStorage: TokenStorage;
  storeBilling: StoreBilling;
  createUploadPart(file: LocalFile): Promise<UploadPart>;
  createMediaSource(url: string, headers: Record<string, string>): Promise<MediaSource>;
  deleteLocalFile(uri: string): void;
  shareFile(file: SharedFile): Promise<void>;
}
