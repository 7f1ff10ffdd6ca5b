import { expect } from 'vitest';
import { countOutcomes, requestCode, submitCode } from '../support/limits.ts';
import { test } from '../support/providerFixtures.ts';
import { bindTimeoutSignals } from '../support/timeoutSignals.ts';

const PHONE = '+995555123456';
const TIMEOUT_SECONDS = 10;
const FAULT_NAMES = ['refuses', 'fails', 'hangs'];
const SERVER_FAULTS = {
  fails: { status: 502, body: 'Bad Gateway' },
  hangs: 'timeoutAfterProcessing',
};
const FAULTS = {
  sms: { ...SERVER_FAULTS, refuses: { body: { Success: false, ErrorCode: 20 } } },
  gateway: { ...SERVER_FAULTS, refuses: { body: { ok: false, error: 'BALANCE_NOT_ENOUGH' } } },
};

const faultTest = test.extend({
  /** Sets each sender's fault by name. A hanging sender moves the clock past the timeout. */
  setFaults: ({ mocks, clock, configureAdapter }, use) => {
    for (const name of ['smsCodeSender', 'telegramCodeSender'])
      configureAdapter(name, { PROVIDER_TIMEOUT_MS: String(TIMEOUT_SECONDS * 1000) });
    const advanceSeconds = bindTimeoutSignals(clock);
    return use((faultNames) => {
      for (const [senderName, faults] of Object.entries(FAULTS)) {
        mocks[senderName].setFaultSelector(() => {
          if (faultNames[senderName] === 'hangs') advanceSeconds(TIMEOUT_SECONDS);
          return faults[faultNames[senderName]];
        });
      }
    });
  },
});

faultTest.for(FAULT_NAMES)(
  'sends the code by Telegram when the SMS sender %s',
  async (sms, { scenario, mocks, setFaults }) => {
    setFaults({ sms });
    expect((await requestCode(scenario, PHONE)).body.isFallback).toBe(true);
    expect((await submitCode(scenario, PHONE, mocks.gateway.getLatestCode(PHONE))).status).toBe(
      200,
    );
  },
);

faultTest.for([
  ['refuses', 'fails'],
  ['fails', 'hangs'],
  ['hangs', 'refuses'],
])(
  'keeps the first code and the daily counts when SMS %s and Telegram %s',
  async ([sms, gateway], { scenario, mocks, clock, setFaults }) => {
    function resendCode() {
      clock.advanceMinutes(1);
      return requestCode(scenario, PHONE);
    }
    await requestCode(scenario, PHONE);
    const firstCode = mocks.sms.getLatestCode(PHONE);

    setFaults({ sms, gateway });
    clock.advanceMinutes(1);
    expect(await countOutcomes(10, () => requestCode(scenario, PHONE))).toEqual({
      sign_in_unavailable: 1,
      code_resend_too_soon: 9,
    });
    expect((await submitCode(scenario, PHONE, firstCode)).status).toBe(200);
    expect(await countOutcomes(20, resendCode)).toEqual({ sign_in_unavailable: 20 });

    setFaults({});
    expect(await countOutcomes(5, resendCode)).toEqual({
      accepted: 4,
      codesPerNumberPerAddressPerDay: 1,
    });
  },
);

faultTest(
  'accepts a code whose send timed out, which also ends the earlier code',
  async ({ scenario, mocks, clock, setFaults }) => {
    await requestCode(scenario, PHONE);
    const firstCode = mocks.sms.getLatestCode(PHONE);
    clock.advanceMinutes(1);
    setFaults({ sms: 'hangs', gateway: 'hangs' });
    expect((await requestCode(scenario, PHONE)).error.code).toBe('sign_in_unavailable');
    const lateCode = mocks.gateway.getLatestCode(PHONE);

    expect((await submitCode(scenario, PHONE, lateCode)).status).toBe(200);
    for (const code of [firstCode, lateCode])
      expect((await submitCode(scenario, PHONE, code)).error.code).toBe('code_expired');
  },
);

faultTest.for([{}, { sms: 'hangs', gateway: 'hangs' }])(
  'resets the 5 attempts only by a sent code, after a first send with the faults %j',
  async (firstFaults, { scenario, mocks, clock, setFaults }) => {
    const submitLatestCode = () => submitCode(scenario, PHONE, mocks.sms.getLatestCode(PHONE));
    function submitWrongCode() {
      const sentText = JSON.stringify(mocks.sms.messages);
      return submitCode(
        scenario,
        PHONE,
        ['000000', '000001', '000002'].find((code) => !sentText.includes(code)),
      );
    }
    setFaults(firstFaults);
    await requestCode(scenario, PHONE);
    expect(await countOutcomes(3, submitWrongCode)).toEqual({ invalid_code: 3 });

    clock.advanceMinutes(6);
    setFaults({ sms: 'hangs', gateway: 'fails' });
    await requestCode(scenario, PHONE);
    expect(await countOutcomes(3, submitWrongCode)).toEqual({
      invalid_code: 2,
      code_attempts_exceeded: 1,
    });
    expect((await submitLatestCode()).error.code).toBe('code_attempts_exceeded');

    clock.advanceMinutes(1);
    setFaults({});
    await requestCode(scenario, PHONE);
    expect((await submitLatestCode()).status).toBe(200);
  },
);
