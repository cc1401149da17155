import { fillField, openPreview, pressButton, pressRadio } from '../helpers/actions';
import { captureScreenshots } from '../helpers/captureScreenshots';
import { expect, test } from '../helpers/test';

test('settings', async ({ page }) => {
  await openPreview(page, '?sample');
  await pressButton(page, 'Settings');
  await captureScreenshots(page, 'settings');
  await page.getByText(/not affiliated/).scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'settings-about');
  await pressButton(page, /^Appearance/);
  await captureScreenshots(page, 'settings-appearance');
  await pressRadio(page, 'Same as phone');
  await pressButton(page, /^Currency symbol/);
  await captureScreenshots(page, 'settings-currency');
  await pressRadio(page, 'Custom…');
  await fillField(page, 'Symbol', 'CHF');
  await expect(page.getByText(/CHF\s2,750/)).toBeVisible();
  await captureScreenshots(page, 'settings-custom-currency');
});
