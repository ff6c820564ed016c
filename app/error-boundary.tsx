import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar/avatar';
import { IllustratedMessage } from '@/components/ui/illustrated-message';
import { Screen } from '@/components/ui/screen';

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation('common');

  return (
    <Screen>
      <IllustratedMessage
        illustration={<Avatar mood="calm" size={128} />}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), icon: 'refresh', onPress: onRestart }}
      />
    </Screen>
  );
}

/** Replaces a tree that threw while rendering with a screen that mounts it again. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
