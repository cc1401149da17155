import {
  fillField,
  getSamplePhotoPath,
  openPreview,
  pickFiles,
  pressButton,
} from '../helpers/actions';
import { captureScreenshots } from '../helpers/captureScreenshots';
import { expect, test } from '../helpers/test';

test('first stage', async ({ page }) => {
  await openPreview(page, '?sample');
  await pressButton(page, /^Nocturne Stalker/);
  await pressButton(page, 'Add stage');
  await pickFiles(page, 'Choose', Array(10).fill(getSamplePhotoPath('kestrel-closeup')));
  await expect(page.getByText('10 of 10', { exact: true })).toBeVisible();
  await captureScreenshots(page, 'stage-form-photo-limit');
  await fillField(page, 'Note', 'Sanded the seams. '.repeat(120));
  await pressButton(page, 'Save stage');
  await captureScreenshots(page, 'stage-form-errors');
  await fillField(page, 'Note', 'Sanded the seams.');
  await pressButton(page, 'Save stage');
  await expect(page.getByText('Start this build?')).toBeVisible();
  await captureScreenshots(page, 'stage-start-build');
  await pressButton(page, 'Switch to In progress');
  await pressButton(page, /^Edit stage/);
  await pressButton(page, 'Delete stage');
  await captureScreenshots(page, 'stage-form-delete');
});
