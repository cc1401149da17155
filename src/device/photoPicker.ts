import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PhotoPicker } from '../services/platformServices';
import { createLaunchGuard } from './launchGuard';

const guardLaunch = createLaunchGuard<ImagePickerResult>({ canceled: true, assets: null });

function getAssetUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

export const photoPicker: PhotoPicker = {
  async requestCameraAccess() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted;
  },

  async takePhoto() {
    const result = await guardLaunch(() => launchCameraAsync({ mediaTypes: 'images' }));
    return getAssetUris(result);
  },

  async choosePhotos(selectionLimit) {
    // The native pickers treat a selectionLimit of 0 as unlimited.
    if (selectionLimit < 1) {
      return [];
    }
    // The system picker needs no library permission.
    const result = await guardLaunch(() =>
      launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: selectionLimit > 1,
        orderedSelection: selectionLimit > 1,
        selectionLimit,
      }),
    );
    return getAssetUris(result);
  },

  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? getAssetUris(result) : [];
  },
};
