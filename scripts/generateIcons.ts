// Renders every PNG icon from app/public/icon.svg. Run it after changing that file.
import { mkdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { APP_DIRECTORY } from './exportApp.ts';

const BACKGROUND_COLOR = '#1546D2';
const RENDER_DENSITY = 1200;

const svg = await readFile(join(APP_DIRECTORY, 'public/icon.svg'));

function renderRounded(size: number) {
  return sharp(svg, { density: RENDER_DENSITY }).resize(size);
}

/** Returns an opaque square, for systems that apply their own mask. */
function renderSquare(size: number, padding = 0) {
  return renderRounded(size - 2 * padding)
    .flatten({ background: BACKGROUND_COLOR })
    .extend({
      top: padding,
      right: padding,
      bottom: padding,
      left: padding,
      background: BACKGROUND_COLOR,
    });
}

/** Returns the ball in white on transparency, which Android tints. */
async function renderSilhouette(size: number, padding = 0) {
  const square = await renderSquare(size, padding).png().toBuffer();
  const alpha = await sharp(square).extractChannel('red').png().toBuffer();
  return sharp({
    create: { width: size, height: size, channels: 3, background: 'white' },
  }).joinChannel(await sharp(alpha).linear(1.4, -30).toColourspace('b-w').png().toBuffer());
}

// Android shows only the middle two thirds of an adaptive icon.
const ADAPTIVE_PADDING = 170;

for (const [path, image] of Object.entries({
  'public/icons/icon-192.png': renderRounded(192),
  'public/icons/icon-512.png': renderRounded(512),
  'public/icons/maskable-512.png': renderSquare(512, 32),
  'public/icons/apple-touch-icon.png': renderSquare(180),
  'assets/icon.png': renderSquare(1024),
  'assets/adaptive-icon.png': renderSquare(1024, ADAPTIVE_PADDING),
  'assets/monochrome-icon.png': await renderSilhouette(1024, ADAPTIVE_PADDING),
  'assets/notification-icon.png': await renderSilhouette(96),
  'assets/splash-icon.png': renderRounded(512),
})) {
  await mkdir(dirname(join(APP_DIRECTORY, path)), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(join(APP_DIRECTORY, path));
}
