import type { Shift } from '@padel/core/contract/shifts.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../api/useForm';
import { showToast } from '../../state/overlays';

type ClosingValues = Record<
  'openingCashTetri' | 'countedCashTetri' | 'remainingCashTetri',
  number | undefined
> & { note: string };

const INITIAL_VALUES: ClosingValues = {
  openingCashTetri: undefined,
  countedCashTetri: undefined,
  remainingCashTetri: undefined,
  note: '',
};

/** Unless another amount is typed, the drawer keeps what it held at the start. */
export function useClosingForm(clubId: string, shift: Shift) {
  const { t } = useTranslation();
  const form = useForm('POST /clubs/:clubId/shifts', INITIAL_VALUES, {
    onSuccess: () => showToast(t('shifts.closedToast')),
  });
  const { shiftNumber, expectedCashTetri } = shift;
  const {
    note,
    openingCashTetri = 0,
    countedCashTetri = 0,
    remainingCashTetri = Math.min(countedCashTetri, shift.openingCashTetri + openingCashTetri),
  } = form.values;
  const body = { note, openingCashTetri, countedCashTetri, remainingCashTetri };
  const isCounted = form.values.countedCashTetri !== undefined;

  function findDisabledReason() {
    if (!isCounted) return t('shifts.countFirst');
    return remainingCashTetri > countedCashTetri ? t('shifts.exceedsCount') : undefined;
  }
  return {
    form,
    isCounted,
    countedCashTetri,
    remainingCashTetri,
    /** Includes the typed opening cash of a club's first shift. */
    shift: {
      ...shift,
      openingCashTetri: shift.openingCashTetri + openingCashTetri,
      expectedCashTetri: expectedCashTetri + openingCashTetri,
    },
    submitLabel: isCounted
      ? t('shifts.submit', { amountTetri: countedCashTetri })
      : t('shifts.close'),
    disabledReason: findDisabledReason(),
    closeShift: () =>
      form.submitForm({
        params: { clubId },
        body: { ...body, expected: { shiftNumber, expectedCashTetri } },
      }),
  };
}

export type ClosingForm = ReturnType<typeof useClosingForm>;
