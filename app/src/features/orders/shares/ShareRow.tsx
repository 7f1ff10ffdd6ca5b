import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import type { ColorName } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';

export type ShareStatusText = { status: string; color: ColorName };

type ShareRowProps = ShareStatusText & {
  leading: ReactNode;
  name: string;
  amountTetri?: number;
  amountColor?: ColorName;
  trailing?: ReactNode;
};

export const SHARE_AVATAR_SIZE = 36;

export function ShareRow({
  leading,
  name,
  status,
  color,
  amountTetri,
  amountColor,
  trailing,
}: ShareRowProps) {
  const { formatPrice } = useFormat();
  return (
    <Row style={styles.row}>
      {leading}
      <Stack gap={0} isFlexible style={styles.texts}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant={color === 'warning' ? 'captionStrong' : 'caption'} color={color}>
          {status}
        </Text>
      </Stack>
      {amountTetri ? (
        <Text variant="bodyStrong" color={amountColor} style={styles.amount}>
          {formatPrice(amountTetri)}
        </Text>
      ) : null}
      <Row style={styles.trailing}>{trailing}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: 6 },
  texts: { marginLeft: 2 },
  amount: { flexShrink: 0 },
  trailing: { minWidth: 22, maxWidth: '44%' },
});
