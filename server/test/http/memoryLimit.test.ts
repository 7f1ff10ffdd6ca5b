// Node has no limit on resident memory, so the test asserts the peak that Linux reports.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS } from '@padel/core/limits.ts';
import { expect, onTestFinished } from 'vitest';
import { PROJECT_DIRECTORY } from '../../src/config.ts';
import { createApiClient } from '../support/apiClient.ts';
import { PDF_FILE } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { buildLargestImport, createLargestImageBuilder, padFile } from '../support/largeInputs.ts';
import { START_TIME } from '../support/slots.ts';

const MAX_RESIDENT_MEGABYTES = 512;

async function forkServer({ config }) {
  const childProcess = fork(
    join(import.meta.dirname, '../support/serverProcess.ts'),
    [JSON.stringify({ config, now: START_TIME })],
    { execPath: join(PROJECT_DIRECTORY, 'scripts/runNodeWithMemoryLimits.sh'), execArgv: [] },
  );
  const exit = once(childProcess, 'exit');
  onTestFinished(async () => {
    childProcess.kill();
    await exit;
  });
  const [origin] = await once(childProcess, 'message');
  return { origin, pid: childProcess.pid };
}

async function readPeakMegabytes(pid) {
  const status = await readFile(`/proc/${pid}/status`, 'utf8');
  return /VmHWM:\s+(\d+) kB/.exec(status)[1] / 1024;
}

test.runIf(process.platform === 'linux')(
  'serves many of the largest photos, certificates and imports at once within 512 MB',
  { timeout: 240_000 },
  async ({ scenario, server, annotate }) => {
    const { origin, pid } = await forkServer(server.context);
    const [baselineJpeg, ...otherPhotos] = await Promise.all(
      [
        createLargestImageBuilder().jpeg({ optimiseCoding: false }),
        createLargestImageBuilder().jpeg({ progressive: true }),
        createLargestImageBuilder().ensureAlpha().png({ compressionLevel: 1 }),
      ].map(async (builder) => padFile(await builder.toBuffer(), LIMITS.photoBytes)),
    );
    const certificate = padFile(PDF_FILE, LIMITS.photoBytes);
    const importFile = buildLargestImport();

    async function uploadPhoto(file) {
      const { callApi } = createApiClient(origin, (await scenario.createPlayer()).token);
      expect((await callApi('PUT /me/photo', { file })).photoId).toBeTypeOf('string');
    }
    async function transferCertificate() {
      const { id: coachId, token } = await scenario.createPlayer();
      const { callApi } = createApiClient(origin, token);
      await callApi('PUT /me/coach/application', { query: { sports: 'padel' }, file: certificate });
      const file = await callApi('GET /coaches/:coachId/certificate', { params: { coachId } });
      expect(file.equals(certificate)).toBe(true);
    }
    async function sendImport(routeKey, countName) {
      const club = await scenario.createClub({ courtCount: LIMITS.courtsPerClub });
      const { callApi } = createApiClient(origin, (await scenario.createManager(club)).token);
      const response = await callApi(routeKey, { params: { clubId: club.id }, file: importFile });
      expect(response[countName]).toBe(LIMITS.importRows);
    }
    await Promise.all([
      ...[...Array(12).fill(baselineJpeg), ...otherPhotos, ...otherPhotos].map(uploadPhoto),
      ...Array.from({ length: 4 }, transferCertificate),
      sendImport('POST /clubs/:clubId/import-previews', 'rowCount'),
      sendImport('POST /clubs/:clubId/imports', 'createdCount'),
    ]);
    // The costliest photo again, now that the imports have grown the heap.
    await uploadPhoto(otherPhotos[0]);

    const peakMegabytes = await readPeakMegabytes(pid);
    await annotate(`${Math.round(peakMegabytes)} MB at the peak`);
    expect(peakMegabytes).toBeLessThan(MAX_RESIDENT_MEGABYTES);
  },
);
