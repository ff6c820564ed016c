import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/use-theme';
import { useHasLargeText } from '@/hooks/use-window-class';

import { Hero, type HeroOptions } from './hero';
import { HeroFill } from './hero-fill';

/** Keeps a page title off the edge of a window that has no status bar. */
const MIN_TOP_INSET = 12;

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** A coloured area that extends behind `header` and the status bar, and scrolls with the content. */
  hero?: HeroOptions;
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
  hero,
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
  const contentClassName = `${columnClassName} gap-3 ${header && !hero ? 'pt-1' : 'pt-4'} ${className}`;
  const bodyClassName = `bg-background ${hero ? 'rounded-t-sheet' : ''}`;
  const fixedBodyClassName = hero?.isExpanded ? '' : 'flex-1';
  const heroView = hero && <Hero {...hero} columnClassName={columnClassName} />;
  const footerView = footer && (
    <View className="bg-background">
      <View className={`gap-2 pt-2 ${insets.bottom > 0 ? 'pb-1' : 'pb-3'} ${columnClassName}`}>
        {footer}
      </View>
    </View>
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
      {/* Shows behind the status bar and the header, and when iOS bounces past the top. */}
      {hero && (
        <View className="absolute inset-x-0 top-0 h-1/2">
          <HeroFill color={hero.color} />
        </View>
      )}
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
                  tintColor={hero ? colors.onPrimary : colors.primaryText}
                  colors={[colors.primary]}
                />
              )
            }
          >
            {heroView}
            <View className={`${bodyClassName} ${hero?.isExpanded ? '' : 'grow'}`}>
              <View className={`grow pb-4 ${contentClassName}`}>{children}</View>
            </View>
            {!isFooterFixed && footerView}
          </ScrollView>
        ) : (
          <>
            {heroView}
            <View className={`${bodyClassName} ${fixedBodyClassName}`}>
              <View className={`${fixedBodyClassName} ${contentClassName}`}>{children}</View>
            </View>
          </>
        )}
        {isFooterFixed && footerView}
      </KeyboardAvoidingView>
    </View>
  );
}
