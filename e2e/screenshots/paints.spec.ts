import { fillField, openPreview, openTab, pressButton, pressRadio } from '../helpers/actions';
import { captureScreenshots } from '../helpers/captureScreenshots';
import { expect, test } from '../helpers/test';

const LONG_PAINT_NAME =
  'Extra Dark Sea Grey エクストラダークシーグレー for Naval Aircraft Upper Surfaces, Late Production, Faded by Sun and Salt';

async function openPaintsTab(page, query) {
  await openPreview(page, query);
  await openTab(page, 'Paints');
}

function openSegment(page, name) {
  return page.getByRole('tab', { name }).click();
}

test('cabinet', async ({ page }) => {
  await openPaintsTab(page, '?sample');
  await captureScreenshots(page, 'cabinet');
  await fillField(page, 'Search code, name or brand', 'magenta');
  await expect(page.getByText('No paints found')).toBeVisible();
  await captureScreenshots(page, 'cabinet-no-search-match');
  await pressButton(page, 'Clear search text');
  await page.getByRole('button', { name: /^L-02 Black/ }).click({ delay: 900 });
  await expect(page.getByText('L-02 Black set to Half')).toBeVisible();
  await captureScreenshots(page, 'cabinet-quantity-changed');
});

test('cabinet filters', async ({ page }) => {
  await openPaintsTab(page, '?sample');
  await pressButton(page, /^Brand/);
  await captureScreenshots(page, 'cabinet-brand-filter');
  await pressRadio(page, 'Northfield');
  await captureScreenshots(page, 'cabinet-filtered');
  await pressButton(page, /^Type/);
  await captureScreenshots(page, 'cabinet-type-filter');
  await pressRadio(page, 'Water-based');
  await pressButton(page, /^Quantity/);
  await captureScreenshots(page, 'cabinet-quantity-filter');
  await pressRadio(page, 'Empty');
  await expect(page.getByText('No paints found')).toBeVisible();
  await captureScreenshots(page, 'cabinet-no-filter-match');
});

test('shopping list', async ({ page }) => {
  await openPaintsTab(page, '?sample');
  await openSegment(page, 'To buy');
  await captureScreenshots(page, 'to-buy');
  await page.getByRole('checkbox', { name: 'Bought: L-08 Silver' }).dblclick({ delay: 60 });
  await expect(page.getByRole('tab', { name: 'To buy · 4' })).toBeVisible();
  await captureScreenshots(page, 'to-buy-undo');
  await pressButton(page, 'Copy');
  await expect(page.getByText('List copied')).toBeVisible();
  await captureScreenshots(page, 'to-buy-copied');
});

test('first paint', async ({ page }) => {
  await openPaintsTab(page);
  await captureScreenshots(page, 'cabinet-empty');
  await openSegment(page, 'To buy');
  await captureScreenshots(page, 'to-buy-empty');
  await pressButton(page, 'Add to wishlist');
  await captureScreenshots(page, 'paint-form-new');
  await fillField(page, 'Hex colour', '#12');
  await fillField(page, 'Owned count', '1.5');
  await pressButton(page, 'Save paint');
  await captureScreenshots(page, 'paint-form-errors');
  await fillField(page, 'Notes', 'Thin it more than usual.');
  await captureScreenshots(page, 'paint-form-stock-error');
  await fillField(page, 'Brand', 'Northfield Aqueous Hobby Colour Aircraft Series');
  await fillField(page, 'Colour name', LONG_PAINT_NAME);
  await fillField(page, 'Hex colour', '#4B5560');
  await fillField(page, 'Owned count', '0');
  await pressButton(page, 'Save paint');
  await captureScreenshots(page, 'to-buy-long-name');
  await openSegment(page, 'Cabinet');
  await captureScreenshots(page, 'cabinet-long-name');
});

test('paint form', async ({ page }) => {
  await openPaintsTab(page, '?sample');
  await pressButton(page, 'Add paint');
  await pressButton(page, 'Brand: Not set');
  await captureScreenshots(page, 'paint-form-brand');
  await pressRadio(page, 'Kumo');
  await fillField(page, 'Product code', 'l5');
  await pressButton(page, 'Save paint');
  await expect(page.getByText('You already have this paint')).toBeVisible();
  await captureScreenshots(page, 'paint-form-duplicate');
  await pressButton(page, 'Open it');
  await captureScreenshots(page, 'paint-form-edit');
  await page.getByLabel('Notes').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'paint-form-color');
  await pressButton(page, 'Delete paint');
  await expect(page.getByText('Delete this paint?')).toBeVisible();
  await captureScreenshots(page, 'paint-form-delete');
});

test('paint form on a full disk', async ({ page }) => {
  await openPaintsTab(page, '?sample&disk=full');
  await pressButton(page, 'Add paint');
  await fillField(page, 'Colour name', 'Burnt Iron');
  await pressButton(page, 'Save paint');
  await expect(page.getByText('Could not save — free some space')).toBeVisible();
  await captureScreenshots(page, 'paint-form-disk-full');
});

test('paint deleted from a screen above it', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Paints');
  await pressButton(page, 'Add paint');
  await fillField(page, 'Colour name', 'Rust');
  await pressButton(page, 'Save paint');
  await pressButton(page, /^Rust/);
  await pressButton(page, 'Find a substitute');
  await pressButton(page, 'Add paint');
  await fillField(page, 'Colour name', 'Rust');
  await pressButton(page, 'Save paint');
  await pressButton(page, 'Open it');
  await pressButton(page, 'Delete paint');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Paint deleted' })).toBeVisible();
  await captureScreenshots(page, 'paint-deleted');
});
