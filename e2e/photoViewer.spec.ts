import { openPreview, pressButton } from './helpers/actions';
import { expect, test } from './helpers/test';

function getFirstPhoto(page) {
  return page.getByRole('slider', { name: 'Photo' }).locator('img').first();
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, '?sample');
  await pressButton(page, /^Kestrel Mk-II/);
  await pressButton(page, 'View cover photo');
  await expect(getFirstPhoto(page)).toBeVisible();
});

test('a left swipe shows the next photo', async ({ page }) => {
  await page.mouse.move(340, 380);
  await page.mouse.down();
  await page.mouse.move(40, 380, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByText('2 of 7')).toBeVisible();
});

test('a double tap zooms in', async ({ page }) => {
  const photo = getFirstPhoto(page);

  await page.mouse.dblclick(195, 380, { delay: 30 });

  await expect.poll(async () => (await photo.boundingBox()).width).toBe(390 * 4);
});
