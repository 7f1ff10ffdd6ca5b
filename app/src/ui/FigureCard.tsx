import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './layout/Layout';
import { Text } from './Text';
import type { ColorName } from './theme';

type FigureCardProps = {
  label: string;
  value: string;
  caption?: string;
  color?: ColorName;
  children?: ReactNode;
};

/** One key figure. Several share a wrapping `Row`. */
export function FigureCard({ label, value, caption, color, children }: FigureCardProps) {
  return (
    <Card role="group" aria-label={label} gap={2} style={styles.card}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="title" color={color}>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" color={color ?? 'textMuted'}>
          {caption}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, minWidth: 120, maxWidth: '100%' } });
