import type { RevenueSource } from '@padel/core/domain/billing/sources.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Row } from '../../ui/layout/Layout';
import { Heading } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';

export const SOURCE_COLORS: Record<RevenueSource, ColorName> = {
  courts: 'primary',
  credit: 'chartCredit',
  products: 'chartProducts',
  fees: 'chartFees',
};

export function Swatch({ color }: { color: string }) {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

type ReportCardProps = {
  title: string;
  baseWidth: number;
  legend?: ReactNode;
  children: ReactNode;
};

/** The cards of a wrapping row share its width in proportion to `baseWidth`. */
export function ReportCard({ title, baseWidth, legend, children }: ReportCardProps) {
  return (
    <Card
      role="group"
      aria-label={title}
      style={{ flexBasis: baseWidth, flexGrow: baseWidth, flexShrink: 1 }}
    >
      <Row gap={4} columnGap={16} justify="space-between" isWrapping>
        <Heading variant="bodyStrong">{title}</Heading>
        {legend}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: 3 } });
