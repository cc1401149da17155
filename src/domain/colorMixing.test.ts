import fc from 'fast-check';
import { mixColors } from './colorMixing';

const BLUE = '#002185';
const YELLOW = '#FCD200';

const hexArbitrary = fc.stringMatching(/^#[0-9A-F]{6}$/);
const ingredientsArbitrary = fc.array(
  fc.record({ swatchHex: hexArbitrary, parts: fc.integer({ min: 1, max: 100 }) }),
  { minLength: 1, maxLength: 5 },
);

it('mixes blue and yellow into green', () => {
  const mixedHex = mixColors([
    { swatchHex: BLUE, parts: 1 },
    { swatchHex: YELLOW, parts: 1 },
  ]);

  expect(mixedHex).toBe('#3D933E');
});

it('treats two parts of a color as two ingredients of one part', () => {
  const blue = { swatchHex: BLUE, parts: 1 };
  const yellow = { swatchHex: YELLOW, parts: 1 };

  expect(mixColors([{ ...blue, parts: 2 }, yellow])).toBe(mixColors([blue, blue, yellow]));
});

it('ignores an ingredient with zero parts', () => {
  const mixedHex = mixColors([
    { swatchHex: BLUE, parts: 0.5 },
    { swatchHex: YELLOW, parts: 0 },
  ]);

  expect(mixedHex).toBe(BLUE);
});

it.each([[[]], [[{ swatchHex: BLUE, parts: 0 }]]])('rejects %j', (ingredients) => {
  expect(() => mixColors(ingredients)).toThrow('parts greater than 0');
});

it('returns the color of a single ingredient', () => {
  fc.assert(
    fc.property(hexArbitrary, (swatchHex) => {
      expect(mixColors([{ swatchHex, parts: 3 }])).toBe(swatchHex);
    }),
    { seed: 1, examples: [['#000000'], ['#FFFFFF'], ['#FF0000'], ['#0000FF']] },
  );
});

it('returns uppercase #RRGGBB', () => {
  fc.assert(
    fc.property(ingredientsArbitrary, (ingredients) => {
      expect(mixColors(ingredients)).toMatch(/^#[0-9A-F]{6}$/);
    }),
    { seed: 1 },
  );
});

it('does not depend on the order of ingredients', () => {
  fc.assert(
    fc.property(ingredientsArbitrary, (ingredients) => {
      expect(mixColors([...ingredients].reverse())).toBe(mixColors(ingredients));
    }),
    { seed: 1 },
  );
});
