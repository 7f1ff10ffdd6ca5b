import { APP_NAME } from '@padel/core/appName.ts';
import { getLocalDate } from '@padel/core/domain/timeZones.ts';
import type { Language } from '@padel/core/enums.ts';
import { createFormatters } from '@padel/core/i18n/createFormatters.ts';
import type { Context } from '../../../context.ts';
import { html, type Markup } from '../../../http/webApp/html.ts';
import { getTranslator } from '../../../translator.ts';
import { renderStyles } from './styles.ts';

export function createFormat({ clock }: Context, language: Language, club: { timeZone: string }) {
  const t = getTranslator(language);
  const today = getLocalDate(clock.getTime(), club.timeZone);
  return { t, language, ...createFormatters(t, language, today) };
}

export type Format = ReturnType<typeof createFormat>;

/** Omits the params whose value is undefined. */
export function buildHref(path: string, params: Partial<Record<string, string>>): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(params)) if (value) query.set(name, value);
  return `${path}?${query.toString()}`;
}

/** Mirrors the app's `SidebarLayout` and `Screen`. `rules` is the CSS of `content`. */
export function renderFrame({ language }: Format, rules: string, content: Markup): Markup {
  return html`<div id="first-view" lang="${language}">
    ${renderStyles(rules)}
    <div class="sidebar bodyStrong">${APP_NAME}</div>
    <div class="screen"><div class="column">${content}</div></div>
  </div>`;
}
