import { createLessonScenario } from './coaches.ts';
import { buildTbilisiTime, FRIDAY } from './slots.ts';

/** The time at which Friday's class must have its minimum. */
export const MINIMUM_CHECK_TIME = buildTbilisiTime('2027-03-04', '20:00');

/** Returns a `POST /classes` body. By default: Friday at 11:00, 2 to 4 students at 40 GEL, and 50 GEL for the court. */
export const buildClass = (club, { date = FRIDAY, startTime = '11:00', ...overrides } = {}) => ({
  clubId: club.id,
  sport: 'padel',
  title: 'Playing off the glass',
  startsAt: buildTbilisiTime(date, startTime),
  durationMinutes: 60,
  minStudents: 2,
  maxStudents: 4,
  priceTetri: 4000,
  ...overrides,
});

/** Adds the requests about one class to its `details`. */
export function bindClass(coach, details) {
  const buildInput = (body?) => ({ params: { classId: details.id }, body });
  const buildEnrollment = (paymentMethod = 'cash') =>
    buildInput({ paymentMethod, expectedPriceTetri: details.priceTetri ?? 4000 });
  return {
    ...details,
    buildInput,
    getDetails: (user = coach) => user.callApi('GET /classes/:classId', buildInput()),
    enrollStudent: (student, paymentMethod?) =>
      student.callApi('POST /classes/:classId/enrollments', buildEnrollment(paymentMethod)),
    /** Resolves to the error code of a refusal, or to `undefined`. */
    tryEnrollStudent: async (student, paymentMethod?) =>
      (
        await student.sendRequest(
          'POST /classes/:classId/enrollments',
          buildEnrollment(paymentMethod),
        )
      ).error?.code,
    addStudent: (body?) =>
      coach.callApi(
        'POST /me/coach/classes/:classId/enrollments',
        buildInput({ customerName: 'Dato', ...body }),
      ),
    updateClass: (body) => coach.sendRequest('PATCH /classes/:classId', buildInput(body)),
    moveClass: (body) =>
      coach.sendRequest(
        'POST /classes/:classId/moves',
        buildInput({ date: FRIDAY, startMinute: 660, ...body }),
      ),
    cancelClass: (body?) => coach.callApi('POST /classes/:classId/cancellation', buildInput(body)),
  };
}

export async function createClass(coach, club, options?) {
  return bindClass(
    coach,
    await coach.callApi('POST /classes', { body: buildClass(club, options) }),
  );
}

/** Adds a class to `createLessonScenario`. */
export async function createClassScenario(server, scenario, { clubOptions, ...options } = {}) {
  const parties = await createLessonScenario(server, scenario, { clubOptions });
  return { ...parties, groupClass: await createClass(parties.coach, parties.club, options) };
}

export const buildEnrollmentInput = ({ id }, body?) => ({ params: { enrollmentId: id }, body });

export const getEnrollment = (student, enrollment) =>
  student.callApi('GET /enrollments/:enrollmentId', buildEnrollmentInput(enrollment));

export const cancelEnrollment = (student, enrollment) =>
  student.callApi('POST /enrollments/:enrollmentId/cancellation', buildEnrollmentInput(enrollment));

export async function enrollByCard(scenario, groupClass, student) {
  const enrollment = await groupClass.enrollStudent(student, 'card');
  await scenario.finalizePayment(enrollment.payment.id);
  return enrollment;
}

export const tryCreateClass = async (coach, club, options?) =>
  (await coach.sendRequest('POST /classes', { body: buildClass(club, options) })).error;

export const listClassIds = async (user, query?) =>
  (await user.callApi('GET /classes', { query })).items.map(({ id }) => id);
