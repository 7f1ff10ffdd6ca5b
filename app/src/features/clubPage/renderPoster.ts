import { escapeMarkup } from '@padel/core/i18n/escapeMarkup.ts';
import { buildQrPath } from '../../ui/QrCode';

const LONG_NAME_LENGTH = 26;

/** Sizes are relative to the page's width, so any portrait paper fits. No color is a background, which a browser omits. */
const STYLE_SHEET = `
  @page { size: A4 portrait; margin: 0 }
  body { margin: 0; font-family: system-ui, sans-serif; color: #101828; text-align: center }
  main { box-sizing: border-box; height: 120vw; margin: 6vw 6vw 0; padding: 4vw; display: flex;
    flex-direction: column; align-items: center; justify-content: space-around;
    border: 1.2vw solid #1546D2; border-radius: 5vw; overflow-wrap: anywhere }
  h1, h2, p { margin: 0; line-height: 1.25 }
  h2 { font-size: 4.6vw; color: #1546D2 }
  p { font-size: 2.8vw }
  b { font-size: 3.4vw }
  svg { width: 56vw; min-height: 0 }`;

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
        <h1 style="font-size: ${name.length > LONG_NAME_LENGTH ? 5 : 8}vw">${escapeMarkup(name)}</h1>
        <p>${escapeMarkup(address)}</p>
      </header>
      <h2>${escapeMarkup(callToAction)}</h2>
      <svg viewBox="0 0 ${moduleCount} ${moduleCount}" shape-rendering="crispEdges"><path d="${pathData}" /></svg>
      <footer><b>${escapeMarkup(shortAddress)}</b><p>${escapeMarkup(hint)}</p></footer>
    </main>`;
}
