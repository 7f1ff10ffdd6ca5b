import type { Mailer } from '../src/ports.ts';

/** Keeps every mail, and passes its text to `printText`. */
export function createFakeMailer(printText?: (text: string) => void) {
  const mails: Parameters<Mailer['sendAdminMail']>[0][] = [];
  const mailer: Mailer = {
    sendAdminMail: (mail) => {
      mails.push(mail);
      printText?.(`Mail to the administrators: ${mail.subject}\n${mail.text}`);
      return Promise.resolve();
    },
  };
  return { ...mailer, listMails: () => mails };
}
