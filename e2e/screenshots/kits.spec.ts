import {
  fillField,
  getSamplePhotoPath,
  openPreview,
  pickFiles,
  pressButton,
  pressRadio,
} from '../helpers/actions';
import { captureScreenshots } from '../helpers/captureScreenshots';
import { expect, test } from '../helpers/test';

const LONGEST_KIT_NAME =
  'RX-121 Kestrel Mk-II Full Armour High Mobility Type 強襲用機動兵器 Titanium Finish Limited Edition with Extended Weapon Rack Set'.slice(
    0,
    120,
  );

test('kit grid', async ({ page }) => {
  await openPreview(page, '?sample');
  await captureScreenshots(page, 'kits');
  await pressButton(page, 'Sort kits');
  await captureScreenshots(page, 'kits-sort');
  await pressRadio(page, 'Name');
  await fillField(page, 'Search name or series', 'zeppelin');
  await expect(page.getByText('No kits found')).toBeVisible();
  await captureScreenshots(page, 'kits-no-search-match');
});

test('first kit', async ({ page }) => {
  await openPreview(page);
  await captureScreenshots(page, 'kits-empty');
  await pressButton(page, 'Add kit');
  await fillField(page, 'Price', 'about 30');
  await fillField(page, 'Notes', 'On the top shelf.');
  await pressButton(page, 'Save kit');
  await captureScreenshots(page, 'kit-form-errors');
  await fillField(page, 'Name', LONGEST_KIT_NAME);
  await fillField(page, 'Price', '99999999');
  await pressButton(page, 'Save kit');
  await captureScreenshots(page, 'kit-detail-long-name');
  await pressButton(page, 'Back');
  await captureScreenshots(page, 'kits-long-name');
  await pressRadio(page, 'In progress 0');
  await expect(page.getByText('No kits with this status')).toBeVisible();
  await captureScreenshots(page, 'kits-no-status-match');
});

test('kit form', async ({ page }) => {
  await openPreview(page, '?sample&camera=denied');
  await pressButton(page, 'Add kit');
  await pickFiles(page, 'Choose photo', getSamplePhotoPath('bulwark-cover'));
  await fillField(page, 'Name', 'Bulwark Type 4');
  await pressButton(page, /^Grade/);
  await captureScreenshots(page, 'kit-form-grade');
  await pressRadio(page, 'HG');
  await captureScreenshots(page, 'kit-form');
  await pressButton(page, 'Take photo');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreenshots(page, 'kit-form-camera-denied');
  await pressButton(page, /^Purchase date/);
  await captureScreenshots(page, 'kit-form-date');
  await pressButton(page, 'Done');
  await pressButton(page, 'Close');
  await captureScreenshots(page, 'kit-form-discard');
});

test('kit detail', async ({ page }) => {
  await openPreview(page, '?sample');
  await pressButton(page, /^Kestrel Mk-II/);
  await captureScreenshots(page, 'kit-detail');
  await pressButton(page, /^Status/);
  await captureScreenshots(page, 'kit-detail-status');
  await pressRadio(page, 'Completed');
  await captureScreenshots(page, 'kit-detail-completed');
  await page.mouse.wheel(0, 520);
  await captureScreenshots(page, 'kit-detail-timeline');
  await pressButton(page, 'More options');
  await captureScreenshots(page, 'kit-detail-menu');
  await pressButton(page, 'Delete kit');
  await expect(page.getByText('Delete this kit?')).toBeVisible();
  await captureScreenshots(page, 'kit-detail-delete');
});

test('kit deleted from a screen above it', async ({ page }) => {
  await openPreview(page, '?sample');
  await pressButton(page, /^Kestrel Mk-II/);
  for (const kitName of [/^Glacier Sentry/, /^Kestrel Mk-II/]) {
    await pressButton(page, /^Open recipe: Chest blue/);
    await pressButton(page, kitName);
    await pressButton(page, 'Save stage');
  }
  await pressButton(page, 'More options');
  await pressButton(page, 'Delete kit');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Kit deleted' })).toBeVisible();
  await captureScreenshots(page, 'kit-deleted');
});

test('missing photo', async ({ page }) => {
  await openPreview(page, '?sample');
  await pressButton(page, /^Glacier Sentry/);
  await pressButton(page, /^Edit stage: Assembly/);
  await expect(page.getByText('1 of 10')).toBeVisible();
  await captureScreenshots(page, 'stage-form-missing-photo');
});

test('full disk', async ({ page }) => {
  await openPreview(page, '?sample&disk=full');
  await pressButton(page, /^Dockhand Loader/);
  await pressButton(page, 'Edit kit');
  await fillField(page, 'Notes', 'On the top shelf.');
  await pressButton(page, 'Save kit');
  await expect(page.getByText('Could not save — free some space')).toBeVisible();
  await captureScreenshots(page, 'kit-form-disk-full');
});

test('database error', async ({ page }) => {
  await openPreview(page, '?database=unavailable');
  await expect(page.getByText('Could not open your collection')).toBeVisible();
  await captureScreenshots(page, 'database-error');
});
