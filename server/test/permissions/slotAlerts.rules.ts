import { buildSlot, FRIDAY } from '../support/slots.ts';
import { SIGNED_IN, VERIFIED } from './callers.ts';

async function prepareSoldOutSearch({ club, manager }) {
  for (const courtIndex of club.courts.keys())
    await manager.bookCourt(buildSlot(club, { courtIndex }));
  const search = { date: FRIDAY, fromMinute: 1080, toMinute: 1140, durationMinutes: 60 };
  return { body: { ...search, clubId: club.id, sport: 'padel' } };
}

export default {
  'POST /slot-alerts': { allowedCallers: VERIFIED, prepareInput: prepareSoldOutSearch },
  'GET /slot-alerts': { allowedCallers: SIGNED_IN },
  // Another user's request succeeds and deletes nothing, which slotAlerts.test.ts checks.
  'DELETE /slot-alerts/:alertId': {
    allowedCallers: SIGNED_IN,
    prepareInput: async (resources) => {
      const input = await prepareSoldOutSearch(resources);
      return {
        params: { alertId: (await resources.owner.callApi('POST /slot-alerts', input)).id },
      };
    },
  },
};
