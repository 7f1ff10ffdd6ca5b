import { type ComponentRef, type ReactNode, useRef } from 'react';
import { ScrollView, View, type ViewProps, type ViewStyle } from 'react-native';
import { Heading } from '../Text';
import { createStyles, RADIUS, useIsWide } from '../theme';

type Spacing = 0 | 2 | 4 | 8 | 12 | 16 | 24 | 32;

type StackProps = ViewProps & {
  gap?: Spacing;
  /** Replaces `gap` between the items of one line. */
  columnGap?: Spacing;
  padding?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
};

export function Stack({
  gap = 12,
  columnGap,
  padding,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps) {
  return (
    <View
      {...props}
      style={[
        {
          gap,
          columnGap,
          padding,
          alignItems: align,
          justifyContent: justify,
        },
        isFlexible && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  gap = 8,
  align = 'center',
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }) {
  return (
    <Stack
      {...props}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row' }, isWrapping && { flexWrap: 'wrap' }, style]}
    />
  );
}

export function Card({ padding = 16, style, ...props }: StackProps) {
  const styles = useStyles();
  return <Stack {...props} padding={padding} style={[styles.card, style]} />;
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Stack gap={8}>
      <Row gap={4} justify="space-between" isWrapping>
        <Heading>{title}</Heading>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

/** A row that scrolls sideways up to the edges of the screen. */
export function ScrollRow({
  initialOffset = 0,
  ...props
}: StackProps & { initialOffset?: number }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function scrollToInitialOffset() {
    if (initialOffset > 0) scrollRef.current?.scrollTo({ x: initialOffset, animated: false });
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={isWide}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToInitialOffset}
      style={styles.scrollRow}
    >
      <Row {...props} align="stretch" style={styles.scrollRowContent} />
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  scrollRow: { marginHorizontal: -16, flexGrow: 0, flexShrink: 0 },
  scrollRowContent: { paddingHorizontal: 16 },
}));
