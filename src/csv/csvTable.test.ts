import fc from 'fast-check';
import Papa from 'papaparse';
import { CsvFileError } from './csvErrors';
import { parseCsvTable } from './csvTable';
import { KIT_CSV_FORMAT } from './kitFormat';

function parseTable(text) {
  return parseCsvTable(text, KIT_CSV_FORMAT);
}

function parseCells(text) {
  return parseTable(text).rows.map((row) => row.cells);
}

describe('cells', () => {
  it.each([
    ['commas', 'Name,Price\n"Marten, late","24,99"\n'],
    ['semicolons', 'Name;Price\nMarten, late;24,99'],
    ['tabs', 'Name\tPrice\nMarten, late\t24,99'],
    ['CR line ends', 'Name;Price\rMarten, late;24,99\r'],
    ['mixed line ends', 'Name;Price\r\n\nMarten, late;24,99\r'],
    ['title rows', 'Stash, by shelf, 2026\nName;Mine\n\nName;Price\nMarten, late;24,99'],
    ['blank rows', 'Name;Price\n;\n  \nMarten, late;24,99\n;\n'],
    ['stray spaces', ' Name , Price \n "Marten, late" , "24,99" '],
    ['a separator hint', 'sep=;\nName;Price\nMarten, late;24,99'],
    ['a code fence', '```csv\nName;Price\nMarten, late;24,99\n```'],
    ['a repeated header', 'Name;Price\nMarten, late;24,99\nName;Price'],
  ])('reads the same cells from a file with %s', (_, text) => {
    expect(parseCells(text)).toEqual([['Marten, late', '24,99']]);
  });

  it('keeps the commas of a file with one column', () => {
    expect(parseCells('Name\nMarten, late')).toEqual([['Marten, late']]);
  });

  it('reads back every table that papaparse writes', () => {
    const cellArbitrary = fc
      .string({ unit: fc.constantFrom('a', ' ', ',', ';', '"', '\n', '\t', 'ハ') })
      .map((text) => `${text}z${text}`.trim());
    const rowsArbitrary = fc.array(fc.tuple(cellArbitrary, cellArbitrary), { minLength: 1 });

    fc.assert(
      fc.property(rowsArbitrary, fc.constantFrom(',', ';', '\t'), (rows, delimiter) => {
        const text = Papa.unparse([['Name', 'Notes'], ...rows], { delimiter });
        expect(parseCells(text)).toEqual(rows);
      }),
      { seed: 1 },
    );
  });
});

describe('row numbers', () => {
  it.each([
    ['counts title rows and blank rows', 'My kits\n\nName,Notes\n\nKestrel,', [5]],
    ['counts a row with a line break once', 'Name,Notes\nKestrel,"a\nb"\nMarten,', [2, 3]],
    ['does not count the separator hint', 'sep=,\nName,Notes\nKestrel,', [2]],
  ])('%s', (_, text, expectedRowNumbers) => {
    expect(parseTable(text).rows.map((row) => row.rowNumber)).toEqual(expectedRowNumbers);
  });
});

describe('columns', () => {
  it.each([
    ['PURCHASE_DATE,kit-name', ['purchaseDate', 'name']],
    ['Item,Name', [null, 'name']],
    ['Name,Name', ['name', null]],
    ['Name,Price (USD)', ['name', 'price']],
    ['Name,Cost in €', ['name', 'price']],
    ['Name,Date (dd/mm/yyyy)', ['name', 'purchaseDate']],
    ['Name,Date (release)', ['name', null]],
  ])('maps the headers %s to %j', (headerText, expectedFields) => {
    const { columns } = parseTable(`${headerText}\na,b`);

    expect(columns.map((column) => column.field)).toEqual(expectedFields);
  });
});

describe('invalid files', () => {
  it.each([
    ['an empty file', '', 'no_rows'],
    ['a header alone', 'Name,Price\n,\n', 'no_rows'],
    ['a file without a name column', 'Grade,Price\nHG,10', 'no_header'],
    ['UTF-16 without a byte-order mark', 'N\0a\0m\0e\0\n\0K\0', 'not_utf8'],
    ['20,001 rows', `Name\n${'Kestrel\n'.repeat(20_001)}`, 'too_many_rows'],
  ])('rejects %s', (_, text, expectedCode) => {
    expect(() => parseTable(text)).toThrow(new CsvFileError(expectedCode));
  });

  it('names the row of an unclosed quote', () => {
    const text = 'Name,Price\nKestrel,1\n"Big" Marten,2\nHalberd,3';

    expect(() => parseTable(text)).toThrow(new CsvFileError('invalid_quotes', 3));
  });

  it('accepts 20,000 rows with blank rows between them', () => {
    expect(parseTable(`Name\n${'Kestrel\n\n'.repeat(20_000)}`).rows).toHaveLength(20_000);
  });
});
