import { expect } from '@playwright/test';
import { sql } from 'kysely';
import { emitUnknownPayment } from '../../server/test/support/incidents.ts';
import { clickButton, expectText, getDialog, getText } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

const getRow = (page, text) => page.getByRole('row').filter({ hasText: text });

test('takes an administrator from a notification to the failures, and shows their recovery', async ({
  server,
  scenario,
  clock,
  openApp,
}) => {
  const admin = await scenario.createAdmin();
  const { codeSender } = server.dependencies;
  const { sendCode } = codeSender;
  function requestCode() {
    clock.advanceMinutes(1);
    const body = { phone: '+380501234567' };
    return scenario.anonymous.sendRequest('POST /auth/phone-codes', { body });
  }
  codeSender.sendCode = () => Promise.reject(Object.assign(new Error(), { code: 'ECONNRESET' }));
  for (let index = 0; index < 3; index += 1) await requestCode();
  await emitUnknownPayment(server.context, 'bank-42');
  await server.checkIncidents();

  const page = await openApp('/notifications', {
    user: admin,
    viewport: { width: 1280, height: 800 },
  });
  await getText(page, 'Codes by Telegram are failing').click();
  await expect(getRow(page, 'Codes by Telegram')).toContainText(/Failing.*in a row: 3.*ECONNRESET/);
  await expect(getRow(page, 'Photo storage')).toContainText('Working');
  const sidebar = page.getByRole('navigation', { name: 'Administration' });
  await expect(sidebar).toContainText('Status2');

  await clickButton(page, 'Dismiss');
  await expectText(getDialog(page), 'Payment bank-42 will not appear here again');
  await clickButton(getDialog(page), 'Dismiss');
  await expect(sidebar).toContainText('Status1');

  codeSender.sendCode = sendCode;
  await expect(getText(page, 'The problem has stopped')).toHaveCount(0);
  await requestCode();
  await clickButton(page, 'Refresh');
  await expectText(page, 'The problem has stopped');
  clock.advanceMinutes(10);
  await server.checkIncidents();
  await expectText(page, 'No open incidents');

  const jobs = [{ payload: {}, delaySeconds: 3600 }];
  await server.context.jobQueue.insertJobs(scenario.db, 'deletePhoto', jobs);
  await sql`update pgboss.job set state = 'failed', completed_on = now() where data = '{}'`.execute(
    scenario.db,
  );
  await clickButton(page, 'Refresh');
  await expect(getRow(page, 'deletePhoto').getByRole('cell')).toHaveText(['deletePhoto', '1', '—']);
  await sql`delete from pgboss.job where state = 'failed'`.execute(scenario.db);
});
