import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RingedProfileBadge } from '@/components/ringed-profile-badge';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { ErrorText } from '@/components/ui/error-text';
import { HeroIntro } from '@/components/ui/hero-intro';
import { Screen } from '@/components/ui/screen';
import { Tag } from '@/components/ui/tag';
import { useCountdown } from '@/hooks/use-countdown';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsShortWindow } from '@/hooks/use-window-class';
import { useUnlockProfileMutation } from '@/hooks/use-learner-access';
import { hasErrorCode } from '@/lib/api/api-error';
import { PIN_LENGTH } from '@/lib/api/generated-input-rules';
import type { OpenProfile } from '@/lib/auth-store';
import { formatDuration } from '@/lib/format-date';
import { playErrorHaptic, playTapHaptic } from '@/lib/haptics';
import { getProfileColor } from '@/lib/theme';

import { Keypad } from './keypad';
import { PinDots } from './pin-dots';

interface PinPadProps {
  profile: OpenProfile;
  /** The end of a lock that began earlier, in epoch milliseconds. */
  lockDeadlineMs?: number;
  onBack: () => void;
  onForgot: () => void;
}

export function PinPad({
  profile,
  lockDeadlineMs = 0,
  onBack,
  onForgot,
}: PinPadProps): ReactElement {
  const { t } = useTranslation('profiles');
  const getErrorMessage = useErrorMessage();
  const isCompact = useIsShortWindow();
  const [digits, setDigits] = useState('');
  const { mutate: unlockProfile, error, isPending, reset } = useUnlockProfileMutation(profile);
  const isLockError = hasErrorCode(error, 'profile_locked');
  const lockSeconds = useCountdown(isLockError ? error.retryAtMs : lockDeadlineMs);

  function handleRejection(): void {
    playErrorHaptic();
    setDigits('');
  }

  function appendDigit(digit: string): void {
    if (isPending) return;
    playTapHaptic();
    reset();
    const pin = digits + digit;
    setDigits(pin);
    if (pin.length === PIN_LENGTH) unlockProfile(pin, { onError: handleRejection });
  }

  function renderStatus(): ReactElement | null {
    if (lockSeconds > 0) {
      const time = formatDuration(lockSeconds);
      return <Tag tone="warning" icon="lock-closed" label={t('pin.locked', { time })} />;
    }
    if (!error || isLockError) return null;
    const message = hasErrorCode(error, 'wrong_pin')
      ? t('pin.wrong', { count: Number(error.body.remainingAttemptCount) })
      : getErrorMessage(error);
    return <ErrorText message={message} />;
  }

  const greeting = (
    <HeroIntro
      illustration={<RingedProfileBadge profile={profile} size={isCompact ? 44 : 92} />}
      title={t('pin.greeting', { name: profile.firstName })}
      message={t('pin.prompt')}
    >
      <PinDots enteredCount={digits.length} isRejected={error !== null} />
    </HeroIntro>
  );

  return (
    <Screen
      header={<Header isOnHero onBack={onBack} />}
      hero={{
        content: greeting,
        color: getProfileColor(profile),
        doodles: 'centered',
        isExpanded: true,
      }}
    >
      <View className="-my-2 min-h-7 items-center justify-center">{renderStatus()}</View>
      <Keypad
        keyHeight={isCompact ? 48 : 68}
        isDisabled={lockSeconds > 0}
        onDigit={appendDigit}
        onDelete={() => !isPending && setDigits(digits.slice(0, -1))}
      />
      <Button label={t('pin.forgot')} variant="plain" size="small" onPress={onForgot} />
    </Screen>
  );
}
