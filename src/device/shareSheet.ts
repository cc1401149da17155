import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { StoredFile } from '../services/fileStorage';
import { fileStorage } from './fileStorage';
import { createLaunchGuard } from './launchGuard';

const guardLaunch = createLaunchGuard<void>(undefined);

/** On Android the receiving app may read `file` after this resolves, so keep the file. */
export function shareFile(file: StoredFile, mimeType: string): Promise<void> {
  return guardLaunch(() => shareAsync(fileStorage.getUri(file), { mimeType }));
}

/**
 * On iOS the promise can stay pending if the user picks a target and then cancels, so neither a
 * launch guard nor a busy state may depend on it.
 */
export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}
