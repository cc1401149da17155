import type { PaintFinish, PaintQuantity, PaintType } from '../../src/domain/paint';

/** A `wishlist` paint is not owned. */
type SamplePaint = [
  code: string | null,
  name: string,
  swatchHex: string,
  finish: PaintFinish,
  stock: PaintQuantity | 'wishlist',
];

interface SamplePaintRange {
  brand: string;
  type: PaintType;
  paints: SamplePaint[];
}

export const SAMPLE_THINNER_NAME = 'Levelling Thinner';

export const SAMPLE_PAINT_RANGES: SamplePaintRange[] = [
  {
    brand: 'Kumo',
    type: 'lacquer',
    paints: [
      ['L-01', 'White', '#F4F4F0', 'gloss', 'low'],
      ['L-02', 'Black', '#17171A', 'gloss', 'full'],
      ['L-03', 'Signal Red', '#C5202B', 'gloss', 'half'],
      ['L-04', 'Chrome Yellow', '#F2B61D', 'gloss', 'full'],
      ['L-05', 'Cobalt Blue', '#1D3F8A', 'gloss', 'half'],
      ['L-08', 'Silver', '#B4B8BE', 'metallic', 'empty'],
      ['L-13', 'Neutral Grey', '#7C8087', 'semi_gloss', 'full'],
      ['L-28', 'Gunmetal', '#43474F', 'metallic', 'half'],
      ['L-47', 'Clear Red', '#C8102E', 'clear', 'wishlist'],
      ['L-50', 'Clear Blue', '#1668D9', 'clear', 'full'],
      ['L-59', 'Signal Orange', '#E8622A', 'semi_gloss', 'full'],
      ['L-151', 'Moon Pearl', '#E4E2EE', 'pearl', 'full'],
      ['T-10', SAMPLE_THINNER_NAME, '#E8EEF2', 'clear', 'half'],
    ],
  },
  {
    brand: 'Northfield',
    type: 'water',
    paints: [
      ['W-02', 'Flat White', '#F1F0EA', 'matte', 'full'],
      ['W-08', 'Flat Blue', '#4A72AE', 'matte', 'full'],
      ['W-12', 'Olive Drab', '#5B6B40', 'matte', 'half'],
      ['W-17', 'Navy', '#222F4D', 'matte', 'full'],
      ['W-23', 'Ice Teal', '#4FB0BD', 'semi_gloss', 'half'],
      ['W-60', 'Dark Sand', '#B39B62', 'matte', 'low'],
      ['W-64', 'Rust', '#6B3B2A', 'matte', 'wishlist'],
    ],
  },
  {
    brand: 'Oakline',
    type: 'enamel',
    paints: [
      ['E-01', 'Panel Black', '#1E1E20', 'matte', 'half'],
      ['E-06', 'Panel Brown', '#4D3526', 'matte', 'full'],
      ['E-12', 'Gold', '#C9A035', 'metallic', 'full'],
      ['E-16', 'Royal Purple', '#5B2C94', 'gloss', 'full'],
    ],
  },
  {
    brand: 'Tessera',
    type: 'other',
    paints: [
      [null, 'Soot Pigment', '#2A2826', 'matte', 'full'],
      [null, 'Dry Mud Pigment', '#8C7355', 'matte', 'half'],
    ],
  },
];

/** The first paint of a mix is its base. */
type SampleMix = [paintName: string, parts: number][];

interface SampleRecipe {
  mix: SampleMix;
  thinnerPercent: number | null;
  note: string;
}

/** A paint name that is in no range stands for a deleted paint. */
export const SAMPLE_RECIPES = {
  'Chest blue': {
    mix: [
      ['Cobalt Blue', 6],
      ['White', 2],
    ],
    thinnerPercent: 150,
    note: 'Add the white last. It dries a shade darker.',
  },
  'Crane yellow': {
    mix: [
      ['Chrome Yellow', 13],
      ['Signal Orange', 1],
      ['White', 6],
    ],
    thinnerPercent: 120,
    note: 'Needs a pink or white undercoat.',
  },
  'Ember crimson': {
    mix: [
      ['Signal Red', 9],
      ['Black', 1],
      [SAMPLE_THINNER_NAME, 20],
    ],
    thinnerPercent: 200,
    note: '',
  },
  'Faded olive': {
    mix: [
      ['Olive Drab', 4],
      ['Buff', 1],
    ],
    thinnerPercent: null,
    note: 'For upper surfaces.',
  },
} satisfies Record<string, SampleRecipe>;
