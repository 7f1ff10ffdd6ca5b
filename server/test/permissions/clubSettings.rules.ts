import { createImage } from '../support/images.ts';
import { FRIDAY } from '../support/slots.ts';
import { CLUB_STAFF, OWNER, SIGNED_IN, VERIFIED } from './callers.ts';

/** `prepareInput` receives the club's `params`, and may return more of them. */
const createStaffRule = (prepareInput?) => ({
  allowedCallers: CLUB_STAFF,
  prepareInput: async (resources) => {
    const params = { clubId: resources.club.id };
    const input = await prepareInput?.({ ...resources, params });
    return { ...input, params: { ...params, ...input?.params } };
  },
});

const preparePhoto = async ({ manager, params }) => {
  await manager.callApi('POST /clubs/:clubId/photos', { params, file: await createImage() });
  const { photoIds } = await manager.callApi('GET /clubs/:clubId/settings', { params });
  return { params: { photoId: photoIds[0] } };
};

const buildPriceEdit = (club) => ({
  courtIds: [club.courts[0].id],
  weekdayIndexes: [0],
  start: 480,
  end: 600,
  hourlyRateTetri: 4000,
});

export default {
  'POST /clubs': {
    allowedCallers: VERIFIED,
    prepareInput: ({ club: { name, address, cityId }, owner: { phone } }) => ({
      body: { name, address, cityId, phone },
    }),
  },
  'GET /clubs/:clubId/settings': createStaffRule(),
  'PATCH /clubs/:clubId/settings': createStaffRule(),
  'GET /time-zones': { allowedCallers: SIGNED_IN },
  'POST /clubs/:clubId/photos': createStaffRule(async () => ({ file: await createImage() })),
  'PUT /clubs/:clubId/photos/:photoId/index': createStaffRule(async (resources) => ({
    ...(await preparePhoto(resources)),
    body: { index: 0 },
  })),
  'DELETE /clubs/:clubId/photos/:photoId': createStaffRule(preparePhoto),
  'POST /clubs/:clubId/courts': createStaffRule(() => ({
    body: { name: 'Centre', sport: 'padel', isIndoor: true },
  })),
  'PATCH /clubs/:clubId/courts/:courtId': createStaffRule(({ club }) => ({
    params: { courtId: club.courts[0].id },
  })),
  'PATCH /clubs/:clubId/weekly-hours': createStaffRule(() => ({
    body: { weekdayIndexes: [0], intervals: [] },
  })),
  'PUT /clubs/:clubId/hours-overrides/:date': createStaffRule(() => ({
    params: { date: FRIDAY },
    body: { intervals: [] },
  })),
  'DELETE /clubs/:clubId/hours-overrides/:date': createStaffRule(() => ({
    params: { date: FRIDAY },
  })),
  'GET /clubs/:clubId/reservations-outside-hours': createStaffRule(),
  'PATCH /clubs/:clubId/prices': createStaffRule(({ club }) => ({ body: buildPriceEdit(club) })),
  'PATCH /clubs/:clubId/prices/:date': createStaffRule(async ({ club, manager, params }) => {
    const body = { ...buildPriceEdit(club), effectiveDate: FRIDAY };
    await manager.callApi('PATCH /clubs/:clubId/prices', { params, body });
    return { params: { date: FRIDAY }, body: { firstDate: FRIDAY, lastDate: FRIDAY } };
  }),
  'DELETE /clubs/:clubId/prices/:date': createStaffRule(() => ({ params: { date: FRIDAY } })),
  'GET /clubs/:clubId/team': createStaffRule(),
  'PATCH /clubs/:clubId/staff/:userId': createStaffRule(async ({ scenario, club }) => ({
    params: { userId: (await scenario.createReceptionist(club)).id },
    body: { role: 'manager' },
  })),
  'DELETE /clubs/:clubId/managers/:userId': createStaffRule(async ({ scenario, club }) => ({
    params: { userId: (await scenario.createManager(club)).id },
  })),
  'POST /clubs/:clubId/invitations': createStaffRule(({ owner: { phone } }) => ({
    body: { phone },
  })),
  'DELETE /clubs/:clubId/invitations/:invitationId': createStaffRule(
    async ({ manager, params, owner: { phone } }) => {
      await manager.callApi('POST /clubs/:clubId/invitations', { params, body: { phone } });
      const { invitations } = await manager.callApi('GET /clubs/:clubId/team', { params });
      return { params: { invitationId: invitations[0].id } };
    },
  ),
  'GET /me/clubs': { allowedCallers: SIGNED_IN },
  'PUT /me/club-invitations/:clubId': {
    // For staff this is a repeated acceptance, which changes nothing.
    allowedCallers: [...OWNER, 'manager', 'receptionist'],
    prepareInput: async ({ manager, club, owner: { phone } }) => {
      const params = { clubId: club.id };
      await manager.callApi('POST /clubs/:clubId/invitations', { params, body: { phone } });
      return { params, body: { isAccepted: true } };
    },
  },
};
