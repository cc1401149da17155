import {
  calculateDifference,
  convertToLab,
  type LabColor,
  sortByDifference,
} from './colorDifference';
import { type ColorMixer, createColorMixer } from './colorMixing';
import type { MatchablePaint, MatchCandidate } from './matchCandidate';
import {
  approximateMix,
  createMixTarget,
  MIX_RATIOS,
  type MixApproximation,
  type MixRatio,
} from './mixApproximation';
import type { PaintType } from './paint';

/** The number of nearest paints that can be in a mix, which bounds the cost of a large cabinet. */
const MAX_CANDIDATE_COUNT = 600;
/** The number of nearest paints that are paired with every candidate of their type. */
const BASE_CANDIDATE_COUNT = 40;
/** The number of pairs that `mixColors` evaluates at their approximated ratio. */
const EVALUATED_PAIR_COUNT = 60;
/** The number of pairs that `mixColors` also evaluates at adjacent ratios. */
const REFINED_PAIR_COUNT = 20;

interface PaintPortion {
  paint: MatchablePaint;
  parts: number;
}

export interface MixMatch {
  /** The paint with more parts comes first. */
  ingredients: [PaintPortion, PaintPortion];
  mixedHex: string;
  difference: number;
}

interface PaintPair {
  first: MatchablePaint;
  second: MatchablePaint;
  ratioIndex: number;
}

type ApproximatedPair = PaintPair & MixApproximation;

function selectBestPairs(candidates: MatchCandidate[], targetColor: LabColor): PaintPair[] {
  const target = createMixTarget(targetColor);
  const basesByType: Record<PaintType, MatchCandidate[]> = {
    lacquer: [],
    water: [],
    enamel: [],
    other: [],
  };
  const bestPairs: ApproximatedPair[] = [];
  let maxDifference = Infinity;
  candidates.slice(0, MAX_CANDIDATE_COUNT).forEach((candidate, rank) => {
    const bases = basesByType[candidate.paint.type];
    for (const base of bases) {
      const { ratioIndex, difference } = approximateMix(base.pigment, candidate.pigment, target);
      if (difference < maxDifference) {
        bestPairs.push({ first: base.paint, second: candidate.paint, ratioIndex, difference });
      }
    }
    if (rank < BASE_CANDIDATE_COUNT) {
      bases.push(candidate);
    }
    // Truncating in batches avoids both sorting every pair and sorting after every insertion.
    if (bestPairs.length >= 2 * EVALUATED_PAIR_COUNT) {
      sortByDifference(bestPairs).splice(EVALUATED_PAIR_COUNT);
      maxDifference = Math.max(...bestPairs.map(({ difference }) => difference));
    }
  });
  return sortByDifference(bestPairs).slice(0, EVALUATED_PAIR_COUNT);
}

function evaluatePair(pair: PaintPair, target: LabColor, mixColors: ColorMixer): MixMatch {
  const [firstParts, secondParts] = MIX_RATIOS[pair.ratioIndex] as MixRatio;
  const ingredients: MixMatch['ingredients'] = [
    { paint: pair.first, parts: firstParts },
    { paint: pair.second, parts: secondParts },
  ];
  ingredients.sort((left, right) => right.parts - left.parts);
  const mixedHex = mixColors(
    ingredients.map(({ paint, parts }) => ({ swatchHex: paint.swatchHex, parts })),
  );
  return { ingredients, mixedHex, difference: calculateDifference(target, convertToLab(mixedHex)) };
}

/** Steps through adjacent ratios in each direction for as long as the mix gets closer. */
function refineRatio(
  pair: PaintPair,
  initialMix: MixMatch,
  target: LabColor,
  mixColors: ColorMixer,
): MixMatch {
  let bestMix = initialMix;
  for (const step of [-1, 1]) {
    for (let ratioIndex = pair.ratioIndex + step; MIX_RATIOS[ratioIndex]; ratioIndex += step) {
      const mix = evaluatePair({ ...pair, ratioIndex }, target, mixColors);
      if (mix.difference >= bestMix.difference) {
        break;
      }
      bestMix = mix;
    }
  }
  return bestMix;
}

/**
 * Returns mixes of two paints of one type, closest to `target` first, with each pair at most once.
 * `candidates` must be mixable and sorted closest first.
 */
export function searchMixes(candidates: MatchCandidate[], target: LabColor): MixMatch[] {
  const mixColors = createColorMixer();
  const evaluations = selectBestPairs(candidates, target).map((pair) => {
    const mix = evaluatePair(pair, target, mixColors);
    return { pair, mix, difference: mix.difference };
  });
  const refinedMixes = sortByDifference(evaluations)
    .slice(0, REFINED_PAIR_COUNT)
    .map(({ pair, mix }) => refineRatio(pair, mix, target, mixColors));
  return sortByDifference(refinedMixes);
}
