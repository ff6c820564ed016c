import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { AvatarMood } from '@/components/avatar/avatar';
import { SpeechBubble } from '@/components/speech-bubble';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';

import { useIsSideBySide } from './use-is-side-by-side';

interface LessonCaptionProps {
  text: string;
  heading?: string;
  mood: AvatarMood;
}

/** Pip's bubble, bounded so that the board keeps its room, and hidden while the keyboard is open. */
export function LessonCaption(props: LessonCaptionProps): ReactElement | null {
  const { height } = useWindowDimensions();
  const isSideBySide = useIsSideBySide();

  if (useIsKeyboardVisible()) return null;
  return <SpeechBubble {...props} maxHeight={height * (isSideBySide ? 0.45 : 0.2)} />;
}
