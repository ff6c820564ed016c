import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MathSvg } from '@/components/math-svg/math-svg';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { SessionAnswer } from '@/lib/api/lesson-types';
import { bindShortExpressions } from '@/lib/bind-short-expressions';

const MAX_SHORT_ANSWER_LENGTH = 12;

/** Only a verified answer is green and carries the check mark. */
export function AnswerCard({ answer }: { answer: SessionAnswer }): ReactElement {
  const { t } = useTranslation('summary');
  const { text, svg, checkText } = answer;
  const isVerified = answer.verification === 'verified';
  const checkedLabel =
    checkText === null
      ? t('checked')
      : t('checkedWith', { check: bindShortExpressions(checkText) });

  return (
    <View className="overflow-hidden rounded-3xl bg-background">
      <View className="items-center gap-2 p-4">
        <Text variant="overline" color={isVerified ? 'success' : 'muted'} className="uppercase">
          {t('answer')}
        </Text>
        {svg === null ? (
          <Text
            variant={text.length <= MAX_SHORT_ANSWER_LENGTH ? 'title' : 'heading'}
            className="text-center"
          >
            {text}
          </Text>
        ) : (
          <MathSvg svg={svg} label={text} fontSize={48} maxHeight={240} align="center" />
        )}
      </View>
      <View
        className={`flex-row items-center justify-center gap-1.5 px-4 py-2.5 ${isVerified ? 'bg-successTint' : 'bg-warningTint'}`}
      >
        <Icon
          name={isVerified ? 'checkmark-circle' : 'information-circle'}
          size={17}
          color={isVerified ? 'success' : 'warning'}
        />
        <Text variant="captionStrong" color={isVerified ? 'success' : 'warning'} className="shrink">
          {isVerified ? checkedLabel : t('unchecked')}
        </Text>
      </View>
    </View>
  );
}
