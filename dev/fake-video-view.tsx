import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { VideoViewProps } from '@/lib/device-services';

/** Stands in for the YouTube player, with a button for each event that the real one reports. */
export function FakeVideoView({
  videoId,
  onReady,
  onEnd,
  onError,
  onLinkPress,
}: VideoViewProps): ReactElement {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady(), []);

  const actions = {
    'End video': onEnd,
    'Open link': () => onLinkPress(`https://www.youtube.com/watch?v=${videoId}`),
    'Fail playback': () => onError('playback'),
    'Remove video': () => onError('unavailable'),
  };

  return (
    <ScrollView
      nestedScrollEnabled
      contentContainerClassName="grow items-center justify-center gap-3 p-4"
    >
      <Text variant="captionStrong" color="onPrimary">
        Development stand-in for the YouTube player
      </Text>
      <View className="flex-row flex-wrap justify-center gap-2">
        {Object.entries(actions).map(([label, onPress]) => (
          <Button key={label} label={label} variant="tinted" size="small" onPress={onPress} />
        ))}
      </View>
    </ScrollView>
  );
}
