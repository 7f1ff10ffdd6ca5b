import { Id } from '@padel/core/contract/primitives.ts';
import { hasClubPermission, isClubPermission } from '@padel/core/domain/clubRoles.ts';
import type { Context } from '../context.ts';
import { authenticateToken } from '../features/auth/sessions.ts';
import { ApiError } from './ApiError.ts';
import type { Access, SessionUser } from './defineRoute.ts';

/** Returns the caller if `access` admits them, or `undefined` for an admitted anonymous caller. */
export async function checkAccess(
  context: Context,
  access: Access,
  { authorization, clubId }: { authorization?: string; clubId?: string },
): Promise<SessionUser | undefined> {
  if (access === 'public' || (access === 'optionalUser' && !authorization)) return undefined;
  const token = authorization?.replace(/^Bearer /i, '') ?? '';
  const user = await authenticateToken(context, token, Id.allows(clubId) ? clubId : null);

  if (access === 'verifiedPhone' && !user.phone) throw new ApiError('phone_required');
  if (access === 'admin' && !user.isAdmin) throw new ApiError('forbidden');
  if (isClubPermission(access) && !hasClubPermission(user, access)) throw new ApiError('forbidden');
  return user;
}
