// The words that the import recognizes, in English, Georgian, Russian and Ukrainian.
import { DESK_PAYMENT_METHODS, type DeskPaymentMethod } from '../../enums.ts';
import { IMPORT_FIELDS, type ImportField } from './fields.ts';

/** Of two columns that name one field, the one with the earlier synonym is used. */
const HEADER_SYNONYMS: Record<ImportField, string> = {
  date: 'date, start date, date time, day, თარიღი, რიცხვი, დღე, дата, дата время, дата час, число, день',
  startTime:
    'start, start time, starts, from, time from, begin, time, slot, time slot, დაწყება, დაწყების დრო, ' +
    'დასაწყისი, დრო, начало, время начала, с, время, початок, час початку, з, час',
  endTime:
    'end, end time, ends, to, time to, until, finish, დასრულება, დასრულების დრო, დასასრული, конец, ' +
    'окончание, время окончания, до, по, кінець, закінчення, час закінчення',
  duration:
    'duration, length, minutes, hours, ხანგრძლივობა, длительность, продолжительность, тривалість',
  court: 'court, court name, court number, resource, კორტი, корт, номер корта, номер корту',
  customerName:
    'customer name, client name, player name, customer, client, player, full name, name, კლიენტი, ' +
    'მომხმარებელი, მოთამაშე, სახელი გვარი, სახელი, имя клиента, клиент, игрок, фио, имя, ' +
    "ім'я клієнта, клієнт, гравець, піб, ім'я",
  phone:
    'phone, phone number, customer phone, client phone, telephone, tel, mobile, ტელეფონი, ' +
    'ტელეფონის ნომერი, ტელ, მობილური, телефон, тел, номер телефона, номер телефону',
  price:
    'price, cost, amount, total, ფასი, ღირებულება, თანხა, цена, стоимость, сумма, ціна, вартість, сума',
  paid: 'paid, amount paid, გადახდილი, оплачено, сплачено',
  paymentMethod: 'payment method, გადახდის მეთოდი, способ оплаты, спосіб оплати',
  status: 'status, სტატუსი, статус',
  note: 'note, notes, comment, comments, შენიშვნა, კომენტარი, примечание, заметка, комментарий, примітка, нотатка, коментар',
};

/** Units and fillers, as in "Price, GEL" and "Booking date". */
const HEADER_STOP_WORD =
  /^(?:booking|reservation|of|and|at|no|gel|min|და|ჯავშნის|ლარი|წთ|и|і|бронирования|брони|бронювання|лари|ларі|мин|хв)$/;

const COURT_STOP_WORD = /^(?:court|კორტი|корт|no|n)$/;

const MONTH_PREFIXES = [
  /^(?:jan|იან|янв|січ)/,
  /^(?:feb|თებ|фев|лют)/,
  /^(?:mar|მარ|мар|бер)/,
  /^(?:apr|აპრ|апр|кві)/,
  /^(?:may|მაი|ма[йя]|тра)/,
  /^(?:jun|ივნ|июн|чер)/,
  /^(?:jul|ივლ|июл|лип)/,
  /^(?:aug|აგვ|авг|серп)/,
  /^(?:sep|სექ|сен|вер)/,
  /^(?:oct|ოქტ|окт|жов)/,
  /^(?:nov|ნოე|ноя|лис)/,
  /^(?:dec|დეკ|дек|гру)/,
];

const PAYMENT_METHOD_PATTERNS: Record<DeskPaymentMethod, RegExp> = {
  cash: /^(?:cash|ნაღდ|нал|готів)/i,
  terminal: /terminal|card|\bpos\b|ტერმინალ|ბარათ|терм[иі]нал|карт/i,
  transfer: /transfer|bank(?! card)|რიცხვ|перевод|переказ|безнал|безготів/i,
};

export const CANCELLED_PATTERN = /^(?:cancel|გაუქმ|отмен|скасов|відмін)/i;
export const NO_SHOW_PATTERN =
  /^(?:no.?show|არ (?:გამოცხად|მოვიდ)|неявк|не (?:при[шй]|з?.?явил|з.?явив))/i;
export const PAID_PATTERN = /^(?:paid|გადახდილია?|[ос]плачен[оа]?)$/i;
export const YES_PATTERN = /^(?:yes|y|true|\+|✓|კი|დიახ|да|так|[иі]стина)$/i;
export const UNPAID_PATTERN =
  /^(?:no|n|false|unpaid|not paid|არა|нет|ні|ложь|хибність|не [ос]плачен[оа]?)$/i;
export const EMPTY_VALUE_PATTERN = /^(?:[-–—]*|#?n\/?a|#н\/д|null|none)$/i;

function listWords(text: string): string[] {
  return (
    text
      .normalize('NFKC')
      .replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' ')
      .toLowerCase()
      .match(/[\p{Ll}\p{Lo}]+|\d+/gu) ?? []
  );
}

/** Joins the words of `text` that are not stop words, or all its words if none would remain. */
function buildKey(text: string, stopWord: RegExp): string {
  const words = listWords(text);
  return words.filter((word) => !stopWord.test(word)).join('') || words.join('');
}

const headerByKey = new Map(
  IMPORT_FIELDS.flatMap((field) =>
    HEADER_SYNONYMS[field]
      .split(', ')
      .map((synonym, rank) => [buildKey(synonym, HEADER_STOP_WORD), { field, rank }] as const),
  ),
);

/** Returns the field that a column's `title` names. A lower `rank` is a closer match. */
export function recognizeHeader(title: string): { field: ImportField; rank: number } | undefined {
  return headerByKey.get(buildKey(title, HEADER_STOP_WORD));
}

/** Returns one key for "Court 1", "корт №1" and "1". */
export function buildCourtKey(name: string): string {
  return buildKey(name, COURT_STOP_WORD);
}

/** Returns 1 to 12 if a word of `text` names a month. */
export function findMonthNumber(text: string): number | undefined {
  const words = listWords(text);
  return (
    MONTH_PREFIXES.findIndex((prefix) => words.some((word) => prefix.test(word))) + 1 || undefined
  );
}

export function parsePaymentMethod(text: string): DeskPaymentMethod | undefined {
  return DESK_PAYMENT_METHODS.findLast((method) => PAYMENT_METHOD_PATTERNS[method].test(text));
}
