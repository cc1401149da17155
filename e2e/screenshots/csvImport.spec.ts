import { createScalematesCsv, readCsvFixture } from '../../tests/helpers/csvFiles';
import { openPreview, pickFiles, pressButton, pressRadio } from '../helpers/actions';
import { captureScreenshots } from '../helpers/captureScreenshots';
import { expect, test } from '../helpers/test';

const MIXED_KITS_CSV = [
  'Kits in the loft',
  'Kit,Grade,Scale,Cost,Date of purchase (dd/mm/yyyy),Status,Shelf',
  'RX-121 Kestrel Full Armour High Mobility Type 強襲用機動兵器 Titanium Finish Limited Edition,PG,1/60,99999999,03/02/2026,WIP,A1',
  'シラサギ二式,RE/100,1/100,3850,04/05/2026,Built,A1',
  'Kestrel Mk-II,,,4950,,Sealed,B2',
  'Glacier Sentry,,,2750,,Sealed,B2',
  'Harbor Crane,HG,1/144,about 3000,,Sealed,',
  'Polar Scout,HG,1/144,1650,,Sold,',
  ',MG,1/100,5500,,Sealed,',
].join('\n');

function pickCsv(page, buttonName, content, name = 'My-Stash.csv') {
  return pickFiles(page, buttonName, { name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function openSettings(page, query = '') {
  await openPreview(page, query);
  await pressButton(page, 'Settings');
}

async function scrollList(page, distance = 1000) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

test('Scalemates export', async ({ page }) => {
  await openSettings(page, '?sample');
  await pickCsv(page, 'Add kits from CSV', readCsvFixture('My-Stash.csv'));
  await expect(page.getByText('4 kits to add')).toBeVisible();
  await captureScreenshots(page, 'csv-kits');
  await scrollList(page);
  await captureScreenshots(page, 'csv-kits-rows');
  await pressButton(page, 'Column names');
  await captureScreenshots(page, 'csv-column-names');
  await page.getByRole('dialog').getByLabel('Close').click();
  await pressButton(page, 'Add 4 kits');
  await expect(page.getByText('4 kits added')).toBeVisible();
  await captureScreenshots(page, 'csv-kits-added');
});

test('kits with problems', async ({ page }) => {
  await openSettings(page, '?sample');
  await pickCsv(page, 'Add kits from CSV', MIXED_KITS_CSV, 'Loft.csv');
  await expect(page.getByText('3 unreadable rows')).toBeVisible();
  await captureScreenshots(page, 'csv-kits-problems');
  await pressRadio(page, 'Duplicates 2');
  await page.getByRole('checkbox').first().click();
  await scrollList(page);
  await captureScreenshots(page, 'csv-kits-duplicates');
  await pressRadio(page, 'Unreadable 3');
  await scrollList(page);
  await captureScreenshots(page, 'csv-kits-unreadable');
  await pressButton(page, 'Add 3 kits');
  await captureScreenshots(page, 'csv-date-order');
});

test('paints', async ({ page }) => {
  await openSettings(page);
  await pickCsv(page, 'Add paints from CSV', readCsvFixture('paints.csv'), 'paints.csv');
  await expect(page.getByText('5 paints to add')).toBeVisible();
  await captureScreenshots(page, 'csv-paints');
  await pressButton(page, 'Add 5 paints');
  await expect(page.getByText('5 paints added')).toBeVisible();
  await pressButton(page, 'Settings');
  await pickCsv(page, 'Add paints from CSV', readCsvFixture('paints.csv'), 'paints.csv');
  await expect(page.getByText('5 paints added')).toBeHidden({ timeout: 10_000 });
  await captureScreenshots(page, 'csv-paints-nothing-new');
});

test('largest file', async ({ page }) => {
  await openSettings(page, '?sample');
  await pickCsv(page, 'Add kits from CSV', createScalematesCsv(20_000));
  await expect(page.getByText('20,000 kits to add')).toBeVisible({ timeout: 30_000 });
  await expect(async () => {
    await scrollList(page, 10_000);
    await expect(page.getByText(/^HG Halberd [2-9]\d\d$/).first()).toBeVisible({ timeout: 500 });
  }).toPass();
  await captureScreenshots(page, 'csv-kits-largest');
  expect(await page.getByText(/^HG Halberd \d/).count()).toBeLessThan(100);
});

test('refused files', async ({ page }) => {
  await openSettings(page);
  await pickCsv(page, 'Add kits from CSV', Buffer.from('d0cf11e0', 'hex'), 'Stash.xls');
  await expect(page.getByText('Save it as CSV UTF-8')).toBeVisible();
  await captureScreenshots(page, 'csv-workbook');
  await pickCsv(page, 'Choose another file', 'Marten,HG');
  await expect(page.getByText('No column names found')).toBeVisible();
  await captureScreenshots(page, 'csv-no-header');
});
