import { Id } from '@padel/core/contract/primitives.ts';
import { hasClubPermission, isClubPermission } from '@padel/core/domain/clubRoles.ts';
import { ApiError } from './ApiError.ts';
import type { Access, SessionUser } from './defineRoute.ts';

/** Returns the token's user with their role at `clubId`, or rejects with an `ApiError`. */
export type TokenAuthenticator = (token: string, clubId?: string) => Promise<SessionUser>;

function ignoreApiError(error: unknown): undefined {
  if (!(error instanceof ApiError)) throw error;
}

/** Returns the caller if `access` admits them, or `undefined` for an admitted anonymous caller. */
export async function checkAccess(
  authenticateToken: TokenAuthenticator,
  access: Access,
  { authorization, clubId }: { authorization?: string; clubId?: string },
): Promise<SessionUser | undefined> {
  if (access === 'personalized') {
    if (!authorization) return undefined;
    return checkAccess(authenticateToken, 'user', { authorization }).catch(ignoreApiError);
  }
  if (access === 'public' || (access === 'optionalUser' && !authorization)) return undefined;
  const token = authorization?.replace(/^Bearer /i, '') ?? '';
  const user = await authenticateToken(token, Id.allows(clubId) ? clubId : undefined);

  if (access === 'verifiedPhone' && !user.phone) throw new ApiError('phone_required');
  if (access === 'admin' && !user.isAdmin) throw new ApiError('forbidden');
  if (isClubPermission(access) && !hasClubPermission(user, access)) throw new ApiError('forbidden');
  return user;
}
