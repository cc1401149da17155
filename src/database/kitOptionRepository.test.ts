import { createTestContext } from '../../tests/helpers/createTestContext';
import { createKitFixture } from '../../tests/helpers/fixtures';
import { listKitOptions } from './kitOptionRepository';

const kits = [
  createKitFixture({ name: 'Active 1', status: 'in_progress' }),
  createKitFixture({ name: 'Other 1', status: 'unopened' }),
  createKitFixture({ name: 'Active 2', status: 'in_progress' }),
  createKitFixture({ name: 'Active 3', status: 'in_progress' }),
  createKitFixture({ name: 'Other 2', status: 'completed' }),
];

async function listKitNames(query, offset) {
  const { database } = await createTestContext({ kits });
  return listKitOptions(database, query, { limit: 2, offset }).map(({ name }) => name);
}

it.each([
  [0, ['Active 3', 'Active 2']],
  [2, ['Active 1', 'Other 2']],
  [4, ['Other 1']],
])('lists kits in progress before the others, at offset %d', async (offset, expectedNames) => {
  expect(await listKitNames('', offset)).toEqual(expectedNames);
});

it('searches both groups', async () => {
  expect(await listKitNames('1', 0)).toEqual(['Active 1', 'Other 1']);
});
