import type { ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from '../../ui/layout/FormScrollView';
import { Stack } from '../../ui/layout/Layout';
import { Heading } from '../../ui/Text';
import { createStyles } from '../../ui/theme';

const COLUMN_MIN_WINDOW_WIDTH = 1280;

export function useHasCashColumn(): boolean {
  return useWindowDimensions().width >= COLUMN_MIN_WINDOW_WIDTH;
}

type CashColumnProps = { title: string; footer?: ReactNode; children: ReactNode };

/** The count at the right of a shift's lines. Unlike a `SidePanel`, it is always open. */
export function CashColumn({ title, footer, children }: CashColumnProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="complementary"
      aria-label={title}
      style={[styles.column, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <FormScrollView tabIndex={Platform.OS === 'web' ? 0 : undefined}>
        <Stack gap={16} padding={16}>
          <Heading variant="title">{title}</Heading>
          {children}
        </Stack>
      </FormScrollView>
      {footer ? (
        <Stack gap={8} padding={16}>
          {footer}
        </Stack>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  column: {
    width: '30%',
    minWidth: 340,
    maxWidth: 420,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
