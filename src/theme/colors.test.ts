import { wcagContrast } from 'culori';
import { darkColors, lightColors, TONE_COLORS } from './colors';

const SURFACES = ['background', 'surface', 'surfaceVariant'];
const SURFACE_TEXT_COLORS = [
  'onSurface',
  'onSurfaceVariant',
  'onSurfaceSubtle',
  'primary',
  'success',
  'warning',
  'error',
];
const NAVIGATION_SURFACES = ['navigationBar', 'navigationSurface'];
const NAVIGATION_TEXT_COLORS = [
  'onNavigationBar',
  'navigationActive',
  'navigationInactive',
  'accent',
];

function createPairs(textColors, surfaces) {
  return textColors.flatMap((textColor) => surfaces.map((surface) => [textColor, surface]));
}

const TEXT_PAIRS = [
  ...createPairs(SURFACE_TEXT_COLORS, SURFACES),
  ...createPairs(NAVIGATION_TEXT_COLORS, NAVIGATION_SURFACES),
  ...createPairs(['onPrimary'], ['primary', 'error']),
  ...Object.values(TONE_COLORS).map(({ content, container }) => [content, container]),
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_themeName, colors) => {
  it.each(TEXT_PAIRS)('has a contrast of at least 4.5 for %s on %s', (textColor, surface) => {
    expect(wcagContrast(colors[textColor], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
