import { type } from 'arktype';
import { LATEST_CLOSING_MINUTE } from '../domain/openingHours.ts';
import { BookingDuration } from './availability.ts';
import { definePage, GridMinute, Id, LocalDate, PageQuery, SportSchema } from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

const SlotAlert = type({
  id: 'string',
  /** Null if the alert covers every club of the city. */
  clubName: 'string | null',
  sport: SportSchema,
  isIndoorOnly: 'boolean',
  date: 'string',
  fromMinute: 'number',
  toMinute: 'number',
  durationMinutes: 'number',
});
export type SlotAlert = typeof SlotAlert.infer;

export const slotAlertRoutes = {
  'POST /slot-alerts': {
    summary: 'Saves a search that has no free slot; an identical alert is replaced',
    body: type({
      /** Without `clubId`, the alert covers `cityId`, which defaults to the caller's city. */
      'clubId?': Id,
      'cityId?': Id,
      sport: SportSchema,
      isIndoorOnly: 'boolean = false',
      date: LocalDate,
      /** A slot starts at or after `fromMinute` and ends by `toMinute`. */
      fromMinute: GridMinute.default(0),
      toMinute: GridMinute.default(LATEST_CLOSING_MINUTE),
      durationMinutes: BookingDuration,
    }),
    response: type({ id: 'string' }),
    status: 201,
  },
  'GET /slot-alerts': {
    summary: "The caller's alerts that have neither fired nor expired, soonest first",
    query: PageQuery,
    response: definePage(SlotAlert),
  },
  'DELETE /slot-alerts/:alertId': {
    summary: "Deletes one of the caller's alerts; any other id changes nothing",
  },
} as const satisfies RouteTable;

export const slotAlertErrors = {
  slot_alert_limit_reached: 409,
  slot_alert_has_free_slot: 409,
  slot_alert_not_offered: 422,
  slot_alert_window_too_short: 422,
} as const satisfies ErrorTable;
