import { createTestContext } from '../../tests/helpers/createTestContext';
import { createKitFixture, createStageFixture } from '../../tests/helpers/fixtures';
import { listStages } from './stageRepository';

it('sorts the timeline by date, then createdAt, newest first', async () => {
  const stages = [
    { id: 'first', date: '2026-07-01', createdAt: '2026-07-01T18:00:00.000Z' },
    { id: 'second', date: '2026-07-01', createdAt: '2026-07-01T09:00:00.000Z' },
    { id: 'third', date: '2026-06-01', createdAt: '2026-08-01T09:00:00.000Z' },
  ].map((fields) => createStageFixture({ ...fields, kitId: 'kit' }));
  const { database } = await createTestContext({ kits: [createKitFixture({ id: 'kit' })], stages });

  const timeline = listStages(database, 'kit', { limit: 60, offset: 0 });

  expect(timeline.map((stage) => stage.id)).toEqual(['first', 'second', 'third']);
});
