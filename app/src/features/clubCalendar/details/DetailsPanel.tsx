import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../ui/Button';
import { Row, Stack } from '../../../ui/layout/Layout';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Heading } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';

const SIDE_PANEL_MIN_WINDOW_WIDTH = 1150;

type DetailsPanelProps = { title: string; onClose: () => void; children: ReactNode };

/** A column beside the calendar where both fit, and a sheet otherwise. */
export function DetailsPanel(props: DetailsPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (useWindowDimensions().width < SIDE_PANEL_MIN_WINDOW_WIDTH) return <Sheet {...props} />;
  const { title, onClose, children } = props;
  return (
    <View
      role="complementary"
      aria-label={title}
      style={[styles.panel, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Row style={styles.header}>
        <Heading variant="title" isFlexible>
          {title}
        </Heading>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </Row>
      <ScrollView
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
      >
        <Stack gap={16} style={styles.content}>
          {children}
        </Stack>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    width: 340,
    backgroundColor: colors.surface,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  header: { paddingLeft: 16, paddingRight: 4, paddingVertical: 12 },
  content: { paddingHorizontal: 16, paddingBottom: 16 },
}));
