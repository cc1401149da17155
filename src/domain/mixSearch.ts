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
const PARTNER_COUNT = 600;
/** The number of nearest paints that are paired with every partner of their type. */
const ANCHOR_COUNT = 40;
/** The number of pairs that `mixColors` evaluates at their approximated ratio. */
const SHORTLIST_COUNT = 60;
/** The number of pairs that `mixColors` also evaluates at adjacent ratios. */
const REFINEMENT_COUNT = 20;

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

function shortlistPairs(candidates: MatchCandidate[], targetColor: LabColor): PaintPair[] {
  const target = createMixTarget(targetColor);
  const anchorsByType: Record<PaintType, MatchCandidate[]> = {
    lacquer: [],
    water: [],
    enamel: [],
    other: [],
  };
  const shortlist: ApproximatedPair[] = [];
  let cutoff = Infinity;
  candidates.slice(0, PARTNER_COUNT).forEach((partner, rank) => {
    const anchors = anchorsByType[partner.paint.type];
    for (const anchor of anchors) {
      const { ratioIndex, difference } = approximateMix(anchor.pigment, partner.pigment, target);
      if (difference < cutoff) {
        shortlist.push({ first: anchor.paint, second: partner.paint, ratioIndex, difference });
      }
    }
    if (rank < ANCHOR_COUNT) {
      anchors.push(partner);
    }
    // Truncating in batches avoids both sorting every pair and sorting after every insertion.
    if (shortlist.length >= 2 * SHORTLIST_COUNT) {
      sortByDifference(shortlist).splice(SHORTLIST_COUNT);
      cutoff = Math.max(...shortlist.map(({ difference }) => difference));
    }
  });
  return sortByDifference(shortlist).slice(0, SHORTLIST_COUNT);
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
  const evaluations = shortlistPairs(candidates, target).map((pair) => {
    const mix = evaluatePair(pair, target, mixColors);
    return { pair, mix, difference: mix.difference };
  });
  const refinedMixes = sortByDifference(evaluations)
    .slice(0, REFINEMENT_COUNT)
    .map(({ pair, mix }) => refineRatio(pair, mix, target, mixColors));
  return sortByDifference(refinedMixes);
}
