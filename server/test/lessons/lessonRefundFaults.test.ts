import { expect } from 'vitest';
import { bookLesson, createLessonScenario, getLesson } from '../support/coaches.ts';
import { createDeskClient } from '../support/frontDesk.ts';
import { LONG_TIMEOUT, SHORT_TIMEOUT, test } from '../support/providerFixtures.ts';
import { registerDevice } from '../support/recipients.ts';

test.for([
  ['refuses', { status: 400, body: { message: 'Bad request' } }],
  ['fails', { status: 503 }],
  ['hangs', 'timeout'],
  ['hangs after refunding', 'timeoutAfterProcessing'],
])(
  'tells the student at once and refunds a card lesson once when the bank %s',
  async ([, fault], { server, scenario, clock, mocks: { bank, push }, configureAdapter }) => {
    const { club, coach, student } = await createLessonScenario(server, scenario);
    await registerDevice(student);
    const lesson = await bookLesson(student, coach.buildLesson({ paymentMethod: 'card' }));
    await bank.finalizeOrder(lesson.payment.id);
    const getPaymentStatus = async () => (await getLesson(student, lesson)).payment.status;

    if (typeof fault === 'string') configureAdapter('paymentProvider', SHORT_TIMEOUT);
    bank.setFaultSelector(({ path }) => (path.includes('/refund/') ? fault : undefined));
    await createDeskClient(club, await scenario.createManager(club)).createCourtBlock({
      startTime: '09:00',
    });
    await server.drainJobs();
    expect(push.messages).toMatchObject([{ title: 'Your lesson is cancelled' }]);
    expect(await getPaymentStatus()).not.toBe('refunded');

    configureAdapter('paymentProvider', LONG_TIMEOUT);
    bank.setFaultSelector(undefined);
    for (const minuteCount of [2, 2]) {
      clock.advanceMinutes(minuteCount);
      await scenario.runJobs();
    }
    expect(await getPaymentStatus()).toBe('refunded');
    expect(bank.getOrder(lesson.payment.id).refunds).toMatchObject([{ amountTetri: 13_000 }]);
  },
);
