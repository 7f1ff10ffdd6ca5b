import type { RevenueMethod } from '@padel/core/contract/clubReports.ts';
import type { Period } from '@padel/core/contract/primitives.ts';
import type { Download } from '@padel/core/contract/types.ts';
import { IMPORT_FIELDS, type ImportField } from '@padel/core/domain/clubImport/fields.ts';
import { listOpenCourts } from '@padel/core/domain/clubSetup.ts';
import { addDays, getWallDate, type TimeSpan } from '@padel/core/domain/dates.ts';
import { formatTimestamp, getLocalDate } from '@padel/core/domain/timeZones.ts';
import type { Language } from '@padel/core/enums.ts';
import { formatTime } from '@padel/core/i18n/format.ts';
import { stringify } from 'csv-stringify/sync';
import { type InferResult, sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { getTranslator } from '../../translator.ts';
import { type Club, getClub, getCourt } from '../clubs/clubSnapshots.ts';
import { listPeriodDates, resolvePeriod } from '../clubs/period.ts';

const COLUMNS = IMPORT_FIELDS.filter((field) => field !== 'duration');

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
function selectBookings(db: Database, clubId: string, { startsAt, endsAt }: TimeSpan) {
  return db
    .selectFrom('bookings')
    .leftJoin('users', 'users.id', 'bookings.userId')
    .leftJoin('payments', (join) =>
      join.onRef('subjectId', '=', 'bookings.id').on('payments.status', '=', 'paid'),
    )
    .leftJoin('refunds', 'refunds.paymentId', 'payments.id')
    .select(['courtId', 'startsAt', 'endsAt', 'priceTetri', 'deskPaidTetri'])
    .select(['bookings.status', 'isNoShow', 'note'])
    .select((eb) => [
      eb.fn.coalesce('customerName', 'displayName').as('customerName'),
      eb.fn.coalesce('customerPhone', 'phone').as('phone'),
      sql<number | null>`case when refunds.payment_id is null then amount_tetri end`.as(
        'cardPaidTetri',
      ),
      sql<RevenueMethod | null>`(
        select method from desk_payments where booking_id = bookings.id
        group by method having sum(amount_tetri) > 0
        order by sum(amount_tetri) desc, method limit 1)`.as('deskPaymentMethod'),
    ])
    .where('clubId', '=', clubId)
    .where('startsAt', '>=', startsAt)
    .where('startsAt', '<', endsAt)
    .where((eb) =>
      eb('bookings.status', '=', 'confirmed').or('cancellationReason', 'in', ['player', 'club']),
    )
    .orderBy('startsAt')
    .orderBy(sql`(select sort_index from courts where id = court_id)`);
}

function toCsvRecord(
  booking: InferResult<ReturnType<typeof selectBookings>>[number],
  club: Club,
  language: Language,
): CsvRecord {
  const t = getTranslator(language);
  const startsAt = formatTimestamp(booking.startsAt, club.timeZone);
  const method = booking.cardPaidTetri ? 'card' : booking.deskPaymentMethod;
  const status = booking.isNoShow ? 'noShow' : 'confirmed';
  return {
    date: getWallDate(startsAt),
    startTime: formatTime(startsAt),
    endTime: formatTime(formatTimestamp(booking.endsAt, club.timeZone)),
    court: getCourt(club, booking.courtId).name,
    customerName: booking.customerName ?? t('common.unnamedPlayer'),
    phone: booking.phone,
    price: booking.priceTetri / 100,
    paid: ((booking.cardPaidTetri ?? 0) + booking.deskPaidTetri) / 100,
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
    const bookings = await selectBookings(db, clubId, span).execute();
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
