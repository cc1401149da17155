import fc from 'fast-check';
import { formatPrice, MAX_PRICE_MINOR, parsePrice } from './price';

describe('parsePrice', () => {
  it.each([
    ['2500', 250000],
    ['2,500', 250000],
    ['2.500', 250000],
    ['2 500', 250000],
    ['2\u202F500', 250000],
    ["2'500", 250000],
    ['２５００', 250000],
    ['¥2500', 250000],
    ['￥２，５００', 250000],
    ['2500円', 250000],
    ['24,99', 2499],
    ['24.99', 2499],
    ['24.5', 2450],
    ['.99', 99],
    ['$.99', 99],
    ['Rs.500', 50000],
    ['Rs. 500', 50000],
    ['1,299.50', 129950],
    ['1.299,50 €', 129950],
    ['1,234,567', 123456700],
    ['USD 37.99', 3799],
    ['US $37.99', 3799],
    ['$20 CAD', 2000],
    ['3,240yen', 324000],
    ['45 PEN', 4500],
    ['0', 0],
  ])('reads %s as %d minor units', (text, expectedPriceMinor) => {
    expect(parsePrice(text, '$')?.priceMinor).toBe(expectedPriceMinor);
  });

  it.each([
    '',
    '-5',
    '$-5',
    '1e3',
    '12.3456',
    '0.125',
    '1,23,4',
    '1.299.50',
    'about 30',
    '10 OFF',
    '5k',
    '10-20',
    '¥',
  ])('rejects "%s"', (text) => {
    expect(parsePrice(text, '$')).toBeNull();
  });

  it('accepts the custom currency symbol as a label', () => {
    expect(parsePrice('40 credits', 'credits')?.priceMinor).toBe(4000);
  });

  it('returns the currency label beside the amount', () => {
    expect(parsePrice('USD 21.5', '¥')?.currencyLabel).toBe('USD');
  });

  it('reads back every formatted price', () => {
    const priceMinorArbitrary = fc.integer({ min: 0, max: MAX_PRICE_MINOR });
    const symbolArbitrary = fc.constantFrom('$', '¥', 'CHF', 'kr.', 'zł');

    fc.assert(
      fc.property(priceMinorArbitrary, symbolArbitrary, (priceMinor, symbol) => {
        expect(parsePrice(formatPrice(priceMinor, symbol), symbol)?.priceMinor).toBe(priceMinor);
      }),
      { seed: 1 },
    );
  });
});

describe('formatPrice', () => {
  it.each([
    [275000, '¥', '¥2,750'],
    [2450, '$', '$24.50'],
    [5, '€', '€0.05'],
    [0, '$', '$0'],
    [2450, 'CHF', 'CHF\u00A024.50'],
  ])('formats %d with %s as %s', (priceMinor, symbol, expectedText) => {
    expect(formatPrice(priceMinor, symbol)).toBe(expectedText);
  });
});
