import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { splitAmountDue } from '@padel/core/domain/billing/ledger.ts';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/layout/Layout';
import { DetailRow } from '../../../ui/layout/List';
import { useFormat } from '../../../ui/useFormat';
import { useTournamentOrder } from '../../orders/useTournamentOrder';
import type { CourtSelection } from './useCourtSelection';

type CourtCostsProps = { selection: CourtSelection; editedTournament?: Tournament };

/** What the organiser would owe for `selection`, their own bookings included. */
export function CourtCosts({ selection, editedTournament }: CourtCostsProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const paidTetri = useTournamentOrder(editedTournament)?.paidTetri ?? 0;
  const { club, selectedCourts, schedule } = selection;
  if (club?.kind !== 'managed' || selectedCourts.length === 0) return null;

  const linkedDueTetri = selectedCourts.reduce(
    (totalTetri, court) => totalTetri + court.linkedDueTetri,
    0,
  );
  const { dueTetri, overpaidTetri } = splitAmountDue(schedule.expectedPriceTetri - paidTetri);
  const amounts = { linkedDueTetri, paidTetri, overpaidTetri };
  return (
    <Card gap={4}>
      {(['linkedDueTetri', 'paidTetri', 'overpaidTetri'] as const)
        .filter((name) => amounts[name] > 0)
        .map((name) => (
          <DetailRow
            key={name}
            label={t(`tournaments.form.costs.${name}`)}
            value={formatPrice(amounts[name])}
          />
        ))}
      <DetailRow label={t('payments.dueAtClub')} value={formatPrice(dueTetri + linkedDueTetri)} />
    </Card>
  );
}
