import { createKitFixture } from '../../tests/helpers/fixtures';
import { formatBuildSummary, getNameFontSize } from './shareCard';

const COMPLETED_TIMESTAMP = new Date(2026, 11, 9).toISOString();

it.each([
  [COMPLETED_TIMESTAMP, 6, 'Completed 9 Dec 2026 · 6 stages'],
  [COMPLETED_TIMESTAMP, 0, 'Completed 9 Dec 2026'],
  [null, 1, 'Completed · 1 stage'],
])('summarizes completedAt %s and stageCount %d as %s', (completedAt, stageCount, expectedText) => {
  expect(formatBuildSummary(createKitFixture({ completedAt }), stageCount)).toBe(expectedText);
});

it.each([
  [36, 'a', 78],
  [37, 'a', 58],
  [19, 'ガ', 58],
  [120, 'a', 44],
  [120, '機', 36],
])('gives a name of %d × %s the font size %d', (length, character, expectedFontSize) => {
  expect(getNameFontSize(character.repeat(length))).toBe(expectedFontSize);
});
