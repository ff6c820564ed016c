import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionLabel } from '@/components/ui/section-label';
import { useSessionVideos } from '@/hooks/use-videos';
import type { Video } from '@/lib/api/lesson-types';

import { VideoCard } from './video-card';
import { YouTubeLabel } from './youtube-label';

interface VideoSectionProps {
  sessionId: string;
  onOpenVideo: (video: Video) => void;
}

export function VideoSection({ sessionId, onOpenVideo }: VideoSectionProps): ReactElement | null {
  const { t } = useTranslation('video');
  const videos = useSessionVideos(sessionId);

  if (videos.length === 0) return null;
  return (
    <View className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <SectionLabel label={t('watch')} />
        <YouTubeLabel />
      </View>
      {videos.map((video) => (
        <VideoCard key={video.videoId} video={video} onPress={() => onOpenVideo(video)} />
      ))}
    </View>
  );
}
