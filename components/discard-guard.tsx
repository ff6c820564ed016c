import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsScopeLocked } from '@/hooks/use-is-scope-locked';
import { useViewerScope } from '@/hooks/use-viewer-scope';

import { ConfirmSheet } from './ui/confirm-sheet';

/** What the header's back button, Android's back button and the iOS swipe dispatch. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before going back from an edited form. Other navigation, as after a save, passes. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }): ReactElement {
  const { t } = useTranslation('profiles');
  const navigation = useNavigation();
  const isLocked = useIsScopeLocked(useViewerScope());
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isLocked, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setPendingAction(action);
    else navigation.dispatch(action);
  });

  return (
    <ConfirmSheet
      isVisible={pendingAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      isDestructive
      onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
