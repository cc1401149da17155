import { createTestContext } from '../../tests/helpers/createTestContext';
import { createPaintFixture, CURRENT_TIMESTAMP } from '../../tests/helpers/fixtures';
import { BLUE_PAINT, createRecipeCollection } from '../../tests/helpers/mixFixtures';
import { readCollection } from '../database/collectionRepository';
import { getPaint } from '../database/paintRepository';
import {
  buyPaint,
  deletePaint,
  restorePaintStock,
  savePaint,
  savePaintIfUnique,
} from './paintOperations';

function createPaintInput(overrides) {
  const { id, createdAt, updatedAt, ...input } = createPaintFixture(overrides);
  return input;
}

function createPaintContext(...paintOverrides) {
  return createTestContext({ paints: paintOverrides.map(createPaintFixture) });
}

describe('savePaint', () => {
  it('gives a typed brand its existing spelling', async () => {
    const context = await createPaintContext({ brand: 'Tamiya' });

    const { id } = savePaint(context, createPaintInput({ brand: 'tamiya' }));

    expect(getPaint(context.database, id).brand).toBe('Tamiya');
  });

  it('corrects the spelling of a brand that only the edited paint uses', async () => {
    const context = await createPaintContext({ id: 'edited', brand: 'tamiya' });

    savePaint(context, createPaintInput({ brand: 'Tamiya' }), 'edited');

    expect(getPaint(context.database, 'edited').brand).toBe('Tamiya');
  });

  it('keeps createdAt and sets updatedAt on an edit', async () => {
    const createdAt = '2020-01-01T00:00:00.000Z';
    const context = await createPaintContext({ id: 'edited', createdAt });

    savePaint(context, createPaintInput({ name: 'Navy' }), 'edited');

    expect(readCollection(context.database).paints).toMatchObject([
      { name: 'Navy', createdAt, updatedAt: CURRENT_TIMESTAMP },
    ]);
  });
});

describe('savePaintIfUnique', () => {
  it('writes nothing for a duplicate', async () => {
    const context = await createPaintContext({ code: 'XF-1' });

    savePaintIfUnique(context, createPaintInput({ code: 'xf01' }));

    expect(readCollection(context.database).paints).toMatchObject([{ code: 'XF-1' }]);
  });

  it('reports the duplicate when an edit takes the code of another paint', async () => {
    const context = await createPaintContext(
      { id: 'other', code: 'C1' },
      { id: 'edited', code: 'C2' },
    );

    const result = savePaintIfUnique(context, createPaintInput({ code: 'C1' }), 'edited');

    expect(result).toMatchObject({ duplicatePaint: { id: 'other' } });
  });

  it('never reports a paint as its own duplicate', async () => {
    const context = await createPaintContext({ id: 'edited', code: 'xf1' });

    const result = savePaintIfUnique(context, createPaintInput({ code: 'XF-1' }), 'edited');

    expect(result).toMatchObject({ savedPaint: { id: 'edited', code: 'XF-1' } });
  });

  it('saves an edit of a duplicate that was accepted before', async () => {
    const context = await createPaintContext({ code: 'C1' }, { id: 'edited', code: 'C1' });

    const result = savePaintIfUnique(
      context,
      createPaintInput({ code: 'C1', notes: 'Spare' }),
      'edited',
    );

    expect(result).toMatchObject({ savedPaint: { notes: 'Spare' } });
  });
});

describe('purchase', () => {
  const PAINT = createPaintFixture({ quantity: 'empty', wishlist: true, ownedCount: 2 });

  it('sets the quantity to full, clears wishlist and increments ownedCount', async () => {
    const context = await createPaintContext(PAINT);

    buyPaint(context, PAINT);

    expect(getPaint(context.database, PAINT.id)).toMatchObject({
      quantity: 'full',
      wishlist: false,
      ownedCount: 3,
    });
  });

  it('is reverted by restorePaintStock', async () => {
    const context = await createPaintContext(PAINT);
    buyPaint(context, PAINT);

    restorePaintStock(context, PAINT);

    expect(getPaint(context.database, PAINT.id)).toEqual(PAINT);
  });
});

it.each(['stagePaints', 'recipeItems'])(
  'keeps the parts of a deleted paint in %s',
  async (tableName) => {
    const context = await createTestContext(createRecipeCollection());

    deletePaint(context, BLUE_PAINT.id);

    expect(readCollection(context.database)[tableName][0]).toMatchObject({
      paintId: null,
      parts: 6,
    });
  },
);
