import { createPaintFixture } from '../../tests/helpers/fixtures';
import { createPaintFormValues, paintFormSchema, toPaintFormValues } from './paintForm';

function parseForm(overrides) {
  return paintFormSchema.safeParse({
    ...createPaintFormValues(false),
    name: 'White',
    ...overrides,
  });
}

it.each([
  [
    { code: ' C1 ', name: '' },
    { code: 'C1', name: '' },
  ],
  [
    { code: ' ', name: ' Rust ' },
    { code: null, name: 'Rust' },
  ],
  [{ swatchHex: '1d3f8a' }, { swatchHex: '#1D3F8A' }],
  [{ ownedCount: '0' }, { ownedCount: 0 }],
  [{ ownedCount: '１２' }, { ownedCount: 12 }],
  [{ ownedCount: '999' }, { ownedCount: 999 }],
])('parses %j as %j', (values, expectedInput) => {
  expect(parseForm(values).data).toMatchObject(expectedInput);
});

it.each(['', '-1', '1.5', '1000', '1,000', 'two'])('rejects the owned count "%s"', (ownedCount) => {
  expect(parseForm({ ownedCount }).error.issues).toMatchObject([
    { path: ['ownedCount'], message: 'Enter a whole number from 0 to 999' },
  ]);
});

it.each([
  ['swatchHex', 'blue'],
  ['ownedCount', '1.5'],
])('reports a missing name and code together with an invalid %s', (fieldName, text) => {
  const { issues } = parseForm({ name: ' ', [fieldName]: text }).error;

  expect(issues.map((issue) => issue.path)).toEqual([[fieldName], ['name']]);
});

it('keeps every field of a paint that is saved unchanged', () => {
  const paint = createPaintFixture({ code: null, wishlist: true, ownedCount: 3, notes: 'Drawer' });

  const input = paintFormSchema.parse(toPaintFormValues(paint));

  expect(paint).toMatchObject(input);
});
