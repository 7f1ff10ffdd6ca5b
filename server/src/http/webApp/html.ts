import { escapeMarkup } from '@padel/core/i18n/escapeMarkup.ts';

/** HTML that is inserted without escaping. Only `html` may create one from users' text. */
export class Markup {
  readonly source: string;

  constructor(source: string) {
    this.source = source;
  }
}

type HtmlValue = Markup | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Markup) return value.source;
  if (typeof value === 'string' || typeof value === 'number') return escapeMarkup(String(value));
  return value ? value.map(renderValue).join('') : '';
}

/** A template tag that escapes every value but `Markup`, joins arrays, and omits false and nullish values. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  const raw = strings.map((text) => text.replace(/\s+/g, ' '));
  return new Markup(String.raw({ raw }, ...values.map(renderValue)));
}
