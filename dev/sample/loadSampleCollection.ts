import { Asset } from 'expo-asset';
import { insertCollection } from '../../src/database/collectionRepository';
import { openDatabase } from '../../src/database/openDatabase';
import { updateSettings } from '../../src/database/settingsRepository';
import { runTransaction } from '../../src/database/transaction';
import type { Photo } from '../../src/domain/photo';
import { generatePhotoFileUri, locatePhotoFile } from '../../src/photos/photoFiles';
import type { PreviewServices } from '../createPreviewServices';
import {
  createSampleCollection,
  listSamplePhotos,
  type SamplePhoto,
} from './createSampleCollection';
import { SAMPLE_PHOTOS } from './samplePhotos';

async function storeSamplePhoto(
  services: PreviewServices,
  { name, ...fields }: SamplePhoto,
): Promise<Photo> {
  const { files, getCurrentTime } = services;
  const photo = {
    ...fields,
    fileUri: generatePhotoFileUri(services),
    createdAt: getCurrentTime().toISOString(),
  };
  if (name === 'missing') {
    return { ...photo, width: 1600, height: 1200 };
  }
  const uri = await files.downloadTemporaryFile(Asset.fromModule(SAMPLE_PHOTOS[name]).uri);
  const { width, height } = await createImageBitmap(new Blob([files.readUri(uri)]));
  await files.moveFile(uri, locatePhotoFile(photo.fileUri));
  return { ...photo, width, height };
}

export async function loadSampleCollection(services: PreviewServices): Promise<void> {
  const photos = await Promise.all(
    listSamplePhotos().map((photo) => storeSamplePhoto(services, photo)),
  );
  const database = await openDatabase(services);
  runTransaction(database, () => {
    insertCollection(database, { ...createSampleCollection(), photos });
    updateSettings(database, { currencySymbol: '¥' });
  });
}
