import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { PathItem } from '@/lib/api/lesson-types';

interface NoPracticeSheetProps {
  item: PathItem;
  onAsk: () => void;
  onClose: () => void;
}

/** Says why practice did not open: the topic has no problems, or else the device is offline. */
export function NoPracticeSheet({ item, onAsk, onClose }: NoPracticeSheetProps): ReactElement {
  const { t } = useTranslation('path');

  return (
    <Sheet isVisible title={item.topic.name} onClose={onClose}>
      <Text color="muted">{t(item.canPractice ? 'offlinePractice' : 'noPracticeMessage')}</Text>
      {!item.canPractice && <Button label={t('askProblem')} icon="sparkles" onPress={onAsk} />}
    </Sheet>
  );
}
