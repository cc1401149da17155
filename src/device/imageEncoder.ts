import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type SaveOptions,
} from 'expo-image-manipulator';
import type { ImageSize } from '../domain/photo';
import type { EncodedImage, JpegOptions } from '../services/platformServices';

/** Returns the size after EXIF orientation is applied. */
async function measureImage(context: ImageManipulatorContext): Promise<ImageSize> {
  const image = await context.renderAsync();
  try {
    return { width: image.width, height: image.height };
  } finally {
    image.release();
  }
}

async function saveImage(
  context: ImageManipulatorContext,
  options: SaveOptions,
): Promise<EncodedImage> {
  const image = await context.renderAsync();
  try {
    const { uri, width, height } = await image.saveAsync(options);
    return { uri, width, height };
  } finally {
    image.release();
  }
}

/**
 * Encodes the pixels of `sourceUri` without its metadata. The OS chooses the color of transparent
 * pixels. The source decodes at full size, about 200 MB for 50 megapixels, so await each call
 * before the next.
 */
export async function encodeJpeg(
  sourceUri: string,
  { maxLongEdge, quality }: JpegOptions,
): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const { width, height } = await measureImage(context);
    if (Math.max(width, height) > maxLongEdge) {
      context.resize(width >= height ? { width: maxLongEdge } : { height: maxLongEdge });
    }
    return await saveImage(context, { format: SaveFormat.JPEG, compress: quality });
  } finally {
    context.release();
  }
}

/** Resolves with `sourceUri` if the image already has `size`, otherwise with a temporary copy. */
export async function resizePng(sourceUri: string, size: ImageSize): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const { width, height } = await measureImage(context);
    if (width === size.width && height === size.height) {
      return sourceUri;
    }
    context.resize(size);
    const { uri } = await saveImage(context, { format: SaveFormat.PNG });
    return uri;
  } finally {
    context.release();
  }
}
