import type { Page } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from '../../support/fixtures';
import type { PreviewDriver } from '../../support/PreviewDriver';
import { findLayoutDefects } from './findLayoutDefects';
import { joinImages } from './joinImages';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const LAYOUT_SETTLE_MS = 450;
const MAX_SCROLL_PAGE_COUNT = 12;

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const VARIANTS = [
  { name: '390-light', viewport: REGULAR_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: '390-dark', viewport: REGULAR_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: '320-light', viewport: SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: '320-dark', viewport: SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: '390-light-200', viewport: REGULAR_PHONE, colorScheme: 'light', fontScale: 2 },
  { name: '320-dark-200', viewport: SMALL_PHONE, colorScheme: 'dark', fontScale: 2 },
] as const;

/** Scrolls the frontmost scroll view to a page, and returns whether another page follows. */
function scrollToPage(page: Page, pageIndex: number): Promise<boolean> {
  return page.evaluate((index) => {
    const scrollView = document
      .elementsFromPoint(innerWidth / 2, innerHeight * 0.6)
      .find((element) => getComputedStyle(element).overflowY === 'auto');
    if (!scrollView) return false;
    scrollView.scrollTop = index * (scrollView.clientHeight - 40);
    return scrollView.scrollTop + scrollView.clientHeight < scrollView.scrollHeight - 8;
  }, pageIndex);
}

async function captureScrollPages(page: Page): Promise<Buffer[]> {
  const images: Buffer[] = [];
  let hasNextPage = true;
  while (hasNextPage && images.length < MAX_SCROLL_PAGE_COUNT) {
    hasNextPage = await scrollToPage(page, images.length);
    images.push(await page.screenshot({ type: 'jpeg', quality: 90 }));
  }
  await scrollToPage(page, 0);
  return images;
}

/**
 * Declares one state of a screen. After `reachState`, it writes the first view of every variant to
 * screenshots/<name>.jpg and each variant's full scroll to screenshots/<name>/<variant>.jpg.
 */
export function captureState(
  name: string,
  reachState: (context: { page: Page; preview: PreviewDriver }) => Promise<void>,
): void {
  test(name, async ({ page, preview }) => {
    await reachState({ page, preview });
    await mkdir(path.join(OUTPUT_DIRECTORY, name), { recursive: true });
    const firstViews: Buffer[] = [];
    for (const variant of VARIANTS) {
      await page.setViewportSize(variant.viewport);
      await preview.updateSettings({
        colorScheme: variant.colorScheme,
        fontScale: variant.fontScale,
      });
      await page.waitForTimeout(LAYOUT_SETTLE_MS);
      const images = await captureScrollPages(page);
      await joinImages(images, path.join(OUTPUT_DIRECTORY, name, `${variant.name}.jpg`));
      firstViews.push(...images.slice(0, 1));
      expect.soft(await findLayoutDefects(page), `defects in ${variant.name}`).toEqual([]);
    }
    await joinImages(firstViews, path.join(OUTPUT_DIRECTORY, `${name}.jpg`));
  });
}
