import { HEADER_HEIGHT } from '@padel/core/design/tokens.ts';
import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Query } from '../../api/useApiQuery';
import { useBackHandler } from '../../platform/backHandlers';
import { getTelegramClient } from '../../platform/telegram';
import { useAppNavigation, useGoBack } from '../../screenPaths/useAppNavigation';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { QueryPlaceholder } from '../feedback/QueryView';
import { CONTENT_MAX_WIDTH, createStyles } from '../theme';
import { FormScrollView, type ScrollHeaderProps } from './FormScrollView';
import { Stack } from './Layout';
import { ScreenHeader } from './ScreenHeader';
import { usePullToRefresh } from './usePullToRefresh';

export type ScreenFrameProps = ScrollHeaderProps & {
  title?: string;
  subtitle?: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Replaces the whole header. */
  header?: ReactNode;
  /** Full-width content with the screen's heading. The header floats over it until it scrolls. */
  cover?: ReactNode;
  /** Pinned at the bottom, above the keyboard. Usually a `PrimaryAction`. */
  footer?: ReactNode;
  /** Replaces every back button's navigation, for a step inside a screen. Null hides the header's. */
  onBack?: (() => void) | null;
  /** Replaces the offline banner's text. */
  offlineMessage?: string;
  /** False if the content scrolls by itself. It then also sets its own padding and width. */
  isScrollable?: boolean;
  /** False disables pull-to-refresh, for content that handles drags itself. */
  isRefreshable?: boolean;
  /** The content returns to its top when this changes. */
  scrollKey?: string;
  isFullWidth?: boolean;
  children?: ReactNode;
};

/** The frame of every screen: safe areas, offline banner, header, scrolling content and footer. */
export function Screen({
  title,
  subtitle,
  actions,
  header,
  cover,
  intro,
  stickyRow,
  footer,
  onBack,
  offlineMessage,
  isScrollable = true,
  isRefreshable = true,
  scrollKey,
  isFullWidth,
  children,
}: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isTab = useNavigationState(({ type }) => type === 'tab');
  const goBack = useGoBack();
  const refreshProps = usePullToRefresh();
  const isStep = Boolean(onBack);
  // The swipe gesture of iOS always leaves the screen, so it would bypass `onBack`.
  const gestureEnabled = onBack === undefined;
  useEffect(
    () => navigation.setOptions({ title, gestureEnabled }),
    [navigation, title, gestureEnabled],
  );

  const handleBack = onBack === undefined && !isTab ? goBack : onBack;
  useBackHandler(isFocused ? handleBack : null, isStep ? 'step' : 'route');
  const hasBackButton = handleBack && !getTelegramClient();
  const [isScrolled, setIsScrolled] = useState(false);
  const hasCover = Boolean(cover);
  const columnStyle = !isFullWidth && styles.column;
  const isWeb = Platform.OS === 'web';
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[
        styles.screen,
        isWeb && !isFocused && styles.hidden,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <OfflineBanner message={offlineMessage} />
      <View style={[columnStyle, hasCover && styles.floatingHeader]}>
        {header ?? (
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            actions={actions}
            onBack={hasBackButton ? handleBack : undefined}
            hasLargeTitle={!handleBack}
            isOverCover={hasCover && !isScrolled}
          />
        )}
      </View>
      {isScrollable ? (
        <FormScrollView
          scrollKey={scrollKey}
          intro={<View style={columnStyle}>{intro}</View>}
          stickyRow={
            Boolean(stickyRow) && <View style={[columnStyle, styles.stickyRow]}>{stickyRow}</View>
          }
          tabIndex={isWeb ? 0 : undefined}
          refreshControl={
            isWeb || !isRefreshable ? undefined : <RefreshControl {...refreshProps} />
          }
          onScroll={
            hasCover
              ? ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > HEADER_HEIGHT / 2)
              : undefined
          }
        >
          {hasCover && <View style={columnStyle}>{cover}</View>}
          <Stack gap={16} style={[styles.content, columnStyle]}>
            {children}
          </Stack>
        </FormScrollView>
      ) : (
        <Stack gap={0} isFlexible>
          {children}
        </Stack>
      )}
      <View
        style={[Boolean(footer) && styles.footer, { paddingBottom: isTab ? 0 : insets.bottom }]}
      >
        {footer ? (
          <Stack gap={8} style={[styles.footerContent, columnStyle]}>
            {footer}
          </Stack>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

type PlaceholderScreenProps = { query: Query<unknown>; title?: string; children?: ReactNode };

/** The screen to return while `query` has no data. `children` shows what a stored list has of it. */
export function PlaceholderScreen({ query, title, children }: PlaceholderScreenProps) {
  return (
    <Screen title={title}>
      {children}
      <QueryPlaceholder query={query} />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // An inactive tab stays in the web page, where it would receive keyboard focus.
  hidden: { display: 'none' },
  column: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
  floatingHeader: { zIndex: 1, marginBottom: -HEADER_HEIGHT, pointerEvents: 'box-none' },
  stickyRow: { backgroundColor: colors.background },
  content: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 24 },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  footerContent: { paddingHorizontal: 16, paddingVertical: 12 },
}));
