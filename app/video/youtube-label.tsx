import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** The attribution that YouTube requires on every screen that shows its content. */
export function YouTubeLabel(): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="logo-youtube" size={22} />
      <Text variant="captionStrong">YouTube</Text>
    </View>
  );
}
