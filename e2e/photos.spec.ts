import { fillField, openPreview, pickFiles, pressButton } from './helpers/actions';
import { expect, test } from './helpers/test';

async function createJpegFile(page, size) {
  const dataUrl = await page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = Object.assign(canvas.getContext('2d'), { fillStyle: 'teal' });
    context.fillRect(0, 0, width / 2, height / 2);
    return canvas.toDataURL('image/jpeg');
  }, size);
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

const CASES = [
  { sourceSize: { width: 4000, height: 3000 }, expectedSize: { width: 1600, height: 1200 } },
  { sourceSize: { width: 600, height: 800 }, expectedSize: { width: 600, height: 800 } },
];

for (const { sourceSize, expectedSize } of CASES) {
  test(`a ${sourceSize.width}×${sourceSize.height} cover is ${expectedSize.width}×${expectedSize.height} after a reload`, async ({
    page,
  }) => {
    await openPreview(page);
    await pressButton(page, 'Add kit');
    await fillField(page, 'Name', 'Halberd');
    await pickFiles(page, 'Choose photo', await createJpegFile(page, sourceSize));
    await page.getByRole('button', { name: 'Remove cover' }).waitFor();
    await pressButton(page, 'Save kit');
    await pressButton(page, 'Back');

    await page.reload();

    const cover = page.getByRole('button', { name: 'Halberd, Unopened' }).locator('img');
    await expect(cover).toHaveJSProperty('naturalWidth', expectedSize.width);
    await expect(cover).toHaveJSProperty('naturalHeight', expectedSize.height);
  });
}
