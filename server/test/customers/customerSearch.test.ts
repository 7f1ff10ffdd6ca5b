import { sql } from 'kysely';
import { expect } from 'vitest';
import { createCoach } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { TODAY } from '../support/slots.ts';

const SPELLINGS = [
  ['Giorgi', 'გიორგი', 'Гиоргий', 'Георгий', 'Georgiy', 'ᲒᲘᲝᲠᲒᲘ'],
  ['Khatia', 'Xatia', 'ხატია', 'Хатия'],
  ['Tsotne', 'Cotne', 'ცოტნე', 'Цотне'],
  ['Javakhishvili', 'Dzhavaxishvili', 'ჯავახიშვილი', 'Джавахишвили'],
  ['Chavchavadze', 'Tchavtchavadze', 'ჭავჭავაძე', 'Чавчавадзе'],
  ['Ketevan', 'Qethevan', 'ქეთევან', 'Кетеван'],
  ['Sophia', 'Sofía', 'სოფია', 'Софья', 'Софія'],
  ['Alex', 'ალექს', 'Алекс'],
  ['Sergey', 'Serhii', 'Сергей', 'Сергій'],
  ['Yelena', 'Elena', 'Елена'],
  ['Anna', 'ანა', 'Анна'],
];

async function buildKeys(db, texts) {
  const { rows } = await sql`select build_search_key(unnest(${texts}::text[])) as key`.execute(db);
  return rows.map(({ key }) => key);
}

const listNames = (customers) => customers.map(({ name }) => name);

test('gives all spellings of a name one key, which begins with the key of each prefix', async ({
  scenario,
}) => {
  const distinctKeys = new Set();
  for (const spellings of SPELLINGS) {
    const keys = await buildKeys(scenario.db, spellings);
    expect(keys).toEqual(spellings.map(() => keys[0]));
    const prefixes = spellings.flatMap((name) =>
      Array.from({ length: name.length - 1 }, (_, index) => name.slice(0, index + 2)),
    );
    expect(
      (await buildKeys(scenario.db, prefixes)).filter((key) => !keys[0].startsWith(key)),
    ).toEqual([]);
    distinctKeys.add(keys[0]);
  }
  expect(distinctKeys.size).toBe(SPELLINGS.length);
});

test("suggests the club's own customers by the start of any word or by digits, latest visit first", async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  await (await createFrontDesk(scenario)).desk.createBooking({ customerName: 'Giorgi' });
  await desk.createBooking({ customerName: 'Георгий (Ваке)', customerPhone: '555123478' });
  await desk.createBooking({ customerName: 'Sergi', courtIndex: 1 });
  const { customerId } = await desk.createBooking({
    customerName: 'გიორგი ბერიძე',
    date: TODAY,
    startTime: '08:00',
  });
  const suggestNames = async (text) => listNames(await desk.suggestCustomers(text));

  expect(await suggestNames('gi')).toEqual(['გიორგი ბერიძე', 'Георгий (Ваке)']);
  expect(await suggestNames('Бер гио')).toEqual(['გიორგი ბერიძე']);
  for (const text of ['ვაკე', '78']) expect(await suggestNames(text)).toEqual(['Георгий (Ваке)']);
  for (const text of ['%%', 'g_', '\\\\']) expect(await suggestNames(text)).toEqual([]);
  await desk.updateCustomer(customerId, { name: 'Cotne' });
  expect(await suggestNames('ცო')).toEqual(['Cotne']);
});

test('pages through matches on both sides of the latest 250 visitors', async ({ scenario }) => {
  const { club, desk } = await createFrontDesk(scenario);
  await sql`insert into customers (club_id, name, phone, created_at)
    select ${club.id}, index || case when index % 100 = 0 then ' ხატია' else ' Nino' end, '+99555500' || index, now()
    from generate_series(1000, 1999) as index`.execute(scenario.db);
  const names = [];
  for (let cursor = '0'; cursor;) {
    const page = await desk.sendClubRequest('POST /clubs/:clubId/customer-searches', {
      query: { cursor, limit: 2 },
      body: { text: 'xatia' },
    });
    names.push(...listNames(page.items));
    cursor = page.nextCursor;
  }
  expect(names).toEqual(Array.from({ length: 10 }, (_, index) => `1${index}00 ხატია`));
});

test("suggests only a coach's own records, and enters a lesson for no other", async ({
  scenario,
  server,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const { customerId: clubCustomerId } = await desk.createBooking({ customerName: 'Khatuna' });
  const coach = await createCoach(server, scenario, { clubs: [club] });
  const enterLesson = (startTime, customer) =>
    coach.sendRequest('POST /me/coach/lessons', {
      body: { ...coach.buildLesson({ startTime }), ...customer },
    });
  const suggestStudents = async () =>
    (await coach.callApi('POST /me/coach/customer-suggestions', { body: { text: 'xa' } })).items;
  await enterLesson('10:00', { customerName: 'Хатия' });
  const students = await suggestStudents();
  expect(students).toEqual([{ id: expect.any(String), name: 'Хатия', phone: null }]);

  expect(
    (await enterLesson('12:00', { customerId: students[0].id })).body.student.displayName,
  ).toBe('Хатия');
  expect(await suggestStudents()).toEqual(students);
  expect((await enterLesson('14:00', { customerId: clubCustomerId })).status).toBe(404);
});
