import { APP_NAME } from '@padel/core/appName.ts';
import type { Language } from '@padel/core/enums.ts';
import { html, Markup } from './html.ts';
import type { FirstView, LinkPreview } from './linkPreview.ts';
import type { WebBuild } from './webBuild.ts';

type PageRequest = { origin: string; url: string; language: Language };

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

function renderPreloads(build: WebBuild, moduleNames: string[]): Markup[] {
  return moduleNames
    .flatMap(build.listChunkPaths)
    .map((path) => html`<link rel="preload" as="script" fetchpriority="low" href="${path}" />`);
}

/** The script inserts the template's preloads once they no longer compete with the startup bundle. */
function renderFirstView(build: WebBuild, { markup, isLazyScreen }: FirstView, language: Language) {
  const script = new Markup(`<script>${build.firstViewScript}</script>`);
  const preloads = isLazyScreen && renderPreloads(build, [`${language}Deferred`, 'playerScreens']);
  return html`<template id="lazy-preloads">${preloads}</template>${script}${markup}`;
}

export function renderPage(build: WebBuild, preview: LinkPreview, request: PageRequest): string {
  const catalogPreload = renderPreloads(build, [`${request.language}Startup`]);
  const firstView =
    preview.firstView && renderFirstView(build, preview.firstView, request.language);
  const bodyEnd = html`${catalogPreload}${firstView}`;
  // A replacement function keeps `$&` in users' text literal.
  return build.pageTemplate
    .replace(/<title>.*?<\/title>/, () => renderPreviewTags(build, preview, request).source)
    .replace('</body>', (endTag) => bodyEnd.source + endTag);
}
