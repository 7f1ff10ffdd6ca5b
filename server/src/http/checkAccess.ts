import { Id } from '@padel/core/contract/primitives.ts';
import type { Context } from '../context.ts';
import { authenticateToken } from '../features/auth/sessions.ts';
import { isClubManager } from '../features/clubs/managers.ts';
import { ApiError } from './ApiError.ts';
import type { Access, SessionUser } from './defineRoute.ts';

/** Returns the caller if `access` admits them, or `undefined` for an admitted anonymous caller. */
export async function checkAccess(
  context: Context,
  access: Access,
  { authorization, clubId }: { authorization?: string; clubId?: string },
): Promise<SessionUser | undefined> {
  if (access === 'public' || (access === 'optionalUser' && !authorization)) return undefined;
  const user = await authenticateToken(context, authorization?.replace(/^Bearer /i, '') ?? '');

  if (access === 'verifiedPhone' && !user.phone) throw new ApiError('phone_required');
  if (access === 'admin' && !user.isAdmin) throw new ApiError('forbidden');
  if (access === 'clubManager' && !user.isAdmin) {
    const isManager = Id.allows(clubId) && (await isClubManager(context.db, clubId, user.id));
    if (!isManager) throw new ApiError('forbidden');
  }
  return user;
}
