import sharp from 'sharp';

export function createImageBuilder({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#1546D2' } });
}

export function createImage(size?) {
  return createImageBuilder(size).jpeg().toBuffer();
}
