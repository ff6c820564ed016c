import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { AvatarMood } from '@/components/avatar/avatar';
import { SpeechBubble } from '@/components/speech-bubble';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useIsWideWindow } from '@/hooks/use-window-class';

import { useIsSinglePageLesson } from './use-is-single-page-lesson';

/** The bubble's largest share of the window's height, so that the board keeps its room. */
const MAX_HEIGHT_FRACTIONS = { aboveControls: 0.2, besideBoard: 0.35 };

interface LessonCaptionProps {
  text: string;
  heading?: string;
  mood: AvatarMood;
}

/** Pip's bubble on the whiteboard. It is hidden while the keyboard is open. */
export function LessonCaption(props: LessonCaptionProps): ReactElement | null {
  const { height } = useWindowDimensions();
  const isWide = useIsWideWindow();
  const isSinglePage = useIsSinglePageLesson();
  const maxHeight = height * MAX_HEIGHT_FRACTIONS[isWide ? 'besideBoard' : 'aboveControls'];

  if (useIsKeyboardVisible()) return null;
  return (
    <View className={isWide ? 'grow pt-4' : ''}>
      <SpeechBubble
        {...props}
        isStacked={isWide}
        maxHeight={isSinglePage ? undefined : maxHeight}
      />
    </View>
  );
}
