import {
  createPriceInputSchema,
  kitNameSchema,
  partsInputSchema,
  stageNoteSchema,
  swatchHexSchema,
  thinnerPercentInputSchema,
} from './fieldSchemas';

const SCHEMAS = {
  kitName: kitNameSchema,
  stageNote: stageNoteSchema,
  price: createPriceInputSchema('¥'),
  parts: partsInputSchema,
  thinnerPercent: thinnerPercentInputSchema,
  swatchHex: swatchHexSchema,
};

it.each([
  ['kitName', '  Kestrel\uFEFF Mk-II ', 'Kestrel Mk-II'],
  ['stageNote', 'Primed\0 twice', 'Primed twice'],
  ['price', '', null],
  ['price', '0', 0],
  ['price', '99,999,999', 9_999_999_900],
  ['parts', '', null],
  ['parts', '1,5', 1.5],
  ['parts', '0.1', 0.1],
  ['parts', '１００', 100],
  ['thinnerPercent', '0', 0],
  ['thinnerPercent', '300 %', 300],
  ['swatchHex', '1d3f8a', '#1D3F8A'],
  ['swatchHex', '#2a2', '#22AA22'],
])('%s converts %j to %p', (schemaName, text, expectedValue) => {
  expect(SCHEMAS[schemaName].parse(text)).toBe(expectedValue);
});

it.each([
  ['kitName', '   ', 'Enter a name'],
  ['price', '1e3', 'Enter a price like 2500 or 24.99'],
  ['price', '99999999.01', 'Enter a price from 0 to 99,999,999'],
  ['parts', '0.09', 'Enter parts from 0.1 to 100'],
  ['parts', '100.5', 'Enter parts from 0.1 to 100'],
  ['parts', '1.255', 'Enter parts like 3 or 1.25'],
  ['thinnerPercent', '301', 'Thinner must be from 0 to 300%'],
  ['swatchHex', '#12345', 'Enter a hex colour like #1D3F8A'],
])('%s rejects "%s" with "%s"', (schemaName, text, expectedMessage) => {
  expect(SCHEMAS[schemaName].safeParse(text).error.issues[0].message).toBe(expectedMessage);
});

it.each([
  ['kitName', 120, true],
  ['kitName', 121, false],
  ['stageNote', 2000, true],
  ['stageNote', 2001, false],
])('%s with %d emoji has validity %s', (schemaName, characterCount, expectedValidity) => {
  expect(SCHEMAS[schemaName].safeParse('🤖'.repeat(characterCount)).success).toBe(expectedValidity);
});
