import { createPaintFixture } from '../../tests/helpers/fixtures';
import { formatShoppingList, getShoppingReason } from './shoppingList';

it.each([
  [{ quantity: 'low' }, 'low'],
  [{ quantity: 'empty' }, 'empty'],
  [{ quantity: 'half', wishlist: true }, 'wishlist'],
  [{ quantity: 'low', wishlist: true }, 'low'],
  [{ quantity: 'empty', wishlist: true, ownedCount: 0 }, 'wishlist'],
  [{ quantity: 'empty', wishlist: false, ownedCount: 0 }, 'empty'],
])('gives %j the reason %s', (stock, expectedReason) => {
  expect(getShoppingReason(createPaintFixture(stock))).toBe(expectedReason);
});

it('formats the list as plain text with one heading per brand', () => {
  const items = [
    { brandKey: 'kumo', code: 'L-01', name: 'White', quantity: 'low' },
    { brandKey: 'kumo', code: 'L-08', name: '', finish: 'metallic', quantity: 'empty' },
    { brandKey: '', brand: '', code: null, name: 'Rust', type: 'enamel', wishlist: true },
  ].map(createPaintFixture);

  expect(formatShoppingList(items).split('\n')).toEqual([
    'Paints to buy',
    '',
    'Kumo',
    '- L-01 White (Lacquer, Gloss): Low',
    '- L-08 (Lacquer, Metallic): Empty',
    '',
    'No brand',
    '- Rust (Enamel, Gloss): Wishlist',
  ]);
});
