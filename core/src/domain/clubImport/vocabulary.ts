// The cell values that the import recognizes, in English, Georgian, Russian and Ukrainian. Only a
// whole cell matches: the manager is asked about "Cancellation requested" and "Gift card".
import type { ImportMethod, ImportStatus, PaidState } from './fields.ts';
import { listWords } from './words.ts';

const PAID_WORDS =
  'paid, paid in full, fully paid, გადახდილი, გადახდილია, оплачен, оплачена, оплачено, сплачено';
const UNPAID_WORDS =
  'unpaid, not paid, გადაუხდელი, გადაუხდელია, გადასახდელი, არ არის გადახდილი, не оплачен, не оплачена, ' +
  'не оплачено, не сплачено';

const STATUS_WORDS: Record<ImportStatus, string> = {
  confirmed:
    'confirmed, booking confirmed, booked, reserved, completed, played, დადასტურებული, დადასტურებულია, ' +
    'დაჯავშნილი, подтверждено, подтверждена, забронировано, завершено, підтверджено, заброньовано, ' +
    UNPAID_WORDS,
  paid: PAID_WORDS,
  noShow:
    'no-show, არ გამოცხადდა, არ მოვიდა, неявка, не пришёл, не пришла, не пришли, не явился, не явилась, ' +
    "не прийшов, не прийшла, не з'явився",
  cancelled:
    'cancelled, canceled, booking cancelled, booking canceled, გაუქმებული, გაუქმებულია, გაუქმდა, отмена, ' +
    'отменён, отменена, отменено, скасовано, відмінено',
};

const METHOD_WORDS: Record<ImportMethod, string> = {
  cash: 'cash, in cash, ნაღდი, ნაღდით, ქეში, нал, наличные, наличными, наличка, готівка, готівкою',
  terminal:
    'terminal, pos, card, bank card, credit card, debit card, card in the app, ტერმინალი, ტერმინალით, ' +
    'ბარათი, ბარათით, ბარათით აპში, терминал, карта, картой, банковская карта, картой в приложении, ' +
    'термінал, картка, карткою, карткою в застосунку',
  transfer:
    'transfer, bank, bank transfer, გადარიცხვა, გადარიცხვით, ჩარიცხვა, перевод, переводом, безнал, переказ, ' +
    'переказом, безготівково',
  credit: 'credit, დეპოზიტი, депозит',
};

const PAID_STATE_WORDS: Record<PaidState, string> = {
  paid: `${PAID_WORDS}, yes, y, true, +, ✓, ✔, ☑, ✅, კი, დიახ, да, так, истина, істина`,
  unpaid: `${UNPAID_WORDS}, no, n, false, ✗, ❌, ☐, არა, нет, ні, ложь, хибність`,
  ...METHOD_WORDS,
};

const MONTH_NAMES = [
  'january იანვარი იანვარს январь января січень січня',
  'february თებერვალი თებერვალს февраль февраля лютий лютого',
  'march მარტი მარტს марта березень березня',
  'april აპრილი აპრილს апрель апреля квітень квітня',
  'may მაისი მაისს май мая травень травня',
  'june ივნისი ივნისს июнь июня червень червня',
  'july ივლისი ივლისს июль июля липень липня',
  'august აგვისტოს августа серпень серпня',
  'september სექტემბერი სექტემბერს сентябрь сентября вересень вересня',
  'october ოქტომბერი ოქტომბერს октябрь октября жовтень жовтня',
  'november ნოემბერი ნოემბერს ноябрь ноября листопада',
  'december დეკემბერი დეკემბერს декабрь декабря грудень грудня',
];
const MIN_ABBREVIATION_LENGTH = 3;

export const EMPTY_VALUE_PATTERN = /^(?:[-–—]*|#?n\/?a|#н\/д|null|none)$/i;
export const NO_CUSTOMER_PATTERN = /^(?:[-–—]*|free|available|თავისუფალია?|свободно|вільно)$/i;
export const TOTAL_PATTERN =
  /^(?:(?:grand |sub)?total|სულ|ჯამი|итого?|всего|разом|[ув]сього)(?!\p{L})/iu;

function buildValueKey(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/\uFE0F|[-\s_.!'’ʼ]/g, '');
}

function createRecognizer<Value extends string>(wordsByValue: Record<Value, string>) {
  const valueByKey = new Map(
    (Object.keys(wordsByValue) as Value[]).flatMap((value) =>
      wordsByValue[value].split(', ').map((word) => [buildValueKey(word), value] as const),
    ),
  );
  return (text: string) => valueByKey.get(buildValueKey(text));
}

export const recognizeStatus = createRecognizer(STATUS_WORDS);
export const recognizeMethod = createRecognizer(METHOD_WORDS);
export const recognizePaidState = createRecognizer(PAID_STATE_WORDS);

/** Returns 1 to 12 if the words of `text` name or abbreviate exactly one month. */
export function findMonthNumber(text: string): number | undefined {
  const words = listWords(text).filter(({ length }) => length >= MIN_ABBREVIATION_LENGTH);
  const [monthNumber, otherNumber] = MONTH_NAMES.flatMap((names, index) =>
    words.some((word) => ` ${names}`.includes(` ${word}`)) ? index + 1 : [],
  );
  return otherNumber ? undefined : monthNumber;
}
