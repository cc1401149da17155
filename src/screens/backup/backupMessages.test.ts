import { describeProblem, describeProgress, formatFileSize } from './backupMessages';

const replaceNoBreakSpaces = (text) => text.replace(/\u00A0/g, ' ');

it.each([
  [500, '1 KB'],
  [999_500, '1 MB'],
  [84_200_000, '84 MB'],
  [999_600_000, '1.0 GB'],
  [2_340_000_000, '2.3 GB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(replaceNoBreakSpaces(formatFileSize(sizeBytes))).toBe(expectedText);
});

it.each([
  ['measuring', 'Checked 1,000 of 5,000 photos'],
  ['writing', 'Added 1,000 of 5,000 photos'],
  ['reading', 'Read 1 KB of 5 KB'],
  ['validating', 'Checked 1,000 of 5,000 records'],
])('describes the %s phase as "%s"', (phase, expectedText) => {
  const text = describeProgress({ phase, completedCount: 1000, totalCount: 5000 });

  expect(replaceNoBreakSpaces(text)).toBe(expectedText);
});

it.each([
  [{ kind: 'empty' }, 'The file is empty. Copy or download it again.'],
  [
    { kind: 'invalidJson', byteOffset: 2048 },
    'The file is damaged near byte 2,048. Try another copy of it.',
  ],
  [{ kind: 'invalidField', fieldName: 'kits' }, 'The file has no valid “kits”.'],
  [
    { kind: 'duplicateId', tableName: 'paints', recordIndex: 2, fieldName: 'id' },
    'Paint 3 in the file has the same “id” as an earlier one.',
  ],
  [
    { kind: 'missingReference', tableName: 'stages', recordIndex: 0, fieldName: 'kitId' },
    'Stage 1 in the file links to a missing record through “kitId”.',
  ],
  [{ kind: 'invalidImage', imageIndex: 4 }, 'Image 5 in the file is damaged or is not a JPEG.'],
  [{ kind: 'valueTooLarge' }, 'One photo or note is over the backup limit of 32 MB.'],
  [
    { kind: 'recordsTooLarge' },
    'The records, without photos, are over the backup limit of 128 MB.',
  ],
])('describes the problem %j', (problem, expectedText) => {
  expect(replaceNoBreakSpaces(describeProblem(problem))).toBe(expectedText);
});
