import { fillField, openPreview, openTab, pressButton } from './helpers/actions';
import { expect, test } from './helpers/test';

test('a drag through black keeps the hue of the typed color', async ({ page }) => {
  await openPreview(page, '?sample');
  await openTab(page, 'Paints');
  await pressButton(page, 'Match a colour');
  await fillField(page, 'Hex colour', '#408040');
  const panel = page.getByLabel('Saturation and brightness');
  await expect(panel).toHaveCSS('background-color', 'rgb(0, 255, 0)');
  const { x, y, width, height } = await panel.boundingBox();

  await panel.hover();
  await page.mouse.down();
  await page.mouse.move(x, y + height, { steps: 10 });
  await expect(page.getByLabel('Hex colour')).toHaveValue('#000000');
  await page.mouse.move(x + width, y, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByLabel('Hex colour')).toHaveValue('#00FF00');
});
