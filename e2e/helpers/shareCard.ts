import type { Page } from '@playwright/test';
import { pressButton } from './actions';

/** Presses Share on the Share card screen, and returns the download that stands for the sheet. */
export async function downloadShareCard(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);
  return download;
}
