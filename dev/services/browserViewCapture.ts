import { captureRef } from 'react-native-view-shot';
import type { PlatformServices } from '../../src/services/platformServices';

/** Resolves with a data URI, because the library cannot write a file in a browser. */
export const captureBrowserView: PlatformServices['captureView'] = (viewRef, pixelSize) =>
  captureRef(viewRef, { ...pixelSize, format: 'png', result: 'data-uri' });
