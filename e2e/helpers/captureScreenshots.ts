import { expect, type Page } from '@playwright/test';
import { findInaccessibleControls } from './findInaccessibleControls';

/** Long enough for a sheet animation, an image decode or a theme change. */
const SETTLE_DELAY_MS = 500;

/** Writes `screenshots/<width>-<color scheme>/<name>.png`, and checks the controls in that state. */
export async function captureScreenshots(page: Page, name: string) {
  const { width } = page.viewportSize();
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `screenshots/${width}-${colorScheme}/${name}.png` });
  }
  expect(await findInaccessibleControls(page)).toEqual([]);
}
