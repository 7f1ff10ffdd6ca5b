import { useTranslation } from 'react-i18next';
import { StatusText } from '../ui/StatusText';

/** Explains why the prices beside it are below the club's list prices. */
export function DiscountText({ discountPercent }: { discountPercent: number }) {
  const { t } = useTranslation();
  return (
    discountPercent > 0 && (
      <StatusText color="primary" label={t('courts.ownDiscount', { discountPercent })} />
    )
  );
}
