import { createTestContext } from '../../tests/helpers/createTestContext';
import {
  createKitFixture,
  createPaintFixture,
  createPhotoFixture,
  createStageFixture,
  createStagePaintFixture,
} from '../../tests/helpers/fixtures';
import { listCompletedKits, listKitStagePhotos, listShareCardPaints } from './galleryRepository';

const kits = [createKitFixture({ id: 'kit' }), createKitFixture({ id: 'other-kit' })];
const stages = [
  createStageFixture({ id: 'july', kitId: 'kit', date: '2026-07-01' }),
  createStageFixture({ id: 'june', kitId: 'kit', date: '2026-06-01' }),
  createStageFixture({ id: 'other-stage', kitId: 'other-kit' }),
];

it('pages kits with the same completedAt without repeating one', async () => {
  const { database } = await createTestContext({
    kits: ['a', 'b', 'c'].map((id) => createKitFixture({ id, status: 'completed' })),
  });

  const pages = [0, 2].map((offset) => listCompletedKits(database, { limit: 2, offset }));

  expect(pages).toMatchObject([[{ id: 'c' }, { id: 'b' }], [{ id: 'a' }]]);
});

it('lists the stage photos of one kit by stage date, then sortIndex', async () => {
  const photos = [
    { id: 'third', ownerId: 'july' },
    { id: 'second', ownerId: 'june', sortIndex: 1 },
    { id: 'first', ownerId: 'june', sortIndex: 0 },
    { id: 'unrelated', ownerId: 'other-stage' },
  ].map((fields) => createPhotoFixture({ ...fields, ownerType: 'stage' }));
  const { database } = await createTestContext({ kits, stages, photos });

  const photoIds = listKitStagePhotos(database, 'kit').map((photo) => photo.id);

  expect(photoIds).toEqual(['first', 'second', 'third']);
});

it('looks up stage photos by owner instead of reading those of every kit', async () => {
  const { database } = await createTestContext();
  const prepareStatement = jest.spyOn(database.connection, 'prepareSync');

  listKitStagePhotos(database, 'kit');

  const [query] = prepareStatement.mock.lastCall;
  const statement = database.connection.prepareSync(`EXPLAIN QUERY PLAN ${query}`);
  const queryPlan = statement.executeForRawResultSync([]).getAllSync().join('\n');
  expect(queryPlan).toContain('photos_owner (owner_type=? AND owner_id=?)');
});

describe('listShareCardPaints', () => {
  const PAINT_IDS = ['red', 'blue', 'white', 'gold', 'black'];

  async function listPaintIds(usages) {
    const { database } = await createTestContext({
      kits,
      stages,
      paints: PAINT_IDS.map((id) => createPaintFixture({ id })),
      stagePaints: usages.map((usage, sortIndex) =>
        createStagePaintFixture({ stageId: 'june', sortIndex, ...usage }),
      ),
    });
    return listShareCardPaints(database, 'kit').map((paint) => paint.id);
  }

  it('puts the paint used in the most stages first', async () => {
    const usages = [{ paintId: 'red' }, { paintId: 'blue' }, { paintId: 'blue', stageId: 'july' }];

    expect(await listPaintIds(usages)).toEqual(['blue', 'red']);
  });

  it('keeps the first four of equally used paints', async () => {
    const usages = PAINT_IDS.map((paintId) => ({ paintId }));

    expect(await listPaintIds(usages)).toEqual(['red', 'blue', 'white', 'gold']);
  });

  it.each([
    ['a thinner', { paintId: 'blue', role: 'thinner' }],
    ['a deleted paint', { paintId: null }],
    ['a paint of another kit', { paintId: 'blue', stageId: 'other-stage' }],
  ])('excludes %s', async (_description, usage) => {
    expect(await listPaintIds([usage, { paintId: 'red' }])).toEqual(['red']);
  });
});
