import { TEXT_VARIANTS } from '@padel/core/design/tokens.ts';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, useColors } from './theme';

const variants = StyleSheet.create(TEXT_VARIANTS);

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  flexible: { flex: 1 },
});

type TextProps = NativeTextProps & {
  variant?: keyof typeof variants;
  color?: ColorName;
  isCentered?: boolean;
  isFlexible?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isFlexible,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        styles.base,
        variants[variant],
        isCentered && styles.centered,
        isFlexible && styles.flexible,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

/** A heading for screen readers. A screen's title is level 1. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text role="heading" aria-level={level} variant="heading" {...props} />;
}
