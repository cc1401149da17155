import { readFile } from 'node:fs/promises';
import { openPreview, pressButton } from './helpers/actions';
import { downloadShareCard } from './helpers/shareCard';
import { expect, test } from './helpers/test';

function readPngHeader(bytes: Buffer) {
  return {
    signature: bytes.toString('ascii', 1, 4),
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
  };
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, '?sample');
  await pressButton(page, /^Dockhand Loader/);
  await pressButton(page, 'Share card');
});

for (const deviceScaleFactor of [2, 2.625, 3]) {
  test.describe(`at device scale factor ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('the shared file is a 1080×1350 PNG', async ({ page }) => {
      const download = await downloadShareCard(page);

      const bytes = await readFile(await download.path());
      expect(readPngHeader(bytes)).toEqual({ signature: 'PNG', width: 1080, height: 1350 });
    });

    test('the cover is laid out 1080 physical pixels wide', async ({ page }) => {
      const cover = page.getByRole('img', { name: /^Dockhand Loader/ }).locator('img');

      const cssWidth = await cover.evaluate((image) => parseFloat(getComputedStyle(image).width));

      expect(Math.round(cssWidth * deviceScaleFactor)).toBe(1080);
    });
  });
}
