import type { KitStatus } from '../../src/domain/kit';
import type { StageType } from '../../src/domain/stage';
import type { SAMPLE_RECIPES } from './samplePaints';
import type { SamplePhotoName } from './samplePhotos';

// Dates are relative to today, so that the charts always have recent data.

interface SampleStage {
  type: StageType;
  daysAgo: number;
  note: string;
  photos?: SamplePhotoName[];
  paintNames?: string[];
  recipeName?: keyof typeof SAMPLE_RECIPES;
}

export type SampleKit = [
  name: string,
  grade: string,
  scale: string,
  series: string | null,
  price: number | null,
  boughtDaysAgo: number,
  status: KitStatus,
  cover?: SamplePhotoName,
];

/** In the order of the kit grid. */
export const SAMPLE_KITS: SampleKit[] = [
  ['Kestrel Mk-II', 'MG', '1/100', 'Orbit Frontier', 5500, 89, 'in_progress', 'kestrelCover'],
  ['Dockhand Loader', 'HG', '1/144', 'Harbor Works', 2200, 120, 'completed', 'dockhandCover'],
  ['Glacier Sentry', 'RG', '1/144', 'Polar Line', 3850, 205, 'on_hold', 'glacierCover'],
  ['Nocturne Stalker', 'MG', '1/100', 'Orbit Frontier', 6600, 4, 'unopened', 'nocturneCover'],
  ['Ember Seraph', 'PG', '1/60', 'Ashen Crown', 19800, 150, 'completed', 'emberCover'],
  ['Bulwark Type-4', 'HG', '1/144', 'Orbit Frontier', 2500, 300, 'completed', 'bulwarkCover'],
  ['Marten Light Tank', '', '1/35', 'Desert Column', 4180, 520, 'completed', 'tankCover'],
  ['Halberd Custom', 'HG', '1/144', 'Orbit Frontier', 2750, 25, 'unopened'],
  ['ハヤブサ改', 'RE/100', '1/100', '軌道戦線', 4400, 33, 'in_progress', 'kestrelAssembly'],
  ['Kämpe Zwei', 'MG', '1/100', 'Polar Line', 7150, 58, 'unopened'],
  ['Ember Seraph Wing Set', 'PG', '1/60', 'Ashen Crown', 8800, 178, 'unopened', 'emberRunners'],
  ['Pocket Kestrel', 'SD', 'Non-scale', 'Orbit Frontier', 0, 240, 'unopened'],
  ['Bulwark Commander', 'HG', '1/144', 'Orbit Frontier', 2860, 268, 'unopened', 'bulwarkCloseup'],
  ['Display Stand', '', 'Non-scale', null, null, 330, 'unopened'],
];

export const SAMPLE_KIT_NOTES: Record<string, string> = {
  'Glacier Sentry': 'Waiting for a replacement for part B14.',
  'Pocket Kestrel': 'Birthday present.',
};

/** By kit name, oldest first. The first stage starts the build, and the last one completes it. */
export const SAMPLE_STAGES: Record<string, SampleStage[]> = {
  'Kestrel Mk-II': [
    {
      type: 'other',
      daysAgo: 67,
      note: 'Checked and washed the runners.',
      photos: ['kestrelRunners'],
    },
    {
      type: 'assembly',
      daysAgo: 60,
      note: 'Test fit. The left hip is loose.',
      photos: ['kestrelAssembly'],
    },
    {
      type: 'panel_lining',
      daysAgo: 21,
      note: 'Deepened the lines on the skirt armour first.',
      photos: ['kestrelCloseup'],
      paintNames: ['Panel Black'],
    },
    {
      type: 'painting',
      daysAgo: 3,
      note: 'Two thin coats over grey primer at 15 psi.',
      photos: ['kestrelPrimer', 'kestrelCover', 'kestrelRear'],
      recipeName: 'Chest blue',
    },
  ],
  'Dockhand Loader': [
    { type: 'assembly', daysAgo: 75, note: 'One evening, no seams to fill.' },
    { type: 'painting', daysAgo: 52, note: '', recipeName: 'Crane yellow' },
    {
      type: 'topcoat',
      daysAgo: 31,
      note: 'Semi-gloss, after touching up the joints.',
      photos: ['dockhandCover'],
      paintNames: ['Gunmetal'],
    },
  ],
  'Glacier Sentry': [
    { type: 'assembly', daysAgo: 190, note: 'Snapped an antenna.', photos: ['missing'] },
    {
      type: 'partial_painting',
      daysAgo: 160,
      note: 'Shield and sensors only.',
      photos: ['glacierCover'],
      recipeName: 'Chest blue',
    },
  ],
  'Ember Seraph': [
    { type: 'assembly', daysAgo: 140, note: 'Inner frame first.', photos: ['emberRunners'] },
    { type: 'painting', daysAgo: 70, note: 'Over a silver base.', recipeName: 'Ember crimson' },
    {
      type: 'decals',
      daysAgo: 5,
      note: 'Softener on the wing markings.',
      photos: ['emberCover'],
      paintNames: ['Gold'],
    },
  ],
  'Bulwark Type-4': [
    {
      type: 'painting',
      daysAgo: 280,
      note: '',
      photos: ['bulwarkCover'],
      recipeName: 'Faded olive',
    },
    {
      type: 'weathering',
      daysAgo: 255,
      note: 'Soot around the cannon muzzles.',
      photos: ['bulwarkCloseup'],
      paintNames: ['Soot Pigment', 'Dry Mud Pigment'],
    },
  ],
  'Marten Light Tank': [
    { type: 'assembly', daysAgo: 470, note: '' },
    {
      type: 'painting',
      daysAgo: 440,
      note: 'Brush painted.',
      photos: ['tankCover'],
      paintNames: ['Dark Sand'],
    },
  ],
  ハヤブサ改: [{ type: 'assembly', daysAgo: 9, note: '仮組み完了。', photos: ['kestrelAssembly'] }],
};
