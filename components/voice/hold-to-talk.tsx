import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { SpeechRecorder } from '@/hooks/use-speech-recorder';

/** Long enough for a scroll that begins on the button to win. */
const HOLD_DELAY_MS = 180;
const CANCEL_DISTANCE = 80;

interface HoldToTalkProps {
  recorder: SpeechRecorder;
  isDisabled: boolean;
  /** Receives whether releasing now would cancel the recording. */
  onCancelPendingChange: (isCancelPending: boolean) => void;
  children: ReactNode;
}

/** Records while held. A screen reader's activation toggles recording instead. */
export function HoldToTalk({
  recorder,
  isDisabled,
  onCancelPendingChange,
  children,
}: HoldToTalkProps): ReactElement {
  const { t } = useTranslation('voice');
  const [isPressed, setIsPressed] = useState(false);
  const isRecording = recorder.status === 'recording';
  const isEnabled = !isDisabled && recorder.status !== 'transcribing';

  const hold = Gesture.Pan()
    .withTestId('hold-to-talk')
    .enabled(isEnabled)
    .runOnJS(true)
    .activateAfterLongPress(HOLD_DELAY_MS)
    .onBegin(() => setIsPressed(true))
    .onStart(recorder.start)
    .onUpdate(({ translationX }) => onCancelPendingChange(translationX < -CANCEL_DISTANCE))
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && translationX >= -CANCEL_DISTANCE) recorder.finish();
      else recorder.cancel();
    })
    .onFinalize(() => {
      setIsPressed(false);
      onCancelPendingChange(false);
    });
  const tap = Gesture.Tap().enabled(isEnabled).runOnJS(true).onStart(recorder.handleTap);

  function toggleRecording(): void {
    if (isRecording) recorder.finish();
    else if (isEnabled) recorder.start();
  }

  return (
    <GestureDetector gesture={Gesture.Exclusive(hold, tap)}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={t(isRecording ? 'stopLabel' : 'startLabel')}
        aria-disabled={!isEnabled}
        // VoiceOver sends onAccessibilityTap, and TalkBack sends the "activate" action.
        onAccessibilityTap={toggleRecording}
        accessibilityActions={[{ name: 'activate' }, { name: 'cancel', label: t('cancelLabel') }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'cancel' ? recorder.cancel() : toggleRecording()
        }
        style={{ opacity: isDisabled || (isPressed && !isRecording) ? 0.5 : 1 }}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
