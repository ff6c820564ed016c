import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Step } from '@/lib/api/lesson-types';

import { CodeBlock } from './code-block';
import { StepNumber } from './step-number';
import { TraceTable } from './trace-table';
import { WrittenNotation } from './written-notation';

export function CurrentStep({ step }: { step: Step }): ReactElement {
  const { t } = useTranslation('whiteboard');
  const { code, boardSvg } = step;

  return (
    <View
      testID="current-step"
      className="gap-2 rounded-board border-2 border-b-4 border-primary bg-background p-3"
    >
      <View className="flex-row items-center gap-3">
        <StepNumber stepIndex={step.index} isCurrent />
        <Text role="heading" variant="bodyStrong" maxFontSizeMultiplier={1.6} className="flex-1">
          {step.title}
        </Text>
        {step.verification === 'verified' && (
          <View accessible role="img" aria-label={t('checked')}>
            <Icon name="checkmark-circle" size={22} color="success" />
          </View>
        )}
      </View>
      {boardSvg !== null && <WrittenNotation svg={boardSvg} label={step.boardDescription} />}
      {code && (
        <CodeBlock
          source={step.boardMarkup}
          language={code.language}
          currentLine={code.currentLine}
        />
      )}
      {code?.trace && <TraceTable {...code.trace} />}
    </View>
  );
}
