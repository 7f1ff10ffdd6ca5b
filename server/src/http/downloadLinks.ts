// Telegram downloads a file without the app's headers, so its URL has to authenticate the request.
import { createHmac } from 'node:crypto';
import { addMinutes } from '@padel/core/domain/dates.ts';
import { EncryptJWT, errors, jwtDecrypt } from 'jose';
import type { Context } from '../context.ts';
import { ApiError } from './ApiError.ts';

const TOKEN_PARAMETER = 'downloadToken';
const LINK_LIFETIME_MINUTES = 5;

/** The response headers that Telegram's `downloadFile` requires. */
export const DOWNLOAD_LINK_HEADERS = {
  'access-control-allow-origin': 'https://web.telegram.org',
  'content-disposition': 'attachment',
};

function deriveLinkKey({ config }: Context): Buffer {
  return createHmac('sha256', config.sessionSecret).update('download-link').digest();
}

/** Separates the token from `path`. `subject` is the rest of the path and query, normalized. */
function parseLinkPath({ config }: Context, path: string) {
  const url = new URL(path, config.publicUrl);
  const linkToken = url.searchParams.get(TOKEN_PARAMETER);
  url.searchParams.delete(TOKEN_PARAMETER);
  return { url, linkToken, subject: url.pathname + url.search };
}

/**
 * Returns a URL that requests `path`, with exactly its query, as the session of `sessionToken`.
 * The encryption is authenticated, so the URL's holder can neither read nor change the claims.
 */
export async function createDownloadLink(context: Context, sessionToken: string, path: string) {
  const { url, subject } = parseLinkPath(context, path);
  const linkToken = await new EncryptJWT({ sessionToken })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setSubject(subject)
    .setExpirationTime(addMinutes(context.clock.getTime(), LINK_LIFETIME_MINUTES))
    .encrypt(deriveLinkKey(context));
  url.searchParams.set(TOKEN_PARAMETER, linkToken);
  return { url: url.href };
}

/** Returns the session token of the link `path`, or `undefined` if `path` has no link token. */
export async function readDownloadLink(
  context: Context,
  path: string,
): Promise<string | undefined> {
  const { linkToken, subject } = parseLinkPath(context, path);
  if (linkToken === null) return undefined;
  try {
    const { payload } = await jwtDecrypt<{ sessionToken: string }>(
      linkToken,
      deriveLinkKey(context),
      {
        keyManagementAlgorithms: ['dir'],
        contentEncryptionAlgorithms: ['A256GCM'],
        subject,
        currentDate: context.clock.getTime(),
      },
    );
    return payload.sessionToken;
  } catch (error) {
    throw error instanceof errors.JOSEError ? new ApiError('unauthenticated') : error;
  }
}
