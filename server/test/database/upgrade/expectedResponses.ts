// Applies the changes of behaviour that CHANGELOG.md lists to the released version's responses.
import { gamesFixture, releasedFixture } from './releasedDatabase.ts';

const { ids, endedCheckoutIds } = releasedFixture;

/** Each value replaces the released one in the objects that have this id and this field. */
const CHANGED_FIELDS_BY_ID = {
  // A number has one record, and another name that was typed for it moves to the note.
  [ids.typedFirstName]: { customerName: 'Gio Beridze', note: 'Giorgi\nNeeds rackets' },
  // Attendance is that of the record.
  [ids.typedWithAccountNumber]: { attendance: { bookingCount: 2, noShowCount: 0 } },
  [ids.deletedAccountPast]: { attendance: null },
  [ids.lessonCancelledAfterCash]: { isPaidInCash: false },
  [ids.tournamentWithLinkedBooking]: { courtDueTetri: 21_000 + 7000 },
};

/** The history of an imported booking now includes its payment. */
const IMPORTED_PAYMENT_BY_ID = {
  [ids.importedPaid]: { index: 0, amountTetri: 7000 },
  [ids.importedPartlyPaid]: { index: 1, amountTetri: 2000 },
};

const STUDENT_DUE_TETRI_BY_LESSON_ID = new Map(
  Object.values(releasedFixture.responses)
    .flatMap((bodyByPath) => Object.entries(bodyByPath))
    .filter(([path]) => path.startsWith('/me/coach/lessons'))
    .flatMap(([, { items }]) => items.map(({ id, dueTetri }) => [id, dueTetri])),
);

/** The order of the entries that start at the same time is unspecified. */
export function sortCalendarEntries(body) {
  if (!body.summary) return body;
  const getSortKey = ({ startsAt, courtId }) => startsAt + courtId;
  const entries = body.entries.toSorted((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second)),
  );
  return { ...body, entries };
}

function upgradeObject({ customerId, ...object }) {
  for (const [field, value] of Object.entries(CHANGED_FIELDS_BY_ID[object.id] ?? {}))
    if (field in object) object[field] = value;
  if (object.history && object.id in IMPORTED_PAYMENT_BY_ID) {
    const { index, amountTetri } = IMPORTED_PAYMENT_BY_ID[object.id];
    object.history.splice(index, 0, { action: 'paid', params: { amountTetri } });
  }
  if (object.type === 'bookings.changedByClub' && object.body)
    object.body = object.body.replace('Now: ', 'Now: Court 1, ');
  if (object.items) object.items = object.items.filter(({ id }) => !endedCheckoutIds.includes(id));
  for (const entry of object.summary ? object.entries : []) {
    if (entry.isNoShow) object.summary.dueTetri += entry.dueTetri;
    // The desk now sees what the student owes, instead of the court's part.
    const dueTetri = STUDENT_DUE_TETRI_BY_LESSON_ID.get(entry.id);
    if (dueTetri === undefined) continue;
    object.summary.dueTetri += dueTetri - entry.dueTetri;
    entry.dueTetri = dueTetri;
  }
  return sortCalendarEntries(object);
}

function upgradeGamesObject(object) {
  // A seat shows the rating at the start, and every played match precedes the first change from 3.0.
  if (object.result) for (const seat of object.seats) seat.ratingMilli = 3000;
  // The last half hour before closing is no longer a row.
  object.startTimes?.pop();
  // The byes of its unfinished round no longer count. `standingsAfterRound` is compared instead.
  if (object.id === gamesFixture.ids.runningTournament) delete object.standings;
  if (object.type === 'clubs.invited') object.title = "Invitation to a club's team";
  return object;
}

const defineUpgrade = (mapObject) => (releasedBody) =>
  JSON.parse(JSON.stringify(releasedBody), (_key, value) =>
    value?.constructor === Object ? mapObject(value) : value,
  );

export const buildExpectedBody = defineUpgrade(upgradeObject);
export const buildExpectedGamesBody = defineUpgrade(upgradeGamesObject);
