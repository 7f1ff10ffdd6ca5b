// A `startapp` link opens the Mini App with one parameter of up to 512 characters of `A-Za-z0-9_-`.

const MAX_START_PARAM_LENGTH = 512;
const ENCODED_PATH_PREFIX = 'path_';

/** Printable ASCII after one slash. A second slash or a backslash would name another host. */
const APP_PATH = /^\/(?![/\\])[!-~]*$/;
const RESOURCE_ID = /^[\da-f-]+$/;

const RESOURCE_PREFIXES = [
  { path: '/clubs/', startParam: 'club_' },
  { path: '/matches/', startParam: 'match_' },
  { path: '/tournaments/', startParam: 'tournament_' },
  { path: '/coaches/', startParam: 'coach_' },
];
type Notation = keyof (typeof RESOURCE_PREFIXES)[number];

function convertResourceLink(text: string, source: Notation, target: Notation): string | undefined {
  const prefixes = RESOURCE_PREFIXES.find((candidate) => text.startsWith(candidate[source]));
  const id = text.slice(prefixes?.[source].length);
  return prefixes && RESOURCE_ID.test(id) ? prefixes[target] + id : undefined;
}

/** Returns `club_<id>` and the like for a resource's screen, and `path_<hex>` for any other. */
function encodeStartParam(path: string): string {
  return (
    convertResourceLink(path, 'path', 'startParam') ??
    ENCODED_PATH_PREFIX + path.replace(/./g, (character) => character.charCodeAt(0).toString(16))
  );
}

/** Returns the app path that `startParam` names, or `undefined` if it names none. */
export function decodeStartParam(startParam = ''): string | undefined {
  if (!startParam.startsWith(ENCODED_PATH_PREFIX))
    return convertResourceLink(startParam, 'startParam', 'path');
  const path = startParam
    .slice(ENCODED_PATH_PREFIX.length)
    .replace(/..?/g, (digits) => String.fromCharCode(Number(`0x${digits}`)));
  return APP_PATH.test(path) ? path : undefined;
}

/**
 * Returns the path and query of the screen that `launchUrl` opens. A start parameter applies only
 * at the home screen's path, because a tap on the first view may already have chosen another screen.
 */
export function resolveLaunchPath(launchUrl: string, initDataStartParam?: string | null): string {
  const url = new URL(launchUrl);
  const startParam = initDataStartParam ?? url.searchParams.get('tgWebAppStartParam') ?? '';
  url.searchParams.delete('tgWebAppStartParam');
  return (url.pathname === '/' && decodeStartParam(startParam)) || url.pathname + url.search;
}

/** Returns the link that opens the Mini App at `path`, or at its home if `path` does not fit. */
export function buildMiniAppUrl(botUsername: string, path: string): string {
  const startParam = encodeStartParam(path);
  const isEncodable = APP_PATH.test(path) && startParam.length <= MAX_START_PARAM_LENGTH;
  return `https://t.me/${botUsername}?startapp${isEncodable ? `=${startParam}` : ''}`;
}

/** Returns the link to the bot's chat, where the bot answers with a button to the resource at `path`. */
export function buildBotChatUrl(botUsername: string, path: string): string {
  return `https://t.me/${botUsername}?start=${encodeStartParam(path)}`;
}
