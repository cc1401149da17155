import { createTemporaryFile, createTestServices } from '../../tests/helpers/createTestServices';
import { createJpegBytes } from '../../tests/helpers/fixtures';
import { storePhoto } from './photoFiles';

it('encodes with a long edge of 1600 and quality 0.8', async () => {
  const services = await createTestServices();
  const sourceUri = createTemporaryFile(services.files, createJpegBytes('photo'));

  await storePhoto(services, sourceUri);

  expect(services.encodeJpeg).toHaveBeenCalledWith(sourceUri, { maxLongEdge: 1600, quality: 0.8 });
});

it('rejects and deletes a truncated encoder output', async () => {
  const services = await createTestServices();
  const sourceUri = createTemporaryFile(services.files, createJpegBytes('photo').slice(0, -2));

  await expect(storePhoto(services, sourceUri)).rejects.toThrow('not a complete JPEG');

  expect([...services.files.filesByUri.keys()]).toEqual([sourceUri]);
});
