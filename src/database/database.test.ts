import { createDatabase } from './database';
import { kits } from './schema';

function createMockStatement() {
  return {
    executeForRawResultSync: jest.fn(() => ({ getAllSync: () => [] })),
    finalizeSync: jest.fn(),
  };
}

it('finalizes a statement once after it executes', () => {
  const statement = createMockStatement();
  const database = createDatabase({ prepareSync: () => statement });

  database.select().from(kits).all();

  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});

it('keeps the execution error when finalizing fails too', () => {
  const statement = createMockStatement();
  statement.executeForRawResultSync.mockImplementation(() => {
    throw new Error('execution failed');
  });
  statement.finalizeSync.mockImplementation(() => {
    throw new Error('finalization failed');
  });
  const database = createDatabase({ prepareSync: () => statement });

  expect(() => database.delete(kits).run()).toThrow('execution failed');
  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});
