import type { CoachBalance } from '@padel/core/contract/payouts.ts';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { QueryView } from '../../ui/feedback/QueryView';
import { Section } from '../../ui/layout/Layout';
import { ListCard } from '../../ui/layout/List';
import { ShowMoreButton } from '../../ui/layout/ShowMoreButton';
import { BalanceRow } from './BalanceRow';
import { getBalanceStatus } from './balanceStatus';

type CoachBalanceListProps = {
  /** The club whose staff read its balances. Without it, the signed-in coach reads their own. */
  clubId?: string;
  onSelect: (balance: CoachBalance) => void;
};

/** Renders nothing until a club or a coach has taken the other's money. */
export function CoachBalanceList({ clubId, onSelect }: CoachBalanceListProps) {
  const { t } = useTranslation();
  const clubQuery = useApiList(
    'GET /clubs/:clubId/coach-balances',
    clubId ? { params: { clubId } } : null,
  );
  const coachQuery = useApiList('GET /me/coach/club-balances', clubId ? null : {});
  const query = clubId ? clubQuery : coachQuery;
  if (query.data?.items.length === 0) return null;
  return (
    <Section title={t(`settlements.titles.${clubId ? 'club' : 'coach'}`)}>
      <QueryView query={query} cardCount={1}>
        {({ items }) => (
          <ListCard>
            {items.map((balance) => (
              <BalanceRow
                key={balance.club.id + balance.coach.id}
                payee={clubId ? balance.coach : balance.club}
                description={t(`settlements.statuses.${getBalanceStatus(balance)}`)}
                amountTetri={Math.abs(balance.balanceTetri)}
                onPress={() => onSelect(balance)}
              />
            ))}
          </ListCard>
        )}
      </QueryView>
      <ShowMoreButton query={query} />
    </Section>
  );
}
