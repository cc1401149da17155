import fc from 'fast-check';
import { createPaintFixture } from '../../tests/helpers/fixtures';
import { calculateDifference, convertToLab } from './colorDifference';
import { matchColor } from './colorMatch';
import { mixColors } from './colorMixing';
import { prepareCandidates } from './matchCandidate';
import { MIX_RATIOS } from './mixApproximation';

const BLUE = { name: 'Blue', swatchHex: '#002185' };
const YELLOW = { name: 'Yellow', swatchHex: '#FCD200' };
const BLACK = { name: 'Black', swatchHex: '#000000' };
const WHITE = { name: 'White', swatchHex: '#FFFFFF' };
/** Equal parts of BLUE and YELLOW. */
const GREEN_HEX = '#3D933E';

function matchPaints(paintOverrides, targetHex) {
  return matchColor(prepareCandidates(paintOverrides.map(createPaintFixture)), targetHex);
}

function formatMix({ ingredients }) {
  return ingredients.map(({ paint, parts }) => `${parts} ${paint.name}`).join(' + ');
}

it('returns no matches without paints', () => {
  expect(matchPaints([], GREEN_HEX)).toEqual({ paints: [], mixes: [] });
});

it('returns the three closest paints, closest first', () => {
  const { paints } = matchPaints([YELLOW, WHITE, BLACK, BLUE], '#1D3F8A');

  expect(paints.map(({ paint }) => paint.name)).toEqual(['Blue', 'Black', 'White']);
});

describe('mixes', () => {
  it.each([
    [GREEN_HEX, '1 Yellow + 1 Blue'],
    ['#006845', '4 Blue + 1 Yellow'],
    ['#A2C427', '9 Yellow + 1 Blue'],
    ['#CDCDCD', '4 White + 1 Black'],
  ])('reproduce %s as %s', (targetHex, expectedMix) => {
    const { mixes } = matchPaints([BLUE, YELLOW, BLACK, WHITE], targetHex);

    expect(formatMix(mixes[0])).toBe(expectedMix);
  });

  it('exclude a pair of different types', () => {
    expect(matchPaints([BLUE, { ...YELLOW, type: 'enamel' }], GREEN_HEX).mixes).toEqual([]);
  });

  it.each(['metallic', 'pearl', 'clear'])('exclude a %s paint', (finish) => {
    expect(matchPaints([BLUE, { ...YELLOW, finish }], GREEN_HEX).mixes).toEqual([]);
  });

  it('are empty if a single paint is as close', () => {
    expect(matchPaints([BLUE, YELLOW, { swatchHex: GREEN_HEX }], GREEN_HEX).mixes).toEqual([]);
  });

  it('do not repeat for paints with equal type and swatchHex', () => {
    expect(matchPaints([BLUE, BLUE, YELLOW, YELLOW], GREEN_HEX).mixes).toHaveLength(1);
  });

  it('include an opaque paint that has the swatchHex of a clear paint', () => {
    const { mixes } = matchPaints([{ ...BLUE, finish: 'clear' }, BLUE, YELLOW], GREEN_HEX);

    expect(mixes).toHaveLength(1);
  });
});

describe('for generated paints and targets', () => {
  const hexArbitrary = fc.stringMatching(/^#[0-9A-F]{6}$/);
  const paintsArbitrary = fc.array(fc.record({ swatchHex: hexArbitrary }), {
    minLength: 2,
    maxLength: 80,
    size: 'max',
  });

  function assertMatchProperty(assertMatch) {
    fc.assert(
      fc.property(paintsArbitrary, hexArbitrary, (paints, targetHex) => {
        assertMatch(matchPaints(paints, targetHex), paints, targetHex);
      }),
      { seed: 1, numRuns: 40 },
    );
  }

  it('no paint is closer than the first match', () => {
    assertMatchProperty((match, paints, targetHex) => {
      const differences = paints.map(({ swatchHex }) =>
        calculateDifference(convertToLab(targetHex), convertToLab(swatchHex)),
      );

      expect(match.paints[0].difference).toBe(Math.min(...differences));
    });
  });

  it('there are at most three mixes', () => {
    assertMatchProperty(({ mixes }) => expect(mixes.length).toBeLessThanOrEqual(3));
  });

  it('every mix is closer than the closest paint', () => {
    assertMatchProperty(({ paints, mixes }) => {
      expect(mixes.filter(({ difference }) => difference >= paints[0].difference)).toEqual([]);
    });
  });

  it('mixes are sorted closest first', () => {
    assertMatchProperty(({ mixes }) => {
      const differences = mixes.map(({ difference }) => difference);

      expect(differences).toEqual([...differences].sort((first, second) => first - second));
    });
  });

  it('mixedHex equals mixColors of the ingredients', () => {
    assertMatchProperty(({ mixes }) => {
      const expectedHexes = mixes.map(({ ingredients }) =>
        mixColors(ingredients.map(({ paint, parts }) => ({ swatchHex: paint.swatchHex, parts }))),
      );

      expect(mixes.map(({ mixedHex }) => mixedHex)).toEqual(expectedHexes);
    });
  });

  it('a target mixed from two of the paints has a very close match', () => {
    fc.assert(
      fc.property(paintsArbitrary, fc.constantFrom(...MIX_RATIOS), (paints, ratio) => {
        const targetHex = mixColors(ratio.map((parts, index) => ({ ...paints[index], parts })));

        const match = matchPaints(paints, targetHex);

        expect([...match.mixes, ...match.paints][0].difference).toBeLessThanOrEqual(3);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});
