import { APP_NAME } from '@padel/core/appName.ts';
import { PAGE_DATA_ID, type PageData } from '@padel/core/contract/route.ts';
import type { Language } from '@padel/core/enums.ts';
import { html, Markup } from './html.ts';
import type { LinkPreview } from './linkPreview.ts';
import type { WebBuild } from './webBuild.ts';

type PageRequest = { origin: string; url: string; language: Language; pageData: PageData };

function renderMetaTags(keyAttribute: string, contentByKey: Record<string, string>): Markup[] {
  return Object.entries(contentByKey).map(
    ([key, content]) => html`<meta ${keyAttribute}="${key}" content="${content}" />`,
  );
}

/** Returns the tags from which a chat builds its preview of a link. */
function renderPreviewTags(
  build: WebBuild,
  { title, description, imagePath, isUnlisted }: LinkPreview,
  { origin, url }: PageRequest,
): Markup {
  const metaTags = [
    renderMetaTags('name', {
      description,
      ...(isUnlisted && { robots: 'noindex' }),
      'build-id': build.id,
      'twitter:card': imagePath ? 'summary_large_image' : 'summary',
    }),
    renderMetaTags('property', {
      'og:type': 'website',
      'og:site_name': APP_NAME,
      'og:title': title,
      'og:description': description,
      'og:url': origin + url,
      'og:image': origin + (imagePath ?? '/icons/icon-512.png'),
    }),
  ];
  return html`<title>${title}</title>${metaTags}`;
}

/** Preloads the chunks without which the app does not start. */
function renderPreloads(build: WebBuild, { url, language }: PageRequest): Markup[] {
  const isTelegramLink = url.includes('tgWebAppStartParam=');
  return [`${language}Startup`, ...(isTelegramLink ? ['createTelegramClient'] : [])]
    .flatMap(build.listChunkPaths)
    .map((path) => html`<link rel="preload" as="script" fetchpriority="low" href="${path}" />`);
}

function renderFirstView(build: WebBuild, firstView: Markup, pageData: PageData): string {
  // Without `<`, users' text can neither end the script element nor open a comment in it.
  const json = JSON.stringify(pageData).replaceAll('<', String.raw`\u003c`);
  const dataScript = `<script type="application/json" id="${PAGE_DATA_ID}">${json}</script>`;
  return `<script>${build.firstViewScript}</script>${firstView.source}${dataScript}`;
}

export function renderPage(build: WebBuild, preview: LinkPreview, request: PageRequest): string {
  const { firstView } = preview;
  // Painting a part of the view would delay the rest. Chromium unblocks at the expected element's start
  // tag, so this names the element after the view.
  const renderBlocker = html`<link rel="expect" blocking="render" href="#${PAGE_DATA_ID}" />`;
  const headTags = html`${renderPreviewTags(build, preview, request)}${firstView && renderBlocker}`;
  // A replacement function keeps `$&` in users' text literal.
  const page = build.pageTemplate
    .replace(/<title>.*?<\/title>/, () => headTags.source)
    .replace('</body>', (endTag) => html`${renderPreloads(build, request)}`.source + endTag);
  if (!firstView) return page;
  return page
    .replace(/<div id="splash">.*?<\/div>/, '')
    .replace('</body>', (endTag) => renderFirstView(build, firstView, request.pageData) + endTag);
}
