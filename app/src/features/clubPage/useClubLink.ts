import { useConfig } from '../../api/account';
import { SERVER_ORIGIN } from '../../platform/serverOrigin';

/** `shortAddress` is `url` without its scheme, for typing. */
export function useClubLink(slug: string) {
  const path = `/c/${slug}`;
  const url = (useConfig().data?.publicUrl ?? SERVER_ORIGIN) + path;
  return { path, url, shortAddress: url.replace(/^https?:\/\//, '') };
}
