import fc from 'fast-check';
import {
  exportBackupText,
  importBackupText,
  limitReadSize,
  readUserData,
} from '../../tests/helpers/backup';
import { collectionArbitrary } from '../../tests/helpers/collectionArbitrary';
import { createTestContext } from '../../tests/helpers/createTestContext';
import { deleteKit } from '../operations/kitOperations';
import { deletePaint } from '../operations/paintOperations';
import { deleteRecipe } from '../operations/recipeOperations';
import { deleteStage } from '../operations/stageOperations';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 50 };

const DELETE_OPERATIONS = {
  kit: deleteKit,
  stage: deleteStage,
  paint: deletePaint,
  recipe: deleteRecipe,
};

const chunkBytesArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 8 }),
  fc.integer({ min: 1, max: 20_000 }),
);
const deletionsArbitrary = fc.array(
  fc.record({ recordType: fc.constantFrom(...Object.keys(DELETE_OPERATIONS)), index: fc.nat(3) }),
  { minLength: 3 },
);

async function expectRoundTrip(source, chunkBytes) {
  const destination = await createTestContext();
  limitReadSize(destination, chunkBytes);

  await importBackupText(destination, await exportBackupText(source));

  expect(readUserData(destination)).toEqual(readUserData(source));
}

it('round-trips an empty collection', async () => {
  await expectRoundTrip(await createTestContext(), 1000);
});

it('round-trips any collection at any chunk size', async () => {
  await fc.assert(
    fc.asyncProperty(collectionArbitrary, chunkBytesArbitrary, async (collection, chunkBytes) => {
      await expectRoundTrip(await createTestContext(collection), chunkBytes);
    }),
    PROPERTY_OPTIONS,
  );
});

it('round-trips any collection after kits, stages, paints and recipes are deleted', async () => {
  await fc.assert(
    fc.asyncProperty(
      collectionArbitrary,
      deletionsArbitrary,
      chunkBytesArbitrary,
      async (collection, deletions, chunkBytes) => {
        const source = await createTestContext(collection);
        for (const { recordType, index } of deletions) {
          DELETE_OPERATIONS[recordType](source, `${recordType}-${index}`);
        }

        await expectRoundTrip(source, chunkBytes);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
