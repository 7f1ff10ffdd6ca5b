import { expect, test } from 'vitest';
import { formatReport } from './report.ts';
import { runSimulation } from './runSimulation.ts';

test(
  'keeps courts, writes, payments and ratings consistent under random writes and outages',
  { timeout: 300_000 },
  async ({ signal }) => {
    const report = await runSimulation({
      seed: 20_270_301,
      operationCount: 3000,
      outageCount: 3,
      checkCount: 10,
      signal,
    });
    expect(report.failureCounts, formatReport(report)).toEqual({});
  },
);
