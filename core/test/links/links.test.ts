import { type } from 'arktype';
import { expect, test } from 'vitest';
import { WebsiteUrl } from '../../src/contract/clubSettings.ts';
import { ChatUrl } from '../../src/contract/primitives.ts';

test.for([
  ['t.me/example', 'https://t.me/example'],
  [' T.me/+AbC ', 'https://t.me/+AbC'],
  ['@example', 'https://t.me/example'],
  ['http://www.t.me/example', 'https://t.me/example'],
  ['chat.whatsapp.com/AbC', 'https://chat.whatsapp.com/AbC'],
])('normalizes the chat link %j', ([text, expectedUrl]) => {
  expect(ChatUrl(text)).toBe(expectedUrl);
});

test.for([
  ['club.example', 'https://club.example'],
  [
    'Www.Club.example/Book?next=https://a.example',
    'https://www.club.example/Book?next=https://a.example',
  ],
  ['HTTPS://club.example:8443', 'https://club.example:8443'],
])('normalizes the website %j', ([text, expectedUrl]) => {
  expect(WebsiteUrl(text)).toBe(expectedUrl);
});

test.for(['', 'example', 'javascript:alert(1)', 'javascript://t.me/a', 't.me@club.example/a'])(
  'refuses %j as a chat link and as a website',
  (text) => {
    expect(ChatUrl(text)).toBeInstanceOf(type.errors);
    expect(WebsiteUrl(text)).toBeInstanceOf(type.errors);
  },
);
