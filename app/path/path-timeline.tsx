import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { useHasLargeText } from '@/hooks/use-window-class';
import type { Path, PathItem } from '@/lib/api/lesson-types';
import type { ColorToken } from '@/lib/theme';

import { TopicCard } from './topic-card';

const MARKERS = {
  current: { icon: 'play', color: 'onPrimary', className: 'border-primary bg-primary' },
  mastered: { icon: 'checkmark', color: 'success', className: 'border-successTint bg-successTint' },
  in_progress: {
    icon: 'play',
    color: 'primaryText',
    className: 'border-primaryTint bg-primaryTint',
  },
  not_started: { icon: 'ellipse-outline', color: 'muted', className: 'border-border bg-surface' },
} satisfies Record<string, { icon: IconName; color: ColorToken; className: string }>;

/** A line is green below a mastered topic. `from` is undefined where there is no line. */
function getLineClassName(from: PathItem | undefined): string {
  if (!from) return '';
  return from.state === 'mastered' ? 'bg-success' : 'bg-border';
}

interface PathTimelineProps {
  path: Path;
  onSelectItem: (item: PathItem) => void;
}

export function PathTimeline({ path, onSelectItem }: PathTimelineProps): ReactElement {
  const { items, masteryTarget } = path;
  const hasLargeText = useHasLargeText();
  const currentItem = items.find((item) => item.state !== 'mastered' && item.canPractice);

  return (
    <View>
      {items.map((item, index) => {
        const isCurrent = item === currentItem;
        const isLast = index === items.length - 1;
        const marker = MARKERS[isCurrent ? 'current' : item.state];
        return (
          <View key={item.topic.id} className="flex-row gap-3">
            {!hasLargeText && (
              <View className="items-center">
                <View className={`h-3.5 w-[3px] ${getLineClassName(items[index - 1])}`} />
                <View
                  className={`h-11 w-11 items-center justify-center rounded-full border ${marker.className}`}
                >
                  <Icon name={marker.icon} size={20} color={marker.color} />
                </View>
                {!isLast && <View className={`w-[3px] flex-1 ${getLineClassName(item)}`} />}
              </View>
            )}
            <View className={`flex-1 ${isLast ? '' : 'pb-3'}`}>
              <TopicCard
                item={item}
                masteryTarget={masteryTarget}
                isCurrent={isCurrent}
                onPress={() => onSelectItem(item)}
              />
            </View>
          </View>
        );
      })}
    </View>
  );
}
