import { escapeMarkup } from '@padel/core/i18n/escapeMarkup.ts';
import { buildQrPath } from '../../ui/QrCode';

const LONG_NAME_LENGTH = 26;

/** No color is a background, because a browser prints none by default. */
const STYLE_SHEET = `
  @page { size: A4 portrait; margin: 0 }
  body { margin: 0; font-family: system-ui, sans-serif; color: #101828; text-align: center }
  main { box-sizing: border-box; height: 252mm; margin: 20mm 13mm 0; padding: 8mm; display: flex;
    flex-direction: column; align-items: center; justify-content: space-around;
    border: 3mm solid #1546D2; border-radius: 10mm; overflow-wrap: anywhere }
  h1, h2, p { margin: 0; line-height: 1.25 }
  h2 { font-size: 10mm; color: #1546D2 }
  p { font-size: 6mm }
  b { font-size: 7mm }
  svg { width: 118mm; min-height: 0 }`;

type Poster = Record<'name' | 'address' | 'callToAction' | 'hint' | 'url' | 'shortAddress', string>;

/** Returns the HTML of one page. */
export function renderPoster({
  name,
  address,
  callToAction,
  hint,
  url,
  shortAddress,
}: Poster): string {
  const { moduleCount, pathData } = buildQrPath(url);
  return `<!doctype html>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <title>${escapeMarkup(name)}</title>
    <style>${STYLE_SHEET}</style>
    <main>
      <header>
        <h1 style="font-size: ${name.length > LONG_NAME_LENGTH ? 10 : 17}mm">${escapeMarkup(name)}</h1>
        <p>${escapeMarkup(address)}</p>
      </header>
      <h2>${escapeMarkup(callToAction)}</h2>
      <svg viewBox="0 0 ${moduleCount} ${moduleCount}" shape-rendering="crispEdges"><path d="${pathData}" /></svg>
      <footer><b>${escapeMarkup(shortAddress)}</b><p>${escapeMarkup(hint)}</p></footer>
    </main>`;
}
