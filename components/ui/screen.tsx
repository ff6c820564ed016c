import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/use-theme';
import { useHasLargeText } from '@/hooks/use-window-class';

/** Keeps a page title off the edge of a window that has no status bar. */
const MIN_TOP_INSET = 12;

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** With large text, the footer follows the content instead of covering a third of the window. */
  hasTallFooter?: boolean;
  /** Set to false when the content brings its own list or scroll view. */
  isScrollable?: boolean;
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
  isWide?: boolean;
  isRefreshing?: boolean;
  onRefresh?: () => void;
  scrollViewRef?: Ref<ScrollView>;
  className?: string;
}

export function Screen({
  children,
  header,
  footer,
  hasTallFooter = false,
  isScrollable = true,
  hasTabBar = false,
  isWide = false,
  isRefreshing = false,
  onRefresh,
  scrollViewRef,
  className = '',
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFooterFixed = !(useHasLargeText() && hasTallFooter);
  const columnClassName = `w-full self-center px-4 ${isWide ? 'max-w-[1024px]' : 'max-w-[560px] md:max-w-[680px]'}`;
  const contentClassName = `${columnClassName} gap-3 ${header ? 'pt-1' : 'pt-4'} ${className}`;
  const footerView = footer && (
    <View className={`gap-2 pb-3 pt-2 ${columnClassName}`}>{footer}</View>
  );

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: header ? insets.top : Math.max(insets.top, MIN_TOP_INSET),
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
      }}
    >
      {/* Android draws edge to edge and does not resize the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {header && <View className={columnClassName}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow"
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={isRefreshing}
                  onRefresh={onRefresh}
                  tintColor={colors.primaryText}
                  colors={[colors.primary]}
                />
              )
            }
          >
            <View className={`grow pb-4 ${contentClassName}`}>{children}</View>
            {!isFooterFixed && footerView}
          </ScrollView>
        ) : (
          <View className={`flex-1 ${contentClassName}`}>{children}</View>
        )}
        {isFooterFixed && footerView}
      </KeyboardAvoidingView>
    </View>
  );
}
