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
  'GET /health': { allowed: EVERYONE },
  'GET /config': { allowed: EVERYONE },
  'POST /auth/phone-codes': {
    allowed: EVERYONE,
    prepareInput: ({ owner }) => ({ body: { phone: owner.phone } }),
  },
  'POST /auth/phone-sessions': {
    allowed: EVERYONE,
    prepareInput: async ({ owner: { phone, callApi }, server }) => {
      await callApi('POST /auth/phone-codes', { body: { phone } });
      return { body: { phone, code: server.dependencies.codeSender.getLatestCode(phone) } };
    },
  },
  'POST /auth/access-key-sessions': {
    allowed: EVERYONE,
    prepareInput: async ({ owner, server: { context } }) => ({
      body: { accessKey: await issueAccessKey(context.db, owner.phone, context.clock.getTime()) },
    }),
  },
  'POST /download-links': {
    allowed: SIGNED_IN,
    prepareInput: () => ({ body: { path: '/api/v1/me/export' } }),
  },
  'DELETE /auth/session': { allowed: SIGNED_IN },
  'DELETE /auth/sessions/:sessionId': {
    allowed: EVERYONE,
    prepareInput: () => ({ params: { sessionId: crypto.randomUUID() } }),
  },
  'GET /photos/:photoId/:size': {
    allowed: EVERYONE,
    prepareInput: async ({ server }) => ({
      params: { photoId: await storePhoto(server.context, await createImage()), size: 'small' },
    }),
  },
  'GET /me': { allowed: SIGNED_IN },
  'PATCH /me': { allowed: SIGNED_IN },
  'PUT /me/photo': {
    allowed: SIGNED_IN,
    prepareInput: async () => ({ file: await createImage() }),
  },
  'DELETE /me/photo': { allowed: SIGNED_IN },
  'PUT /me/questionnaires/:sport': {
    allowed: SIGNED_IN,
    prepareInput: () => ({ params: { sport: 'tennis' }, body: { answers: Array(8).fill(1) } }),
  },
  'PUT /me/push-token': {
    allowed: SIGNED_IN,
    prepareInput: () => ({ body: { token: 'ExponentPushToken[a]', platform: 'ios' } }),
  },
  'GET /notifications': { allowed: SIGNED_IN },
  'GET /notifications/unread-count': { allowed: SIGNED_IN },
  'PUT /notifications/read-marker': {
    allowed: SIGNED_IN,
    prepareInput: () => ({ body: { lastReadId: 1 } }),
  },
  'GET /clubs': { allowed: EVERYONE },
  'GET /clubs/:clubId': { allowed: EVERYONE, prepareInput: prepareClub },
  'GET /clubs/:clubId/availability': { allowed: EVERYONE, prepareInput: prepareClub },
  'GET /courts/:courtId/quote': {
    allowed: [...SIGNED_IN, 'anonymous'],
    prepareInput: ({ club }) => ({
      params: { courtId: club.courts[0].id },
      query: { startsAt: buildSlot(club).startsAt },
    }),
  },
  'POST /bookings': { allowed: VERIFIED, prepareInput: ({ club }) => ({ body: buildSlot(club) }) },
  'GET /bookings': { allowed: SIGNED_IN },
  'GET /bookings/:bookingId': { allowed: OWNER, prepareInput: prepareBooking },
  'GET /bookings/:bookingId/calendar-event': { allowed: OWNER, prepareInput: prepareBooking },
  'POST /bookings/:bookingId/cancellation': { allowed: OWNER, prepareInput: prepareBooking },
};
