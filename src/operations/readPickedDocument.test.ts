import { createTestServices } from '../../tests/helpers/createTestServices';
import { queuePickedDocument } from '../../tests/helpers/pickerResults';
import { readPickedDocument } from './readPickedDocument';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const listFileUris = () => [...services.files.filesByUri.keys()];

it.each([true, false])(
  'passes the content and its size if isTemporaryCopy is %s',
  async (isTemporaryCopy) => {
    const pickedDocument = queuePickedDocument(services, 'kits', { isTemporaryCopy });

    const result = await readPickedDocument(services, pickedDocument, async (file, sizeBytes) => ({
      content: atob(await services.files.readBase64(file)),
      sizeBytes,
    }));

    expect(result).toEqual({ content: 'kits', sizeBytes: 4 });
  },
);

it('measures a document whose provider reports no size', async () => {
  const pickedDocument = { ...queuePickedDocument(services, 'kits'), sizeBytes: null };

  expect(await readPickedDocument(services, pickedDocument, (_, sizeBytes) => sizeBytes)).toBe(4);
});

it('leaves no file of a temporary copy', async () => {
  await readPickedDocument(services, queuePickedDocument(services, 'kits'), jest.fn());

  expect(listFileUris()).toEqual([]);
});

it("leaves only the user's original", async () => {
  const pickedDocument = queuePickedDocument(services, 'kits', { isTemporaryCopy: false });

  await readPickedDocument(services, pickedDocument, jest.fn());

  expect(listFileUris()).toEqual([pickedDocument.uri]);
});

it('leaves no file after readFile fails', async () => {
  const pickedDocument = queuePickedDocument(services, 'kits');
  const readFile = jest.fn().mockRejectedValue(new Error('EIO'));

  await expect(readPickedDocument(services, pickedDocument, readFile)).rejects.toThrow('EIO');
  expect(listFileUris()).toEqual([]);
});

it('leaves no file after the move fails', async () => {
  const pickedDocument = queuePickedDocument(services, 'kits');
  services.files.availableBytes = 0;

  await expect(readPickedDocument(services, pickedDocument, jest.fn())).rejects.toThrow('ENOSPC');
  expect(listFileUris()).toEqual([]);
});

it('rejects a copy that is shorter than the document', async () => {
  const pickedDocument = { ...queuePickedDocument(services, 'kits'), sizeBytes: 10 };

  await expect(readPickedDocument(services, pickedDocument, jest.fn())).rejects.toThrow(
    'Copied 4 of 10 bytes',
  );
});
