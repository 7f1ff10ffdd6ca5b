import pMap from 'p-map';
import type { Context } from './context.ts';

/** The `concurrency` for a handler that calls a provider. */
export const PROVIDER_CONCURRENCY = 8;

/**
 * Runs `handler` for every row, logs each failure with the row's id, and rejects at the end if any
 * failed. A caller passes all its due rows: under a `limit`, rows that keep failing could fill every batch.
 */
export async function processRows<Row extends { id: string | number }>(
  { logger }: Pick<Context, 'logger'>,
  rows: readonly Row[],
  handler: (row: Row) => unknown,
  { concurrency = 1 } = {},
): Promise<void> {
  let failureCount = 0;
  async function processRow(row: Row): Promise<void> {
    try {
      await handler(row);
    } catch (error) {
      failureCount += 1;
      logger.error({ err: error, rowId: row.id }, 'processing a row failed');
    }
  }
  await pMap(rows, processRow, { concurrency });
  if (failureCount > 0) throw new Error(`${failureCount} of ${rows.length} rows failed`);
}
