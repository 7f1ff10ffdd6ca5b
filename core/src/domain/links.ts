/** Adds `https://` to an address without a scheme, and lowercases its scheme and host. */
export function normalizeUrl(text: string): string {
  const address = text.trim();
  const url = /^[a-z]+:\/\//i.test(address) ? address : `https://${address}`;
  return url.replace(/^[a-z]+:\/\/[^/?#]*/i, (origin) => origin.toLowerCase());
}

/** Also reads a Telegram `@username`. Every chat host serves HTTPS, and needs no `www`. */
export function normalizeChatUrl(text: string): string {
  return normalizeUrl(text.trim().replace(/^@/, 't.me/')).replace(
    /^https?:\/\/(?:www\.)?/,
    'https://',
  );
}
