import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';

interface StepNavigationProps {
  stepIndex: number;
  stepCount: number;
  onSelectStep: (stepIndex: number) => void;
  /** Replaces Next on the last step. */
  finishAction: { label: string; onPress: () => void };
}

export function StepNavigation({
  stepIndex,
  stepCount,
  onSelectStep,
  finishAction,
}: StepNavigationProps): ReactElement {
  const { t } = useTranslation('whiteboard');
  const isLastStep = stepIndex === stepCount - 1;

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        variant="tinted"
        size="large"
        icon="arrow-back"
        label={t('previous')}
        isDisabled={stepIndex === 0}
        onPress={() => onSelectStep(stepIndex - 1)}
      />
      <Button
        className="flex-1"
        label={isLastStep ? finishAction.label : t('next')}
        trailingIcon={isLastStep ? 'checkmark' : 'arrow-forward'}
        onPress={isLastStep ? finishAction.onPress : () => onSelectStep(stepIndex + 1)}
      />
    </View>
  );
}
