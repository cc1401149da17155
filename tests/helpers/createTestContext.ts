import { insertCollection } from '../../src/database/collectionRepository';
import { openDatabase } from '../../src/database/openDatabase';
import { runTransaction } from '../../src/database/transaction';
import type { Collection } from '../../src/domain/collection';
import { locatePhotoFile } from '../../src/photos/photoFiles';
import { createTestServices } from './createTestServices';
import { createJpegBytes } from './fixtures';

/** Returns the services and database of a phone that holds `collection`, photo files included. */
export async function createTestContext(collection: Partial<Collection> = {}) {
  const services = await createTestServices();
  const database = await openDatabase(services);
  runTransaction(database, () => insertCollection(database, collection));
  for (const photo of collection.photos ?? []) {
    const uri = services.files.getUri(locatePhotoFile(photo.fileUri));
    services.files.writeUri(uri, createJpegBytes(photo.id));
  }
  return { services, database };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;
