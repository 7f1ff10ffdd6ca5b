import { bookLesson, buildLessonInput, createCoach, PDF_FILE } from '../support/coaches.ts';
import { ADMIN, CLUB_STAFF, OWNER, SIGNED_IN, VERIFIED } from './callers.ts';

/** Returns a `prepareInput` in which `owner` is a coach at the club. */
function prepareCoachInput(buildInput = (_resources) => ({})) {
  return async (resources) => {
    const { server, scenario, club, owner } = resources;
    const coach = await createCoach(server, scenario, { user: owner, clubs: [club] });
    const params = { coachId: coach.id, clubId: club.id, lessonTypeId: coach.lessonTypeId };
    return { params, ...(await Promise.resolve(buildInput({ ...resources, coach }))) };
  };
}

const prepareCoach = prepareCoachInput();
const prepareTaughtLesson = (body?) =>
  prepareCoachInput(async ({ coach, manager }) =>
    buildLessonInput(await bookLesson(manager, coach.buildLesson()), body),
  );
const buildVerification = ({ manager }) => ({
  body: { playerId: manager.id, sport: 'padel', ratingMilli: 4000 },
});

async function prepareBooking({ server, scenario, club }) {
  return { body: (await createCoach(server, scenario, { clubs: [club] })).buildLesson() };
}

/** `owner` is the student. */
async function prepareLesson(resources) {
  return buildLessonInput(
    await bookLesson(resources.owner, (await prepareBooking(resources)).body),
  );
}

export default {
  'GET /coaches': { allowedCallers: SIGNED_IN },
  'GET /coaches/free-times': {
    allowedCallers: SIGNED_IN,
    prepareInput: prepareCoachInput(({ coach }) => ({
      query: { coachIds: coach.id, sport: 'padel' },
    })),
  },
  'GET /coaches/:coachId': { allowedCallers: SIGNED_IN, prepareInput: prepareCoach },
  'GET /coaches/:coachId/availability': {
    allowedCallers: SIGNED_IN,
    prepareInput: prepareCoachInput(({ coach }) => ({
      query: { lessonTypeId: coach.lessonTypeId },
    })),
  },
  'GET /coaches/:coachId/certificate': {
    allowedCallers: [...OWNER, ...ADMIN],
    prepareInput: prepareCoach,
  },
  'GET /me/coach': { allowedCallers: SIGNED_IN },
  'PUT /me/coach/application': {
    allowedCallers: VERIFIED,
    prepareInput: () => ({ query: { sports: 'padel' }, file: PDF_FILE }),
  },
  'PATCH /me/coach': { allowedCallers: OWNER, prepareInput: prepareCoach },
  'PUT /me/coach/lesson-types': {
    allowedCallers: OWNER,
    prepareInput: prepareCoachInput(() => ({
      body: { sport: 'padel', kind: 'play_hour', durationMinutes: 90, priceTetri: 100 },
    })),
  },
  'DELETE /me/coach/lesson-types/:lessonTypeId': {
    allowedCallers: OWNER,
    prepareInput: prepareCoach,
  },
  'PUT /me/coach/clubs/:clubId': { allowedCallers: OWNER, prepareInput: prepareCoach },
  'DELETE /me/coach/clubs/:clubId': { allowedCallers: OWNER, prepareInput: prepareCoach },
  'PUT /me/coach/clubs/:clubId/hours': {
    allowedCallers: OWNER,
    prepareInput: prepareCoachInput(() => ({
      body: { weeklyHours: [[], [], [], [], [], [], []], overrides: [] },
    })),
  },
  'PATCH /me/coach/hours': {
    allowedCallers: OWNER,
    prepareInput: prepareCoachInput(({ club }) => ({
      body: { changes: [{ clubId: club.id, day: 0, intervals: [] }] },
    })),
  },
  'POST /me/coach/player-searches': {
    allowedCallers: OWNER,
    prepareInput: prepareCoachInput(() => ({ body: { sport: 'padel' } })),
  },
  'POST /verifications': {
    allowedCallers: OWNER,
    prepareInput: prepareCoachInput(buildVerification),
  },
  'GET /clubs/:clubId/coaches': { allowedCallers: CLUB_STAFF, prepareInput: prepareCoach },
  'PUT /clubs/:clubId/coaches/:coachId': { allowedCallers: CLUB_STAFF, prepareInput: prepareCoach },
  'DELETE /clubs/:clubId/coaches/:coachId': {
    allowedCallers: CLUB_STAFF,
    prepareInput: prepareCoach,
  },
  'POST /admin/coach-searches': { allowedCallers: ADMIN, prepareInput: prepareCoach },
  'PUT /admin/coaches/:coachId/certification': {
    allowedCallers: ADMIN,
    prepareInput: prepareCoachInput(() => ({ body: { status: 'revoked' } })),
  },
  'GET /admin/coach-requests': { allowedCallers: ADMIN },
  'POST /admin/verification-searches': { allowedCallers: ADMIN },
  'DELETE /admin/verifications/:verificationId': {
    allowedCallers: ADMIN,
    prepareInput: prepareCoachInput(async (resources) => {
      const { id } = await resources.coach.callApi(
        'POST /verifications',
        buildVerification(resources),
      );
      return { params: { verificationId: id } };
    }),
  },
  'GET /clubs/:clubId/lesson-quote': {
    allowedCallers: SIGNED_IN,
    prepareInput: prepareCoachInput(({ coach }) => ({
      query: { lessonTypeId: coach.lessonTypeId },
    })),
  },
  'POST /lessons': { allowedCallers: VERIFIED, prepareInput: prepareBooking },
  'GET /lessons': { allowedCallers: SIGNED_IN },
  'GET /lessons/:lessonId': { allowedCallers: OWNER, prepareInput: prepareLesson },
  'GET /lessons/:lessonId/calendar-event': { allowedCallers: OWNER, prepareInput: prepareLesson },
  'POST /lessons/:lessonId/cancellation': { allowedCallers: OWNER, prepareInput: prepareLesson },
  'GET /me/coach/lessons': { allowedCallers: SIGNED_IN },
  'POST /me/coach/lessons': {
    allowedCallers: OWNER,
    prepareInput: prepareCoachInput(({ coach }) => ({
      body: coach.buildLesson({ customerName: 'Nino' }),
    })),
  },
  'GET /me/coach/lessons/:lessonId': { allowedCallers: OWNER, prepareInput: prepareTaughtLesson() },
  'POST /me/coach/lessons/:lessonId/acceptance': {
    allowedCallers: OWNER,
    prepareInput: prepareTaughtLesson(),
  },
  'POST /me/coach/lessons/:lessonId/cancellation': {
    allowedCallers: OWNER,
    prepareInput: prepareTaughtLesson(),
  },
  'PUT /me/coach/lessons/:lessonId/cash-payment': {
    allowedCallers: OWNER,
    prepareInput: prepareTaughtLesson({ isPaidInCash: true }),
  },
  'PUT /me/coach/lessons/:lessonId/no-show': {
    allowedCallers: OWNER,
    prepareInput: prepareTaughtLesson({ isNoShow: false }),
  },
  'GET /me/coach/earnings': { allowedCallers: SIGNED_IN },
};
