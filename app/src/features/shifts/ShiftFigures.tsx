import type { Shift } from '@padel/core/contract/shifts.ts';
import { DESK_PAYMENT_METHODS } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { FigureCard } from '../../ui/FigureCard';
import { Row } from '../../ui/layout/Layout';
import { PaletteContext } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';

export function ShiftFigures({ methodTotals }: Pick<Shift, 'methodTotals'>) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const describeTotals = (totals: Shift['methodTotals']) => ({
    value: formatPrice(
      totals.reduce((sum, total) => sum + total.receivedTetri - total.returnedTetri, 0),
    ),
    caption: t('shifts.transferCount', {
      count: totals.reduce((sum, total) => sum + total.transferCount, 0),
    }),
  });
  return (
    <Row align="stretch" isWrapping>
      <PaletteContext value="court">
        <FigureCard label={t('shifts.total')} {...describeTotals(methodTotals)} />
      </PaletteContext>
      {DESK_PAYMENT_METHODS.map((method) => (
        <FigureCard
          key={method}
          label={t(`calendar.methods.${method}`)}
          {...describeTotals(methodTotals.filter((total) => total.method === method))}
        />
      ))}
    </Row>
  );
}
