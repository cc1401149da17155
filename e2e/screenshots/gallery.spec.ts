import {
  fillField,
  openPreview,
  openTab,
  pickFiles,
  pressButton,
  pressRadio,
} from '../helpers/actions';
import { captureScreenshots } from '../helpers/captureScreenshots';
import { downloadShareCard } from '../helpers/shareCard';
import { expect, test } from '../helpers/test';

const LONG_LATIN_NAME = ''.padEnd(120, 'Bulwark Type-4 Full Armour High Mobility Limited Edition ');
const LONG_JAPANESE_NAME = ''.padEnd(120, '強襲用機動兵器ハヤブサ改 高機動型チタニウム仕様');

/** Captures the screen, and saves the shared PNG beside the screenshots. */
async function captureShareCard(page, name: string) {
  await pressButton(page, 'Share card');
  const download = await downloadShareCard(page);
  await download.saveAs(`screenshots/share-cards/${name}.png`);
  await captureScreenshots(page, name);
  await pressButton(page, 'Close');
}

test('gallery', async ({ page }) => {
  await openPreview(page, '?sample');
  await openTab(page, 'Gallery');
  await captureScreenshots(page, 'gallery');
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 600);
  await captureScreenshots(page, 'gallery-scrolled');
  await pressButton(page, 'View photos of Dockhand Loader');
  await captureScreenshots(page, 'viewer-one-photo');
  await pressButton(page, 'Photo options');
  await captureScreenshots(page, 'viewer-menu');
  await captureShareCard(page, 'share-card');
});

test('completed kit with only a name', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Gallery');
  await captureScreenshots(page, 'gallery-empty');
  await pressButton(page, 'Go to Kits');
  await pressButton(page, 'Add kit');
  await fillField(page, 'Name', 'ハヤブサ改');
  await pressButton(page, /^Status/);
  await pressRadio(page, 'Completed');
  await pressButton(page, 'Clear completed date');
  await pressButton(page, 'Save kit');
  await captureShareCard(page, 'share-card-name-only');
  await pressButton(page, 'Back');
  await openTab(page, 'Gallery');
  await captureScreenshots(page, 'gallery-no-cover');
  await pressButton(page, /^View photos/);
  await captureScreenshots(page, 'viewer-no-photos');
});

for (const [script, longName] of [
  ['latin', LONG_LATIN_NAME],
  ['japanese', LONG_JAPANESE_NAME],
]) {
  test(`long ${script} name`, async ({ page }) => {
    await openPreview(page, '?sample');
    await pressButton(page, /^Dockhand Loader/);
    await pressButton(page, 'Edit kit');
    await fillField(page, 'Name', longName);
    await fillField(page, 'Series', longName);
    await pressButton(page, 'Save kit');
    await captureShareCard(page, `share-card-long-${script}`);
    await pressButton(page, 'Back');
    await openTab(page, 'Gallery');
    await captureScreenshots(page, `gallery-long-${script}`);
    await pressButton(page, `View photos of ${longName}`);
    await captureScreenshots(page, `viewer-long-${script}`);
  });
}

test('portrait cover', async ({ page }) => {
  await openPreview(page, '?sample');
  await pressButton(page, /^Dockhand Loader/);
  const { y, width, height } = await page
    .getByRole('button', { name: 'View cover photo' })
    .boundingBox();
  const clip = { x: width * 0.22, y, width: width * 0.56, height: height * 0.89 };
  const buffer = await page.screenshot({ clip });
  await pressButton(page, 'Edit kit');
  await pressButton(page, 'Remove cover');
  await pickFiles(page, 'Choose photo', { name: 'portrait.png', mimeType: 'image/png', buffer });
  await page.getByRole('button', { name: 'Remove cover' }).waitFor();
  await pressButton(page, 'Save kit');
  await captureShareCard(page, 'share-card-portrait');
  await pressButton(page, 'View cover photo');
  await captureScreenshots(page, 'viewer-portrait');
});

test('share card on a full disk', async ({ page }) => {
  await openPreview(page, '?sample&disk=full');
  await pressButton(page, /^Dockhand Loader/);
  await pressButton(page, 'Share card');
  await pressButton(page, 'Share');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshots(page, 'share-card-error');
});

test('photo viewer', async ({ page }) => {
  await openPreview(page, '?sample');
  await pressButton(page, /^Kestrel Mk-II/);
  await pressButton(page, 'View cover photo');
  await captureScreenshots(page, 'viewer-cover');
  await pressRadio(page, 'Photo 5, Painting');
  await captureScreenshots(page, 'viewer');
  await pressButton(page, 'Photo options');
  await pressButton(page, 'Use as cover');
  await captureScreenshots(page, 'viewer-replace-cover');
  await pressButton(page, 'Replace');
  await captureScreenshots(page, 'viewer-cover-updated');
  await pressButton(page, /^Two thin coats/);
  await captureScreenshots(page, 'viewer-note');
});

test('missing photo in the viewer', async ({ page }) => {
  await openPreview(page, '?sample');
  await pressButton(page, /^Glacier Sentry/);
  await pressButton(page, 'View cover photo');
  await pressRadio(page, 'Photo 2, Assembly');
  await captureScreenshots(page, 'viewer-missing-photo');
});
