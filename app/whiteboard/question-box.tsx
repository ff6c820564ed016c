import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { HoldToTalk } from '@/components/voice/hold-to-talk';
import { MicrophoneBadge } from '@/components/voice/microphone-badge';
import { RecordingStatus } from '@/components/voice/recording-status';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTextStyle } from '@/hooks/use-text-style';
import { useTheme } from '@/hooks/use-theme';
import type { SpeechRecorder } from '@/hooks/use-speech-recorder';
import { useHasLargeText, useIsNarrowWindow } from '@/hooks/use-window-class';
import { MAX_TEXT_LENGTH } from '@/lib/api/generated-input-rules';

interface QuestionBoxProps {
  text: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  recorder: SpeechRecorder;
  isBusy: boolean;
}

export function QuestionBox({
  text,
  onChangeText,
  onSend,
  recorder,
  isBusy,
}: QuestionBoxProps): ReactElement {
  const { t } = useTranslation(['whiteboard', 'common']);
  const { colors } = useTheme();
  const { fontFamily, fontSize } = useTextStyle('body');
  const isOnline = useIsOnline();
  const [isCancelPending, setIsCancelPending] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();
  const placeholder = t(
    isNarrow || hasLargeText ? 'question.shortPlaceholder' : 'question.placeholder',
  );
  const isRecording = recorder.status === 'recording';

  return (
    <View
      className={`min-h-[52px] flex-row items-center gap-2 rounded-[26px] border bg-surface pl-4 pr-[3px] ${isRecording || isFocused ? 'border-primaryText' : 'border-border'}`}
    >
      {isRecording ? (
        <RecordingStatus audioRecorder={recorder.audioRecorder} isCancelPending={isCancelPending} />
      ) : (
        <TextInput
          aria-label={t('question.placeholder')}
          placeholder={isOnline ? placeholder : t('common:needsInternet')}
          placeholderTextColor={colors.muted}
          value={text}
          maxLength={MAX_TEXT_LENGTH}
          maxFontSizeMultiplier={1.4}
          returnKeyType="send"
          onChangeText={onChangeText}
          onSubmitEditing={onSend}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-11 min-w-0 flex-1"
          style={{
            fontFamily,
            fontSize,
            color: colors.foreground,
            outlineWidth: 0,
            outlineStyle: 'solid',
          }}
        />
      )}
      {text.trim() === '' ? (
        <HoldToTalk
          recorder={recorder}
          isDisabled={isBusy || !isOnline}
          onCancelPendingChange={setIsCancelPending}
        >
          <MicrophoneBadge status={recorder.status} size={44} />
        </HoldToTalk>
      ) : (
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('question.send')}
          isDisabled={isBusy}
          onPress={onSend}
        />
      )}
    </View>
  );
}
