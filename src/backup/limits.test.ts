import {
  createLinkedCollection,
  exportBackupText,
  importBackupText,
  readUserData,
} from '../../tests/helpers/backup';
import { createTestContext } from '../../tests/helpers/createTestContext';
import { createKitFixture, CURRENT_TIMESTAMP } from '../../tests/helpers/fixtures';
import { BackupParser } from './backupParser';
import { createTask } from './task';
import { writeBackup } from './writeBackup';

const MEGABYTE_TEXT = 'A'.repeat(1_000_000);

/** Parses `prefix`, then `text` repeatedly. Returns the number of images found. */
function parseRepeatedText(prefix, text, repeatCount) {
  const parser = new BackupParser();
  const chunks = [Buffer.from(prefix), ...Array(repeatCount).fill(Buffer.from(text))];
  return chunks.reduce((imageCount, chunk) => imageCount + parser.parseChunk(chunk).length, 0);
}

function writeKits(kits) {
  const files = { openWriter: () => ({ writeBytes() {}, close() {} }) };
  const collection = { ...createLinkedCollection(), kits, photos: [] };
  const content = { exportedAt: CURRENT_TIMESTAMP, currencySymbol: '$', collection };
  return writeBackup(files, { directory: 'exports', name: 'backup' }, content, createTask());
}

describe('parser', () => {
  it('rejects an image over 32 MB before its end', () => {
    expect(() => parseRepeatedText('{"images":{"cover":"', MEGABYTE_TEXT, 33)).toThrow(
      'valueTooLarge',
    );
  });

  it('rejects records over 128 MB before their end', () => {
    expect(() => parseRepeatedText('{"kits":[', `"${MEGABYTE_TEXT}",`, 129)).toThrow(
      'recordsTooLarge',
    );
  });

  it('does not count images toward the limit on records', () => {
    expect(parseRepeatedText('{"images":{', `"cover":"${MEGABYTE_TEXT}",`, 129)).toBe(129);
  });
});

describe('writer', () => {
  it('rejects a record over 32 MB', async () => {
    const kit = createKitFixture({ notes: MEGABYTE_TEXT.repeat(32) });

    await expect(writeKits([kit])).rejects.toThrow('valueTooLarge');
  });

  it('rejects records over 128 MB', async () => {
    const kits = Array(128).fill(createKitFixture({ notes: MEGABYTE_TEXT }));

    await expect(writeKits(kits)).rejects.toThrow('recordsTooLarge');
  });
});

it('round-trips kit notes of 1 MB, which no form limits', async () => {
  const source = await createTestContext({ kits: [createKitFixture({ notes: MEGABYTE_TEXT })] });
  const destination = await createTestContext();

  await importBackupText(destination, await exportBackupText(source));

  expect(readUserData(destination).kits[0].notes).toHaveLength(1_000_000);
});
