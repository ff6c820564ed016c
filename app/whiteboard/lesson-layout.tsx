import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/screen';
import { useIsWideWindow } from '@/hooks/use-window-class';

interface LessonLayoutProps {
  header: ReactNode;
  board: ReactNode;
  controls: ReactNode;
  navigation: ReactNode;
  /** Covers everything except `navigation`. */
  overlay?: ReactNode;
}

/** Stacks the board above its controls on a phone, and puts them side by side on a tablet. */
export function LessonLayout({
  header,
  board,
  controls,
  navigation,
  overlay,
}: LessonLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isSideBySide = useIsWideWindow();
  const controlsWidth = isSideBySide ? 'w-[340px]' : '';

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      <View className="flex-1">
        <Screen header={header} isScrollable={false} hasTabBar isWide={isSideBySide}>
          <View className={`flex-1 pb-1 ${isSideBySide ? 'flex-row gap-4' : 'gap-2.5'}`}>
            <View className="min-h-32 flex-1">{board}</View>
            {/* Large text can make the controls taller than the space that the board leaves. */}
            <View className={`shrink ${controlsWidth}`}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                bounces={false}
                contentContainerClassName="grow justify-end gap-2.5"
              >
                {controls}
              </ScrollView>
            </View>
          </View>
        </Screen>
        {overlay}
      </View>
      <View style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
        <View
          className={`w-full self-center px-4 pb-3 pt-2 ${isSideBySide ? 'max-w-[1024px] items-end' : 'max-w-[560px]'}`}
        >
          <View className={controlsWidth}>{navigation}</View>
        </View>
      </View>
    </View>
  );
}
