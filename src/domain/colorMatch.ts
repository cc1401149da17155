import { calculateDifference, convertToLab, sortByDifference } from './colorDifference';
import type { MatchablePaint, MatchCandidate } from './matchCandidate';
import { type MixMatch, searchMixes } from './mixSearch';

const MAX_PAINT_COUNT = 3;
const MAX_MIX_COUNT = 3;

export interface PaintMatch {
  paint: MatchablePaint;
  difference: number;
}

/** Both lists are sorted by CIEDE2000 difference, closest first. */
export interface ColorMatch {
  paints: PaintMatch[];
  /** Only mixes that are closer than every single paint. */
  mixes: MixMatch[];
}

export function matchColor(candidates: MatchCandidate[], targetHex: string): ColorMatch {
  const target = convertToLab(targetHex);
  const ranking = sortByDifference(
    candidates.map((candidate) => ({
      candidate,
      difference: calculateDifference(target, candidate.color),
    })),
  );
  const paints = ranking
    .slice(0, MAX_PAINT_COUNT)
    .map(({ candidate, difference }) => ({ paint: candidate.paint, difference }));
  const mixableCandidates = ranking
    .map(({ candidate }) => candidate)
    .filter(({ isMixable }) => isMixable);
  const mixes = searchMixes(mixableCandidates, target)
    .filter((mix) => paints.every(({ difference }) => mix.difference < difference))
    .slice(0, MAX_MIX_COUNT);
  return { paints, mixes };
}
