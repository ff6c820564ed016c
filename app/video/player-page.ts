import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { VideoViewProps } from '@/lib/device-services';

export const PAUSE_SCRIPT = 'window.player && player.pauseVideo && player.pauseVideo(); true;';

/** YouTube identifies an app by this Referer, and fails with error 153 without one. */
export function getPageOrigin(): string {
  const { ios, android } = Constants.expoConfig ?? {};
  return `https://${Platform.select({ ios: ios?.bundleIdentifier, android: android?.package })}`;
}

export function getEmbedUrl(videoId: string): string {
  return `https://www.youtube-nocookie.com/embed/${encodeURIComponent(videoId)}`;
}

/**
 * Returns the page that hosts YouTube's IFrame player. It posts "ready", "ended", "error <code>",
 * and "link <url>" when one of the player's suggestions starts in place of the approved video.
 */
export function createPlayerPage({
  videoId,
  language,
}: Pick<VideoViewProps, 'videoId' | 'language'>): string {
  const parameters = new URLSearchParams({
    enablejsapi: '1',
    origin: getPageOrigin(),
    autoplay: '0',
    playsinline: '1',
    rel: '0',
    hl: language,
  });

  return `<!doctype html>
<html>
<head>
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="strict-origin-when-cross-origin">
<style>html, body, iframe { display: block; width: 100%; height: 100%; margin: 0; border: 0; background: black; }</style>
</head>
<body>
<iframe id="embed" title="YouTube" src="${getEmbedUrl(videoId)}?${parameters}" allow="encrypted-media; fullscreen"></iframe>
<script>
  const videoId = "${encodeURIComponent(videoId)}";
  const postToApp = (message) => window.ReactNativeWebView.postMessage(message);

  function handleStateChange({ data: state, target }) {
    if (state === YT.PlayerState.ENDED) postToApp("ended");
    if (state === YT.PlayerState.PLAYING && !target.getVideoUrl().includes(videoId)) {
      postToApp("link " + target.getVideoUrl());
      target.cueVideoById(videoId);
    }
  }

  function onYouTubeIframeAPIReady() {
    window.player = new YT.Player("embed", {
      events: {
        onReady: () => postToApp("ready"),
        onError: ({ data: code }) => postToApp("error " + code),
        onStateChange: handleStateChange,
      },
    });
  }
</script>
<script src="https://www.youtube.com/iframe_api" onerror="postToApp('error script')"></script>
</body>
</html>`;
}
