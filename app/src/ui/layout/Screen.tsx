import { useIsFocused, useNavigationState } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Query } from '../../api/useApiQuery';
import { getTelegramClient } from '../../platform/telegram';
import { useTelegramBackButton } from '../../platform/useTelegramBackButton';
import { useAppNavigation, useGoBack } from '../../screenPaths/useAppNavigation';
import { IconButton } from '../Button';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { QueryPlaceholder } from '../feedback/QueryView';
import { Heading } from '../Text';
import { CONTENT_MAX_WIDTH, createStyles } from '../theme';
import { Row, Stack } from './Layout';
import { usePullToRefresh } from './usePullToRefresh';

export type ScreenFrameProps = {
  title?: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Replaces the whole header. */
  header?: ReactNode;
  /** Pinned at the bottom, above the keyboard. Usually a `PrimaryAction`. */
  footer?: ReactNode;
  /** Replaces the back button's navigation, for a step inside a screen. Null hides the button. */
  onBack?: (() => void) | null;
  /** Replaces the offline banner's text. */
  offlineMessage?: string;
  /** False if the content scrolls by itself. It then also sets its own padding and width. */
  isScrollable?: boolean;
  /** The content returns to its top when this changes. */
  scrollKey?: string;
  isFullWidth?: boolean;
  children?: ReactNode;
};

/** The frame of every screen: safe areas, offline banner, header, scrolling content and footer. */
export function Screen({
  title,
  actions,
  header,
  footer,
  onBack,
  offlineMessage,
  isScrollable = true,
  scrollKey,
  isFullWidth,
  children,
}: ScreenFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isTab = useNavigationState(({ type }) => type === 'tab');
  const goBack = useGoBack();
  const refreshProps = usePullToRefresh();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);

  const handleBack = onBack === undefined && !isTab ? goBack : onBack;
  useTelegramBackButton(isFocused ? handleBack : null);
  const hasBackButton = handleBack && !getTelegramClient();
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
      <View style={columnStyle}>
        {header ?? (
          <Row gap={4} style={[styles.header, hasBackButton && styles.headerWithBack]}>
            {hasBackButton && (
              <IconButton icon={ChevronLeft} label={t('common.back')} onPress={handleBack} />
            )}
            <Stack isFlexible>
              {title ? (
                <Heading
                  level={1}
                  variant={isTab && !handleBack ? 'largeTitle' : 'heading'}
                  numberOfLines={2}
                >
                  {title}
                </Heading>
              ) : null}
            </Stack>
            {actions}
          </Row>
        )}
      </View>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={isWeb ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          refreshControl={isWeb ? undefined : <RefreshControl {...refreshProps} />}
        >
          <Stack gap={16} style={[styles.content, columnStyle]}>
            {children}
          </Stack>
        </ScrollView>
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

/** The screen to return while `query` has no data. */
export function PlaceholderScreen({ query, title }: { query: Query<unknown>; title?: string }) {
  return (
    <Screen title={title}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // An inactive tab stays in the web page, where it would receive keyboard focus.
  hidden: { display: 'none' },
  column: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
  header: { minHeight: 60, paddingLeft: 16, paddingRight: 8, paddingVertical: 8 },
  headerWithBack: { paddingLeft: 4 },
  content: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 24 },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  footerContent: { paddingHorizontal: 16, paddingVertical: 12 },
}));
