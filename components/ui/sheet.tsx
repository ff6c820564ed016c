import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScopeLocked } from '@/hooks/use-is-scope-locked';
import { useViewerScope } from '@/hooks/use-viewer-scope';
import { useIsWideWindow } from '@/hooks/use-window-class';

import { IconButton } from './icon-button';
import { Text } from './text';

interface SheetProps {
  children: ReactNode;
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

/** A modal panel at a phone's bottom edge or a tablet's centre. Hidden, it unmounts its children. */
export function Sheet({ children, isVisible, title, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  const isWide = useIsWideWindow();
  // A Modal is a separate native window, so the PIN or password prompt would not cover it.
  const isLocked = useIsScopeLocked(useViewerScope());
  const backdrop = (
    <Pressable accessible={false} tabIndex={-1} className="min-h-6 grow" onPress={onClose} />
  );

  return (
    <Modal
      visible={isVisible && !isLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top }}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          {backdrop}
          <View
            className={`w-full max-w-[560px] shrink self-center border border-border bg-background ${isWide ? 'rounded-sheet' : 'rounded-t-sheet border-b-0'}`}
            style={{ paddingBottom: isWide ? 0 : insets.bottom }}
          >
            <View className="flex-row items-center gap-2 pl-5 pr-2.5 pt-4">
              <Text variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} color="muted" onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-3 px-5 pb-5 pt-2">{children}</View>
            </ScrollView>
          </View>
          {isWide && backdrop}
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
