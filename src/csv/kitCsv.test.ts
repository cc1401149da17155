import Papa from 'papaparse';
import { CsvFileError } from './csvErrors';
import { parseKitCsv } from './kitCsv';

function parseText(text, ownedKits = []) {
  return parseKitCsv(text, { currencySymbol: '$', ownedKits });
}

function parseRow(cellsByHeader) {
  return parseText(Papa.unparse([{ Name: 'Kestrel', ...cellsByHeader }]));
}

function parseKit(cellsByHeader) {
  return parseRow(cellsByHeader).newEntries[0].record;
}

function getRowNumbers(rows) {
  return rows.map((row) => row.rowNumber);
}

describe('fields', () => {
  it.each([
    [{ Name: 'Kestrel\u00A0 Mk\nII' }, { name: 'Kestrel Mk II' }],
    [{ Name: 'Total Eclipse Kestrel' }, { name: 'Total Eclipse Kestrel' }],
    [{ Grade: 'master grade' }, { grade: 'MG' }],
    [{ Grade: 'HGUC' }, { grade: 'HGUC' }],
    [{ Name: 'HG Kestrel', Grade: 'RG' }, { grade: 'RG' }],
    [{ Price: 'USD 37.99' }, { priceMinor: 3799, foreignCurrency: null }],
    [{ Price: '3,240yen' }, { priceMinor: 324000, foreignCurrency: 'yen' }],
    [{ 'Price (EUR)': '20' }, { foreignCurrency: 'EUR' }],
    [{ Price: '20', Currency: 'GBP' }, { foreignCurrency: 'GBP' }],
    [{ Price: 'Gift' }, { priceMinor: 0 }],
    [{ Price: 'n/a' }, { priceMinor: null }],
    [{ Date: '0000-00-00' }, { purchaseDate: null, notes: '' }],
    [{ Status: 'ON-HOLD' }, { status: 'on_hold' }],
    [{ Status: 'Unassembled' }, { status: 'unopened' }],
    [{ Status: '' }, { status: null }],
    [{ Built: 'yes' }, { status: 'completed', completedDate: null }],
    [{ Built: 'FALSE' }, { status: null }],
    [{ Started: '2026-03-24' }, { status: 'in_progress' }],
  ])('reads %j as %j', (cellsByHeader, expectedFields) => {
    expect(parseKit(cellsByHeader)).toMatchObject(expectedFields);
  });

  it.each([
    ['1:144', '1/144'],
    ['１／１４４', '1/144'],
    ['144', '1/144'],
    ['1 / 35 scale', '1/35'],
    ['01:35:00', '1/35'],
    ['Jan-72', '1/72'],
    ['No', 'Non-scale'],
    ['54mm', '54mm'],
  ])('reads the scale %s as %s', (text, expectedScale) => {
    expect(parseKit({ Scale: text }).scale).toBe(expectedScale);
  });

  it.each([
    ['Kestrel (mg)', 'MG'],
    ['1/144 HGUC Kestrel', 'HG'],
    ['ＲＧハヤブサ改', 'RG'],
    ['HGUC1/144 Kestrel', 'HG'],
    ['1/100MG Kestrel', 'MG'],
    ['RG-1/144 Kestrel', 'RG'],
    ['HG_Kestrel', 'HG'],
    ['Perfect Grade Kestrel', 'PG'],
    ['RE/100 Kestrel', 'RE/100'],
    ['MGEX Kestrel', 'MGEX'],
    ['Cargo Lifter', ''],
    ['Sd.Kfz. 251', ''],
    ['MG 42 team', ''],
    ['RG-31 Mk3', ''],
  ])('finds in the name %s the grade "%s"', (name, expectedGrade) => {
    expect(parseKit({ Name: name }).grade).toBe(expectedGrade);
  });
});

