import fc from 'fast-check';
import { apportionTotal, normalizeRatio } from './ratio';

function calculateGreatestCommonDivisor(first, second) {
  return second === 0 ? first : calculateGreatestCommonDivisor(second, first % second);
}

function reduceIntegers(integers) {
  const divisor = integers.reduce(calculateGreatestCommonDivisor);
  return integers.map((integer) => integer / divisor);
}

describe('normalizeRatio', () => {
  it('reduces any multiple of a small ratio to its lowest terms', () => {
    const termsArbitrary = fc.array(fc.integer({ min: 1, max: 100 }), { minLength: 2 });
    const hundredthsPerTermArbitrary = fc.integer({ min: 10, max: 100 });

    fc.assert(
      fc.property(termsArbitrary, hundredthsPerTermArbitrary, (terms, hundredthsPerTerm) => {
        const parts = terms.map((term) => (term * hundredthsPerTerm) / 100);

        expect(normalizeRatio(parts)).toEqual(reduceIntegers(terms));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('keeps any parts whose lowest terms exceed 100', () => {
    const hundredthsArbitrary = fc
      .array(fc.integer({ min: 10, max: 10000 }), { minLength: 2, maxLength: 4 })
      .filter((hundredths) => Math.max(...reduceIntegers(hundredths)) > 100);

    fc.assert(
      fc.property(hundredthsArbitrary, (hundredths) => {
        const parts = hundredths.map((value) => value / 100);

        expect(normalizeRatio(parts)).toEqual(parts);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('apportionTotal', () => {
  it('rounds up the shares with the largest remainders', () => {
    expect(apportionTotal(10, [62, 27, 11])).toEqual([6, 3, 1]);
  });

  it('rounds up the first of equal remainders', () => {
    expect(apportionTotal(10, [1, 1, 1])).toEqual([4, 3, 3]);
  });
});
