import { LANGUAGES } from '@padel/core/enums.ts';
import { expect } from 'vitest';
import { combineCodeSenders } from '../../src/adapters/combineCodeSenders.ts';
import { expectProviderError, SHORT_TIMEOUT, test } from '../support/providerFixtures.ts';

const GEORGIAN_MESSAGE = { phone: '+995555123456', code: '012345', language: 'en' };
const FOREIGN_MESSAGE = { ...GEORGIAN_MESSAGE, phone: '+380671234567' };
const EMPTY_SMS_VARIABLES = { SMSOFFICE_API_URL: '', SMSOFFICE_API_KEY: '', SMSOFFICE_SENDER: '' };
const EMPTY_GATEWAY_VARIABLES = { TELEGRAM_GATEWAY_API_URL: '', TELEGRAM_GATEWAY_TOKEN: '' };

test('sends a Georgian number one urgent SMS segment in its language', async ({
  mocks,
  createAdapters,
}) => {
  const codeSender = combineCodeSenders(createAdapters());
  for (const language of LANGUAGES) await codeSender.sendCode({ ...GEORGIAN_MESSAGE, language });

  expect(new Set(mocks.sms.messages.map(({ content }) => content)).size).toBe(LANGUAGES.length);
  for (const message of mocks.sms.messages) {
    expect(message).toMatchObject({ destination: '995555123456', sender: 'Padel', urgent: 'true' });
    expect(message.content).toContain('012345');
    expect(message.content.length).toBeLessThanOrEqual(70);
  }
  expect(mocks.gateway.requests).toEqual([]);
});

test('uses Telegram Gateway for a foreign number, and for all if SMS is disabled', async ({
  mocks,
  createAdapters,
}) => {
  await combineCodeSenders(createAdapters()).sendCode(FOREIGN_MESSAGE);
  await combineCodeSenders(createAdapters(EMPTY_SMS_VARIABLES)).sendCode(GEORGIAN_MESSAGE);

  expect(mocks.gateway.messages).toEqual([
    { phone_number: FOREIGN_MESSAGE.phone, code: '012345', ttl: 300 },
    { phone_number: GEORGIAN_MESSAGE.phone, code: '012345', ttl: 300 },
  ]);
  expect(
    await combineCodeSenders(createAdapters(EMPTY_GATEWAY_VARIABLES)).sendCode(FOREIGN_MESSAGE),
  ).toEqual({
    status: 'unreachable',
  });
  expect(mocks.sms.requests).toEqual([]);
});

test.for([
  [{ body: { Success: false, ErrorCode: 20 } }, 'smsoffice.ge refused the message (20)'],
  [
    { status: 400, body: { Success: false, ErrorCode: -100 } },
    'smsoffice.ge refused the message (-100)',
  ],
  [
    { body: { Success: true, ErrorCode: 0, Output: { ErrorCode: 150 } } },
    'smsoffice.ge refused the message (150)',
  ],
  [
    { status: 502, body: '<h1>Bad Gateway</h1>' },
    'smsoffice.ge sent an unexpected response, status 502',
  ],
  ['resetAfterProcessing', 'smsoffice.ge connection failed (UND_ERR_SOCKET)'],
])(
  'reports the smsoffice.ge fault %j',
  async ([fault, expectedMessage], { mocks, createAdapters }) => {
    mocks.sms.injectFault(fault);
    await expectProviderError(
      combineCodeSenders(createAdapters(EMPTY_GATEWAY_VARIABLES)).sendCode(GEORGIAN_MESSAGE),
      expectedMessage,
    );
    expect(mocks.sms.requests).toHaveLength(1);
  },
);

test.for([
  ['BALANCE_NOT_ENOUGH', 'refused the message (BALANCE_NOT_ENOUGH)'],
  ['FLOOD_WAIT_30', 'refused the message (FLOOD_WAIT_30)'],
  ['CODE_INVALID_012345', 'refused the message'],
])(
  'reports the Telegram Gateway error %s',
  async ([error, expectedMessage], { mocks, createAdapters }) => {
    mocks.gateway.injectFault({ status: 400, body: { ok: false, error } });
    await expectProviderError(
      combineCodeSenders(createAdapters()).sendCode(FOREIGN_MESSAGE),
      `Telegram Gateway ${expectedMessage}`,
    );
  },
);

test('reports wrong credentials without quoting them', async ({ createAdapters }) => {
  const codeSender = combineCodeSenders(
    createAdapters({
      SMSOFFICE_API_KEY: 'wrong',
      TELEGRAM_GATEWAY_TOKEN: 'wrong',
    }),
  );
  await expectProviderError(
    codeSender.sendCode(GEORGIAN_MESSAGE),
    'smsoffice.ge refused the message (80)',
  );
  await expectProviderError(
    codeSender.sendCode(FOREIGN_MESSAGE),
    'Telegram Gateway refused the message (ACCESS_TOKEN_INVALID)',
  );
});

test('times out if a provider does not respond', async ({ mocks, createAdapters }) => {
  const codeSender = combineCodeSenders(createAdapters(SHORT_TIMEOUT));
  mocks.sms.injectFault('timeout');
  mocks.gateway.setFaultSelector(() => 'timeoutAfterProcessing');
  await expectProviderError(
    codeSender.sendCode(GEORGIAN_MESSAGE),
    'smsoffice.ge timed out after 50 ms',
  );
  await expectProviderError(
    codeSender.sendCode(FOREIGN_MESSAGE),
    'Telegram Gateway timed out after 50 ms',
  );
});

test('returns phone_unreachable for a number that cannot receive codes', async ({
  mocks,
  scenario,
}) => {
  mocks.sms.injectFault({ body: { Success: false, ErrorCode: 75 } });
  const landlinePhone = '+995322123456';

  for (const phone of [GEORGIAN_MESSAGE.phone, landlinePhone, FOREIGN_MESSAGE.phone]) {
    mocks.gateway.unregisteredPhones.add(phone);
    const { error } = await scenario.anonymous.sendRequest('POST /auth/phone-codes', {
      body: { phone },
    });
    expect(error).toMatchObject({ status: 422, code: 'phone_unreachable', field: 'phone' });
  }
});
