import { createKitFixture } from '../../tests/helpers/fixtures';
import { setTimeZone } from '../../tests/helpers/timeZone';
import { createGalleryRows, formatGalleryCaption } from './gallery';

function createKitCompletedIn(year: number, name: string) {
  return createKitFixture({ name, completedAt: new Date(year, 5, 1).toISOString() });
}

describe('createGalleryRows', () => {
  it('gives the first kit its own row and pairs the others', () => {
    const kits = ['A', 'B', 'C', 'D'].map((name) => createKitCompletedIn(2026, name));

    expect(createGalleryRows(kits)).toMatchObject([
      { heading: '2026', columnCount: 1, kits: [{ name: 'A' }] },
      { heading: null, columnCount: 2, kits: [{ name: 'B' }, { name: 'C' }] },
      { heading: null, columnCount: 2, kits: [{ name: 'D' }] },
    ]);
  });

  it('starts a new row for each year', () => {
    const kits = [2027, 2026, 2019].map((year) => createKitCompletedIn(year, 'A'));

    expect(createGalleryRows(kits).map((row) => row.heading)).toEqual(['2027', '2026', '2019']);
  });

  it.each([
    ['Pacific/Auckland', '2026-12-31T12:00:00.000Z', '2027'],
    ['America/Los_Angeles', '2027-01-01T03:00:00.000Z', '2026'],
  ])('in %s groups %s under %s', (timeZone, completedAt, expectedHeading) => {
    setTimeZone(timeZone);

    const [row] = createGalleryRows([createKitFixture({ completedAt })]);

    expect(row.heading).toBe(expectedHeading);
  });
});

it.each([
  [
    { grade: 'PG', scale: '1/60', completedAt: new Date(2027, 0, 4).toISOString() },
    'PG · 1/60 · 4 Jan',
  ],
  [{ grade: '', scale: '1/35', completedAt: null }, '1/35'],
])('formatGalleryCaption formats %j as %s', (fields, expectedCaption) => {
  expect(formatGalleryCaption(createKitFixture(fields))).toBe(expectedCaption);
});
