import { createBrandResolver, createPaintDuplicateKey, createPaintSortKey } from './paintKeys';

function createDuplicateKey([brand, code, name]) {
  return createPaintDuplicateKey({ brand, code, name });
}

describe('createPaintDuplicateKey', () => {
  it.each([
    { first: ['X', 'C1', 'White'], second: ['x', 'c 1', 'Snow'] },
    { first: ['Kumo', 'XF-1', ''], second: ['Kumo', 'xf1', ''] },
    { first: ['Kumo', 'XF-1', ''], second: ['Kumo', 'XF-01', ''] },
    { first: ['Kumo', 'XF-1', ''], second: ['Kumo', 'ＸＦー１', ''] },
    { first: ['Kumo', null, 'Rust'], second: ['Kumo', '', 'RUST'] },
  ])('matches $first with $second', ({ first, second }) => {
    expect(createDuplicateKey(first)).toBe(createDuplicateKey(second));
  });

  it.each([
    { first: ['Kumo', '71.001', ''], second: ['Kumo', '71.1', ''] },
    { first: ['Kumo', 'C10', ''], second: ['Kumo', 'C1', ''] },
    { first: ['Kumo', 'C1', ''], second: ['Oakline', 'C1', ''] },
    { first: ['Kumo', null, 'Rust'], second: ['Kumo', null, 'Soot'] },
    { first: ['Kumo', 'Rust', ''], second: ['Kumo', null, 'Rust'] },
  ])('distinguishes $first from $second', ({ first, second }) => {
    expect(createDuplicateKey(first)).not.toBe(createDuplicateKey(second));
  });
});

it('sorts by brand, then by natural code order, with blanks last', () => {
  const sortKeys = [
    { brand: 'Kumo', code: 'C1', name: 'White' },
    { brand: 'kumo', code: 'C-2', name: 'Black' },
    { brand: 'Kumo', code: 'C10', name: 'Copper' },
    { brand: 'Kumo', code: null, name: 'Amber' },
    { brand: 'Kumo Aqua', code: 'A1', name: 'White' },
    { brand: '', code: 'A1', name: 'White' },
  ].map(createPaintSortKey);

  expect([...sortKeys].sort()).toEqual(sortKeys);
});

it.each([
  ['tamiya', 'Tamiya'],
  ['Oakline', 'Oakline'],
])('resolves the typed brand %s to %s', (typedBrand, expectedBrand) => {
  expect(createBrandResolver(['Kumo', 'Tamiya'])(typedBrand)).toBe(expectedBrand);
});
