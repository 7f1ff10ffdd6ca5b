import { expect, test } from 'vitest';
import { listIssueCodes, parseLines } from './support.ts';

test.for([
  ['Name|Credit', 'customers'],
  ['სახელი|გვარი|ნომერი', 'customers'],
  ['Дата|Клиент|Остаток', 'customers'],
  ['Date|Time|Name|Balance', 'list'],
  ['Fecha|Hora|Name|Phone', 'list'],
])('detects the header %s as %s', ([header, expectedKind]) => {
  expect(parseLines([header, 'a|b']).layout.tableKind).toBe(expectedKind);
});

test('reads credit, and rejects a debt and a second balance of one customer', () => {
  const { rows } = parseLines([
    'Имя|Фамилия|Телефон|Баланс',
    'Анна|Петрова|555 12 34 56|1 050,50 ₾',
    'Иван||12-34|70',
    'Олег||555000111|-70',
    'Аня||555123456|20',
    'Аня||555123456|',
    'Нина|||',
    'Итого|||1070',
  ]);
  expect(rows.slice(0, 2).map(({ customer }) => customer)).toEqual([
    {
      customerName: 'Анна Петрова',
      customerPhone: '+995555123456',
      creditTetri: 105_050,
      note: '',
    },
    { customerName: 'Иван', customerPhone: null, creditTetri: 7000, note: '12-34' },
  ]);
  expect(rows.map((row) => [row.result, ...listIssueCodes(row)])).toEqual([
    ['new'],
    ['new', 'invalidPhone'],
    ['error', 'invalid'],
    ['error', 'repeatedCustomer'],
    ['skipped', 'repeatedRow'],
    ['skipped', 'notCustomer'],
    ['skipped', 'notCustomer'],
  ]);
});
