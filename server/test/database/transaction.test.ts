import { expect } from 'vitest';
import { runTransaction } from '../../src/database/transaction.ts';
import { test } from '../support/fixtures.ts';

test('handles an item that is deferred after its handler has run', async ({ server }) => {
  const batches = [];
  const recordBatch = async (_transaction, items) => void batches.push(items);

  await runTransaction(server.context, async ({ deferItem }) => {
    deferItem(recordBatch, 1);
    deferItem(async () => deferItem(recordBatch, 3), null);
    deferItem(recordBatch, 2);
  });

  expect(batches).toEqual([[1, 2], [3]]);
});
