import { createTestContext } from '../../tests/helpers/createTestContext';
import { createKitFixture, createPaintFixture } from '../../tests/helpers/fixtures';
import { setTimeZone } from '../../tests/helpers/timeZone';
import { toCalendarDate } from '../domain/dates';
import { MAX_PRICE_MINOR } from '../domain/price';
import { getCollectionStats } from './statsRepository';

async function getStats({ kits = [], paints = [] }) {
  const { database } = await createTestContext({
    kits: kits.map(createKitFixture),
    paints: paints.map(createPaintFixture),
  });
  return getCollectionStats(database, ['2026-02', '2026-03']);
}

it.each([
  ['Pacific/Auckland', '2026-02-28T11:30:00Z'],
  ['America/Los_Angeles', '2026-03-01T08:30:00Z'],
])('puts a kit bought early on 1 March into March in %s', async (timeZone, timestamp) => {
  setTimeZone(timeZone);

  const stats = await getStats({
    kits: [{ priceMinor: 500, purchaseDate: toCalendarDate(timestamp) }],
  });

  expect(stats.monthlySpend).toEqual([
    { month: '2026-02', spentMinor: 0 },
    { month: '2026-03', spentMinor: 500 },
  ]);
});

it('leaves the same month of an earlier year out of the chart', async () => {
  const stats = await getStats({ kits: [{ priceMinor: 500, purchaseDate: '2025-03-10' }] });

  expect(stats.monthlySpend.map(({ spentMinor }) => spentMinor)).toEqual([0, 0]);
});

it('counts a gift as priced', async () => {
  const stats = await getStats({ kits: [{ priceMinor: 0 }, { priceMinor: null }] });

  expect(stats.unpricedKitCount).toBe(1);
});

it('counts only priced kits as undated', async () => {
  const stats = await getStats({ kits: [{ priceMinor: 500 }, { priceMinor: null }] });

  expect(stats.undatedKitCount).toBe(1);
});

it('sums the largest prices exactly', async () => {
  const stats = await getStats({
    kits: [{ priceMinor: MAX_PRICE_MINOR }, { priceMinor: MAX_PRICE_MINOR }, { priceMinor: 1 }],
  });

  expect(stats.totalSpentMinor).toBe(19_999_999_801);
});

it('counts paint records per brand, largest first', async () => {
  const stats = await getStats({
    paints: [{ brand: 'Kumo', ownedCount: 5 }, { brand: 'Oakline' }, { brand: 'Oakline' }],
  });

  expect(stats.brandCounts).toEqual([
    { brand: 'Oakline', paintCount: 2 },
    { brand: 'Kumo', paintCount: 1 },
  ]);
});
