import { APP_NAME } from '@padel/core/appName.ts';
import { escapeMarkup } from '@padel/core/i18n/escapeMarkup.ts';
import type { LinkPreview } from './linkPreview.ts';
import type { WebBuild } from './webBuild.ts';

function renderMetaTags(keyAttribute: string, contentByKey: Record<string, string>): string[] {
  return Object.entries(contentByKey).map(
    ([key, content]) => `<meta ${keyAttribute}="${key}" content="${escapeMarkup(content)}" />`,
  );
}

/** Returns the app's page with the tags from which a chat builds its preview of a link. */
export function renderPage(
  build: WebBuild,
  { title, description, imagePath, isUnlisted }: LinkPreview,
  { origin, url }: { origin: string; url: string },
): string {
  const tags = [
    `<title>${escapeMarkup(title)}</title>`,
    ...renderMetaTags('name', {
      description,
      ...(isUnlisted && { robots: 'noindex' }),
      'build-id': build.id,
      'twitter:card': imagePath ? 'summary_large_image' : 'summary',
    }),
    ...renderMetaTags('property', {
      'og:type': 'website',
      'og:site_name': APP_NAME,
      'og:title': title,
      'og:description': description,
      'og:url': origin + url,
      'og:image': origin + (imagePath ?? '/icons/icon-512.png'),
    }),
  ];
  // A replacement function keeps `$&` in users' text literal.
  return build.pageTemplate.replace(/<title>.*?<\/title>/, () => tags.join('\n'));
}
