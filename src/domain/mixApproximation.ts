import { lrgb, type Lrgb, wcagLuminance } from 'culori';
import type { LabColor } from './colorDifference';

// The Kubelka-Munk model of mixColors on 3 bands (red, green, blue) in place of 38. It is accurate
// enough to preselect pairs of paints, and its results are never shown.

export type MixRatio = readonly [firstParts: number, secondParts: number];

/** Ordered by the share of the second paint. */
export const MIX_RATIOS: readonly MixRatio[] = [
  [9, 1],
  [7, 1],
  [5, 1],
  [4, 1],
  [3, 1],
  [2, 1],
  [3, 2],
  [1, 1],
  [2, 3],
  [1, 2],
  [1, 3],
  [1, 4],
  [1, 5],
  [1, 7],
  [1, 9],
];

const SECOND_SHARES = MIX_RATIOS.map(([first, second]) => second / (first + second));

interface NearestRatio {
  ratioIndex: number;
  share: number;
}

/** The nearest ratio for each whole percentage of the second paint. */
const RATIOS_BY_PERCENT = Array.from({ length: 101 }, (_, percent): NearestRatio => {
  const share = SECOND_SHARES.reduce((nearest, candidate) =>
    Math.abs(candidate - percent / 100) < Math.abs(nearest - percent / 100) ? candidate : nearest,
  );
  return { ratioIndex: SECOND_SHARES.indexOf(share), share };
});

/** The fraction of each primary that spectral.js reflects in the other two bands. */
const BAND_CROSSTALK = 0.015;
// Absorption is infinite at reflectance 0, and its weight is infinite at reflectance 1.
const MIN_REFLECTANCE = 0.001;
const REFLECTANCE_RANGE = 0.97;

interface Bands {
  r: number;
  g: number;
  b: number;
}

export interface Pigment {
  /** The Kubelka-Munk ratio K/S, which mixes linearly. */
  absorption: Bands;
  /** A pigment's concentration in a mix is proportional to its parts times its luminance. */
  luminance: number;
}

interface MixTarget {
  absorption: Bands;
  /** The square root of reflectance, which is roughly uniform to the eye. */
  lightness: Bands;
  /** Proportional to the squared slope of lightness over absorption at the target. */
  weights: Bands;
}

export interface MixApproximation {
  /** An index of `MIX_RATIOS`. */
  ratioIndex: number;
  /** The squared distance in band lightness. It is not comparable with CIEDE2000. */
  difference: number;
}

function mapBands({ r, g, b }: Bands, transformValue: (value: number) => number): Bands {
  return { r: transformValue(r), g: transformValue(g), b: transformValue(b) };
}

function calculateReflectance(channels: Lrgb): Bands {
  const crosstalk = BAND_CROSSTALK * (channels.r + channels.g + channels.b);
  return mapBands(
    channels,
    (channel) =>
      MIN_REFLECTANCE + REFLECTANCE_RANGE * (channel * (1 - 3 * BAND_CROSSTALK) + crosstalk),
  );
}

function calculateAbsorption(reflectance: number): number {
  return (1 - reflectance) ** 2 / (2 * reflectance);
}

function calculateLightness(absorption: number): number {
  return Math.sqrt(1 + absorption - Math.sqrt(absorption * (absorption + 2)));
}

export function createPigment(color: LabColor): Pigment {
  const channels = lrgb(color);
  return {
    absorption: mapBands(calculateReflectance(channels), calculateAbsorption),
    luminance: MIN_REFLECTANCE + wcagLuminance(channels),
  };
}

export function createMixTarget(color: LabColor): MixTarget {
  const reflectance = calculateReflectance(lrgb(color));
  return {
    absorption: mapBands(reflectance, calculateAbsorption),
    lightness: mapBands(reflectance, Math.sqrt),
    weights: mapBands(reflectance, (value) => value ** 3 / (1 - value ** 2) ** 2),
  };
}

/** Returns the position from `start` (0) to `end` (1) nearest to `target`, by least squares. */
function fitConcentration(start: Bands, end: Bands, { absorption, weights }: MixTarget): number {
  const r = end.r - start.r;
  const g = end.g - start.g;
  const b = end.b - start.b;
  const squaredLength = weights.r * r * r + weights.g * g * g + weights.b * b * b;
  const projection =
    weights.r * r * (absorption.r - start.r) +
    weights.g * g * (absorption.g - start.g) +
    weights.b * b * (absorption.b - start.b);
  if (projection <= 0) {
    return 0;
  }
  return projection >= squaredLength ? 1 : projection / squaredLength;
}

/** Chooses a ratio of `first` and `second` for `target`, and rates the result. */
export function approximateMix(
  first: Pigment,
  second: Pigment,
  target: MixTarget,
): MixApproximation {
  const start = first.absorption;
  const end = second.absorption;
  const idealConcentration = fitConcentration(start, end, target);
  const firstParts = (1 - idealConcentration) / first.luminance;
  const secondParts = idealConcentration / second.luminance;
  const percent = Math.round((100 * secondParts) / (firstParts + secondParts));
  const { ratioIndex, share } = RATIOS_BY_PERCENT[percent] as NearestRatio;

  const concentration =
    (share * second.luminance) / (share * second.luminance + (1 - share) * first.luminance);
  const r = calculateLightness(start.r + concentration * (end.r - start.r)) - target.lightness.r;
  const g = calculateLightness(start.g + concentration * (end.g - start.g)) - target.lightness.g;
  const b = calculateLightness(start.b + concentration * (end.b - start.b)) - target.lightness.b;
  return { ratioIndex, difference: r * r + g * g + b * b };
}
