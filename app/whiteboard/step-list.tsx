import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { type LayoutRectangle, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useLayoutSize } from '@/hooks/use-layout-size';
import type { Step } from '@/lib/api/lesson-types';

import { CurrentStep } from './current-step';
import { EarlierStep } from './earlier-step';
import { StepDiagram } from './step-diagram';
import { getStepScrollOffset } from './step-scroll-offset';
import { useIsSinglePageLesson } from './use-is-single-page-lesson';

const SWIPE_DISTANCE = 56;

interface StepListProps {
  steps: Step[];
  currentStep: Step;
  /** May receive an index one outside the range of `steps`, from a swipe. */
  onSelectStep: (stepIndex: number) => void;
  /** Scrolls away above the steps. */
  header: ReactNode;
  /** Shown below the current step. */
  children: ReactNode;
}

/** The steps written so far. It scrolls the current one into view and turns swipes into moves. */
export function StepList({
  steps,
  currentStep,
  onSelectStep,
  header,
  children,
}: StepListProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [viewportSize, handleViewportLayout] = useLayoutSize();
  const [currentLayout, setCurrentLayout] = useState<LayoutRectangle>();
  const [stepHeights, setStepHeights] = useState<Record<number, number>>({});
  const { index, diagramSvg, diagramDescription } = currentStep;
  // A single page would open with the current step out of view.
  const earlierSteps = useIsSinglePageLesson() ? [] : steps.slice(0, index);

  const overflow =
    currentLayout && viewportSize
      ? currentLayout.y + currentLayout.height - viewportSize.height
      : 0;
  const scrollOffset = getStepScrollOffset({
    overflow,
    currentStepTop: currentLayout?.y ?? 0,
    earlierStepHeights: earlierSteps.map((step) => stepHeights[step.index] ?? 0),
  });
  // Without this space, the content would end before `scrollOffset` is reached.
  const paddingBottom = scrollOffset > 0 ? Math.max(0, scrollOffset - overflow) : 0;

  function scrollToCurrentStep(): void {
    scrollView.current?.scrollTo({ y: scrollOffset, animated: !isMotionReduced });
  }

  const handleLayoutChange = useEffectEvent(scrollToCurrentStep);
  useEffect(() => handleLayoutChange(), [currentLayout, scrollOffset]);

  const swipe = Gesture.Pan()
    .withTestId('step-swipe')
    .runOnJS(true)
    .activeOffsetX([-24, 24])
    .failOffsetY([-16, 16])
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && Math.abs(translationX) >= SWIPE_DISTANCE) {
        onSelectStep(index - Math.sign(translationX));
      }
    });

  return (
    <ScrollView
      ref={scrollView}
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      onLayout={handleViewportLayout}
      onContentSizeChange={scrollToCurrentStep}
      contentContainerClassName="grow"
    >
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} className="grow px-2" style={{ paddingBottom }}>
          <View className="-mx-2">{header}</View>
          {earlierSteps.map((step) => (
            <View
              key={step.index}
              onLayout={({ nativeEvent: { layout } }) =>
                setStepHeights((heights) => ({ ...heights, [step.index]: layout.height }))
              }
            >
              <EarlierStep step={step} onPress={() => onSelectStep(step.index)} />
            </View>
          ))}
          <View
            key={`current-${index}`}
            className="grow gap-1 pt-1"
            onLayout={({ nativeEvent }) => setCurrentLayout(nativeEvent.layout)}
          >
            <CurrentStep step={currentStep} />
            {diagramSvg !== null && (
              <StepDiagram svg={diagramSvg} description={diagramDescription ?? ''} />
            )}
            {children}
          </View>
        </View>
      </GestureDetector>
    </ScrollView>
  );
}
