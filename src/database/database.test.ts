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

describe('when both execution and finalization fail', () => {
  let statement;

  beforeEach(() => {
    statement = createMockStatement();
    statement.executeForRawResultSync.mockImplementation(() => {
      throw new Error('execution failed');
    });
    statement.finalizeSync.mockImplementation(() => {
      throw new Error('finalization failed');
    });
  });

  function deleteKits() {
    createDatabase({ prepareSync: () => statement })
      .delete(kits)
      .run();
  }

  it('throws the execution error', () => {
    expect(deleteKits).toThrow('execution failed');
  });

  it('finalizes the statement once', () => {
    expect(deleteKits).toThrow();

    expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
  });
});
