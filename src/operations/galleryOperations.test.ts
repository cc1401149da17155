import { createTestContext } from '../../tests/helpers/createTestContext';
import { fillDisk } from '../../tests/helpers/fillDisk';
import {
  createJpegBytes,
  createKitFixture,
  createPhotoFixture,
  createStageFixture,
} from '../../tests/helpers/fixtures';
import { readCollection } from '../database/collectionRepository';
import { getKit } from '../database/kitRepository';
import { locatePhotoFile } from '../photos/photoFiles';
import { copyPhotoToCover, exportShareCard } from './galleryOperations';
import { deleteStage } from './stageOperations';

const cover = createPhotoFixture({ ownerType: 'kit', ownerId: 'kit' });
const kit = createKitFixture({ id: 'kit', coverPhotoId: cover.id });
const stage = createStageFixture({ kitId: kit.id });
const stagePhoto = createPhotoFixture({ ownerType: 'stage', ownerId: stage.id });
const collection = { kits: [kit], stages: [stage], photos: [cover, stagePhoto] };

describe('copyPhotoToCover', () => {
  it('keeps the cover after its stage is deleted', async () => {
    const context = await createTestContext(collection);
    const { files } = context.services;

    await copyPhotoToCover(context, kit.id, stagePhoto);
    deleteStage(context, stage.id);

    const coverFile = locatePhotoFile(getKit(context.database, kit.id).cover.fileUri);
    expect(files.readUri(files.getUri(coverFile))).toEqual(createJpegBytes(stagePhoto.id));
  });

  it('deletes the file of the previous cover', async () => {
    const context = await createTestContext(collection);

    await copyPhotoToCover(context, kit.id, stagePhoto);

    const { fileUri } = getKit(context.database, kit.id).cover;
    expect(context.services.files.listFileNames('photos')).toEqual([stagePhoto.fileUri, fileUri]);
  });

  it.each([
    ['file copy', 0, 'ENOSPC'],
    ['transaction', 1000, 'disk is full'],
  ])('changes no row or file when the %s fails', async (_step, availableBytes, expectedError) => {
    const context = await createTestContext(collection);
    const { files } = context.services;
    fillDisk(context);
    files.availableBytes = availableBytes;

    await expect(copyPhotoToCover(context, kit.id, stagePhoto)).rejects.toThrow(expectedError);

    expect(readCollection(context.database)).toMatchObject(collection);
    expect(files.listFileNames('photos')).toEqual([cover.fileUri, stagePhoto.fileUri]);
  });
});

describe('exportShareCard', () => {
  const cardRef = { current: null };

  it('moves the capture to the export directory under a generated name', async () => {
    const { services } = await createTestContext();

    await exportShareCard(services, cardRef);

    expect([...services.files.filesByUri.keys()]).toEqual([
      'memory://exports/spruebook-card-20270109-120000.png',
    ]);
  });

  it('leaves no file when the move fails', async () => {
    const { services } = await createTestContext();
    jest.spyOn(services.files, 'moveFile').mockRejectedValue(new Error('EIO'));

    await expect(exportShareCard(services, cardRef)).rejects.toThrow('EIO');

    expect(services.files.filesByUri.size).toBe(0);
  });
});
