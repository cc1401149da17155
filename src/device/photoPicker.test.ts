import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PHOTO_URI = 'file:///cache/ImagePicker/photo.jpg';
const SUCCESS_RESULT = { canceled: false, assets: [{ uri: PHOTO_URI }] };
const CANCELED_RESULT = { canceled: true, assets: null };

beforeEach(() => {
  jest.resetAllMocks();
  launchCameraAsync.mockResolvedValue(SUCCESS_RESULT);
  launchImageLibraryAsync.mockResolvedValue(SUCCESS_RESULT);
});

it.each([true, false])('reports camera access when granted is %s', async (granted) => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await photoPicker.requestCameraAccess()).toBe(granted);
});

describe('takePhoto', () => {
  it('resolves with the URI of the photo', async () => {
    expect(await photoPicker.takePhoto()).toEqual([PHOTO_URI]);
  });

  it('resolves with no URIs after cancellation', async () => {
    launchCameraAsync.mockResolvedValue(CANCELED_RESULT);

    expect(await photoPicker.takePhoto()).toEqual([]);
  });

  it('rejects when the camera cannot launch', async () => {
    launchCameraAsync.mockRejectedValue(new Error('No camera app'));

    await expect(photoPicker.takePhoto()).rejects.toThrow('No camera app');
  });
});

describe('choosePhotos', () => {
  it('resolves with the URIs in selection order', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///2.jpg' }, { uri: 'file:///1.jpg' }],
    });

    expect(await photoPicker.choosePhotos(10)).toEqual(['file:///2.jpg', 'file:///1.jpg']);
  });

  it.each([
    { selectionLimit: 1, allowsMultipleSelection: false },
    { selectionLimit: 10, allowsMultipleSelection: true },
  ])('launches the picker with %j', async (expectedOptions) => {
    await photoPicker.choosePhotos(expectedOptions.selectionLimit);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining(expectedOptions));
  });

  it('does not launch when selectionLimit is 0', async () => {
    await photoPicker.choosePhotos(0);

    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  it('does not launch while the camera is open', async () => {
    await Promise.all([photoPicker.takePhoto(), photoPicker.choosePhotos(10)]);

    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });
});

describe('getPendingPhotos', () => {
  it('resolves with the URIs of a pending result', async () => {
    getPendingResultAsync.mockResolvedValue(SUCCESS_RESULT);

    expect(await photoPicker.getPendingPhotos()).toEqual([PHOTO_URI]);
  });

  it.each([null, CANCELED_RESULT, { code: 'ERR_FAILED_TO_PICK_MEDIA' }])(
    'resolves with no URIs for %j',
    async (result) => {
      getPendingResultAsync.mockResolvedValue(result);

      expect(await photoPicker.getPendingPhotos()).toEqual([]);
    },
  );
});
