import type { Period } from '@padel/core/contract/primitives.ts';
import type { Download } from '@padel/core/contract/types.ts';
import { sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { type ImportField, TEMPLATE_FIELDS } from '@padel/core/domain/clubImport/fields.ts';
import { listOpenCourts } from '@padel/core/domain/clubSetup.ts';
import { addDays, getWallDate, type TimeSpan } from '@padel/core/domain/dates.ts';
import { formatTimestamp, getLocalDate } from '@padel/core/domain/timeZones.ts';
import type { Language } from '@padel/core/enums.ts';
import { formatTime } from '@padel/core/i18n/format.ts';
import { stringify } from 'csv-stringify/sync';
import { type InferResult, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { getTranslator } from '../../translator.ts';
import { selectBookings } from '../bookings/bookingRows.ts';
import { type Club, getClub, getCourt } from '../clubs/clubSnapshots.ts';
import { listPeriodDates, resolvePeriod } from '../clubs/period.ts';
import { selectChargeSum } from '../ledger/readLedger.ts';
import { CUSTOMER_COLUMNS } from '../orders/orderState.ts';

const COLUMNS = [...TEMPLATE_FIELDS];

type CsvRecord = Partial<Record<ImportField, string | number | null>>;

/** The byte order mark makes Excel read the file as UTF-8. */
function formatHeader(language: Language): string {
  const t = getTranslator(language);
  const titles = COLUMNS.map((field) => t(`bookingImport.fields.${field}`));
  return stringify([titles], { bom: true, record_delimiter: 'windows' });
}

function formatRecords(records: CsvRecord[]): string {
  return stringify(records, {
    columns: COLUMNS,
    escape_formulas: true,
    // A spreadsheet that splits at one of these must not find a formula after it.
    quoted_match: /[;\t\n\r]/,
    record_delimiter: 'windows',
  });
}

/** Selects confirmed and cancelled bookings, without unpaid card checkouts. */
function selectExportedBookings(db: Database, clubId: string, { startsAt, endsAt }: TimeSpan) {
  return selectBookings(db)
    .select([...CUSTOMER_COLUMNS, selectChargeSum().as('priceTetri')])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('ledgerEntries')
          .select(({ fn }) => ['method', fn.sum<number>('amountTetri').as('amountTetri')])
          .whereRef('orderId', '=', 'orders.id')
          .groupBy('method')
          .orderBy('amountTetri', 'desc')
          .orderBy('method'),
      ).as('methodSums'),
    )
    .where('orders.clubId', '=', clubId)
    .where('startsAt', '>=', startsAt)
    .where('startsAt', '<', endsAt)
    .where('submittedAt', 'is not', null)
    .orderBy('startsAt')
    .orderBy(sql`(select sort_index from courts where id = court_id)`);
}

function toCsvRecord(
  booking: InferResult<ReturnType<typeof selectExportedBookings>>[number],
  club: Club,
  language: Language,
): CsvRecord {
  const t = getTranslator(language);
  const startsAt = formatTimestamp(booking.startsAt, club.timeZone);
  const paidTetri = sumAmounts(booking.methodSums);
  const method = paidTetri > 0 ? booking.methodSums[0]?.method : undefined;
  const status = booking.isNoShow ? 'noShow' : 'confirmed';
  return {
    date: getWallDate(startsAt),
    startTime: formatTime(startsAt),
    endTime: formatTime(formatTimestamp(booking.endsAt, club.timeZone)),
    court: getCourt(club, booking.courtId).name,
    customerName: booking.customerName ?? t('common.unnamedPlayer'),
    phone: booking.customerPhone,
    price: booking.priceTetri / 100,
    paid: paidTetri / 100,
    paymentMethod: method && t(`clubReport.methods.${method}`),
    status: t(`bookingExport.statuses.${booking.status === 'cancelled' ? 'cancelled' : status}`),
    note: booking.note,
  };
}

export async function exportBookings(
  db: Database,
  clubId: string,
  period: Period,
  language: Language,
): Promise<Download> {
  const club = await getClub(db, clubId);
  const parts = [formatHeader(language)];
  // One date per statement, so that other requests run in between.
  for (const date of listPeriodDates(period)) {
    const span = resolvePeriod(club, { firstDate: date, lastDate: date });
    const bookings = await selectExportedBookings(db, clubId, span).execute();
    parts.push(formatRecords(bookings.map((booking) => toCsvRecord(booking, club, language))));
  }
  return {
    content: parts.join(''),
    fileName: `bookings-${period.firstDate}-${period.lastDate}.csv`,
  };
}

export async function buildImportTemplate(
  { db, clock }: Context,
  clubId: string,
  language: Language,
): Promise<Download> {
  const t = getTranslator(language);
  const club = await getClub(db, clubId);
  const example = {
    date: addDays(getLocalDate(clock.getTime(), club.timeZone), 1),
    startTime: '18:00',
    endTime: '19:30',
    court: listOpenCourts(club)[0]?.name,
    customerName: t('bookingImport.exampleName'),
    price: 105,
    paid: 50,
    paymentMethod: t('clubReport.methods.cash'),
    note: t('bookingImport.exampleNote'),
  };
  return {
    content: formatHeader(language) + formatRecords([example]),
    fileName: 'booking-template.csv',
  };
}
