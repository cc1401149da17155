import { createTestContext } from '../../tests/helpers/createTestContext';
import { readCsvFixture } from '../../tests/helpers/csvFiles';
import { createKitFixture } from '../../tests/helpers/fixtures';
import { queuePickedDocument } from '../../tests/helpers/pickerResults';
import { readCollection } from '../database/collectionRepository';
import { listKits } from '../database/kitRepository';
import { toCalendarDate } from '../domain/dates';
import { addCsvKits, addCsvPaints, readCsvPreview } from './csvImport';

/** Adds the new rows of `content` with the default answers. Kits are returned in grid order. */
async function importFile(context, recordType, content) {
  const pickedDocument = queuePickedDocument(context.services, content);
  const preview = await readCsvPreview(context, recordType, pickedDocument);
  const addRecords = { kits: addCsvKits, paints: addCsvPaints }[recordType];
  const records = preview.newEntries.map((entry) => entry.record);
  addRecords(context, records, { defaultStatus: 'unopened', dateOrder: preview.detectedDateOrder });

  const filter = { status: null, query: '', sortOrder: 'added' };
  const kits = listKits(context.database, filter, { limit: 10, offset: 0 });
  return { preview, kits, paints: readCollection(context.database).paints };
}

async function importFixture(recordType, fileName) {
  return importFile(await createTestContext(), recordType, readCsvFixture(fileName));
}

describe('My-Stash.csv', () => {
  it('adds four kits, both Halberds included', async () => {
    const { kits } = await importFixture('kits', 'My-Stash.csv');

    const halberd = {
      name: 'HG Halberd Custom',
      grade: 'HG',
      scale: '1/144',
      series: 'Orbit Frontier',
    };
    expect(kits).toMatchObject([
      { ...halberd, priceMinor: 2150, purchaseDate: '2026-03-01' },
      { ...halberd, priceMinor: 0, purchaseDate: null },
      { name: 'Display Stand [Clear]', grade: '', scale: 'Non-scale', priceMinor: null },
      { name: 'Marten "Late", with crew', scale: '1/35', priceMinor: 4800 },
    ]);
  });

  it('keeps the other filled columns in notes', async () => {
    const { kits } = await importFixture('kits', 'My-Stash.csv');

    expect(kits[2].notes).toBe('Brand: Aozora\nNumber: 2002\nType: Display bases');
  });
});

describe('kits-semicolon.csv', () => {
  it('adds two kits', async () => {
    const { kits } = await importFixture('kits', 'kits-semicolon.csv');

    expect(kits).toMatchObject([
      {
        name: 'Kämpe Zwei',
        grade: 'MG',
        priceMinor: 129950,
        purchaseDate: '2025-12-24',
        status: 'in_progress',
      },
      {
        name: 'ハヤブサ改',
        grade: 'RE/100',
        priceMinor: 2499,
        purchaseDate: '2026-02-03',
        status: 'completed',
      },
    ]);
  });

  it('invents no started or completed date', async () => {
    const { kits } = await importFixture('kits', 'kits-semicolon.csv');

    expect(kits).toMatchObject(Array(2).fill({ startedAt: null, completedAt: null }));
  });

  it('reports row 7 for its name and row 8 for its price', async () => {
    const { preview } = await importFixture('kits', 'kits-semicolon.csv');

    expect(preview.unreadableRows).toMatchObject([
      { rowNumber: 7, cause: 'The name is missing.' },
      { rowNumber: 8, cause: 'Price “about 30” is not an amount like 2500 or 24.99.' },
    ]);
  });
});

describe('paints.csv', () => {
  it('adds five paints, the enamel with a repeated code included', async () => {
    const { paints } = await importFixture('paints', 'paints.csv');

    expect(paints).toMatchObject([
      { code: 'L-05', type: 'lacquer', swatchHex: '#1D3F8A', quantity: 'half' },
      { name: 'Rust', code: null, type: 'water', finish: 'matte', quantity: 'low' },
      { name: 'Soot', finish: 'semi_gloss', swatchHex: '#222222', quantity: 'full' },
      { name: 'Gold', finish: 'metallic', swatchHex: '#FFD700' },
      { code: 'L-05', type: 'enamel' },
    ]);
  });

  it('reports row 3 as a duplicate of row 2', async () => {
    const { preview } = await importFixture('paints', 'paints.csv');

    expect(preview.duplicateEntries).toMatchObject([{ rowNumber: 3, originalRowNumber: 2 }]);
  });
});

it.each([
  ['My-Stash.csv', 'kits'],
  ['kits-semicolon.csv', 'kits'],
  ['paints.csv', 'paints'],
])('finds nothing new in a second import of %s', async (fileName, recordType) => {
  const context = await createTestContext();
  await importFile(context, recordType, readCsvFixture(fileName));

  const { preview } = await importFile(context, recordType, readCsvFixture(fileName));

  expect(preview.newEntries).toEqual([]);
});

it('stores a completed date that the file gives', async () => {
  const { kits } = await importFile(
    await createTestContext(),
    'kits',
    'Name,Finished\nKestrel,2019-05-04',
  );

  expect(toCalendarDate(kits[0].completedAt)).toBe('2019-05-04');
});

it('leaves the collection unchanged if one insert fails', async () => {
  const ownedKit = createKitFixture();
  const context = await createTestContext({ kits: [ownedKit] });
  context.services.generateId = () => 'repeated-id';

  await expect(importFile(context, 'kits', 'Name\nMarten\nHalberd')).rejects.toThrow();

  expect(readCollection(context.database).kits).toEqual([ownedKit]);
});
