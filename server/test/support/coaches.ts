import { insertCoach } from '../../dev/coachFixtures.ts';
import { buildTbilisiTime, FRIDAY } from './slots.ts';

export const PDF_FILE = Buffer.from('%PDF-1.7\ncertificate');

/** By default: a certified padel coach, daily 09:00 to 18:00, 80 GEL, with automatic acceptance. */
export async function createCoach(server, scenario, { user, ...options } = {}) {
  const account = user ?? (await scenario.createPlayer({ displayName: 'Levan A.' }));
  const [{ id: lessonTypeId }] = await insertCoach(server.context, account.id, options);
  return {
    ...account,
    lessonTypeId,
    /** Returns a `POST /lessons` body. The default price includes a court at 50 GEL. */
    buildLesson: ({ date = FRIDAY, startTime = '10:00', ...overrides } = {}) => ({
      lessonTypeId,
      clubId: options.clubs?.[0]?.id,
      startsAt: buildTbilisiTime(date, startTime),
      paymentMethod: 'cash',
      expectedPriceTetri: 13_000,
      ...overrides,
    }),
    setCashPayment: (lesson, isPaidInCash = true) =>
      account.callApi(
        'PUT /me/coach/lessons/:lessonId/cash-payment',
        buildLessonInput(lesson, { isPaidInCash }),
      ),
    listSlots: async (date = FRIDAY) => {
      const input = { params: { coachId: account.id }, query: { date, lessonTypeId } };
      return (await account.callApi('GET /coaches/:coachId/availability', input)).slots;
    },
  };
}

export const bookLesson = (student, body) => student.callApi('POST /lessons', { body });

/** Resolves to the error code of a refused booking, or to `undefined`. */
export const tryBookLesson = async (student, body) =>
  (await student.sendRequest('POST /lessons', { body })).error?.code;

export async function bookPaidLesson(scenario, student, body) {
  const lesson = await bookLesson(student, { ...body, paymentMethod: 'card' });
  await scenario.finalizePayment(lesson.payment.id);
  return getLesson(student, lesson);
}

export const buildLessonInput = ({ id }, body?) => ({ params: { lessonId: id }, body });
export const getLesson = (student, lesson) =>
  student.callApi('GET /lessons/:lessonId', buildLessonInput(lesson));
export const cancelLesson = (student, lesson) =>
  student.callApi('POST /lessons/:lessonId/cancellation', buildLessonInput(lesson));
export const listNotificationTypes = async (user) =>
  (await user.listNotifications()).map(({ type }) => type);

/** Returns a club, a coach who teaches there, and two players. */
export async function createLessonScenario(
  server,
  scenario,
  { clubOptions, ...coachOptions } = {},
) {
  const club = await scenario.createClub(clubOptions);
  const coach = await createCoach(server, scenario, { clubs: [club], ...coachOptions });
  const [student, otherStudent] = await scenario.createPlayers(2);
  return { club, coach, student, otherStudent };
}
