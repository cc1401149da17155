import type { RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ImageSize } from '../domain/photo';
import { fileStorage } from './fileStorage';
import { resizePng } from './imageEncoder';

async function capturePng(viewRef: RefObject<View | null>, pixelSize: ImageSize): Promise<string> {
  // captureRef takes points on iOS and pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const pathOrUri = await captureRef(viewRef, {
    format: 'png',
    width: pixelSize.width / pixelsPerUnit,
    height: pixelSize.height / pixelsPerUnit,
  });
  // iOS returns a path without a scheme, to which expo-file-system denies access.
  return pathOrUri.startsWith('file://') ? pathOrUri : `file://${pathOrUri}`;
}

export async function captureView(
  viewRef: RefObject<View | null>,
  pixelSize: ImageSize,
): Promise<string> {
  const capturedUri = await capturePng(viewRef, pixelSize);
  let resultUri: string | undefined;
  try {
    // Rounding from points to pixels can change the captured size.
    resultUri = await resizePng(capturedUri, pixelSize);
    return resultUri;
  } finally {
    if (resultUri !== capturedUri) {
      fileStorage.deleteTemporaryFile(capturedUri);
    }
  }
}
