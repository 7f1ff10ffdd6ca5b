import type {
  CoachBalance,
  CoachBalanceDetails,
  CoachBalanceLine,
} from '@padel/core/contract/payouts.ts';
import type { Payee } from '@padel/core/domain/billing/ledger.ts';
import { computeCoachBalance, isSettled } from '@padel/core/domain/billing/settlements.ts';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { fetchPage, type Page, type PageRequest, selectPage } from '../../database/pagination.ts';
import { type ParameterBinder, prepareQueryVariants } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { LINE_COLUMNS, REVERSIBLE_TRANSFER_ID, toLedgerLine } from './ledgerLines.ts';
import { selectPayeeSummary } from './payees.ts';

export type BalanceParties = Readonly<{ clubId: string; coachId: string }>;

const PARTY_NAMES = ['clubId', 'coachId'] as const;
type PartyName = (typeof PARTY_NAMES)[number];

/** Selects the entries by which a club or a coach holds the other's money. */
function selectHeldEntries(db: Database) {
  return db
    .selectFrom('ledgerEntries')
    .where(sql<SqlBool>`received_by <> 'operator' and received_by <> payee`);
}

function sumHeldAmount(receivedBy: Payee): RawBuilder<number> {
  return sql`coalesce(sum(amount_tetri) filter (where received_by = ${sql.lit(receivedBy)}), 0)`;
}

const HELD_AMOUNTS = [
  sumHeldAmount('club').as('heldByClubTetri'),
  sumHeldAmount('coach').as('heldByCoachTetri'),
] as const;

const selectBalances = prepareQueryVariants(
  (db, bindParameter: ParameterBinder<Partial<BalanceParties>>, names: PartyName[]) =>
    selectHeldEntries(db)
      .select([selectPayeeSummary('clubId').as('club'), selectPayeeSummary('coachId').as('coach')])
      .select(HELD_AMOUNTS)
      .where((eb) => eb.and(names.map((name) => eb(sql.ref(name), '=', bindParameter(name)))))
      .groupBy(['clubId', 'coachId'])
      .orderBy(({ fn }) => fn.max('id'), 'desc'),
);

/** Returns the balance of each pair that matches `parties` and has entries, unsettled ones first. */
export async function listCoachBalances(
  db: Database,
  parties: Partial<BalanceParties>,
): Promise<CoachBalance[]> {
  const names = PARTY_NAMES.filter((name) => parties[name]);
  const { rows } = await selectBalances(db, parties, names);
  return rows
    .map((row) => ({ ...row, balanceTetri: computeCoachBalance(row) }))
    .toSorted((first, second) => Number(isSettled(first)) - Number(isSettled(second)));
}

export function getCoachBalancePage(
  db: Database,
  parties: Partial<BalanceParties>,
  page: PageRequest,
): Promise<Page<CoachBalance>> {
  return fetchPage(page, async ({ offset, limit }) =>
    (await listCoachBalances(db, parties)).slice(offset, offset + limit),
  );
}

export async function getCoachBalance(
  db: Database,
  parties: BalanceParties,
): Promise<CoachBalance> {
  const [balance] = await listCoachBalances(db, parties);
  if (!balance) throw createNotFoundError('coachId');
  return balance;
}

export async function getCoachBalanceDetails(
  db: Database,
  parties: BalanceParties,
  page: PageRequest,
): Promise<CoachBalanceDetails> {
  const balance = await getCoachBalance(db, parties);
  const { timeZone } = await getClub(db, parties.clubId);
  const columns = ['ledgerEntries.kind', 'method', ...LINE_COLUMNS] as const;
  const transfers = selectHeldEntries(db)
    .leftJoin('orders', 'orders.id', 'orderId')
    .select([...columns, ...HELD_AMOUNTS, REVERSIBLE_TRANSFER_ID])
    .select(({ fn }) => fn.max('ledgerEntries.id').as('id'))
    .$narrowType<{ kind: CoachBalanceLine['kind'] }>()
    .where('ledgerEntries.clubId', '=', parties.clubId)
    .where('ledgerEntries.coachId', '=', parties.coachId)
    .groupBy(['transferId', ...columns])
    .orderBy('id', 'desc');
  const { items, nextCursor } = await selectPage(transfers, page);
  return {
    ...balance,
    items: items.map((row) =>
      toLedgerLine({ ...row, amountTetri: computeCoachBalance(row) }, timeZone),
    ),
    nextCursor,
  };
}
