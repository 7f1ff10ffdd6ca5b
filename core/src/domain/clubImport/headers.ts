// The column titles that the import recognizes, in English, Georgian, Russian and Ukrainian.
import { COLUMN_FIELDS, type ImportField } from './fields.ts';
import { listKeywords, listWords } from './words.ts';

/** Of two columns that name one field, the one with the earlier synonym is used. */
const HEADER_SYNONYMS: Record<ImportField, string> = {
  date:
    'start date, game date, play date, date, date time, day, თამაშის თარიღი, დაწყების თარიღი, თარიღი, ' +
    'რიცხვი, დღე, дата игры, дата начала, дата гри, дата початку, дата, дата время, дата час, число, день',
  startTime:
    'start, start time, starts, from, time from, begin, time, slot, time slot, hour, დაწყება, ' +
    'დაწყების დრო, დასაწყისი, დრო, საათი, начало, время начала, с, время, початок, час початку, з, час',
  endTime:
    'end, end time, ends, to, time to, until, finish, დასრულება, დასრულების დრო, დასასრული, конец, ' +
    'окончание, время окончания, до, по, кінець, закінчення, час закінчення',
  duration:
    'duration, length, minutes, hours, ხანგრძლივობა, длительность, продолжительность, тривалість',
  court:
    'court, courts, court name, court number, resource, კორტი, კორტის ნომერი, корт, корты, номер корта, номер корту',
  customerName:
    'customer name, client name, player name, customer, client, player, full name, name, first name, ' +
    'კლიენტი, მომხმარებელი, მოთამაშე, სახელი გვარი, გვარი სახელი, სახელი, имя клиента, клиент, игрок, ' +
    "фио, имя фамилия, фамилия имя, имя, ім'я клієнта, клієнт, гравець, піб, ім'я",
  lastName: 'last name, surname, family name, გვარი, фамилия, прізвище',
  phone:
    'phone, phone number, customer phone, client phone, telephone, tel, mobile, ტელეფონი, ' +
    'ტელეფონის ნომერი, ტელ, მობილური, телефон, тел, номер телефона, номер телефону, ნომერი, номер',
  price:
    'price, cost, amount, total, ფასი, ღირებულება, თანხა, цена, стоимость, сумма, ціна, вартість, сума',
  paid:
    'paid, amount paid, payment, payment status, გადახდილი, გადახდა, оплачено, сплачено, оплата, ' +
    'статус оплаты, статус оплати',
  paymentMethod: 'payment method, გადახდის მეთოდი, способ оплаты, спосіб оплати',
  paidCash: 'cash, ნაღდი, наличные, нал, готівка',
  paidTerminal: 'terminal, ტერმინალი, терминал, термінал',
  paidTransfer: 'transfer, გადარიცხვა, перевод, безнал, переказ',
  paidCard: 'card in the app, ბარათით აპში, картой в приложении, карткою в застосунку',
  paidCredit: 'credit, დეპოზიტი, депозит',
  credit:
    'credit, credit balance, deposit, დეპოზიტი, депозит, balance, ბალანსი, ნაშთი, баланс, остаток, залишок',
  status: 'status, სტატუსი, статус',
  note: 'note, notes, comment, comments, შენიშვნა, კომენტარი, примечание, заметка, комментарий, примітка, нотатка, коментар',
};

/** Units and fillers, as in "Price, GEL" and "Booking date". */
const STOP_WORD =
  /^(?:booking|reservation|of|and|at|no|gel|min|და|ჯავშნის|ლარი|წთ|и|і|бронирования|брони|бронювання|лари|ларі|мин|хв)$/;

function buildTitleKey(title: string): string {
  return listKeywords(title, STOP_WORD).join('');
}

const synonymsByKey = Map.groupBy(
  COLUMN_FIELDS.flatMap((field) =>
    HEADER_SYNONYMS[field].split(', ').map((title, rank) => ({ title, field, rank })),
  ),
  ({ title }) => buildTitleKey(title),
);

function findSynonym(title: string, fields: readonly ImportField[]) {
  return synonymsByKey.get(buildTitleKey(title))?.find(({ field }) => fields.includes(field));
}

/** Returns the field that a column's `title` names. */
export function recognizeHeader(title: string): ImportField | undefined {
  return findSynonym(title, COLUMN_FIELDS)?.field;
}

/** Gives each of `fields` to at most one column. "Date" wins over "Booking date", which may be when it was made. */
export function mapColumns(
  titles: readonly string[],
  fields: readonly ImportField[],
): (ImportField | null)[] {
  const matches = titles
    .flatMap((title, columnIndex) => {
      const synonym = findSynonym(title, fields);
      return synonym ? { ...synonym, columnIndex, wordCount: listWords(title).length } : [];
    })
    .sort((first, second) => first.rank - second.rank || first.wordCount - second.wordCount);
  const bestMatches = matches.filter(
    (match) => match === matches.find(({ field }) => field === match.field),
  );
  return titles.map(
    (_, index) => bestMatches.find(({ columnIndex }) => columnIndex === index)?.field ?? null,
  );
}
