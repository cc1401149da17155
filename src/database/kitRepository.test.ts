import { createTestContext } from '../../tests/helpers/createTestContext';
import { createKitFixture } from '../../tests/helpers/fixtures';
import { countKits, findDuplicateKit, listKits } from './kitRepository';

async function listKitNames(kitOverrides, filter, page = { limit: 60, offset: 0 }) {
  const { database } = await createTestContext({ kits: kitOverrides.map(createKitFixture) });
  const kits = listKits(database, { status: null, query: '', sortOrder: 'name', ...filter }, page);
  return kits.map((kit) => kit.name);
}

describe('search', () => {
  it.each([
    ['kampfer', 'Kämpfer'],
    ['hg', 'ＨＧ Halberd'],
    ['rx78', 'RX-78-2'],
    ['ｶﾞﾝ', 'ガン'],
    ['custom halberd', 'Halberd Custom'],
    ['ハヤブサ　改', 'ハヤブサ改'],
    ['∀', '∀ Kestrel'],
    ['ν', 'Hi-ν Kestrel'],
    ['los', 'Łoś'],
    ['ＲＸー７８', 'RX-78-2'],
    ['rx78', 'ＲＸ−７８'],
    ['ハヤブサ〜改〜', 'ハヤブサ～改～'],
    ['Σ', 'HiΣ'],
    ["o'brien; --", "O'Brien"],
  ])('finds "%s" in "%s"', async (query, name) => {
    expect(await listKitNames([{ name }, { name: 'Zzz' }], { query })).toEqual([name]);
  });

  it.each([
    ['カン', 'ガン'],
    ['ビル', 'ビール'],
    ['halberd zero', 'Halberd Custom'],
    ['%', '100% Kestrel'],
    ['k_strel', 'Kestrel'],
    ['k%l', 'Kestrel'],
    ['- .', 'RX-78-2'],
  ])('does not find "%s" in "%s"', async (query, name) => {
    expect(await listKitNames([{ name }], { query })).toEqual([]);
  });
});

describe('sort', () => {
  it('orders names naturally', async () => {
    const kits = ['RX-178', 'rx-93', 'RX-78-2', 'Ärger'].map((name) => ({ name }));

    expect(await listKitNames(kits, {})).toEqual(['Ärger', 'RX-78-2', 'rx-93', 'RX-178']);
  });

  it('puts kits without a price after gifts', async () => {
    const kits = [
      { name: 'Gift', priceMinor: 0 },
      { name: 'Priced', priceMinor: 100 },
      { name: 'Unpriced', priceMinor: null },
    ];

    expect(await listKitNames(kits, { sortOrder: 'price' })).toEqual([
      'Priced',
      'Gift',
      'Unpriced',
    ]);
  });

  it('puts the last added kit first', async () => {
    const kits = [
      { name: 'Newer', createdAt: '2026-02-01T00:00:00.000Z' },
      { name: 'Older', createdAt: '2026-01-01T00:00:00.000Z' },
    ];

    expect(await listKitNames(kits, { sortOrder: 'added' })).toEqual(['Newer', 'Older']);
  });
});

it('returns the requested page', async () => {
  const kits = ['A', 'B', 'C', 'D'].map((name) => ({ name }));

  expect(await listKitNames(kits, {}, { limit: 2, offset: 1 })).toEqual(['B', 'C']);
});

it('counts kits by status', async () => {
  const kits = ['unopened', 'unopened', 'completed'].map((status) => createKitFixture({ status }));
  const { database } = await createTestContext({ kits });

  expect(countKits(database)).toEqual({
    total: 3,
    unopened: 2,
    in_progress: 0,
    completed: 1,
    on_hold: 0,
  });
});

it('does not report a kit as its own duplicate', async () => {
  const kit = createKitFixture();
  const { database } = await createTestContext({ kits: [kit] });

  expect(findDuplicateKit(database, kit.name, kit.id)).toBeNull();
});
