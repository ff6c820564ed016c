import { runInNewContext } from 'node:vm';

import { fireEvent, screen } from '@testing-library/react-native';

import { emitAppState } from '@/test/app-state';
import { renderWithProviders } from '@/test/render-app';

import { PAUSE_SCRIPT } from './player-page';
import { YouTubePlayer } from './youtube-player';

const mockInjectJavaScript = jest.fn();

jest.mock('react-native-webview', () => {
  const { Component } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView: class FakeWebView extends Component {
      injectJavaScript = mockInjectJavaScript;
      render() {
        return <View {...this.props} />;
      }
    },
  };
});
jest.mock('expo-constants', () => ({
  expoConfig: jest.requireActual('../../app.json').expo,
}));

const EMBED_URL = 'https://www.youtube-nocookie.com/embed/video-1';
const WATCH_URL = 'https://www.youtube.com/watch?v=video-2';
const PLAYER_STATES = { ENDED: 0, PLAYING: 1 };

const handlers = {
  onReady: jest.fn(),
  onEnd: jest.fn(),
  onError: jest.fn(),
  onLinkPress: jest.fn(),
};

function renderPlayer(videoId = 'video-1') {
  return renderWithProviders(
    <YouTubePlayer videoId={videoId} title="Player" language="es" {...handlers} />,
  );
}

function getWebView() {
  return screen.getByLabelText('Player');
}

function emitWebViewEvent(name: string, nativeEvent: object) {
  fireEvent(getWebView(), name, { nativeEvent });
}

/** Runs the page's script against a fake IFrame API, and returns the events that it registers. */
async function runPageScript() {
  await renderPlayer();
  const script = /<script>(.+?)<\/script>/s.exec(getWebView().props.source.html)?.[1];
  const Player = jest.fn();
  runInNewContext(`${script}; onYouTubeIframeAPIReady();`, {
    YT: { Player, PlayerState: PLAYER_STATES },
    window: {
      ReactNativeWebView: { postMessage: (data: string) => emitWebViewEvent('message', { data }) },
    },
  });
  return Player.mock.calls[0][1].events;
}

test("the page's base URL is the app's id", async () => {
  await renderPlayer();

  expect(getWebView().props.source.baseUrl).toBe('https://app.chalkstep');
});

test('the page embeds the no-cookie player without autoplay', async () => {
  await renderPlayer();

  expect(getWebView().props.source.html).toMatch(new RegExp(`src="${EMBED_URL}\\?[^"]*autoplay=0`));
});

test('a video id cannot add markup to the page', async () => {
  await renderPlayer('"></script><b>');

  expect(getWebView().props.source.html).not.toContain('<b>');
});

test('no URL bypasses the navigation check', async () => {
  await renderPlayer();

  expect(getWebView().props.originWhitelist).toEqual(['*']);
});

test.each([
  { url: 'https://app.chalkstep/', isTopFrame: true },
  { url: `${EMBED_URL}?autoplay=0` },
  { url: 'https://ads.example/frame', isTopFrame: false, navigationType: 'other' },
])('the load of %j is allowed', async (request) => {
  await renderPlayer();

  expect(getWebView().props.onShouldStartLoadWithRequest(request)).toBe(true);
});

test.each([
  { url: WATCH_URL },
  { url: WATCH_URL, isTopFrame: true },
  { url: WATCH_URL, isTopFrame: false, navigationType: 'click' },
  { url: 'https://app.chalkstep.example/' },
  { url: `${EMBED_URL}2` },
])('the load of %j is blocked and reported as a link', async (request) => {
  await renderPlayer();

  expect(getWebView().props.onShouldStartLoadWithRequest(request)).toBe(false);
  expect(handlers.onLinkPress).toHaveBeenCalledWith(request.url);
});

test("another app's scheme is blocked and not offered", async () => {
  await renderPlayer();

  expect(getWebView().props.onShouldStartLoadWithRequest({ url: 'intent://watch' })).toBe(false);
  expect(handlers.onLinkPress).not.toHaveBeenCalled();
});

test('a new window is reported as a link, and pauses the video', async () => {
  await renderPlayer();

  emitWebViewEvent('openWindow', { targetUrl: WATCH_URL });

  expect(handlers.onLinkPress).toHaveBeenCalledWith(WATCH_URL);
  expect(mockInjectJavaScript).toHaveBeenCalledWith(PAUSE_SCRIPT);
});

test('a navigation that Android let through replaces the web view', async () => {
  await renderPlayer();
  const firstWebView = getWebView();

  emitWebViewEvent('loadStart', { url: WATCH_URL });

  expect(getWebView() === firstWebView).toBe(false);
  expect(handlers.onLinkPress).toHaveBeenCalledWith(WATCH_URL);
});

test('the video pauses in the background', async () => {
  await renderPlayer();

  emitAppState('background');

  expect(mockInjectJavaScript).toHaveBeenCalledWith(PAUSE_SCRIPT);
});

test('the ready event is reported', async () => {
  (await runPageScript()).onReady();

  expect(handlers.onReady).toHaveBeenCalled();
});

test('the ended state is reported', async () => {
  (await runPageScript()).onStateChange({ data: PLAYER_STATES.ENDED });

  expect(handlers.onEnd).toHaveBeenCalled();
});

test.each([
  [100, 'unavailable'],
  [150, 'unavailable'],
  [5, 'playback'],
  [153, 'playback'],
])('player error %i is reported as "%s"', async (code, expectedReason) => {
  (await runPageScript()).onError({ data: code });

  expect(handlers.onError).toHaveBeenCalledWith(expectedReason);
});

test('a suggested video is replaced by the approved one, and reported as a link', async () => {
  const target = { getVideoUrl: () => WATCH_URL, cueVideoById: jest.fn() };

  (await runPageScript()).onStateChange({ data: PLAYER_STATES.PLAYING, target });

  expect(target.cueVideoById).toHaveBeenCalledWith('video-1');
  expect(handlers.onLinkPress).toHaveBeenCalledWith(WATCH_URL);
});
