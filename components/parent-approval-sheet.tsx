import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { revokeToken } from '@/lib/api/http-client';

import { ParentPasswordForm } from './parent-password-form';
import { Sheet } from './ui/sheet';
import { Text } from './ui/text';

interface ParentApprovalSheetProps {
  isVisible: boolean;
  /** Tells the parent what they are approving. */
  message: string;
  onApprove: () => void;
  onClose: () => void;
}

/** Asks for the parent password for one action, and leaves nothing unlocked afterwards. */
export function ParentApprovalSheet({
  isVisible,
  message,
  onApprove,
  onClose,
}: ParentApprovalSheetProps): ReactElement {
  const { t } = useTranslation('auth');

  function handleUnlock(parentToken: string): void {
    revokeToken(parentToken);
    onApprove();
  }

  return (
    <Sheet isVisible={isVisible} title={t('gate.title')} onClose={onClose}>
      <Text color="muted">{message}</Text>
      <ParentPasswordForm onUnlock={handleUnlock} />
    </Sheet>
  );
}
