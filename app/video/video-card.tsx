import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { ChalkDoodles } from '@/components/illustrations/chalk-doodles';
import { HeroFill } from '@/components/ui/hero-fill';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-window-class';
import type { Video } from '@/lib/api/lesson-types';

interface VideoCardProps {
  video: Video;
  onPress: () => void;
}

export function VideoCard({ video, onPress }: VideoCardProps): ReactElement {
  const { t } = useTranslation('video');
  const hasLargeText = useHasLargeText();
  const { title, channelTitle, thumbnailUrl } = video;

  return (
    <Pressable
      role="button"
      aria-label={t('cardLabel', { title, channel: channelTitle })}
      className={`gap-3 active:opacity-70 ${hasLargeText ? 'pb-2' : 'flex-row items-center'}`}
      onPress={onPress}
    >
      {/* YouTube requires a thumbnail of at least 120 by 70. */}
      <View className="h-[70px] w-[124px] items-center justify-center overflow-hidden rounded-xl">
        <HeroFill />
        <ChalkDoodles layout="tile" />
        {thumbnailUrl !== null && (
          // The disk cache has no expiry, and YouTube data may be kept for only 30 days.
          <Image source={thumbnailUrl} cachePolicy="none" style={StyleSheet.absoluteFill} />
        )}
        <View className="h-8 w-8 items-center justify-center rounded-full bg-onPrimary pl-0.5">
          <Icon name="play" size={16} color="onAccent" />
        </View>
      </View>
      <View className={`gap-0.5 ${hasLargeText ? '' : 'flex-1'}`}>
        <Text variant="control" numberOfLines={3}>
          {title}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon name="logo-youtube" size={15} color="muted" />
          <Text variant="caption" color="muted" numberOfLines={1} className="shrink">
            {channelTitle}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
