import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_WIDTH = 360;

/** True on a small phone or with large text, where a row moves its trailing part to a new line. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WINDOW_WIDTH * fontScale;
}
