import type { TFunction } from 'i18next';
import type { PayeeSummary } from '../contract/payouts.ts';
import type { Period } from '../contract/primitives.ts';
import { formatReference } from '../domain/orders.ts';
import { formatExportName } from '../domain/periods.ts';

/** A coach has no name once their account is deleted, or an administrator has removed it. */
export function formatPayeeName(
  t: TFunction,
  { id, displayName, isDeleted }: PayeeSummary,
): string {
  const reference = formatReference(id);
  return (
    displayName ?? t(isDeleted ? 'payouts.deletedCoach' : 'payouts.unnamedCoach', { reference })
  );
}

export function formatStatementName(payeeId: string, period: Period): string {
  return formatExportName(`statement-${formatReference(payeeId)}`, period);
}
