import { convertToLab, type LabColor } from './colorDifference';
import { createPigment, type Pigment } from './mixApproximation';
import type { Paint, PaintFinish } from './paint';

/** A swatch does not predict how metallic flakes, pearl or a translucent paint mix. */
export const MIXABLE_FINISHES: readonly PaintFinish[] = ['gloss', 'semi_gloss', 'matte'];

export type MatchablePaint = Pick<
  Paint,
  'id' | 'brand' | 'code' | 'name' | 'type' | 'finish' | 'swatchHex'
>;

/** A paint with the values of a search that do not depend on the target. */
export interface MatchCandidate {
  paint: MatchablePaint;
  color: LabColor;
  pigment: Pigment;
  isMixable: boolean;
}

/** Of paints with equal `type` and `swatchHex`, only the first is mixable, so no mix repeats. */
export function prepareCandidates(paints: MatchablePaint[]): MatchCandidate[] {
  const mixableKeys = new Set<string>();
  return paints.map((paint) => {
    const key = `${paint.type}${paint.swatchHex}`;
    const isMixable = MIXABLE_FINISHES.includes(paint.finish) && !mixableKeys.has(key);
    if (isMixable) {
      mixableKeys.add(key);
    }
    const color = convertToLab(paint.swatchHex);
    return { paint, color, pigment: createPigment(color), isMixable };
  });
}
