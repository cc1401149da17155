import { createTemporaryFile, type TestServices } from './createTestServices';
import { createJpegBytes } from './fixtures';

/** Writes `photoCount` distinct images as a picker would, and returns their URIs. */
export function createPickedPhotos({ files }: TestServices, photoCount: number) {
  return Array.from({ length: photoCount }, (_, index) =>
    createTemporaryFile(files, createJpegBytes(`picked-${index}`)),
  );
}

/** Makes the photo library picker return `photoCount` images the next time it opens. */
export function queueChosenPhotos(services: TestServices, photoCount: number) {
  services.photoPicker.choosePhotos.mockResolvedValueOnce(createPickedPhotos(services, photoCount));
}

/** Makes the document picker return `content` the next time it opens. */
export function queuePickedDocument(
  services: TestServices,
  content: string | Uint8Array,
  { name = 'document', isTemporaryCopy = true } = {},
) {
  const bytes = Buffer.from(content);
  const uri = createTemporaryFile(services.files, bytes);
  const pickedDocument = { uri, name, sizeBytes: bytes.length, isTemporaryCopy };
  services.pickDocument.mockResolvedValueOnce(pickedDocument);
  return pickedDocument;
}
