import { setTimeZone } from '../../tests/helpers/timeZone';
import { calculateCompletionRate, listRecentMonths } from './stats';

it.each([
  [0, 0, 0],
  [1, 4, 25],
  [2, 3, 67],
  [29, 200, 15],
])('gives %d completed of %d kits a completion rate of %d%%', (completed, total, expectedRate) => {
  expect(calculateCompletionRate({ completed, total })).toBe(expectedRate);
});

it.each([
  ['Pacific/Auckland', '2026-12-31T12:00:00Z', '2027-01'],
  ['America/Los_Angeles', '2027-01-01T04:00:00Z', '2026-12'],
])('ends the chart in the local month in %s', (timeZone, timestamp, expectedMonth) => {
  setTimeZone(timeZone);

  expect(listRecentMonths(new Date(timestamp)).at(-1)).toBe(expectedMonth);
});

it("lists 12 consecutive months across a year's end from the 31st", () => {
  expect(listRecentMonths(new Date(2027, 2, 31)).join(' ')).toBe(
    '2026-04 2026-05 2026-06 2026-07 2026-08 2026-09 2026-10 2026-11 2026-12 2027-01 2027-02 2027-03',
  );
});
