import { type } from 'arktype';
import { OrderReference } from './orderViews.ts';
import { AnnouncementText, GridMinute, LocalDate, PageQuery, QueryInteger } from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

/** An order with a participant whom no message reached. */
const Call = type({
  id: 'string',
  order: OrderReference,
  /** What a court block did to the order, or else `announcement`. */
  topic: "'moved' | 'reduced' | 'cancelled' | 'announcement'",
  /** The block's reason, or the announcement. */
  text: 'string',
  isCustomerReached: 'boolean',
  /** The other participants who were not reached. Only a customer of the club has a `phone`. */
  others: type({ name: 'string', phone: 'string | null' }).array(),
  isCalled: 'boolean',
});
export type Call = typeof Call.infer;

export const callRoutes = {
  'GET /clubs/:clubId/calls': {
    summary: 'The customers to call about games that have not ended, those not yet called first',
    query: PageQuery,
    response: type({ items: Call.array(), nextCursor: 'string | null', uncalledCount: 'number' }),
  },
  'PUT /clubs/:clubId/calls/:callId': {
    summary: 'Marks or unmarks a customer as called',
    body: type({ isCalled: 'boolean' }),
  },
  'GET /clubs/:clubId/announcement-preview': {
    summary: 'Counts the recipients of an announcement, and lists those of the last 24 hours',
    query: type({
      date: LocalDate,
      startMinute: QueryInteger.to(GridMinute),
      endMinute: QueryInteger.to(GridMinute),
    }),
    response: type({
      recipientCount: 'number',
      /** The recipients whom no message can reach. */
      unreachableCount: 'number',
      recentAnnouncements: type({ id: 'string', text: 'string', createdAt: 'string' }).array(),
    }),
  },
  'POST /clubs/:clubId/announcements': {
    summary: 'Sends a text to everyone in the games that overlap a span and have not ended',
    body: type({
      date: LocalDate,
      startMinute: GridMinute,
      endMinute: GridMinute,
      text: AnnouncementText,
    }),
  },
} as const satisfies RouteTable;

export const callErrors = {
  announcement_limit_reached: 409,
  announcement_has_no_recipients: 409,
} as const satisfies ErrorTable;