describe('notes', () => {
  it.each([
    ['an unrecognized column', { Shelf: 'B2', Box: '', Notes: 'a\nb' }, 'a\nb\nShelf: B2'],
    ['a column without a header', { '': 'signed' }, 'Column 2: signed'],
    [
      'whole characters of a truncated header',
      { [`a${'🎨'.repeat(60)}`]: 'B2' },
      `a${'🎨'.repeat(59)}…: B2`,
    ],
    ['a price in another currency', { Price: '€20' }, 'Price: €20'],
    ['a date without a day', { Bought: 'March 2024' }, 'Bought: March 2024'],
    [
      'the completed date of an unfinished kit',
      { Status: 'WIP', Finished: '2026-03-24' },
      'Finished: 2026-03-24',
    ],
  ])('keeps %s', (_, cellsByHeader, expectedNotes) => {
    expect(parseKit(cellsByHeader).notes).toBe(expectedNotes);
  });
});

describe('unreadable rows', () => {
  it.each([
    [{ Name: 'x'.repeat(121) }, 'The name is over 120 characters.'],
    [{ Name: 'Total', Price: '90' }, 'This looks like a row of totals.'],
    [{ Name: 'Total spent:', Price: '90' }, 'This looks like a row of totals.'],
    [{ Name: 'TOTAL (3 kits)', Price: '90' }, 'This looks like a row of totals.'],
    [{ Cost: '-5' }, 'Cost “-5” is not an amount like 2500 or 24.99.'],
    [{ Price: '100000000' }, 'Price “100000000” is over 99,999,999.'],
    [{ Date: '31/02/2026' }, 'Date “31/02/2026” is not a date like 2026-03-24.'],
    [{ Status: 'Sold' }, 'Status “Sold” is not Unopened, In progress, Completed or On hold.'],
    [{ Qty: '0' }, 'Qty “0” is not a number from 1 to 99.'],
  ])('reports %j', (cellsByHeader, expectedCause) => {
    expect(parseRow(cellsByHeader).unreadableRows).toMatchObject([{ cause: expectedCause }]);
  });

  it('reports a row whose cells are shifted by an unquoted comma', () => {
    const { unreadableRows } = parseText('Name,Price,Notes\nKestrel,20,\nMarten,3,240yen,');

    expect(getRowNumbers(unreadableRows)).toEqual([3]);
  });

  it('accepts a delimiter at the end of every data row', () => {
    expect(parseText('Name,Price\nKestrel,20,\nMarten,30,').unreadableRows).toEqual([]);
  });

  it('reports three decimals in a column of decimal prices', () => {
    const { unreadableRows } = parseText('Name;Price\nKestrel;24.99\nMarten;12.345\nHalberd;1,200');

    expect(getRowNumbers(unreadableRows)).toEqual([3]);
  });
});

describe('quantity', () => {
  it('adds a kit per copy', () => {
    expect(parseRow({ Qty: '3' }).newEntries).toHaveLength(3);
  });

  it('counts copies toward the row limit', () => {
    const text = `Name,Qty\n${'Kestrel,99\n'.repeat(203)}`;

    expect(() => parseText(text)).toThrow(new CsvFileError('too_many_rows'));
  });
});

describe('duplicates', () => {
  const ownedKit = { name: 'Kämpfer', grade: 'HG', scale: '1/144' };

  it.each([
    ['matches the normalized name', ['KAMPFER,hg,1:144'], [2]],
    ['matches a row without grade and scale', ['Kämpfer,,'], [2]],
    ['does not match another grade', ['Kämpfer,RG,1/144'], []],
    ['does not match another scale', ['Kämpfer,HG,1/100'], []],
    ['matches one owned kit to one row', ['Kämpfer,HG,1/144', 'Kämpfer,HG,1/144'], [2]],
    ['prefers the exact match', ['Kämpfer,,', 'Kämpfer,HG,1/144'], [3]],
  ])('%s', (_, lines, expectedRowNumbers) => {
    const { duplicateEntries } = parseText(['Name,Grade,Scale', ...lines].join('\n'), [ownedKit]);

    expect(getRowNumbers(duplicateEntries)).toEqual(expectedRowNumbers);
  });

  it('matches an owned kit without a grade', () => {
    const { duplicateEntries } = parseText('Name,Grade\nKämpfer,MG', [{ ...ownedKit, grade: '' }]);

    expect(duplicateEntries).toHaveLength(1);
  });
});
