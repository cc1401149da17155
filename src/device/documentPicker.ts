import { getDocumentAsync, type DocumentPickerResult } from 'expo-document-picker';
import { Platform } from 'react-native';
import type { PickedDocument } from '../services/platformServices';
import { createLaunchGuard } from './launchGuard';

const guardLaunch = createLaunchGuard<DocumentPickerResult>({ canceled: true, assets: null });

export async function pickDocument(): Promise<PickedDocument | null> {
  const result = await guardLaunch(() =>
    getDocumentAsync({
      // Some Android providers label JSON and CSV files as binary, which a filter would disable.
      type: '*/*',
      // The library copies on the UI thread, and a backup can exceed 1 GB.
      copyToCacheDirectory: false,
    }),
  );
  const asset = result.assets?.[0];
  if (!asset) {
    return null;
  }
  return {
    uri: asset.uri,
    name: asset.name,
    sizeBytes: asset.size ?? null,
    // iOS copies the document into the tmp directory. Android grants access to the original.
    isTemporaryCopy: Platform.OS === 'ios',
  };
}
