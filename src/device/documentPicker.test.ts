import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { pickDocument } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ASSET = { uri: 'content://documents/1', name: 'backup.json', size: 2048 };

beforeEach(() => {
  getDocumentAsync.mockReset().mockResolvedValue({ canceled: false, assets: [ASSET] });
});

it('accepts every MIME type and disables the cache copy', async () => {
  await pickDocument();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

it('resolves with the URI, name and size', async () => {
  expect(await pickDocument()).toMatchObject({
    uri: ASSET.uri,
    name: 'backup.json',
    sizeBytes: 2048,
  });
});

it('reports a temporary copy on iOS only', async () => {
  const { isTemporaryCopy } = await pickDocument();

  expect(isTemporaryCopy).toBe(Platform.select({ ios: true, android: false }));
});

it('reports an unknown size as null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...ASSET, size: undefined }] });

  expect(await pickDocument()).toMatchObject({ sizeBytes: null });
});

it('resolves with null after cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDocument()).toBeNull();
});

it('does not launch while the picker is open', async () => {
  await Promise.all([pickDocument(), pickDocument()]);

  expect(getDocumentAsync).toHaveBeenCalledTimes(1);
});
