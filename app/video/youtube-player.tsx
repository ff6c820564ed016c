import { type ReactElement, useRef, useState } from 'react';
import { WebView, type WebViewMessageEvent, type WebViewProps } from 'react-native-webview';

import { useOnBackground } from '@/hooks/use-on-background';
import { useTheme } from '@/hooks/use-theme';
import type { VideoViewProps } from '@/lib/device-services';

import { createPlayerPage, getEmbedUrl, getPageOrigin, PAUSE_SCRIPT } from './player-page';

type LoadRequest = Parameters<NonNullable<WebViewProps['onShouldStartLoadWithRequest']>>[0];

/** An invalid id, a removed or private video, and the two codes for disabled embedding. */
const UNAVAILABLE_ERROR_CODES = ['2', '100', '101', '150'];

function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url) && URL.canParse(url);
}

export function YouTubePlayer({
  videoId,
  title,
  language,
  onReady,
  onEnd,
  onError,
  onLinkPress,
}: VideoViewProps): ReactElement {
  const { colors } = useTheme();
  const webViewRef = useRef<WebView>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const origin = getPageOrigin();
  const pauseVideo = (): void => webViewRef.current?.injectJavaScript(PAUSE_SCRIPT);
  const reportFailure = (): void => onError('playback');

  // YouTube forbids background playback.
  useOnBackground(pauseVideo);

  function isPlayerUrl(url: string): boolean {
    const [address = ''] = url.split(/[?#]/);
    return ['about:blank', origin, `${origin}/`, getEmbedUrl(videoId)].includes(address);
  }

  function reportLink(url: string): void {
    if (!isWebUrl(url)) return;
    pauseVideo();
    onLinkPress(url);
  }

  function shouldStartLoad({ url, isTopFrame, navigationType }: LoadRequest): boolean {
    // iOS also asks about the player's own subframes. Android leaves `isTopFrame` unset or true.
    const isSubframeLoad = isTopFrame === false && navigationType !== 'click';
    if (isSubframeLoad || isPlayerUrl(url)) return true;
    reportLink(url);
    return false;
  }

  /** Android lets a navigation through when `shouldStartLoad` takes more than 250 ms to answer. */
  function revertNavigation(url: string): void {
    if (!isWebUrl(url) || isPlayerUrl(url)) return;
    setReloadCount((count) => count + 1);
    onLinkPress(url);
  }

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    const [type, value = ''] = nativeEvent.data.split(' ');
    if (type === 'ready') onReady();
    if (type === 'ended') onEnd();
    if (type === 'link') reportLink(value);
    if (type === 'error') {
      onError(UNAVAILABLE_ERROR_CODES.includes(value) ? 'unavailable' : 'playback');
    }
  }

  return (
    <WebView
      key={reloadCount}
      ref={webViewRef}
      aria-label={title}
      source={{ html: createPlayerPage({ videoId, language }), baseUrl: origin }}
      style={{ backgroundColor: colors.onAccent }}
      // A URL outside the whitelist is opened in the browser, without `shouldStartLoad`.
      originWhitelist={['*']}
      incognito
      thirdPartyCookiesEnabled={false}
      mediaPlaybackRequiresUserAction
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      allowsPictureInPictureMediaPlayback={false}
      allowsLinkPreview={false}
      scrollEnabled={false}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onOpenWindow={({ nativeEvent }) => reportLink(nativeEvent.targetUrl)}
      onLoadStart={({ nativeEvent }) => revertNavigation(nativeEvent.url)}
      onMessage={handleMessage}
      onError={reportFailure}
      onContentProcessDidTerminate={reportFailure}
      onRenderProcessGone={reportFailure}
    />
  );
}
