import type { Period } from '@padel/core/contract/primitives.ts';
import type { Language } from '@padel/core/enums.ts';
import { formatStatementName } from '@padel/core/i18n/payouts.ts';
import { downloadFile } from '../../api/downloadFile';
import { useApiList } from '../../api/useApiList';

const PAYEE_PATHS = {
  admin: '/admin/payees/:payeeId',
  club: '/clubs/:clubId',
  coach: '/me/coach',
} as const;

/** Every `viewer` reads the same statement of `payeeId`, through their own route. */
export type StatementSource = Readonly<{ viewer: keyof typeof PAYEE_PATHS; payeeId: string }>;

export function useStatement({ viewer, payeeId }: StatementSource, period: Period) {
  const input = { params: { payeeId, clubId: payeeId }, query: period };
  return useApiList(`GET ${PAYEE_PATHS[viewer]}/statement`, input);
}

export function downloadStatement(
  { viewer, payeeId }: StatementSource,
  period: Period,
  language: Language,
) {
  const input = { params: { payeeId, clubId: payeeId }, query: { ...period, language } };
  const fileName = `${formatStatementName(payeeId, period)}.xlsx`;
  return downloadFile(`GET ${PAYEE_PATHS[viewer]}/statement-export`, input, fileName);
}
