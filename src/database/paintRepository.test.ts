import { createTestContext } from '../../tests/helpers/createTestContext';
import { createPaintFixture } from '../../tests/helpers/fixtures';
import { BLUE_PAINT, createRecipeCollection, THINNER_PAINT } from '../../tests/helpers/mixFixtures';
import { EMPTY_PAINT_FILTER } from '../domain/paint';
import {
  countPaintUsage,
  findDuplicatePaint,
  listBrands,
  listPaints,
  listSortedBrands,
} from './paintRepository';

async function createDatabase(paintOverrides) {
  const { database } = await createTestContext({ paints: paintOverrides.map(createPaintFixture) });
  return database;
}

async function listPaintCodes(paintOverrides, filter, page = { limit: 60, offset: 0 }) {
  const database = await createDatabase(paintOverrides);
  const paints = listPaints(database, { ...EMPTY_PAINT_FILTER, ...filter }, page);
  return paints.map((paint) => paint.code);
}

describe('search', () => {
  const OTHER_PAINT = { brand: 'Zzz', code: 'Z9', name: 'Zzz' };

  it.each([
    ['xf1', { code: 'XF-1' }],
    ['XF 1', { code: 'XF-1' }],
    ['cobalt', { code: 'C1', name: 'Cobalt Blue' }],
    ['mrcolor', { code: 'C1', brand: 'Mr. Color' }],
    ['blue c1 kumo', { code: 'C1', brand: 'Kumo', name: 'Cobalt Blue' }],
    ['kampfer', { code: 'C1', name: 'Kämpfer Blue' }],
    ['hg', { code: 'ＨＧ１' }],
    ['rx78', { code: 'C1', name: 'RX-78-2 White' }],
    ['ｶﾞﾝ', { code: 'C1', name: 'ガンメタル' }],
  ])('finds "%s" in %j', async (query, paint) => {
    expect(await listPaintCodes([paint, OTHER_PAINT], { query })).toEqual([paint.code]);
  });

  it.each([
    ['カン', { name: 'ガンメタル' }],
    ['cobalt red', { name: 'Cobalt Blue' }],
    ['%', { name: '100% White' }],
    ['c_balt', { name: 'Cobalt Blue' }],
    ['-', { code: 'XF-1' }],
    ['drawer', { notes: 'Top drawer' }],
  ])('does not find "%s" in %j', async (query, paint) => {
    expect(await listPaintCodes([paint], { query })).toEqual([]);
  });
});

describe('filters', () => {
  const PAINTS = [
    { code: 'K1', brand: 'Kumo', type: 'lacquer', quantity: 'low', wishlist: true },
    { code: 'K2', brand: 'Kumo', type: 'lacquer', quantity: 'low' },
    { code: 'K3', brand: 'Kumo', type: 'enamel', quantity: 'full' },
    { code: 'O1', brand: 'Oakline', type: 'enamel', quantity: 'low' },
    { code: 'X1', brand: '', type: 'water', quantity: 'full', wishlist: true, ownedCount: 0 },
  ];

  it.each([
    [{ brand: 'Kumo' }, ['K1', 'K2', 'K3']],
    [{ brand: '' }, ['X1']],
    [{ type: 'enamel' }, ['K3', 'O1']],
    [{ quantity: 'low' }, ['K1', 'K2', 'O1']],
    [{ isWishlistOnly: true }, ['K1', 'X1']],
    [{ type: 'enamel', quantity: 'low' }, ['O1']],
    [{ quantity: 'low', query: 'k2' }, ['K2']],
    [{ brand: 'Kumo', type: 'lacquer', quantity: 'low', isWishlistOnly: true }, ['K1']],
  ])('%j matches %j', async (filter, expectedCodes) => {
    expect(await listPaintCodes(PAINTS, filter)).toEqual(expectedCodes);
  });

  it('excludes a paint that is not owned from a quantity', async () => {
    expect(await listPaintCodes(PAINTS, { quantity: 'full' })).toEqual(['K3']);
  });
});

describe('order', () => {
  const PAINTS = [
    { brand: 'Oakline', code: 'A1' },
    { brand: 'Kumo', code: 'C10' },
    { brand: 'Kumo', code: 'C2' },
    { brand: 'Kumo', code: 'C1' },
  ];

  it('sorts by brand, then by natural code order', async () => {
    expect(await listPaintCodes(PAINTS, {})).toEqual(['C1', 'C2', 'C10', 'A1']);
  });

  it('continues at the page offset', async () => {
    expect(await listPaintCodes(PAINTS, {}, { limit: 2, offset: 1 })).toEqual(['C2', 'C10']);
  });
});

describe('brands', () => {
  const PAINTS = [
    { brand: 'Oakline', createdAt: '2026-01-01T00:00:00.000Z' },
    { brand: 'Kumo', createdAt: '2026-02-01T00:00:00.000Z' },
    { brand: '', createdAt: '2026-03-01T00:00:00.000Z' },
    { brand: 'Oakline', createdAt: '2026-04-01T00:00:00.000Z' },
  ];

  it('lists the last used brand first', async () => {
    expect(listBrands(await createDatabase(PAINTS))).toEqual(['Oakline', '', 'Kumo']);
  });

  it('sorts brands alphabetically, with the empty brand last', async () => {
    expect(listSortedBrands(await createDatabase(PAINTS))).toEqual(['Kumo', 'Oakline', '']);
  });
});

it.each(['water', 'enamel'])('prefers the duplicate of the same type, %s', async (type) => {
  const database = await createDatabase([{ type: 'water' }, { type: 'enamel' }]);

  expect(findDuplicatePaint(database, createPaintFixture({ type }))).toMatchObject({ type });
});

it('counts a recipe that lists a paint twice as one recipe', async () => {
  const collection = createRecipeCollection();
  collection.recipeItems[1].paintId = BLUE_PAINT.id;
  const { database } = await createTestContext(collection);

  expect(countPaintUsage(database, BLUE_PAINT.id)).toEqual({ recipeCount: 1, stageCount: 1 });
});

it('counts no recipe or stage for an unused paint', async () => {
  const { database } = await createTestContext(createRecipeCollection());

  expect(countPaintUsage(database, THINNER_PAINT.id)).toEqual({ recipeCount: 0, stageCount: 0 });
});
