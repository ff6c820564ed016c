import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/use-window-class';
import type { Path, PathItem } from '@/lib/api/lesson-types';

import { RoadBend, type RoadState } from './road-bend';
import { TopicStop } from './topic-stop';

/** The state of the road between two topics, of which one is undefined at either end. */
function getRoadState(from: PathItem | undefined, to: PathItem | undefined): RoadState {
  if (!from || !to) return 'none';
  return from.state === 'mastered' ? 'completed' : 'ahead';
}

interface PathTimelineProps {
  path: Path;
  onSelectItem: (item: PathItem) => void;
}

/** The topics along a road that bends from side to side. */
export function PathTimeline({ path, onSelectItem }: PathTimelineProps): ReactElement {
  const { items, masteryTarget } = path;
  const hasLargeText = useHasLargeText();
  const currentItem = items.find((item) => item.state !== 'mastered' && item.canPractice);

  return (
    <View className="-mt-2 w-full max-w-[480px] self-center px-1">
      {items.map((item, index) => {
        const side = index % 2 === 0 ? 'left' : 'right';
        return (
          <View key={item.topic.id}>
            {!hasLargeText && (
              <RoadBend
                side={side}
                entry={getRoadState(items[index - 1], item)}
                exit={getRoadState(item, items[index + 1])}
              />
            )}
            <TopicStop
              item={item}
              masteryTarget={masteryTarget}
              isCurrent={item === currentItem}
              markerSide={side}
              onPress={() => onSelectItem(item)}
            />
          </View>
        );
      })}
    </View>
  );
}
