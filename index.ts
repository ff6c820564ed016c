import { registerApp } from './app/register-app';
import { YouTubePlayer } from './app/video/youtube-player';
import { nativeServices } from './lib/device/native-services';
import { nativeStoreBilling } from './lib/device/native-store-billing';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled.');

registerApp({
  ...nativeServices,
  apiUrl,
  storeBilling: nativeStoreBilling,
  VideoView: YouTubePlayer,
});
