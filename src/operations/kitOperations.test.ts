import { createTestContext } from '../../tests/helpers/createTestContext';
import { fillDisk } from '../../tests/helpers/fillDisk';
import {
  createKitFixture,
  createPhotoFixture,
  createStageFixture,
  CURRENT_TIMESTAMP,
} from '../../tests/helpers/fixtures';
import { createPickedPhotos } from '../../tests/helpers/pickerResults';
import { readCollection } from '../database/collectionRepository';
import { getKit } from '../database/kitRepository';
import { createKitFormSchema, toKitFormValues } from '../domain/kitForm';
import { storePhoto } from '../photos/photoFiles';
import { deleteKit, saveKit } from './kitOperations';

const cover = createPhotoFixture({ ownerType: 'kit', ownerId: 'kit' });
const kit = createKitFixture({
  id: 'kit',
  coverPhotoId: cover.id,
  priceMinor: 129950,
  status: 'completed',
  startedAt: '2026-01-02T03:04:05.678Z',
  completedAt: '2026-02-03T23:59:59.999Z',
});
const stage = createStageFixture({ kitId: kit.id });
const stagePhoto = createPhotoFixture({ ownerType: 'stage', ownerId: stage.id });
const collection = { kits: [kit], stages: [stage], photos: [cover, stagePhoto] };

function createKitInput({ database }, changes = {}) {
  return createKitFormSchema('¥').parse({
    ...toKitFormValues(getKit(database, kit.id)),
    ...changes,
  });
}

function storeNewPhoto({ services }) {
  return storePhoto(services, createPickedPhotos(services, 1)[0]);
}

it('changes only updatedAt when an unedited form is saved', async () => {
  const context = await createTestContext(collection);

  saveKit(context, kit.id, createKitInput(context));

  expect(readCollection(context.database)).toMatchObject({
    ...collection,
    kits: [{ ...kit, updatedAt: CURRENT_TIMESTAMP }],
  });
});

it('deletes the file of a replaced cover', async () => {
  const context = await createTestContext(collection);
  const newCover = await storeNewPhoto(context);

  saveKit(context, kit.id, createKitInput(context, { photos: [newCover] }));

  expect(context.services.files.listFileNames('photos')).toEqual([
    stagePhoto.fileUri,
    newCover.fileUri,
  ]);
});

it('keeps the old cover when the save fails', async () => {
  const context = await createTestContext(collection);
  const input = createKitInput(context, { photos: [await storeNewPhoto(context)] });
  fillDisk(context);

  expect(() => saveKit(context, kit.id, input)).toThrow('disk is full');

  expect(readCollection(context.database)).toMatchObject(collection);
  expect(context.services.files.listFileNames('photos')).toContain(cover.fileUri);
});

it('clears completedAt when the form leaves Completed', async () => {
  const context = await createTestContext(collection);

  saveKit(context, kit.id, createKitInput(context, { status: 'on_hold' }));

  expect(getKit(context.database, kit.id).completedAt).toBeNull();
});

it("deletes only the deleted kit's photos", async () => {
  const otherKit = createKitFixture();
  const otherCover = createPhotoFixture({ ownerType: 'kit', ownerId: otherKit.id });
  const context = await createTestContext({
    kits: [kit, otherKit],
    stages: [stage],
    photos: [cover, stagePhoto, otherCover],
  });

  deleteKit(context, kit.id);

  expect(readCollection(context.database).photos).toEqual([otherCover]);
  expect(context.services.files.listFileNames('photos')).toEqual([otherCover.fileUri]);
});
