// The parts that the views of a match and a tournament share.
import type { LevelRequirement } from '@padel/core/domain/ratingScale.ts';
import { formatLevelRange } from '@padel/core/i18n/eventTexts.ts';
import { html, type Markup } from '../../../http/webApp/html.ts';
import type { Format } from './frame.ts';

export function renderLevelTerms(
  { t }: Format,
  lead: string,
  requirement: LevelRequirement,
): Markup {
  return html`<p class="caption">
      ${lead && html`<span class="captionStrong">${lead} ·</span>`}
      ${formatLevelRange(t, requirement)}
    </p>
    ${requirement.isVerifiedOnly && html`<p class="captionStrong">${t('level.verifiedOnly')}</p>`}`;
}

export function renderPriceRow({ formatPrice }: Format, label: string, priceTetri: number): Markup {
  return html`<p class="row">
    <span class="flexible body muted">${label}</span>
    <span class="bodyStrong">${formatPrice(priceTetri)}</span>
  </p>`;
}
