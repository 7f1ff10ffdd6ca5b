import type { PayeeSummary } from '@padel/core/contract/payouts.ts';
import { formatPayeeName } from '@padel/core/i18n/payouts.ts';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/Avatar';
import { ListRow } from '../../ui/layout/List';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';

type BalanceRowProps = {
  payee: PayeeSummary;
  description: string;
  amountTetri: number;
  onPress: () => void;
};

export function BalanceRow({ payee, description, amountTetri, onPress }: BalanceRowProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const color = amountTetri === 0 ? 'textMuted' : 'text';
  const amountElement = (
    <Text variant="heading" color={amountTetri < 0 ? 'danger' : color}>
      {formatPrice(amountTetri)}
    </Text>
  );
  return (
    <ListRow
      leading={<Avatar user={payee} />}
      label={formatPayeeName(t, payee)}
      description={description}
      {...(useIsWide() ? { trailing: amountElement } : { badge: amountElement })}
      isStrong
      onPress={onPress}
    />
  );
}
