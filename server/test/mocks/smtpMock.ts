import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Starts a relay with no TLS. `options` override those of `SMTPServer`, for example to refuse mail. */
export async function startSmtpMock(options?) {
  const messages = [];
  const settings = { isRefusing: false };
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_, callback) =>
      callback(settings.isRefusing ? new Error('Unavailable') : undefined),
    onData: (stream, { envelope }, callback) => {
      const from = envelope.mailFrom.address;
      const to = envelope.rcptTo.map(({ address }) => address);
      // Rejects if the client disconnects while sending.
      readText(stream).then(
        (source) => {
          messages.push({ from, to, source });
          callback();
        },
        () => {},
      );
    },
    ...options,
  });
  // A client that disconnects in mid-session causes an `error` event.
  smtpServer.on('error', () => {});
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${server.address().port}`,
      MAIL_FROM: 'app@padel.example',
      ADMIN_EMAIL: 'admin@padel.example',
    },
    messages,
    settings,
    stopServer: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
