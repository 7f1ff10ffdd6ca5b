// Renders every PNG icon from app/public/icon.svg. Run it after changing that file.
import { mkdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { APP_DIRECTORY } from './exportApp.ts';

const BACKGROUND_COLOR = '#1546D2';
const RENDER_DENSITY_DPI = 1200;

const svg = await readFile(join(APP_DIRECTORY, 'public/icon.svg'));

function renderRoundedIcon(sizePixels: number) {
  return sharp(svg, { density: RENDER_DENSITY_DPI }).resize(sizePixels);
}

/** Returns an opaque square, for systems that apply their own mask. */
function renderSquareIcon(sizePixels: number, paddingPixels = 0) {
  return renderRoundedIcon(sizePixels - 2 * paddingPixels)
    .flatten({ background: BACKGROUND_COLOR })
    .extend({
      top: paddingPixels,
      right: paddingPixels,
      bottom: paddingPixels,
      left: paddingPixels,
      background: BACKGROUND_COLOR,
    });
}

/** Returns the ball in white on transparency, which Android tints. */
async function renderMonochromeIcon(sizePixels: number, paddingPixels = 0) {
  const squareIcon = await renderSquareIcon(sizePixels, paddingPixels).png().toBuffer();
  const alphaChannel = await sharp(squareIcon).extractChannel('red').png().toBuffer();
  return sharp({
    create: { width: sizePixels, height: sizePixels, channels: 3, background: 'white' },
  }).joinChannel(await sharp(alphaChannel).linear(1.4, -30).toColourspace('b-w').png().toBuffer());
}

// Android shows only the middle two thirds of an adaptive icon.
const ADAPTIVE_PADDING_PIXELS = 170;

for (const [path, image] of Object.entries({
  'public/icons/icon-192.png': renderRoundedIcon(192),
  'public/icons/icon-512.png': renderRoundedIcon(512),
  'public/icons/maskable-512.png': renderSquareIcon(512, 32),
  'public/icons/apple-touch-icon.png': renderSquareIcon(180),
  'assets/icon.png': renderSquareIcon(1024),
  'assets/adaptive-icon.png': renderSquareIcon(1024, ADAPTIVE_PADDING_PIXELS),
  'assets/monochrome-icon.png': await renderMonochromeIcon(1024, ADAPTIVE_PADDING_PIXELS),
  'assets/notification-icon.png': await renderMonochromeIcon(96),
  'assets/splash-icon.png': renderRoundedIcon(512),
})) {
  await mkdir(dirname(join(APP_DIRECTORY, path)), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(join(APP_DIRECTORY, path));
}
