import { addDays } from '@padel/core/domain/dates.ts';
import { LIMITS } from '@padel/core/limits.ts';
import { createImageBuilder } from './images.ts';
import { FRIDAY } from './slots.ts';

/** Appends bytes that decoders and parsers ignore. */
export function padFile(file, byteCount, fill = 0) {
  return Buffer.concat([file, Buffer.alloc(byteCount - file.length, fill)]);
}

export function createLargestImageBuilder() {
  return createImageBuilder({ width: 10_000, height: LIMITS.photoPixels / 10_000 });
}

/** Returns a CSV file with the most rows and bytes, for a club with the most courts. */
export function buildLargestImport() {
  const rows = Array.from({ length: LIMITS.importRows }, (_, index) => {
    const hourIndex = Math.floor(index / LIMITS.courtsPerClub);
    const date = addDays(FRIDAY, Math.floor(hourIndex / 12));
    const hour = 10 + (hourIndex % 12);
    const court = `Court ${(index % LIMITS.courtsPerClub) + 1}`;
    return `${date},${hour}:00,${hour + 1}:00,${court},Customer ${index},${'ა'.repeat(71)}`;
  });
  const text = ['Date,Start,End,Court,Customer,Note', ...rows].join('\n');
  return padFile(Buffer.from(text), LIMITS.importBytes, '\n');
}
