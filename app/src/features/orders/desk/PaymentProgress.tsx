import type { Order } from '@padel/core/contract/orderViews.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CapacityBar } from '../../../ui/CapacityBar';
import { Section } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';

/** The heading of an order's payments or payers, with a bar while only a part is paid. */
export function PaymentProgress({
  order: { paidTetri, totalTetri },
  title,
}: {
  order: Order;
  title: string;
}) {
  const { t } = useTranslation();
  const isPartlyPaid = paidTetri > 0 && paidTetri < totalTetri;
  return (
    <View style={styles.heading}>
      <Section
        title={title}
        action={
          isPartlyPaid && (
            <Text variant="caption" color="textMuted">
              {t('orders.paidOfTotal', { paidTetri, totalTetri })}
            </Text>
          )
        }
      >
        {isPartlyPaid && <CapacityBar value={paidTetri} max={totalTetri} color="success" />}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 8 } });
