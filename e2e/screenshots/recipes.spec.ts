import type { Page } from '@playwright/test';
import { fillField, openPreview, openTab, pressButton, pressRadio } from '../helpers/actions';
import { captureScreenshots } from '../helpers/captureScreenshots';
import { expect, test } from '../helpers/test';

const LONG_RECIPE_NAME =
  'Inner frame shadow tone 関節フレーム用メカグレー for the high mobility backpack, thrusters and weapon rack, second batch';

async function openRecipeList(page: Page, query: string) {
  await openPreview(page, query);
  await openTab(page, 'Paints');
  await page.getByRole('tab', { name: 'Recipes' }).click();
}

async function togglePaints(page: Page, codes: string[]) {
  for (const code of codes) {
    await fillField(page, 'Search code, name or brand', code);
    await page.getByRole('checkbox', { name: code }).click();
  }
  await pressButton(page, 'Clear search text');
}

function scrollToHeading(page: Page, name: RegExp) {
  return page.getByRole('heading', { name }).evaluate((heading) => {
    heading.style.scrollMarginTop = '32px';
    heading.scrollIntoView();
  });
}

test('stage paints', async ({ page }) => {
  await openPreview(page, '?sample');
  await pressButton(page, /^Kestrel Mk-II/);
  await pressButton(page, 'Add stage');
  await pressRadio(page, 'Painting');
  await captureScreenshots(page, 'stage-paints-empty');
  await pressButton(page, 'Add paints');
  await fillField(page, 'Search code, name or brand', 'Sky Grey');
  await captureScreenshots(page, 'paint-picker-no-match');
  await togglePaints(page, ['L-05', 'L-01']);
  await captureScreenshots(page, 'paint-picker');
  await pressButton(page, 'Done');
  await fillField(page, 'Parts of L-05 Cobalt Blue', '6');
  await fillField(page, 'Parts of L-01 White', '2');
  await fillField(page, 'Thinner %', '150');
  await page.getByRole('switch', { name: 'Save as recipe' }).click();
  await fillField(page, 'Recipe name', 'Shield blue');
  await scrollToHeading(page, /^Paints used/);
  await captureScreenshots(page, 'stage-paints');
  await pressButton(page, 'Save stage');
  await scrollToHeading(page, /^Build log/);
  await captureScreenshots(page, 'timeline-paints');
});

test('recipe detail', async ({ page }) => {
  await openRecipeList(page, '?sample');
  await captureScreenshots(page, 'recipes');
  await pressButton(page, /^Chest blue/);
  await captureScreenshots(page, 'recipe-detail');
  await pressRadio(page, 'Other');
  await pressRadio(page, 'drops');
  await fillField(page, 'Total amount', '2.5');
  await scrollToHeading(page, /^Mix a batch/);
  await captureScreenshots(page, 'recipe-batch-error');
  await fillField(page, 'Total amount', '3');
  await expect(page.getByText('trace')).toBeVisible();
  await captureScreenshots(page, 'recipe-batch-trace');
  await pressButton(page, 'More options');
  await captureScreenshots(page, 'recipe-menu');
  await pressButton(page, 'Delete recipe');
  await captureScreenshots(page, 'recipe-delete');
});

test('recipe with a deleted paint', async ({ page }) => {
  await openRecipeList(page, '?sample');
  await fillField(page, 'Search recipes', 'violet');
  await captureScreenshots(page, 'recipes-no-match');
  await pressButton(page, 'Clear search');
  await pressButton(page, /^Faded olive/);
  await captureScreenshots(page, 'recipe-deleted-paint');
  await pressButton(page, 'Use in stage');
  await captureScreenshots(page, 'kit-picker');
  await pressButton(page, /^Kestrel Mk-II/);
  await scrollToHeading(page, /^Paints used/);
  await captureScreenshots(page, 'stage-paints-linked');
  await pressButton(page, 'Save stage');
  await scrollToHeading(page, /^Build log/);
  await captureScreenshots(page, 'timeline-deleted-paint');
});

test('recipe deleted from a screen above it', async ({ page }) => {
  await openRecipeList(page, '?sample');
  await pressButton(page, /^Chest blue/);
  await pressButton(page, /^Kestrel Mk-II/);
  await pressButton(page, 'Save stage');
  await pressButton(page, /^Open recipe/);
  await pressButton(page, 'More options');
  await pressButton(page, 'Delete recipe');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Recipe deleted' })).toBeVisible();
  await captureScreenshots(page, 'recipe-deleted');
});

test('recipe form', async ({ page }) => {
  await openRecipeList(page, '?sample');
  await pressButton(page, 'Add recipe');
  await fillField(page, 'Recipe name', LONG_RECIPE_NAME);
  await pressButton(page, 'Add paints');
  await togglePaints(page, ['L-13', 'L-04', 'L-47', 'T-10']);
  await pressButton(page, 'Done');
  await pressButton(page, /^Role of T-10/);
  await captureScreenshots(page, 'ingredient-role');
  await pressRadio(page, 'Thinner');
  await fillField(page, 'Parts of T-10 Levelling Thinner', '20');
  await pressButton(page, 'Save recipe');
  await captureScreenshots(page, 'recipe-form-thinner-error');
  await fillField(page, 'Parts of L-13 Neutral Grey', '30,25');
  await scrollToHeading(page, /^Paints ·/);
  await captureScreenshots(page, 'recipe-form');
  await pressButton(page, 'Save recipe');
  await captureScreenshots(page, 'recipe-detail-long-name');
  await pressButton(page, 'Back');
  await captureScreenshots(page, 'recipes-long-name');
});

test('first recipe', async ({ page }) => {
  await openRecipeList(page, '');
  await captureScreenshots(page, 'recipes-empty');
  await pressButton(page, 'Add recipe');
  await pressButton(page, 'Save recipe');
  await captureScreenshots(page, 'recipe-form-errors');
  await pressButton(page, 'Add paints');
  await captureScreenshots(page, 'paint-picker-empty');
});
