import type { PhotoPicker, PickedDocument } from '../../src/services/platformServices';
import type { BrowserFileStorage } from './browserFileStorage';

type FileInputOptions = Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>>;

function selectFiles(options: FileInputOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...options,
  });
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

export function createBrowserPhotoPicker(files: BrowserFileStorage): PhotoPicker {
  async function selectImages(options: FileInputOptions): Promise<string[]> {
    const selectedFiles = await selectFiles({ accept: 'image/*', ...options });
    return Promise.all(selectedFiles.map((file) => files.createTemporaryFile(file)));
  }

  return {
    requestCameraAccess: async () => true,
    takePhoto: () => selectImages({ capture: 'environment' }),
    choosePhotos: (selectionLimit) => selectImages({ multiple: selectionLimit > 1 }),
    getPendingPhotos: async () => [],
  };
}

export async function pickBrowserDocument(
  files: BrowserFileStorage,
): Promise<PickedDocument | null> {
  const [file] = await selectFiles({});
  if (!file) {
    return null;
  }
  const uri = await files.createTemporaryFile(file);
  return { uri, name: file.name, sizeBytes: file.size, isTemporaryCopy: true };
}
