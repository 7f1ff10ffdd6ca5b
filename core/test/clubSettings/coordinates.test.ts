import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCoordinates, parseCoordinates } from '../../src/domain/coordinates.ts';

const matchCoordinates = (latitude, longitude) => ({
  latitude: expect.closeTo(latitude, 4),
  longitude: expect.closeTo(longitude, 4),
});

test.for([
  '41.7089, 44.7602',
  ' (41.7089,44.7602) ',
  '41.7089 44.7602',
  '41,7089, 44,7602',
  '41.7089° N, 44.7602° E',
  `41°42'32.0"N 44°45'36.7"E`,
  'https://www.google.com/maps/@41.7089,44.7602,17z',
  'https://www.google.com/maps/place/Club/@41.7,44.7,15z/data=!4m6!3d41.7089!4d44.7602',
  'https://maps.example/?api=1&query=41.7089%2C44.7602',
])('parses %s', (text) => {
  expect(parseCoordinates(text)).toEqual(matchCoordinates(41.7089, 44.7602));
});

test.for(['', '41.7089', '41,7089', '12 Ridge Road', '91.0, 44.7', '41.7, 181.0', '1.5, 2.5, 3.5'])(
  'rejects %j',
  (text) => {
    expect(parseCoordinates(text)).toBeUndefined();
  },
);

test('parses what formatCoordinates returns', async () => {
  const createDegrees = (max) => fc.double({ min: -max, max, noNaN: true });
  await fc.assert(
    fc.property(createDegrees(90), createDegrees(180), (latitude, longitude) => {
      expect(parseCoordinates(formatCoordinates({ latitude, longitude }))).toEqual(
        matchCoordinates(latitude, longitude),
      );
    }),
  );
});
