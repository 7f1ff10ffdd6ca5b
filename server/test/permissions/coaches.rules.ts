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
  'GET /coaches': { allowed: SIGNED_IN },
  'GET /coaches/:coachId': { allowed: SIGNED_IN, prepareInput: prepareCoach },
  'GET /coaches/:coachId/availability': {
    allowed: SIGNED_IN,
    prepareInput: prepareCoachInput(({ coach }) => ({
      query: { lessonTypeId: coach.lessonTypeId },
    })),
  },
  'GET /coaches/:coachId/certificate': {
    allowed: [...OWNER, ...ADMIN],
    prepareInput: prepareCoach,
  },
  'GET /me/coach': { allowed: SIGNED_IN },
  'PUT /me/coach/application': {
    allowed: VERIFIED,
    prepareInput: () => ({ query: { sports: 'padel' }, file: PDF_FILE }),
  },
  'PATCH /me/coach': { allowed: OWNER, prepareInput: prepareCoach },
  'PUT /me/coach/lesson-types': {
    allowed: OWNER,
    prepareInput: prepareCoachInput(() => ({
      body: { sport: 'padel', kind: 'play_hour', durationMinutes: 90, priceTetri: 100 },
    })),
  },
  'DELETE /me/coach/lesson-types/:lessonTypeId': { allowed: OWNER, prepareInput: prepareCoach },
  'PUT /me/coach/clubs/:clubId': { allowed: OWNER, prepareInput: prepareCoach },
  'DELETE /me/coach/clubs/:clubId': { allowed: OWNER, prepareInput: prepareCoach },
  'PUT /me/coach/clubs/:clubId/hours': {
    allowed: OWNER,
    prepareInput: prepareCoachInput(() => ({
      body: { weeklyHours: [[], [], [], [], [], [], []], overrides: [] },
    })),
  },
  'POST /me/coach/player-searches': {
    allowed: OWNER,
    prepareInput: prepareCoachInput(() => ({ body: { sport: 'padel' } })),
  },
  'POST /verifications': { allowed: OWNER, prepareInput: prepareCoachInput(buildVerification) },
  'GET /clubs/:clubId/coaches': { allowed: CLUB_STAFF, prepareInput: prepareCoach },
  'PUT /clubs/:clubId/coaches/:coachId': { allowed: CLUB_STAFF, prepareInput: prepareCoach },
  'DELETE /clubs/:clubId/coaches/:coachId': { allowed: CLUB_STAFF, prepareInput: prepareCoach },
  'POST /admin/coach-searches': { allowed: ADMIN, prepareInput: prepareCoach },
  'PUT /admin/coaches/:coachId/certification': {
    allowed: ADMIN,
    prepareInput: prepareCoachInput(() => ({ body: { status: 'revoked' } })),
  },
  'GET /admin/coach-requests': { allowed: ADMIN },
  'POST /admin/verification-searches': { allowed: ADMIN },
  'DELETE /admin/verifications/:verificationId': {
    allowed: ADMIN,
    prepareInput: prepareCoachInput(async (resources) => {
      const { id } = await resources.coach.callApi(
        'POST /verifications',
        buildVerification(resources),
      );
      return { params: { verificationId: id } };
    }),
  },
  'GET /clubs/:clubId/lesson-quote': {
    allowed: SIGNED_IN,
    prepareInput: prepareCoachInput(({ coach }) => ({
      query: { lessonTypeId: coach.lessonTypeId },
    })),
  },
  'POST /lessons': { allowed: VERIFIED, prepareInput: prepareBooking },
  'GET /lessons': { allowed: SIGNED_IN },
  'GET /lessons/:lessonId': { allowed: OWNER, prepareInput: prepareLesson },
  'GET /lessons/:lessonId/calendar-event': { allowed: OWNER, prepareInput: prepareLesson },
  'POST /lessons/:lessonId/cancellation': { allowed: OWNER, prepareInput: prepareLesson },
  'GET /me/coach/lessons': { allowed: SIGNED_IN },
  'POST /me/coach/lessons': {
    allowed: OWNER,
    prepareInput: prepareCoachInput(({ coach }) => ({
      body: coach.buildLesson({ customerName: 'Nino' }),
    })),
  },
  'GET /me/coach/lessons/:lessonId': { allowed: OWNER, prepareInput: prepareTaughtLesson() },
  'POST /me/coach/lessons/:lessonId/acceptance': {
    allowed: OWNER,
    prepareInput: prepareTaughtLesson(),
  },
  'POST /me/coach/lessons/:lessonId/cancellation': {
    allowed: OWNER,
    prepareInput: prepareTaughtLesson(),
  },
  'PUT /me/coach/lessons/:lessonId/cash-payment': {
    allowed: OWNER,
    prepareInput: prepareTaughtLesson({ isPaidInCash: true }),
  },
  'PUT /me/coach/lessons/:lessonId/no-show': {
    allowed: OWNER,
    prepareInput: prepareTaughtLesson({ isNoShow: false }),
  },
  'GET /me/coach/earnings': { allowed: SIGNED_IN },
};
