import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ComponentProps, type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../platform/backHandlers';
import { moveFocusInto } from '../../platform/keyboard';
import { confirmDiscard } from '../../state/overlays';
import { IconButton } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { Heading, Text } from '../Text';
import { createStyles } from '../theme';
import { FormScrollView } from './FormScrollView';
import { Row, Stack } from './Layout';
import { useCollapsedSidebar } from './SidebarLayout';

const SIDE_PANEL_MIN_WINDOW_WIDTH = 1024;

type SidePanelProps = ComponentProps<typeof Sheet> & {
  subtitle?: string;
  /** Before the title, usually an `Avatar`. */
  leading?: ReactNode;
  /** Controls at the end of the header. */
  actions?: ReactNode;
};

function DockedPanel({
  title,
  subtitle,
  leading,
  actions,
  footer,
  isDirty,
  onClose,
  children,
}: SidePanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useCollapsedSidebar();
  const panelRef = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => moveFocusInto(panelRef.current), []);

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  useBackHandler(useIsFocused() ? requestClose : null, 'panel');
  return (
    <View
      ref={panelRef}
      tabIndex={-1}
      role="complementary"
      aria-label={title}
      style={[styles.panel, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Row gap={12} style={styles.header}>
        {leading}
        <Stack gap={0} isFlexible>
          <Heading variant="title">{title}</Heading>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        <Row gap={4}>
          {actions}
          <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
        </Row>
      </Row>
      <FormScrollView tabIndex={Platform.OS === 'web' ? 0 : undefined}>
        <Stack gap={16} style={styles.content}>
          {children}
        </Stack>
      </FormScrollView>
      {footer ? (
        <Stack gap={8} padding={16} style={styles.footer}>
          {footer}
        </Stack>
      ) : null}
    </View>
  );
}

/**
 * A column at the right of the screen where both fit, and a sheet otherwise. Render it after the
 * screen, in a `<Row gap={0} align="stretch" isFlexible>`. `footer` holds the main action.
 */
export function SidePanel(props: SidePanelProps) {
  if (useWindowDimensions().width >= SIDE_PANEL_MIN_WINDOW_WIDTH) return <DockedPanel {...props} />;
  const { subtitle, leading, actions, children, ...sheet } = props;
  return (
    <Sheet {...sheet}>
      {subtitle || actions ? (
        <Row>
          {leading}
          <Text color="textMuted" isFlexible>
            {subtitle}
          </Text>
          {actions}
        </Row>
      ) : null}
      {children}
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    width: '32%',
    minWidth: 380,
    maxWidth: 480,
    backgroundColor: colors.surface,
    // The panel receives the focus but is not a control.
    outlineStyle: 'solid',
    outlineWidth: 0,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  header: { paddingLeft: 16, paddingRight: 4, paddingVertical: 12 },
  content: { paddingHorizontal: 16, paddingBottom: 16 },
  footer: { borderTopWidth: 1, borderColor: colors.border },
}));
