import type { ComponentType } from 'react';

import type { Language } from './languages';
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

/** "unavailable" is permanent: the video is removed, private or not embeddable. */
export type VideoErrorReason = 'unavailable' | 'playback';

export interface VideoViewProps {
  videoId: string;
  title: string;
  language: Language;
  onReady: () => void;
  onEnd: () => void;
  onError: (reason: VideoErrorReason) => void;
  /** Receives each http(s) link out of the player. The view never opens one itself. */
  onLinkPress: (url: string) => void;
}

/** The dependencies that an entry point constructs and passes to the app. */
export interface DeviceServices {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  tokenStorage: TokenStorage;
  storeBilling: StoreBilling;
  /** Plays one video, and fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
  /** Resolves to whether the camera may be used, after asking if the system still allows that. */
  requestCameraPermission(): Promise<boolean>;
  createUploadPart(file: LocalFile): Promise<UploadPart>;
  createMediaSource(url: string, headers: Record<string, string>): Promise<MediaSource>;
  deleteLocalFile(uri: string): void;
  shareFile(file: SharedFile): Promise<void>;
}
