import { getLanguageChannels } from '../src/modules/videos/channel-allowlist';
import type { VideoProvider } from '../src/providers/video-provider';
import type { Localized } from '../src/tutor/learner';

const TITLE_SUFFIXES: Localized<string[]> = {
  en: ['an introduction', 'worked examples', 'common mistakes'],
  es: ['una introducción', 'ejemplos resueltos', 'errores comunes'],
  zh: ['入门', '例题讲解', '常见错误'],
  hi: ['परिचय', 'हल किए हुए उदाहरण', 'आम गलतियाँ'],
};

/** Returns sample videos from each allowed channel. Their ids do not exist on YouTube. */
export function createFakeVideoProvider(): VideoProvider {
  return {
    searchVideos: async ({ topicName, language }) =>
      getLanguageChannels(language).flatMap((channel, channelIndex) =>
        TITLE_SUFFIXES[language].map((suffix, titleIndex) => ({
          videoId: `sample-${channelIndex}-${titleIndex}`.padEnd(11, '_'),
          title: `${topicName}: ${suffix}`,
          channelId: channel.id,
          channelTitle: channel.title,
          thumbnailUrl: null,
          isMadeForKids: true,
        })),
      ),
  };
}
