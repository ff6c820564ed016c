import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/screen';
import { useIsWideWindow } from '@/hooks/use-window-class';

import { useIsSinglePageLesson } from './use-is-single-page-lesson';

interface LessonLayoutProps {
  header: ReactNode;
  /** Shown in the hero, above the board. */
  problem: ReactNode;
  board: ReactNode;
  controls: ReactNode;
  navigation: ReactNode;
  /** Covers everything except `navigation`. */
  overlay?: ReactNode;
  /** A single page starts at its top again when this changes. */
  stepIndex?: number;
}

/**
 * Stacks the board above its controls on a phone, and puts them side by side on a tablet. With
 * large text, a phone scrolls them as a single page.
 */
export function LessonLayout({
  header,
  problem,
  board,
  controls,
  navigation,
  overlay,
  stepIndex,
}: LessonLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isSideBySide = useIsWideWindow();
  const isSinglePage = useIsSinglePageLesson();
  const controlsWidth = isSideBySide ? 'w-[340px]' : '';
  const hero = { content: <View className="min-h-1">{problem}</View> };
  const page = useRef<ScrollView>(null);

  useEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex]);

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      <View className="flex-1">
        {isSinglePage ? (
          <Screen header={header} hero={hero} hasTabBar scrollViewRef={page}>
            <View>{board}</View>
            {controls}
          </Screen>
        ) : (
          <Screen header={header} hero={hero} isScrollable={false} hasTabBar isWide={isSideBySide}>
            <View className={`flex-1 pb-1 ${isSideBySide ? 'flex-row gap-4' : 'gap-2.5'}`}>
              <View className="min-h-32 flex-1">{board}</View>
              {/* An error or a keyboard can make the controls taller than the space that the board leaves. */}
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
        )}
        {overlay}
      </View>
      <View style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
        <View
          className={`w-full self-center px-4 pt-2 ${insets.bottom > 0 ? 'pb-1' : 'pb-3'} ${isSideBySide ? 'max-w-[1024px] items-end' : 'max-w-[560px]'}`}
        >
          <View className={controlsWidth}>{navigation}</View>
        </View>
      </View>
    </View>
  );
}
