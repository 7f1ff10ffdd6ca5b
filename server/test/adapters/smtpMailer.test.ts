import { expect, onTestFinished, vi } from 'vitest';
import { startSmtpMock } from '../mocks/smtpMock.ts';
import { expectProviderError, SHORT_TIMEOUT, test } from '../support/providerFixtures.ts';

const MAIL = { subject: 'An account was deleted', text: 'See the admin console.' };

async function startSmtpServer(options) {
  const { environment, stopServer } = await startSmtpMock(options);
  onTestFinished(stopServer);
  return environment;
}

test('mails the administrators, and keeps a line break out of the headers', async ({
  mocks: { smtp },
  createAdapters,
}) => {
  await createAdapters().mailer.sendAdminMail({
    ...MAIL,
    subject: 'Notice\r\nBcc: other@padel.example',
  });
  expect(smtp.messages).toMatchObject([{ from: 'app@padel.example', to: ['admin@padel.example'] }]);
  expect(smtp.messages[0].source).toMatch(/^Subject: Notice Bcc: [^]+See the admin console\./m);
});

test('reports a refused recipient without quoting the reply', async ({ createAdapters }) => {
  const environment = await startSmtpServer({
    onRcptTo: ({ address }, _, callback) => callback(new Error(`Unknown mailbox ${address}`)),
  });
  await expectProviderError(
    createAdapters(environment).mailer.sendAdminMail(MAIL),
    'SMTP delivery failed (EENVELOPE)',
  );
});

test('does not send a password to a server that offers no TLS', async ({ createAdapters }) => {
  const onAuth = vi.fn();
  const { SMTP_URL } = await startSmtpServer({ onAuth, allowInsecureAuth: true });
  const { mailer } = createAdapters({ SMTP_URL: SMTP_URL.replace('//', '//user:secret@') });
  await expectProviderError(mailer.sendAdminMail(MAIL), 'SMTP delivery failed (ETLS)');
  expect(onAuth).not.toHaveBeenCalled();
});

test('times out if the server sends no greeting', async ({ createAdapters }) => {
  const environment = await startSmtpServer({ onConnect: () => {} });
  const { mailer } = createAdapters({ ...environment, ...SHORT_TIMEOUT });
  await expectProviderError(mailer.sendAdminMail(MAIL), 'SMTP delivery failed (ETIMEDOUT)');
});
