import {
  type Colors,
  CONTENT_MAX_WIDTH,
  PALETTES,
  RADIUS,
  SIDEBAR_WIDTH,
  TEXT_VARIANTS,
  WIDE_MIN_WIDTH,
} from '@padel/core/design/tokens.ts';
import { Markup } from '../../../http/webApp/html.ts';

/** The system font of react-native-web. */
const FONT_FAMILY = '-apple-system,BlinkMacSystemFont,"Segoe UI",Roboto,Helvetica,Arial,sans-serif';

const TEXT_RULES = Object.entries(TEXT_VARIANTS).map(([name, variant]) => {
  const { fontSize, lineHeight, fontWeight } = { fontWeight: '400', ...variant };
  return `.${name} { font-size: ${fontSize}px; line-height: ${lineHeight}px; font-weight: ${fontWeight} }`;
});

// The app renders under the view, so no selector may match one of its elements.
const FRAME_RULES = `
  #first-view { position: fixed; inset: 0; z-index: 1; display: flex; background: var(--background); color: var(--text);
    font-family: ${FONT_FAMILY}; font-variant: tabular-nums; overflow-wrap: break-word }
  :where(#first-view *) { box-sizing: border-box; min-width: 0; margin: 0; color: inherit; text-decoration: none }
  .sidebar { width: ${SIDEBAR_WIDTH}px; padding: 25px 20px 0 56px; background: var(--ink); color: var(--onInk) }
  @media (max-width: ${WIDE_MIN_WIDTH - 1}px) { .sidebar { display: none } }
  .screen { flex: 1; overflow: hidden auto; margin-top: env(safe-area-inset-top) }
  .column { max-width: ${CONTENT_MAX_WIDTH}px; margin: auto }
  .content { padding: 4px 16px 24px }
  .row { display: flex; align-items: center; gap: 8px }
  .stack { display: grid; gap: 2px }
  .flexible { flex: 1 }
  .muted { color: var(--textMuted) }
  .card { display: grid; gap: 8px; margin-top: 12px; padding: 16px; border-radius: ${RADIUS.card}px;
    border: 1px solid var(--border); background: var(--surface) }
  .pending { animation: pending 0.5s infinite alternate }
  @keyframes pending { to { opacity: 0.5 } }
  ${TEXT_RULES.join('')}`;

function declareColors(colors: Colors, rules: string): string {
  return Object.entries(colors)
    .filter(([name]) => rules.includes(`var(--${name})`))
    .map(([name, color]) => `--${name}: ${color}`)
    .join(';');
}

/** Adds the frame's rules to `contentRules`, and a variable for each color token that they use. */
export function renderStyles(contentRules: string): Markup {
  const rules = FRAME_RULES + contentRules;
  const { light, dark } = PALETTES.default;
  const styleSheet = `
    #first-view { ${declareColors(light, rules)} }
    .dark #first-view { ${declareColors(dark, rules)} }
    ${rules}`;
  return new Markup(`<style>${styleSheet.replace(/\s*([{}:;])\s*/g, '$1')}</style>`);
}
