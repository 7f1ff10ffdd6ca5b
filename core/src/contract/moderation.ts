import { type } from 'arktype';
import { PROFILE_FIELDS, COMPLAINT_REASONS } from '../domain/moderation.ts';
import type { AdminAction } from '../i18n/catalog.ts';
import {
  definePage,
  FreeText,
  Id,
  PageQuery,
  PhoneText,
  Precondition,
  QueryBoolean,
  TextSearch,
  UserSummary,
} from './primitives.ts';
import { DeletionPreview } from './privacy.ts';
import type { ErrorTable, RouteTable } from './route.ts';

const ComplaintReason = type.enumerated(...COMPLAINT_REASONS);

const Complaint = type({
  id: 'string',
  reporter: UserSummary,
  reportedUser: UserSummary,
  reason: ComplaintReason,
  comment: 'string',
  isClosed: 'boolean',
  createdAt: 'string',
});
export type Complaint = typeof Complaint.infer;

const AdminUser = UserSummary.merge({
  phone: 'string | null',
  isAdmin: 'boolean',
  isSuspended: 'boolean',
});
export type AdminUser = typeof AdminUser.infer;

const AdminUserDetails = AdminUser.merge({
  /** A coach's non-empty bios, in any language. */
  bios: 'string[]',
  reportCount: 'number',
  createdAt: 'string',
});
export type AdminUserDetails = typeof AdminUserDetails.infer;

const AccountDeletion = type({
  id: 'string',
  /** Null if the owner deleted the account. */
  admin: UserSummary.or('null'),
  createdAt: 'string',
});
export type AccountDeletion = typeof AccountDeletion.infer;

const AdminLogEntry = type({
  id: 'number',
  /** Null for a server command. */
  admin: UserSummary.or('null'),
  action: type.string.as<AdminAction>(),
  targetKind: "'user' | 'club' | 'city' | 'match' | 'payment'",
  targetId: 'string',
  /** The current name of the user, club or city, of a match's club, or of a payment's payer. */
  targetName: 'string | null',
  /** Whom the action concerns: the target, or the manager or coach at a club. */
  person: UserSummary.merge({ phone: 'string | null' }).or('null'),
  createdAt: 'string',
});
export type AdminLogEntry = typeof AdminLogEntry.infer;

export const moderationRoutes = {
  'GET /me/blocks': {
    summary: 'The players whom the caller has blocked',
    query: PageQuery,
    response: definePage(UserSummary),
  },
  'PUT /me/blocks/:userId': {
    summary: "Stops a player from joining the caller's matches, tournaments and lessons",
  },
  'DELETE /me/blocks/:userId': { summary: 'Unblocks a player' },
  'POST /players/:userId/reports': {
    summary: 'Reports a player to the administrators',
    body: type({ reason: ComplaintReason, 'comment?': FreeText }),
    response: type({ id: 'string' }),
    status: 201,
  },

  'GET /admin/reports': {
    summary: 'Open reports, oldest first, or closed ones, latest first',
    query: PageQuery.merge({ 'isClosed?': QueryBoolean }),
    response: definePage(Complaint),
  },
  'PUT /admin/reports/:reportId/closure': { summary: 'Closes a report and notifies its sender' },
  'POST /admin/user-searches': {
    summary: 'Accounts, newest first, found by id or by part of a name or phone number',
    isSearch: true,
    query: PageQuery,
    body: TextSearch.merge({ 'isSuspended?': 'boolean' }),
    response: definePage(AdminUser),
  },
  'GET /admin/users/:userId': { summary: 'One account', response: AdminUserDetails },
  'DELETE /admin/users/:userId/profile/:field': {
    summary: "Removes an account's name, photo or coach bio",
    params: type({ userId: Id, field: type.enumerated(...PROFILE_FIELDS) }),
    body: Precondition,
  },
  'PUT /admin/users/:userId/suspension': {
    summary: 'Suspends an account, and withdraws it from matches, tournaments and teaching',
  },
  'DELETE /admin/users/:userId/suspension': { summary: 'Removes a suspension' },
  'POST /admin/suspension-removals': {
    summary: "Removes a phone number's suspension, also one that outlasted a deleted account",
    body: type({ phone: PhoneText }),
  },
  'GET /admin/users/:userId/deletion-preview': {
    summary: 'What deleting an account now would cancel, refund and hide',
    response: DeletionPreview,
  },
  'DELETE /admin/users/:userId': { summary: "Deletes an account on its owner's request" },
  'GET /admin/deletions': {
    summary: 'Deleted accounts, latest first',
    query: PageQuery,
    response: definePage(AccountDeletion),
  },
  'GET /admin/pending-counts': {
    summary: 'How many items await an administrator in each section',
    response: type({
      clubs: 'number',
      coaches: 'number',
      disputes: 'number',
      reports: 'number',
      refunds: 'number',
      status: 'number',
    }),
  },
  'GET /admin/actions': {
    summary: "The log of administrators' actions, latest first",
    query: PageQuery,
    response: definePage(AdminLogEntry),
  },
} as const satisfies RouteTable;

export const moderationErrors = {
  report_limit_reached: 409,
  administrator_not_suspendable: 409,
} as const satisfies ErrorTable;
