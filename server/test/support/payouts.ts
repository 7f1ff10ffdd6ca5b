import readXlsxFile from 'read-excel-file/node';
import { bookLesson, createLessonScenario } from './coaches.ts';
import { createDeskClient } from './frontDesk.ts';

export const recordPayout = (
  admin,
  { id: payeeId },
  amountTetri,
  bankReference = 'TRF-1',
  headers?,
) =>
  admin.sendRequest('POST /admin/payees/:payeeId/payouts', {
    params: { payeeId },
    body: { amountTetri, bankReference },
    headers,
  });

export const recordSettlement = (desk, { id: coachId }, body, headers?) =>
  desk.sendClubRequest('POST /clubs/:clubId/coach-balances/:coachId/settlements', {
    params: { coachId },
    body: { method: 'cash', ...body },
    headers,
  });

/** Books a lesson and pays its total to `coach`, who then holds the court's price. */
export async function bookLessonPaidToCoach({ coach, student }, options?) {
  const lesson = await bookLesson(student, coach.buildLesson(options));
  await coach.setCashPayment(lesson);
  return lesson;
}

/** Books a lesson and pays its total at `desk`, which then holds the coach's price. */
export async function bookLessonPaidAtDesk({ coach, student, desk }, options?) {
  const lesson = await bookLesson(student, coach.buildLesson({ startTime: '15:00', ...options }));
  await desk.sendClubRequest('POST /clubs/:clubId/orders/:orderId/desk-payments', {
    params: { orderId: lesson.id },
    body: { amountTetri: lesson.dueTetri, method: 'cash' },
  });
  return lesson;
}

/** Returns the result of `createLessonScenario`, with the club's manager and desk. */
export async function createSettlementScenario(server, scenario, options?) {
  const resources = await createLessonScenario(server, scenario, options);
  const manager = await scenario.createManager(resources.club);
  return { ...resources, manager, desk: createDeskClient(resources.club, manager) };
}

/** Returns the totals by label, and the lines without their header. `file` is a path or a buffer. */
export async function readStatementFile(file) {
  const [summary, lines] = await readXlsxFile(file);
  return { totals: Object.fromEntries(summary.data), lines: lines.data.slice(1) };
}
