import { parseImport } from '../../src/domain/clubImport/parseImport.ts';
import { getDurationMinutes } from '../../src/domain/dates.ts';
import { formatTimestamp } from '../../src/domain/timeZones.ts';

const priceLayers = [
  {
    firstDate: '2027-01-01',
    weeklySegments: Array(7).fill([{ start: 480, end: 1560, hourlyRateTetri: 6000 }]),
  },
];
const CLUB = {
  timeZone: 'Asia/Tbilisi',
  weeklyHours: Array(7).fill([{ start: 480, end: 1560 }]),
  hoursByDate: {},
  courts: ['Court 1', 'Court 2'].map((name) => ({ id: name, name, priceLayers })),
};
const NOW = new Date('2027-04-01');

function parsePhone(text) {
  const digits = text.replaceAll(' ', '');
  return /^5\d{8}$/.test(digits) ? `+995${digits}` : undefined;
}

/** `lines` separate their cells with a vertical bar. */
export function buildSheet(lines, properties = {}) {
  const rows = lines.map((line, index) => ({ rowNumber: index + 1, cells: line.split('|') }));
  return { name: '', rows, ...properties };
}

export function parseSheets(sheets, options = {}) {
  return parseImport(sheets, { club: CLUB, options, now: NOW }, parsePhone);
}

export function parseLines(lines, options = {}) {
  return parseSheets([buildSheet(lines)], options);
}

/** Parses a range such as `B2:C3`. */
export function parseRange(name) {
  const [first, last] = name
    .split(':')
    .map((cell) => ({ rowNumber: Number(cell.slice(1)), columnIndex: cell.charCodeAt(0) - 65 }));
  return { first, last };
}

export function describeSpan({ booking, issues }) {
  return booking
    ? `${formatTimestamp(booking.startsAt, CLUB.timeZone).slice(0, 16)} ${getDurationMinutes(booking)}`
    : issues[0];
}

export const listIssueCodes = ({ issues }) => issues.map(({ code }) => code);
