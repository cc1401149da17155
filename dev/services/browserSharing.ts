import type { FileStorage } from '../../src/services/fileStorage';
import type { Sharing } from '../../src/services/platformServices';

function downloadUrl(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** The preview's share sheet is a download. */
export function createBrowserSharing(files: FileStorage): Sharing {
  return {
    shareFile: async (file) => downloadUrl(files.getUri(file), file.name),
    shareText: async (text) =>
      downloadUrl(`data:text/plain;charset=utf-8,${encodeURIComponent(text)}`, 'shared-text.txt'),
    async saveToDirectory(file) {
      downloadUrl(files.getUri(file), file.name);
      return true;
    },
  };
}
