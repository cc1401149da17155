import { createTestContext } from '../../tests/helpers/createTestContext';
import {
  createKitFixture,
  createPaintFixture,
  createStageFixture,
  createStagePaintFixture,
} from '../../tests/helpers/fixtures';
import { countShoppingItemsByBrand, listAllShoppingItems } from './shoppingRepository';

const PAINTS = [
  { brand: 'Oakline', code: 'E1', wishlist: true },
  { brand: 'Kumo', code: 'C10', quantity: 'empty' },
  { brand: 'Kumo', code: 'C2', quantity: 'low', wishlist: true },
  { brand: 'Kumo', code: 'C3', quantity: 'half' },
  { brand: 'Tessera', code: 'T1', quantity: 'full' },
].map(createPaintFixture);

it('lists low, empty and wishlisted paints by brand and code', async () => {
  const { database } = await createTestContext({ paints: PAINTS });

  expect(listAllShoppingItems(database).map((item) => item.code)).toEqual(['C2', 'C10', 'E1']);
});

it('counts the items of each brand', async () => {
  const { database } = await createTestContext({ paints: PAINTS });

  expect(Object.fromEntries(countShoppingItemsByBrand(database))).toEqual({ kumo: 2, oakline: 1 });
});

describe('kitName', () => {
  /** Each kit has one stage that uses the first of the two listed paints. */
  async function listKitNames(kits) {
    const { database } = await createTestContext({
      paints: [
        createPaintFixture({ id: 'used', code: 'C1', quantity: 'low' }),
        createPaintFixture({ id: 'unused', code: 'C2', quantity: 'low' }),
      ],
      kits: kits.map(({ name, status }) => createKitFixture({ id: name, name, status })),
      stages: kits.map(({ name, date }) => createStageFixture({ id: name, kitId: name, date })),
      stagePaints: kits.map(({ name }) =>
        createStagePaintFixture({ stageId: name, paintId: 'used' }),
      ),
    });
    return listAllShoppingItems(database).map((item) => item.kitName);
  }

  it('is the in-progress kit that used the paint last', async () => {
    const kitNames = await listKitNames([
      { name: 'Bulwark', status: 'in_progress', date: '2026-01-01' },
      { name: 'Kestrel', status: 'in_progress', date: '2026-03-01' },
      { name: 'Nocturne', status: 'in_progress', date: '2026-02-01' },
    ]);

    expect(kitNames).toEqual(['Kestrel', null]);
  });

  it.each(['unopened', 'completed', 'on_hold'])('ignores a kit with status %s', async (status) => {
    expect(await listKitNames([{ name: 'Kestrel', status, date: '2026-01-01' }])).toEqual([
      null,
      null,
    ]);
  });
});
