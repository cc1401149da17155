import { createTestContext } from '../../tests/helpers/createTestContext';
import { createTestServices } from '../../tests/helpers/createTestServices';
import { createKitFixture, createStageFixture } from '../../tests/helpers/fixtures';
import { readCollection } from './collectionRepository';
import bundledMigrations from './migrations/migrations';
import { openDatabase } from './openDatabase';
import { stages } from './schema';
import { getSettings } from './settingsRepository';

function appendMigration(statements) {
  const { entries } = bundledMigrations.journal;
  const entry = {
    idx: entries.length,
    when: entries.at(-1).when + 1,
    tag: 'test',
    breakpoints: true,
  };
  return {
    journal: { entries: [...entries, entry] },
    migrations: {
      ...bundledMigrations.migrations,
      [`m${String(entry.idx).padStart(4, '0')}`]: statements.join('--> statement-breakpoint'),
    },
  };
}

it('enforces foreign keys', async () => {
  const { database } = await createTestContext();
  const orphanStage = createStageFixture({ kitId: 'missing' });

  expect(() => database.insert(stages).values(orphanStage).run()).toThrow('FOREIGN KEY');
});

it('keeps child rows when a migration rebuilds their parent table', async () => {
  const kit = createKitFixture();
  const stage = createStageFixture({ kitId: kit.id });
  const { services } = await createTestContext({ kits: [kit], stages: [stage] });
  const migrations = appendMigration([
    'CREATE TABLE new_kits AS SELECT * FROM kits',
    'DROP TABLE kits',
    'ALTER TABLE new_kits RENAME TO kits',
    'CREATE UNIQUE INDEX kits_id ON kits (id)',
  ]);

  const database = await openDatabase(services, migrations);

  expect(readCollection(database).stages).toEqual([stage]);
});

it('keeps all rows when a migration fails', async () => {
  const kit = createKitFixture();
  const { services } = await createTestContext({ kits: [kit] });

  await expect(
    openDatabase(services, appendMigration(['DELETE FROM kits', 'INVALID SQL'])),
  ).rejects.toThrow();

  expect(readCollection(await openDatabase(services)).kits).toEqual([kit]);
});

it.each([
  ['€', '€'],
  [null, '$'],
])('initializes the currency from region symbol %s as %s', async (regionSymbol, expectedSymbol) => {
  const services = await createTestServices();
  services.getRegionCurrencySymbol.mockReturnValue(regionSymbol);

  expect(getSettings(await openDatabase(services)).currencySymbol).toBe(expectedSymbol);
});

it('keeps the currency when the region changes after the first launch', async () => {
  const { services } = await createTestContext();
  services.getRegionCurrencySymbol.mockReturnValue('€');

  expect(getSettings(await openDatabase(services)).currencySymbol).toBe('¥');
});
