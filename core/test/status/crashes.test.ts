import { expect, test } from 'vitest';
import { describeCrash } from '../../src/domain/crashes.ts';

const MESSAGE = 'Nino is not a function\n at Kapanadze.js:5:5';

test.for([
  [
    'V8',
    `TypeError: ${MESSAGE}\n    at Object.Nino (https://padel.example/js/index-4f.js:12:34)`,
    ['index-4f.js:12:34'],
  ],
  ['Safari', 'render@https://padel.example/js/index-4f.js?name=Nino:12:34', ['index-4f.js:12:34']],
  [
    'Hermes',
    `TypeError: ${MESSAGE}\n    at render (address at /var/4F-2A/main.jsbundle:1:482)`,
    ['main.jsbundle:1:482'],
  ],
  ['an inline script', '    at https://padel.example/players/42?name=Nino.js:1:2', []],
  ['a deep recursion', 'a@index.js:1:2\n'.repeat(50), Array(5).fill('index.js:1:2')],
])('keeps only the code positions of a stack from %s', ([, stack, frames]) => {
  const error = Object.assign(new TypeError(MESSAGE), { stack });
  expect(describeCrash(error)).toEqual({ errorName: 'TypeError', frames });
});

test.for(['Nino', null, Object.assign(new Error(), { name: 'Nino', stack: undefined })])(
  'keeps no text of thrown value %#',
  (value) => {
    expect(describeCrash(value)).toEqual({ errorName: 'Error', frames: [] });
  },
);
