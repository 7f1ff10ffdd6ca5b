import type { PriceLayer } from '../pricing.ts';
import { listKeywords } from './words.ts';

export type ImportCourt = Readonly<{ id: string; name: string; priceLayers: PriceLayer[] }>;
export type CourtFinder = (label: string) => ImportCourt | undefined;

const STOP_WORD = /^(?:courts?|კორტი|корты?|no|n)$/;
const NUMBERED_COURT = /^(?:court|კორტი|корт) ?(?:no\.?|n|№|#)? ?\d+/i;
const SEPARATOR = / ?[,;+&/] ?| (?:and|და|и|і|та) /i;

/** Returns one key for "Court 1", "корт №1" and "1". */
function buildCourtKey(name: string): string {
  return listKeywords(name, STOP_WORD).join(' ');
}

/** The finder returns the one court that a label names. An empty label names a club's only court. */
export function createCourtFinder(courts: readonly ImportCourt[]): CourtFinder {
  const courtsByName = Map.groupBy(courts, ({ name }) => name);
  const courtsByKey = Map.groupBy(courts, ({ name }) => buildCourtKey(name));
  return (label) => {
    const matches = label
      ? (courtsByName.get(label) ?? courtsByKey.get(buildCourtKey(label)))
      : courts;
    return matches?.length === 1 ? matches[0] : undefined;
  };
}

/** Also true for "Court 9" at a club that has none. */
export function isCourtName(text: string, findCourt: CourtFinder): boolean {
  return text !== '' && (NUMBERED_COURT.test(text) || findCourt(text) !== undefined);
}

/** Splits "Court 1, Court 2", but not "Court 1 / Padel": every part must pass `isCourtLabel`. */
export function splitCourtLabels(text: string, isCourtLabel: (label: string) => boolean): string[] {
  const labels = text.split(SEPARATOR);
  return labels.every((label) => label && isCourtLabel(label)) ? labels : [text];
}
