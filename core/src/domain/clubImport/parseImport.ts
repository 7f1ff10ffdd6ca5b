import type { ImportLayout, ImportOptions } from '../../contract/clubImport.ts';
import { LIMITS } from '../../limits.ts';
import type { Schedule } from '../schedule.ts';
import { getLocalDate } from '../timeZones.ts';
import { createDayResolver } from './businessDays.ts';
import { createCourtFinder, type ImportCourt } from './courtNames.ts';
import { inferDateOrder, listPossiblePeriods } from './dateQuestions.ts';
import { PAID_FIELDS, type Sheet } from './fields.ts';
import { removeFormats } from './formatMapping.ts';
import { parseDate } from './parseDate.ts';
import type { ParsedRow } from './parsedRows.ts';
import { readBookings } from './readBookings.ts';
import type { PhoneParser } from './readContact.ts';
import { readCustomers } from './readCustomers.ts';
import { readTable } from './readTable.ts';
import { isSlotRecord } from './records.ts';
import { createValueMappings } from './valueMappings.ts';

export type ImportRequest = Readonly<{
  club: Schedule & Readonly<{ courts: readonly ImportCourt[] }>;
  options: ImportOptions;
  now: Date;
}>;

/** `rows` is empty while `layout` has missing fields, an unanswered question about dates, or too many rows. */
export type ParsedImport = { layout: ImportLayout; rows: ParsedRow[] };

export function needsFirstDate({ isDateMissing, possiblePeriods }: ImportLayout): boolean {
  return isDateMissing || possiblePeriods.length > 0;
}

/** Reads the bookings or customers of `sheets`, without regard to what the club already has. */
export function parseImport(
  sheets: readonly Sheet[],
  { club, options, now }: ImportRequest,
  parsePhone: PhoneParser,
): ParsedImport {
  const { courts, timeZone } = club;
  const { firstDate, defaultMethod } = options;
  const findCourt = createCourtFinder(courts);
  const { records, ...table } = readTable(sheets, options, findCourt, timeZone);
  const slotRecords = records.filter(isSlotRecord);
  const mappings = createValueMappings(slotRecords, { courts, findCourt }, options);

  const dateTexts = [...new Set(slotRecords.map(({ date }) => date))];
  const inferredOrder = inferDateOrder(dateTexts);
  const isOrderKnown = typeof inferredOrder === 'string';
  const dateOrder = options.dateOrder ?? (isOrderKnown ? inferredOrder : undefined);
  const currentYear = Number.parseInt(getLocalDate(now, timeZone));
  const layout = {
    ...table,
    lacksPayments: false,
    sheetNames: sheets.map(({ name }) => name),
    ambiguousDate: isOrderKnown ? null : inferredOrder,
    possiblePeriods: dateOrder ? listPossiblePeriods(dateTexts, dateOrder, currentYear) : [],
    unknownValues: {
      court: mappings.court.unknownTexts,
      status: mappings.status.unknownTexts,
      paid: mappings.paid.unknownTexts,
      paymentMethod: mappings.paymentMethod.unknownTexts,
      format: mappings.format.unknownFormats,
    },
  };
  if (layout.missingFields.length > 0 || layout.rowCount > LIMITS.importRows)
    return { layout, rows: [] };
  if (layout.tableKind === 'customers')
    return { layout, rows: readCustomers(records, mappings.format, parsePhone) };
  if (!dateOrder || (needsFirstDate(layout) && !firstDate)) return { layout, rows: [] };

  const hasPayments = slotRecords.some(
    (record) =>
      PAID_FIELDS.some((field) => record[field]) ||
      mappings.status.readValue(record.status, []) === 'paid' ||
      mappings.format.readStatus(record, []) === 'paid',
  );
  const context = {
    timeZone,
    now,
    mappings,
    defaultMethod,
    parsePhone,
    resolveDay: createDayResolver(club),
    hasPriceColumn:
      layout.columns.some(({ field }) => field === 'price') || records.some(({ price }) => price),
    pastPaidState: hasPayments ? 'unpaid' : (options.pastPaidState ?? 'unpaid'),
    readDate: (text: string) => parseDate(text, dateOrder, firstDate),
  };
  // The questions must not depend on the answers, so a second read joins a grid's slots across ignored formats.
  const { ignoredFormats } = mappings.format;
  const { records: bookingRecords, rowCount } =
    table.tableKind === 'grid' && ignoredFormats.length > 0
      ? readTable(
          sheets.map((sheet) => removeFormats(sheet, ignoredFormats)),
          options,
          findCourt,
          timeZone,
        )
      : { ...table, records };
  const rows = bookingRecords.flatMap((record) => readBookings(record, context));
  const lacksPayments =
    !hasPayments && rows.some(({ booking }) => booking && booking.endsAt <= now);
  return { layout: { ...layout, rowCount, lacksPayments }, rows };
}
