import { type CourtFinder, isCourtName } from './courtNames.ts';
import { BOOKING_FIELDS, CUSTOMER_FIELDS, type Sheet, type TableKind } from './fields.ts';
import { splitIntoBlocks } from './gridBlocks.ts';
import { mapColumns } from './headers.ts';
import { countKnownHeaders, findHeader, HEADER_SEARCH_ROWS } from './locateTable.ts';

const SLOT_FIELDS = ['startTime', 'endTime', 'duration', 'court'] as const;

/** Returns `undefined` unless the header proves a kind. */
export function detectTableKind(sheet: Sheet, findCourt: CourtFinder): TableKind | undefined {
  const titles = findHeader(sheet)?.cells.filter(Boolean) ?? [];
  const bookingFields = mapColumns(titles, BOOKING_FIELDS);
  const nameTitle = titles[bookingFields.indexOf('customerName')];
  // A grid has no column of names, or one for each court.
  if (titles.filter((title) => title === nameTitle).length !== 1) {
    const [block] = splitIntoBlocks(sheet.rows.slice(0, HEADER_SEARCH_ROWS), findCourt, '');
    return block?.titles.some((title) => isCourtName(title, findCourt)) ? 'grid' : undefined;
  }
  if (SLOT_FIELDS.some((field) => bookingFields.includes(field))) return 'list';
  const customerFields = mapColumns(titles, CUSTOMER_FIELDS);
  return customerFields.includes('credit') || customerFields.every(Boolean)
    ? 'customers'
    : undefined;
}

/** Returns the index of the first visible sheet with the preferred kind and the most known titles. */
export function chooseSheetIndex(
  sheets: readonly Sheet[],
  findCourt: CourtFinder,
  preferredKind: TableKind = 'list',
): number {
  const kindsByPriority = [undefined, 'customers', 'grid', 'list', preferredKind];
  const candidates = sheets.map((sheet, sheetIndex) => {
    const header = findHeader(sheet);
    return {
      sheetIndex,
      priority: sheet.isHidden
        ? -1
        : kindsByPriority.lastIndexOf(detectTableKind(sheet, findCourt)),
      titleCount: header ? countKnownHeaders(header) : -1,
    };
  });
  candidates.sort(
    (first, second) => second.priority - first.priority || second.titleCount - first.titleCount,
  );
  return candidates[0]?.sheetIndex ?? 0;
}
