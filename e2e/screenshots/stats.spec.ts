import { fillField, openPreview, openTab, pressButton } from '../helpers/actions';
import { captureScreenshots } from '../helpers/captureScreenshots';
import { expect, test } from '../helpers/test';

test('stats', async ({ page }) => {
  await openPreview(page, '?sample');
  await openTab(page, 'Stats');
  await expect(page.getByText('1 kit without price')).toBeVisible();
  await captureScreenshots(page, 'stats');
  await page.getByText('Tessera').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'stats-brands');
});

test('stats from empty to the largest price', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Stats');
  await captureScreenshots(page, 'stats-empty');
  await openTab(page, 'Kits');
  await pressButton(page, 'Add kit');
  await fillField(page, 'Name', 'Halberd');
  await fillField(page, 'Price', '99,999,998.99');
  await pressButton(page, 'Save kit');
  await pressButton(page, 'Back');
  await openTab(page, 'Stats');
  await expect(page.getByText('$99,999,998.99')).toBeVisible();
  await captureScreenshots(page, 'stats-largest-price');
});
