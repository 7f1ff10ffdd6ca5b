import { issueAccessKey } from '../../src/features/auth/accessKeys.ts';
import { storePhoto } from '../../src/features/photos/photoStore.ts';
import { createImage } from '../support/images.ts';
import { buildSlot } from '../support/slots.ts';
import { EVERYONE, OWNER, SIGNED_IN, VERIFIED } from './callers.ts';

const prepareClub = ({ club }) => ({ params: { clubId: club.id } });
const prepareBooking = async ({ owner, club }) => ({
  params: { bookingId: (await owner.bookCourt(buildSlot(club))).id },
});

export default {
  'GET /health': { allowedCallers: EVERYONE },
  'GET /config': { allowedCallers: EVERYONE },
  'POST /auth/phone-codes': {
    allowedCallers: EVERYONE,
    prepareInput: ({ owner }) => ({ body: { phone: owner.phone } }),
  },
  'POST /auth/phone-sessions': {
    allowedCallers: EVERYONE,
    prepareInput: async ({ owner: { phone, callApi }, server }) => {
      await callApi('POST /auth/phone-codes', { body: { phone } });
      return { body: { phone, code: server.dependencies.codeSender.getLatestCode(phone) } };
    },
  },
  'POST /auth/access-key-sessions': {
    allowedCallers: EVERYONE,
    prepareInput: async ({ owner, server: { context } }) => ({
      body: { accessKey: await issueAccessKey(context.db, owner.phone, context.clock.getTime()) },
    }),
  },
  'POST /download-links': {
    allowedCallers: SIGNED_IN,
    prepareInput: () => ({ body: { path: '/api/v1/me/export' } }),
  },
  'DELETE /auth/session': { allowedCallers: SIGNED_IN },
  'DELETE /auth/sessions/:sessionId': {
    allowedCallers: EVERYONE,
    prepareInput: () => ({ params: { sessionId: crypto.randomUUID() } }),
  },
  'GET /photos/:photoId/:size': {
    allowedCallers: EVERYONE,
    prepareInput: async ({ server }) => ({
      params: { photoId: await storePhoto(server.context, await createImage()), size: 'small' },
    }),
  },
  'GET /me': { allowedCallers: SIGNED_IN },
  'PATCH /me': { allowedCallers: SIGNED_IN },
  'PUT /me/photo': {
    allowedCallers: SIGNED_IN,
    prepareInput: async () => ({ file: await createImage() }),
  },
  'DELETE /me/photo': { allowedCallers: SIGNED_IN },
  'PUT /me/questionnaires/:sport': {
    allowedCallers: SIGNED_IN,
    prepareInput: () => ({ params: { sport: 'tennis' }, body: { answers: Array(8).fill(1) } }),
  },
  'PUT /me/push-token': {
    allowedCallers: SIGNED_IN,
    prepareInput: () => ({ body: { token: 'ExponentPushToken[a]', platform: 'ios' } }),
  },
  'GET /notifications': { allowedCallers: SIGNED_IN },
  'GET /notifications/unread-count': { allowedCallers: SIGNED_IN },
  'PUT /notifications/read-marker': {
    allowedCallers: SIGNED_IN,
    prepareInput: () => ({ body: { lastReadId: 1 } }),
  },
  'GET /clubs': { allowedCallers: EVERYONE },
  'GET /clubs/:clubId': { allowedCallers: EVERYONE, prepareInput: prepareClub },
  'GET /clubs/:clubId/availability': { allowedCallers: EVERYONE, prepareInput: prepareClub },
  'GET /courts/:courtId/quote': {
    allowedCallers: [...SIGNED_IN, 'anonymous'],
    prepareInput: ({ club }) => ({
      params: { courtId: club.courts[0].id },
      query: { startsAt: buildSlot(club).startsAt },
    }),
  },
  'POST /bookings': {
    allowedCallers: VERIFIED,
    prepareInput: ({ club }) => ({ body: buildSlot(club) }),
  },
  'GET /bookings': { allowedCallers: SIGNED_IN },
  'GET /bookings/:bookingId': { allowedCallers: OWNER, prepareInput: prepareBooking },
  'PATCH /bookings/:bookingId': {
    allowedCallers: OWNER,
    prepareInput: async (resources) => ({
      ...(await prepareBooking(resources)),
      body: buildSlot(resources.club, { startTime: '20:00' }),
    }),
  },
  'GET /bookings/:bookingId/calendar-event': {
    allowedCallers: OWNER,
    prepareInput: prepareBooking,
  },
  'POST /bookings/:bookingId/cancellation': { allowedCallers: OWNER, prepareInput: prepareBooking },
};
