import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StatusText } from '../../../ui/StatusText';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import type { Suggestion } from '../useCustomerSuggestions';

/** With `isZeroShown`, a customer who has no debt, money to return or credit shows a zero. */
export function CustomerBalance({
  customer,
  isZeroShown,
}: {
  customer: Suggestion;
  isZeroShown?: boolean;
}) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { unpaidTetri = 0, overpaidTetri = 0, shareReturnTetri = 0, creditTetri = 0 } = customer;
  if (unpaidTetri + overpaidTetri + shareReturnTetri + creditTetri === 0)
    return isZeroShown && <Text color="textMuted">{formatPrice(0)}</Text>;
  return (
    <>
      {unpaidTetri > 0 && (
        <StatusText
          color="danger"
          icon={TriangleAlert}
          label={t('customers.owes', { amountTetri: unpaidTetri })}
        />
      )}
      {overpaidTetri > 0 && (
        <StatusText color="warning" label={t('desk.toReturn', { amountTetri: overpaidTetri })} />
      )}
      {shareReturnTetri > 0 && (
        <StatusText
          color="warning"
          label={t('shares.desk.toReturn', { amountTetri: shareReturnTetri })}
        />
      )}
      {creditTetri > 0 && (
        <StatusText color="success" label={t('credit.balance', { creditTetri })} />
      )}
    </>
  );
}
