import { createTestContext } from '../../tests/helpers/createTestContext';
import { createKitFixture } from '../../tests/helpers/fixtures';
import { insertCollection, readCollection } from './collectionRepository';
import { kits } from './schema';
import { runTransaction } from './transaction';

const kit = createKitFixture();

it('rolls back earlier writes when the callback throws', async () => {
  const { database } = await createTestContext({ kits: [kit] });

  expect(() =>
    runTransaction(database, () => {
      database.delete(kits).run();
      throw new Error('callback failed');
    }),
  ).toThrow('callback failed');

  expect(readCollection(database).kits).toEqual([kit]);
});

it('rejects and rolls back an asynchronous callback', async () => {
  const { database } = await createTestContext({ kits: [kit] });

  expect(() => runTransaction(database, async () => database.delete(kits).run())).toThrow(
    'synchronous',
  );

  expect(readCollection(database).kits).toEqual([kit]);
});

it('rethrows the disk-full error after SQLite has ended the transaction', async () => {
  const { database } = await createTestContext();
  const largeKit = createKitFixture({ notes: 'x'.repeat(100_000) });
  database.connection.execSync('PRAGMA max_page_count = 1');

  expect(() =>
    runTransaction(database, () => insertCollection(database, { kits: [largeKit] })),
  ).toThrow('disk is full');
});
