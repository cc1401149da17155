import backup from '../../tests/fixtures/backup-version-1.json';
import { openPreview, pickFiles, pressButton } from '../helpers/actions';
import { captureScreenshots } from '../helpers/captureScreenshots';
import { expect, test } from '../helpers/test';

function createJsonFile(content) {
  return {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(content)),
  };
}

async function openSettings(page, query = '?sample') {
  await openPreview(page, query);
  await pressButton(page, 'Settings');
}

async function captureSheet(page, title, name) {
  await expect(page.getByRole('dialog', { name: title })).toBeVisible();
  await captureScreenshots(page, name);
}

/** Makes each photo take a time slice, and suspends the task once its progress label matches `pattern`. */
function suspendTaskAt(page, pattern) {
  return page.evaluate((labelPattern) => {
    const decodeBase64 = window.atob;
    const scheduleTimeout = window.setTimeout;
    const getLabel = () => document.querySelector('[role=progressbar]')?.ariaLabel ?? '';
    window.atob = (base64) => {
      const endTimeMs = performance.now() + 50;
      while (performance.now() < endTimeMs);
      return decodeBase64(base64);
    };
    window.setTimeout = (callback, delayMs) =>
      delayMs === 0 && labelPattern.test(getLabel()) ? 0 : scheduleTimeout(callback, delayMs);
  }, pattern);
}

/** Work behind a busy sheet starts after a delay, so this keeps the sheet open. */
function suspendDelayedTimers(page) {
  return page.evaluate(() => {
    const scheduleTimeout = window.setTimeout;
    window.setTimeout = (callback, delayMs) =>
      delayMs > 200 ? 0 : scheduleTimeout(callback, delayMs);
  });
}

test('export', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'Export backup');
  await captureSheet(page, 'Backup file created', 'backup-created');
  await pressButton(page, 'Done');
  await captureScreenshots(page, 'backup-settings');
});

test('export progress', async ({ page }) => {
  await openSettings(page);
  await suspendTaskAt(page, /^Added \d\d/);
  await pressButton(page, 'Export backup');
  await expect(page.getByText(/^Added \d\d/)).toBeVisible();
  await captureScreenshots(page, 'backup-progress');
  await pressButton(page, 'Cancel');
  await captureScreenshots(page, 'backup-canceling');
});

test('large export', async ({ page }) => {
  // Kits that share one cover make a small file whose export exceeds 200 MB.
  const kits = Array.from({ length: 200 }, (_, index) => ({
    ...backup.kits[0],
    id: `kit-${index}`,
  }));
  const cover = Buffer.concat([
    Buffer.from('ffd8', 'hex'),
    Buffer.alloc(1_200_000),
    Buffer.from('ffd9', 'hex'),
  ]);
  await openPreview(page);
  await pickFiles(
    page,
    'Restore a backup',
    createJsonFile({ ...backup, kits, images: { cover: cover.toString('base64') } }),
  );
  await captureSheet(page, 'Restore this backup?', 'backup-restore');
  await pressButton(page, 'Restore backup');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await pressButton(page, 'Settings');
  await pressButton(page, 'Export backup');
  await captureSheet(page, 'Export a large backup?', 'backup-large');
});

test('export on a full disk', async ({ page }) => {
  await openSettings(page, '?sample&disk=full');
  await pressButton(page, 'Export backup');
  await captureSheet(page, 'Could not save — free some space', 'backup-disk-full');
});

test('import', async ({ page }) => {
  await openSettings(page);
  await pickFiles(page, 'Import backup', createJsonFile(backup));
  await captureSheet(page, 'Replace all data?', 'backup-replace');
  await suspendDelayedTimers(page);
  await pressButton(page, 'Replace all data');
  await captureSheet(page, 'Restoring backup', 'backup-restoring');
});

test('invalid files', async ({ page }) => {
  await openSettings(page);
  await pickFiles(page, 'Import backup', createJsonFile({ items: [] }));
  await captureSheet(page, 'Not a valid backup file', 'backup-invalid');
  await pressButton(page, 'OK');
  await pickFiles(page, 'Import backup', createJsonFile({ ...backup, kits: [] }));
  await captureSheet(page, 'Not a valid backup file', 'backup-invalid-record');
});
