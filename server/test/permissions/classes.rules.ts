import { buildClass, createClass } from '../support/classes.ts';
import { createCoach } from '../support/coaches.ts';
import { FRIDAY } from '../support/slots.ts';
import { EVERYONE, OWNER, SIGNED_IN, VERIFIED } from './callers.ts';

/** Returns a `prepareInput` with a class and one spot, in which `owner` has `ownerRole`, if any. */
const prepareClass =
  (ownerRole?, body?) =>
  async ({ server, scenario, club, owner }) => {
    const user = ownerRole === 'coach' ? owner : undefined;
    const groupClass = await createClass(
      await createCoach(server, scenario, { user, clubs: [club] }),
      club,
    );
    const { id } = await (ownerRole === 'student'
      ? groupClass.enrollStudent(owner)
      : groupClass.addStudent());
    return { params: { classId: groupClass.id, enrollmentId: id, orderId: id }, body };
  };

const defineOwnerRule = (ownerRole, body?) => ({
  allowedCallers: OWNER,
  prepareInput: prepareClass(ownerRole, body),
});

const defineCoachRule = (buildInput) => ({
  allowedCallers: OWNER,
  prepareInput: async ({ server, scenario, club, owner }) => {
    await createCoach(server, scenario, { user: owner, clubs: [club] });
    return buildInput(club);
  },
});

export default {
  'GET /classes': { allowedCallers: EVERYONE },
  'POST /classes': defineCoachRule((club) => ({ body: buildClass(club) })),
  'GET /me/coach/schedule-quote': defineCoachRule(({ id: clubId }) => ({
    query: {
      kind: 'class',
      clubId,
      sport: 'padel',
      date: FRIDAY,
      startMinute: 600,
      durationMinutes: 60,
    },
  })),
  'GET /classes/:classId': { allowedCallers: SIGNED_IN, prepareInput: prepareClass() },
  'PATCH /classes/:classId': defineOwnerRule('coach', { maxStudents: 6 }),
  'POST /classes/:classId/moves': defineOwnerRule('coach', { date: FRIDAY, startMinute: 720 }),
  'POST /classes/:classId/cancellation': defineOwnerRule('coach'),
  'PUT /classes/:classId/seat-subscription': {
    allowedCallers: VERIFIED,
    prepareInput: prepareClass(),
  },
  'DELETE /classes/:classId/seat-subscription': {
    allowedCallers: SIGNED_IN,
    prepareInput: prepareClass(),
  },
  'POST /classes/:classId/enrollments': {
    allowedCallers: VERIFIED,
    prepareInput: prepareClass(undefined, { paymentMethod: 'cash', expectedPriceTetri: 4000 }),
  },

  'GET /enrollments': { allowedCallers: SIGNED_IN },
  'GET /enrollments/:enrollmentId': defineOwnerRule('student'),
  'GET /enrollments/:enrollmentId/calendar-event': defineOwnerRule('student'),
  'POST /enrollments/:enrollmentId/cancellation': defineOwnerRule('student'),

  'GET /me/coach/classes': { allowedCallers: SIGNED_IN },
  'GET /me/coach/classes/:classId/enrollments': defineOwnerRule('coach'),
  'POST /me/coach/classes/:classId/enrollments': defineOwnerRule('coach', { customerName: 'Nino' }),
  'GET /me/coach/enrollments/:enrollmentId': defineOwnerRule('coach'),
  'POST /me/coach/enrollments/:enrollmentId/cancellation': defineOwnerRule('coach'),
  'PUT /me/coach/orders/:orderId/cash-payment': defineOwnerRule('coach', { isPaidInCash: true }),
  'PUT /me/coach/orders/:orderId/no-show': defineOwnerRule('coach', { isNoShow: false }),
};
