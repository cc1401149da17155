import Papa from 'papaparse';
import { parsePaintCsv } from './paintCsv';

function parseRows(rows, brands = []) {
  return parsePaintCsv(Papa.unparse(rows), { brands, ownedPaints: [] });
}

function parsePaint(cellsByHeader) {
  return parseRows([{ Code: 'L-05', ...cellsByHeader }]).newEntries[0].record;
}

it('applies the defaults to a row with only a code', () => {
  expect(parsePaint({})).toMatchObject({
    type: 'other',
    finish: 'gloss',
    swatchHex: '#808080',
    quantity: 'full',
    ownedCount: 1,
    wishlist: false,
  });
});

it.each([
  [{ Color: 'Rust' }, { name: 'Rust', notes: '' }],
  [{ Color: '#6b3b2a' }, { name: '', swatchHex: '#6B3B2A', notes: '' }],
  [
    { Name: 'Rust', Color: 'Brown' },
    { name: 'Rust', notes: 'Color: Brown' },
  ],
  [
    { Code: '', 'Color code': 'XF-1' },
    { code: 'XF-1', notes: '' },
  ],
  [{ 'Color code': '#6b3b2a' }, { code: 'L-05', swatchHex: '#6B3B2A', notes: '' }],
  [{ Name: 'n/a' }, { name: '' }],
  [{ Stock: 'no' }, { ownedCount: 0 }],
  [{ RGB: '29, 63, 138' }, { swatchHex: '#1D3F8A' }],
  [{ Type: 'Primer' }, { type: 'other', hasUnknownKeyword: true, notes: 'Type: Primer' }],
  [{ Finish: 'Neon' }, { finish: 'gloss', hasUnknownKeyword: true, notes: 'Finish: Neon' }],
  [{ Qty: '3' }, { quantity: 'full', ownedCount: 3 }],
  [{ Qty: '0.5' }, { quantity: 'half', ownedCount: 1 }],
  [
    { Qty: '2', Remaining: '10%' },
    { quantity: 'low', ownedCount: 2 },
  ],
  [
    { Qty: '2', Bottles: '3' },
    { ownedCount: 3, notes: 'Qty: 2' },
  ],
  [{ Remaining: '¾' }, { quantity: 'full' }],
  [{ Remaining: '0' }, { quantity: 'empty' }],
  [{ Owned: 'no' }, { ownedCount: 0 }],
  [{ Wishlist: 'x' }, { wishlist: true, ownedCount: 0 }],
  [
    { Wishlist: 'TRUE', Quantity: 'Low' },
    { wishlist: true, ownedCount: 1 },
  ],
])('reads %j as %j', (cellsByHeader, expectedFields) => {
  expect(parsePaint(cellsByHeader)).toMatchObject(expectedFields);
});

it.each([
  ['Olive Drab', '#6B8E23', 'name'],
  ['Flat Black', '#000000', 'name'],
  ['Rust', '#808080', 'default'],
  ['Constructor', '#808080', 'default'],
])('gives %s without a hex the swatch %s', (name, swatchHex, swatchSource) => {
  expect(parsePaint({ Name: name })).toMatchObject({ swatchHex, swatchSource });
});

it.each([
  [{ Code: '', Brand: 'Kumo' }, 'The colour name and the code are both missing.'],
  [{ Code: 'C1', Hex: '#12345' }, 'Hex “#12345” is not a colour like #1D3F8A.'],
  [{ Code: 'C1', RGB: '300, 0, 0' }, 'RGB “300, 0, 0” is not a colour like #1D3F8A.'],
  [{ Code: 'C1', Qty: '17' }, 'Qty “17” is not Full, Half, Low, Empty or a percentage.'],
  [{ Code: 'C1', Count: '-1' }, 'Count “-1” is not a number from 0 to 999.'],
  [{ Code: 'C1', Wishlist: 'maybe' }, 'Wishlist “maybe” is not yes or no.'],
])('reports %j', (cellsByHeader, expectedCause) => {
  expect(parseRows([cellsByHeader]).unreadableRows).toMatchObject([{ cause: expectedCause }]);
});

it('reads a hex in the only code column as the swatch', () => {
  const { newEntries } = parseRows([{ Name: 'Rust', 'Colour code': '#6B3B2A' }]);

  expect(newEntries[0].record).toMatchObject({ code: null, swatchHex: '#6B3B2A' });
});

it('gives a brand its spelling in the cabinet', () => {
  const { newEntries } = parseRows([{ Brand: 'KUMO', Code: 'C1' }], ['Kumo']);

  expect(newEntries[0].record.brand).toBe('Kumo');
});

it('gives a new brand its first spelling in the file', () => {
  const { newEntries } = parseRows([
    { Brand: 'Oakline', Code: 'C1' },
    { Brand: 'oak line', Code: 'C2' },
  ]);

  expect(newEntries[1].record.brand).toBe('Oakline');
});
