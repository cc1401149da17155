import type { FileChooser, Page } from '@playwright/test';
import path from 'node:path';

/** Opens the preview with a query such as "?sample", and waits for the first screen. */
export async function openPreview(page: Page, query = '') {
  await page.goto(`/${query}`);
  await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function pressRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function openTab(page: Page, tabName: string) {
  return page.getByLabel(`${tabName} tab`).click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Presses a button that opens a picker, and picks `files`. */
export async function pickFiles(
  page: Page,
  buttonName: string | RegExp,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(files);
}

export function getSamplePhotoPath(photoName: string) {
  return path.join(__dirname, '../../dev/sample/photos', `${photoName}.jpg`);
}
