import { exportBackupText } from '../../tests/helpers/backup';
import { createTestContext } from '../../tests/helpers/createTestContext';
import {
  createJpegBytes,
  createKitFixture,
  createPhotoFixture,
} from '../../tests/helpers/fixtures';
import { estimateBackupBytes, measureBackupBytes } from './backupSize';
import { createTask } from './task';

async function createContextWithPhotos(photoCount) {
  const context = await createTestContext({
    kits: [createKitFixture({ id: 'kit' })],
    photos: Array.from({ length: photoCount }, () =>
      createPhotoFixture({ ownerType: 'kit', ownerId: 'kit' }),
    ),
  });
  const { files } = context.services;
  const photoBytes = createJpegBytes('x'.repeat(50_000));
  [...files.filesByUri.keys()].forEach((uri) => files.writeUri(uri, photoBytes));
  return context;
}

it.each([estimateBackupBytes, measureBackupBytes])(
  '%p is within 5%% of the file size',
  async (calculateBytes) => {
    const context = await createContextWithPhotos(40);
    const { length: expectedBytes } = await exportBackupText(context);

    const sizeBytes = await calculateBytes(context.database, context.services.files, createTask());

    expect(sizeBytes / expectedBytes).toBeCloseTo(1, 1);
  },
);

it('estimates 0 bytes for an empty collection', async () => {
  const { database, services } = await createTestContext();

  expect(estimateBackupBytes(database, services.files)).toBe(0);
});

it('estimates from 24 of 200 photo files', async () => {
  const { database, services } = await createContextWithPhotos(200);
  const getFileInfo = jest.spyOn(services.files, 'getFileInfo');

  estimateBackupBytes(database, services.files);

  expect(getFileInfo).toHaveBeenCalledTimes(24);
});
