import type { Page } from '@playwright/test';

/** Long enough for a sheet animation, an image decode or a theme change. */
const SETTLE_DELAY_MS = 500;

/** Writes `screenshots/<viewport width>-<color scheme>/<name>.png` for light and dark. */
export async function captureScreenshots(page: Page, name: string) {
  const { width } = page.viewportSize();
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `screenshots/${width}-${colorScheme}/${name}.png` });
  }
}
