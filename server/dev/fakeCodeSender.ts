import type { CodeSender } from '../src/ports.ts';

/** Keeps each number's latest code, and passes a line about it to `printLine`. */
export function createFakeCodeSender(printLine?: (line: string) => void) {
  const codeByPhone = new Map<string, string>();
  const codeSender: CodeSender = {
    sendCode: ({ phone, code }) => {
      codeByPhone.delete(phone);
      codeByPhone.set(phone, code);
      printLine?.(`Sign-in code for ${phone}: ${code}`);
      return Promise.resolve({ status: 'sent' });
    },
  };
  return {
    ...codeSender,
    getLatestCode: (phone: string) => codeByPhone.get(phone),
    listCodes: () => [...codeByPhone].map(([phone, code]) => ({ phone, code })).reverse(),
  };
}

export type FakeCodeSender = ReturnType<typeof createFakeCodeSender>;
