import { detectDateOrder, parseCsvDate, resolveCsvDate } from './csvDates';

it.each([
  '2026-03-24',
  '2026/3/24',
  '20260324',
  '2026年3月24日',
  '２０２６/０３/２４',
  '2026-03-24T23:30:00Z',
  '24.03.2026',
  '24/3/26',
  '3/24/2026 9:15 PM',
  '24-Mar-26',
  '24th March 2026',
  'Tuesday, March 24, 2026',
  '46105',
])('reads %s as 2026-03-24 without a date order', (text) => {
  expect(resolveCsvDate(parseCsvDate(text), null)).toBe('2026-03-24');
});

it.each(['2026-02-30', '13/13/2026', '24 Foo 2026', '24/03', '0026-03-24', 'last spring', '12'])(
  'rejects %s',
  (text) => {
    expect(parseCsvDate(text)).toBeNull();
  },
);

it('reads the two-digit year 98 as 1998', () => {
  expect(resolveCsvDate(parseCsvDate('24/12/98'), null)).toBe('1998-12-24');
});

it.each([
  ['day_first', '2026-02-03'],
  ['month_first', '2026-03-02'],
])('resolves 03/02/2026 in order %s as %s', (dateOrder, expectedDate) => {
  expect(resolveCsvDate(parseCsvDate('03/02/2026'), dateOrder)).toBe(expectedDate);
});

it('throws for an ambiguous date without a date order', () => {
  expect(() => resolveCsvDate(parseCsvDate('03/02/2026'), null)).toThrow('dateOrder is required');
});

it.each([
  [['03/02/2026', '24/12/2025'], 'day_first'],
  [['03/02/2026', '12/24/2025'], 'month_first'],
  [['03/02/2026', '2025-12-24'], null],
  [['24/12/2025', '12/24/2025'], null],
])('detects the order of %j as %s', (texts, expectedOrder) => {
  expect(detectDateOrder(texts.map(parseCsvDate))).toBe(expectedOrder);
});
