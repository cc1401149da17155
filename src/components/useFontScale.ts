import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme/metrics';

/** Returns the scale of body text, for sizes that grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
