import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { fileStorage } from './fileStorage';
import * as imageEncoder from './imageEncoder';
import { captureView } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW_REF = { current: {} };
const PIXEL_SIZE = { width: 1080, height: 1350 };
const CAPTURED_URI = 'file:///cache/captured.png';
const RESIZED_URI = 'file:///cache/resized.png';

beforeEach(() => {
  captureRef.mockReset().mockResolvedValue(CAPTURED_URI);
  jest.spyOn(imageEncoder, 'resizePng').mockImplementation(async (sourceUri) => sourceUri);
  jest.spyOn(fileStorage, 'deleteTemporaryFile');
});

afterEach(() => jest.restoreAllMocks());

it.each([
  [2, { width: 540, height: 675 }],
  [3, { width: 360, height: 450 }],
])(
  'requests points on iOS and pixels on Android at pixel ratio %d',
  async (pixelRatio, pointSize) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
    const expectedSize = Platform.select({ ios: pointSize, android: PIXEL_SIZE });

    await captureView(VIEW_REF, PIXEL_SIZE);

    expect(captureRef).toHaveBeenCalledWith(VIEW_REF, { format: 'png', ...expectedSize });
  },
);

it.each(['/cache/captured.png', CAPTURED_URI])('resolves %s as a file URI', async (pathOrUri) => {
  captureRef.mockResolvedValue(pathOrUri);

  expect(await captureView(VIEW_REF, PIXEL_SIZE)).toBe(CAPTURED_URI);
});

it('keeps a capture that already has pixelSize', async () => {
  await captureView(VIEW_REF, PIXEL_SIZE);

  expect(fileStorage.deleteTemporaryFile).not.toHaveBeenCalled();
});

it('replaces a capture of another size with a resized copy', async () => {
  imageEncoder.resizePng.mockResolvedValue(RESIZED_URI);

  expect(await captureView(VIEW_REF, PIXEL_SIZE)).toBe(RESIZED_URI);

  expect(imageEncoder.resizePng).toHaveBeenCalledWith(CAPTURED_URI, PIXEL_SIZE);
  expect(fileStorage.deleteTemporaryFile).toHaveBeenCalledWith(CAPTURED_URI);
});

it('deletes the capture when resizing fails', async () => {
  imageEncoder.resizePng.mockRejectedValue(new Error('ENOSPC'));

  await expect(captureView(VIEW_REF, PIXEL_SIZE)).rejects.toThrow('ENOSPC');

  expect(fileStorage.deleteTemporaryFile).toHaveBeenCalledWith(CAPTURED_URI);
});
