import type { Page } from '@playwright/test';
import { fillField, openPreview, openTab, pressButton, pressRadio } from '../helpers/actions';
import { captureScreenshots } from '../helpers/captureScreenshots';
import { expect, test } from '../helpers/test';

async function openColorMatch(page: Page, query = '') {
  await openPreview(page, query);
  await openTab(page, 'Paints');
  await pressButton(page, 'Match a colour');
}

function scrollToEnd(page: Page) {
  return page.getByText('Results are estimates').scrollIntoViewIfNeeded();
}

test('color match', async ({ page }) => {
  await openColorMatch(page, '?sample');
  await captureScreenshots(page, 'color-match');
  await scrollToEnd(page);
  await captureScreenshots(page, 'color-match-mixes');
  await fillField(page, 'Hex colour', '#C5202B');
  await expect(page.getByText('No closer mix found')).toBeVisible();
  await scrollToEnd(page);
  await captureScreenshots(page, 'color-match-no-mix');
  await fillField(page, 'Hex colour', '#C520');
  await expect(page.getByText('Enter a hex colour')).toBeVisible();
  await captureScreenshots(page, 'color-match-invalid-hex');
});

test('substitute', async ({ page }) => {
  await openPreview(page, '?sample');
  await openTab(page, 'Paints');
  await pressButton(page, /^L-01 White/);
  await pressButton(page, 'Find a substitute');
  await captureScreenshots(page, 'color-match-substitute');
});

test('first paint', async ({ page }) => {
  await openColorMatch(page);
  await captureScreenshots(page, 'color-match-empty');
  await pressButton(page, 'Add paint');
  await fillField(
    page,
    'Colour name',
    'Naval Arsenal Grey 横須賀海軍工廠標準色 Late War Weathered Deck Shade',
  );
  await pressButton(page, 'Save paint');
  await scrollToEnd(page);
  await captureScreenshots(page, 'color-match-long-name');
  await pressRadio(page, 'Enamel');
  await captureScreenshots(page, 'color-match-no-type');
});
