import { createTestServices } from '../../tests/helpers/createTestServices';
import { queuePickedDocument } from '../../tests/helpers/pickerResults';
import { CsvFileError } from './csvErrors';
import { readCsvText } from './csvText';

const OVERSIZE_BYTES = new Uint8Array(10_000_001);

it('removes the byte-order mark', async () => {
  const services = await createTestServices();

  const text = await readCsvText(services, queuePickedDocument(services, '\uFEFFKämpe'));

  expect(text).toBe('Kämpe');
});

it.each([
  ['Windows-1252', Buffer.from('Name\nKämpe', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFName\nKestrel', 'utf16le')],
  ['a workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
])('rejects %s', async (_, bytes) => {
  const services = await createTestServices();

  const textPromise = readCsvText(services, queuePickedDocument(services, bytes));

  await expect(textPromise).rejects.toThrow(new CsvFileError('not_utf8'));
});

describe.each([
  ['reported', OVERSIZE_BYTES.length],
  ['unknown', null],
])('a file over 10 MB whose size is %s', (_, sizeBytes) => {
  async function readOversizeDocument({ isTemporaryCopy }) {
    const services = await createTestServices();
    const pickedDocument = queuePickedDocument(services, OVERSIZE_BYTES, { isTemporaryCopy });
    await expect(readCsvText(services, { ...pickedDocument, sizeBytes })).rejects.toThrow(
      new CsvFileError('too_large'),
    );
    return { pickedUri: pickedDocument.uri, remainingUris: [...services.files.filesByUri.keys()] };
  }

  it('leaves no temporary copy', async () => {
    const { remainingUris } = await readOversizeDocument({ isTemporaryCopy: true });

    expect(remainingUris).toEqual([]);
  });

  it('keeps the original', async () => {
    const { pickedUri, remainingUris } = await readOversizeDocument({ isTemporaryCopy: false });

    expect(remainingUris).toEqual([pickedUri]);
  });
});
