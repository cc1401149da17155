import { readFileSync } from 'node:fs';
import { getSamplePhotoPath, openPreview, pickFiles, pressButton } from './helpers/actions';
import { expect, test } from './helpers/test';

/** Exports from the Kits tab, returns to it, and resolves with the path of the download. */
async function exportBackup(page) {
  await pressButton(page, 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export backup'),
  ]);
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  return download.path();
}

/** Omits the fields that differ between two exports of the same data. */
function readBackup(backupPath) {
  return JSON.parse(readFileSync(backupPath, 'utf8'), (key, value) =>
    ['exportedAt', 'fileUri'].includes(key) ? undefined : value,
  );
}

test('a backup holds the exact bytes of a JPEG', async ({ page }) => {
  await openPreview(page, '?sample');

  const { kits, images } = readBackup(await exportBackup(page));

  const { coverPhotoId } = kits.find((kit) => kit.name === 'Kestrel Mk-II');
  expect(images[coverPhotoId]).toBe(readFileSync(getSamplePhotoPath('kestrel-cover'), 'base64'));
});

test('a backup restores every record and JPEG on a fresh install', async ({ page }) => {
  await openPreview(page, '?sample');
  const backupPath = await exportBackup(page);

  await openPreview(page);
  await pickFiles(page, 'Restore a backup', backupPath);
  await pressButton(page, 'Restore backup');

  const cover = page.getByRole('button', { name: /^Kestrel Mk-II/ }).locator('img');
  await expect(cover).not.toHaveJSProperty('naturalWidth', 0);
  expect(readBackup(await exportBackup(page))).toEqual(readBackup(backupPath));
});

test('an unrelated JSON file changes nothing', async ({ page }) => {
  await openPreview(page, '?sample');
  const expectedBackup = readBackup(await exportBackup(page));

  await pressButton(page, 'Settings');
  await pickFiles(page, 'Import backup', require.resolve('../app.json'));

  await expect(page.getByText('Not a valid backup file')).toBeVisible();
  await pressButton(page, 'OK');
  await pressButton(page, 'Back');
  expect(readBackup(await exportBackup(page))).toEqual(expectedBackup);
});
