import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumAmounts } from '../../src/domain/billing/ledger.ts';
import { listIssueCodes, parseLines } from './support.ts';

const HEADER = 'Date|Start|End|Court|Customer';

test.for([
  ['Статус', 'Оплачено', { booking: { payments: [{ amountTetri: 6000 }] } }],
  ['Статус', 'Не оплачено', { booking: { payments: [] } }],
  ['Статус|Оплачено', 'Оплачен|20', { booking: { payments: [{ amountTetri: 2000 }] } }],
  ['Статус', 'Відмінено', { result: 'skipped' }],
  ['Статус', 'не пришёл', { booking: { isNoShow: true } }],
  ['სტატუსი', 'არ მოვიდა', { booking: { isNoShow: true } }],
  ['Оплачено', 'ИСТИНА', { booking: { payments: [{ amountTetri: 6000 }] } }],
  ['Оплачено', 'ЛОЖЬ', { booking: { payments: [] } }],
  ['Цена', '#Н/Д', { issues: [{ code: 'listPrice' }] }],
  ['Paid|Payment method', 'yes|Bank card', { booking: { payments: [{ method: 'terminal' }] } }],
  ['Paid|Payment method', 'yes|безнал', { booking: { payments: [{ method: 'transfer' }] } }],
  ['Paid|Payment method', 'yes|Cash + card', { issues: [{ code: 'unknownValue' }] }],
  ['Способ оплаты', 'нал', { issues: [{ code: 'unpaidMethod' }], booking: { payments: [] } }],
  ['Paid|Payment method', '50|cash', { issues: [{ code: 'listPrice' }] }],
  ['Paid', 'გადაუხდელი', { issues: [], booking: { payments: [] } }],
  ['Paid', '✅', { booking: { payments: [{ amountTetri: 6000 }] } }],
  ['Paid', '✔\uFE0F', { booking: { payments: [{ amountTetri: 6000 }] } }],
  ['Paid', 'paid?', { result: 'error' }],
  ['Оплата', 'картой', { booking: { payments: [{ method: 'terminal', amountTetri: 6000 }] } }],
  [
    'Price|Paid|Payment method',
    '70|1|cash',
    { issues: [{ code: 'paidFlag' }], booking: { payments: [{ amountTetri: 7000 }] } },
  ],
  ['Price|Paid|Payment method', '70|700|cash', { result: 'new', issues: [{ code: 'overpaid' }] }],
  [
    'Price|Paid|Cash|Terminal',
    '50|50|20|20',
    { result: 'error', issues: [{ code: 'paymentMismatch' }] },
  ],
  [
    'Cash|Credit',
    '10|20',
    {
      issues: [{ code: 'paidByCredit' }],
      booking: { priceTetri: 4000, payments: [{ amountTetri: 1000 }] },
    },
  ],
] as const)('reads %s = %s', ([header, cells, expected]) => {
  const { rows } = parseLines([
    `Date|Time|Court|Name|${header}`,
    `2027-03-05|18-19|1|Nino|${cells}`,
  ]);
  expect(rows).toMatchObject([expected]);
});

test('warns that an empty cell of a price column takes the list price', () => {
  const { rows } = parseLines(['Date|Time|Court|Name|Price', '2027-03-05|18-19|1|Nino|#N/A']);
  expect(rows).toMatchObject([{ issues: [{ code: 'listPrice' }], booking: { priceTetri: 6000 } }]);
});

test('asks for each unknown court, status and payment word, and applies the answers', () => {
  const lines = [
    `${HEADER}|Status|Paid|Payment method`,
    '2027-03-05|10|11|1|Ana|Refunded',
    '2027-03-05|11|12|1|Beka|Booking cancelled',
    '2027-03-05|12|13|1|Gia|Отказ',
    '2027-03-05|13|14|1|Dato|Partially paid|20|Gift card',
    '2027-03-05|14|15|Central|Eka|Cancellation requested|TBC',
    '2027-03-05|15|16|Gym|Vano',
  ];
  const { layout, rows } = parseLines(lines);
  expect(layout.unknownValues).toEqual({
    court: ['Central', 'Gym'],
    status: ['Refunded', 'Отказ', 'Partially paid', 'Cancellation requested'],
    paid: ['TBC'],
    paymentMethod: ['Gift card'],
    format: [],
  });
  expect(rows.map(({ result }) => result).join()).toBe('error,skipped,error,error,error,error');
  expect(rows[4].issues.map(({ field }) => field)).toEqual(['status', 'court', 'paid']);

  const answered = parseLines(lines, {
    courtIds: ['Court 2', 'ignored'],
    statuses: ['cancelled', 'cancelled', 'confirmed', 'confirmed'],
    paidStates: ['transfer'],
    paymentMethods: ['terminal'],
  });
  expect(answered.layout).toEqual(layout);
  expect(answered.rows).toMatchObject([
    ...Array(3).fill({ result: 'skipped', issues: [{ code: 'cancelled' }] }),
    {
      issues: [{ code: 'listPrice' }],
      booking: { payments: [{ method: 'terminal', amountTetri: 2000 }] },
    },
    {
      issues: [],
      booking: { courtId: 'Court 2', payments: [{ method: 'transfer', amountTetri: 6000 }] },
    },
    { result: 'skipped', issues: [{ code: 'ignoredCourt' }] },
  ]);
});

test('warns about a payment with no method until one is chosen', () => {
  const lines = [`${HEADER}|Paid`, '2027-03-05|18|19|1|Nino|yes'];
  expect(parseLines(lines).rows.map(listIssueCodes)).toEqual([['noMethod']]);
  expect(parseLines(lines, { defaultMethod: 'terminal' }).rows).toMatchObject([
    { issues: [], booking: { payments: [{ method: 'terminal' }] } },
  ]);
});

test('divides any price and payment between two courts without losing a tetri', async () => {
  const amount = fc.integer({ min: 101, max: 99_999 });
  await fc.assert(
    fc.property(amount, amount, (priceTetri, paidTetri) => {
      const [first, second] = parseLines([
        `${HEADER}|Price|Paid`,
        `2027-03-05|18|19|1, 2|Nino|${priceTetri / 100}|${paidTetri / 100}`,
      ]).rows.map(({ booking }) => booking);
      expect(first.priceTetri + second.priceTetri).toBe(priceTetri);
      expect(sumAmounts([...first.payments, ...second.payments])).toBe(paidTetri);
      expect(sumAmounts(first.payments)).toBe(Math.min(paidTetri, first.priceTetri));
    }),
  );
});

test('applies pastPaidState only to the played bookings of a file that shows no payments', () => {
  const lines = [
    `${HEADER}|Status`,
    '2027-03-05|18|19|1|Nino',
    '2027-03-05|19|20|1|Luka|No-show',
    '2027-03-05|20|21|1|',
    '2027-05-05|18|19|1|Ana',
  ];
  const listPayments = ({ rows }) => rows.map(({ booking }) => booking?.payments);
  const options = { pastPaidState: 'terminal' };
  const result = parseLines(lines, options);
  expect(result.layout.lacksPayments).toBe(true);
  expect(listPayments(result)).toEqual([
    [{ method: 'terminal', amountTetri: 6000 }],
    [],
    undefined,
    [],
  ]);

  const resultWithPayment = parseLines([...lines, '2027-03-06|18|19|1|Gia|Paid'], options);
  expect(resultWithPayment.layout.lacksPayments).toBe(false);
  expect(listPayments(resultWithPayment)[0]).toEqual([]);
});
