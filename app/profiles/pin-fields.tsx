import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormField } from '@/components/ui/form-field';
import { useHasLargeText } from '@/hooks/use-window-class';
import { PIN_LENGTH } from '@/lib/api/generated-input-rules';
import { isValidPin, normalizePin } from '@/lib/input-rules';

export interface PinValues {
  pin: string;
  repeatedPin: string;
}

const PIN_INPUT_PROPS = {
  secureTextEntry: true,
  inputMode: 'numeric',
  maxLength: PIN_LENGTH,
  // Keeps password managers from offering the account password here, or saving the PIN as it.
  autoComplete: 'one-time-code',
  importantForAutofill: 'no',
} as const;

/** The two PIN fields of the enclosing FormProvider. */
export function PinFields(): ReactElement {
  const { t } = useTranslation('profiles');
  const { control } = useFormContext<PinValues>();
  const hasLargeText = useHasLargeText();
  const fieldClassName = hasLargeText ? '' : 'flex-1';

  return (
    <View className={`gap-3 ${hasLargeText ? '' : 'flex-row'}`}>
      <View className={fieldClassName}>
        <FormField
          control={control}
          name="pin"
          rules={{
            validate: (pin) => isValidPin(pin) || t('form.pinInvalid'),
            deps: 'repeatedPin',
          }}
          label={t('form.pin')}
          {...PIN_INPUT_PROPS}
        />
      </View>
      <View className={fieldClassName}>
        <FormField
          control={control}
          name="repeatedPin"
          rules={{
            validate: (repeatedPin, { pin }) =>
              normalizePin(repeatedPin) === normalizePin(pin) || t('form.pinMismatch'),
          }}
          label={t('form.pinAgain')}
          {...PIN_INPUT_PROPS}
        />
      </View>
    </View>
  );
}
