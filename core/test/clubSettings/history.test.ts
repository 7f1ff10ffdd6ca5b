import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, addMinutes, listDates } from '../../src/domain/dates.ts';
import { appendHistory, getValueOnDate } from '../../src/domain/history.ts';
import { getOpeningIntervals } from '../../src/domain/openingHours.ts';
import { getBusinessDate, recordReplacedHours } from '../../src/domain/schedule.ts';

const FIRST_DATE = '2027-03-25';

test('getValueOnDate returns the last value that was set on or before the date', async () => {
  await fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(3), fc.nat()), { size: 'medium' }), (steps) => {
      const changes = [{ date: FIRST_DATE, value: -1 }];
      let history = [];
      for (const [dayCount, value] of steps) {
        const previousChange = changes.at(-1);
        const date = addDays(previousChange.date, dayCount);
        history = appendHistory(history, previousChange.value, addDays(date, -1));
        changes.push({ date, value });
      }
      const currentChange = changes.at(-1);
      const dates = listDates(FIRST_DATE, addDays(currentChange.date, 2));
      expect(dates.map((date) => getValueOnDate(history, currentChange.value, date))).toEqual(
        dates.map((date) => changes.findLast((change) => change.date <= date).value),
      );
    }),
  );
});

const weeklyHoursArbitrary = fc.array(
  fc.constantFrom([], ...[1320, 1440, 1560, 1800].map((end) => [{ start: 480, end }])),
  { minLength: 7, maxLength: 7 },
);

test('a change of the weekly hours alters neither the hours of a past date nor the business date of a past instant', async () => {
  const changesArbitrary = fc.array(fc.tuple(fc.nat(20), weeklyHoursArbitrary), { minLength: 5 });
  await fc.assert(
    fc.property(weeklyHoursArbitrary, changesArbitrary, (firstHours, changes) => {
      let schedule = { timeZone: 'Europe/Kyiv', weeklyHours: firstHours, hoursByDate: {} };
      const instants = [new Date(`${FIRST_DATE}T21:15:00Z`)];
      const readPastValues = () => {
        const businessDates = instants.map((instant) => getBusinessDate(schedule, instant));
        const pastDates = listDates(addDays(FIRST_DATE, -7), addDays(businessDates.at(-1), -1));
        return [businessDates, pastDates.map((date) => getOpeningIntervals(schedule, date))];
      };
      for (const [stepCount, weeklyHours] of changes) {
        for (let step = 0; step < stepCount; step += 1)
          instants.push(addMinutes(instants.at(-1), 30));
        const expected = readPastValues();
        const weeklyHoursHistory = recordReplacedHours(schedule, weeklyHours, instants.at(-1));
        schedule = { ...schedule, weeklyHours, weeklyHoursHistory };

        expect(readPastValues()).toEqual(expected);
        const nextDate = addDays(getBusinessDate(schedule, instants.at(-1)), 1);
        expect(getOpeningIntervals(schedule, nextDate)).toEqual(
          getOpeningIntervals({ weeklyHours, hoursByDate: {} }, nextDate),
        );
      }
    }),
  );
});
