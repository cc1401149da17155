import { ImageManipulator } from 'expo-image-manipulator';
import { encodeJpeg, resizePng } from './imageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const SOURCE_URI = 'file:///cache/source';
const SAVED_IMAGE = { uri: 'file:///cache/saved', width: 1600, height: 1200 };

function createImageMock(size) {
  return { ...size, saveAsync: jest.fn().mockResolvedValue(SAVED_IMAGE), release: jest.fn() };
}

function mockManipulator(sourceSize) {
  const sourceImage = createImageMock(sourceSize);
  const outputImage = createImageMock({});
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(sourceImage).mockResolvedValueOnce(outputImage),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, sourceImage, outputImage };
}

describe('encodeJpeg', () => {
  const OPTIONS = { maxLongEdge: 1600, quality: 0.8 };

  it.each([
    [4000, 3000, { width: 1600 }],
    [3000, 4000, { height: 1600 }],
    [1601, 1601, { width: 1600 }],
  ])('limits only the long edge of a %i×%i image', async (width, height, expectedSize) => {
    const { context } = mockManipulator({ width, height });

    await encodeJpeg(SOURCE_URI, OPTIONS);

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it.each([
    [1600, 1200],
    [480, 640],
  ])('does not resize a %i×%i image', async (width, height) => {
    const { context } = mockManipulator({ width, height });

    await encodeJpeg(SOURCE_URI, OPTIONS);

    expect(context.resize).not.toHaveBeenCalled();
  });

  it('re-encodes an image that needs no resizing', async () => {
    const { outputImage } = mockManipulator({ width: 640, height: 480 });

    await encodeJpeg(SOURCE_URI, OPTIONS);

    expect(outputImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('resolves with the URI and size of the saved file', async () => {
    mockManipulator({ width: 4000, height: 3000 });

    expect(await encodeJpeg(SOURCE_URI, OPTIONS)).toEqual(SAVED_IMAGE);
  });

  it.each(['context', 'sourceImage', 'outputImage'])(
    'releases %s after saving',
    async (objectName) => {
      const nativeObjects = mockManipulator({ width: 4000, height: 3000 });

      await encodeJpeg(SOURCE_URI, OPTIONS);

      expect(nativeObjects[objectName].release).toHaveBeenCalledTimes(1);
    },
  );

  it.each(['context', 'sourceImage', 'outputImage'])(
    'releases %s when saving fails',
    async (objectName) => {
      const nativeObjects = mockManipulator({ width: 4000, height: 3000 });
      nativeObjects.outputImage.saveAsync.mockRejectedValue(new Error('ENOSPC'));

      await expect(encodeJpeg(SOURCE_URI, OPTIONS)).rejects.toThrow('ENOSPC');

      expect(nativeObjects[objectName].release).toHaveBeenCalledTimes(1);
    },
  );
});

describe('resizePng', () => {
  const SIZE = { width: 1080, height: 1350 };

  it('resolves with sourceUri when the size matches', async () => {
    mockManipulator(SIZE);

    expect(await resizePng(SOURCE_URI, SIZE)).toBe(SOURCE_URI);
  });

  it.each([
    [1081, 1350],
    [1080, 1349],
  ])('saves a resized copy of a %i×%i image', async (width, height) => {
    const { context, outputImage } = mockManipulator({ width, height });

    const uri = await resizePng(SOURCE_URI, SIZE);

    expect(context.resize).toHaveBeenCalledWith(SIZE);
    expect(outputImage.saveAsync).toHaveBeenCalledWith({ format: 'png' });
    expect(uri).toBe(SAVED_IMAGE.uri);
  });
});
