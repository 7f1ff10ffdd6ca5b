import type { CreditPackage } from '@padel/core/contract/products.ts';
import type { TFunction } from 'i18next';

export function describeCreditPackage(
  t: TFunction,
  { amountTetri, bonusTetri }: Omit<CreditPackage, 'id'>,
) {
  return {
    label: t('credit.package', { amountTetri, creditTetri: amountTetri + bonusTetri }),
    description: bonusTetri > 0 ? t('credit.bonus', { bonusTetri }) : t('credit.noBonus'),
  };
}
