import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { ErrorBanner } from './error-banner';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  isDestructive = false,
  isLoading,
  error,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation('common');

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <Text color="muted" className="pb-2">
        {message}
      </Text>
      <ErrorBanner error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={t('cancel')} variant="outline" onPress={onClose} />
    </Sheet>
  );
}
