import type { Locator, Page } from '@playwright/test';
import manifest from '../dev/samples/manifest.json';
import type { Rect } from '../src/types/geometry';
import { expect, test } from './support/fixtures';
import { getScanRows, openHistory } from './support/historySteps';
import { pressButton } from './support/pressButton';
import { completeScan } from './support/scanSteps';

const SAMPLE_SIDE_PX = 1200;

function getPhoto(page: Page): Locator {
  return page.getByRole('button', { name: 'View photo full screen' });
}

/** The marks of the selected model. The other model's layer stays mounted but hidden. */
function getVisibleLayer(page: Page): Locator {
  return page.getByTestId('annotation-layer').and(page.locator(':not([aria-hidden=true])'));
}

/** The center of `box`, in pixels of the sample that `image` displays. */
async function getCenterInSample(box: Locator, image: Locator): Promise<{ x: number; y: number }> {
  const [boxRect, imageRect] = (await Promise.all([box.boundingBox(), image.boundingBox()])) as [
    Rect,
    Rect,
  ];
  const scale = SAMPLE_SIDE_PX / imageRect.width;
  return {
    x: (boxRect.x + boxRect.width / 2 - imageRect.x) * scale,
    y: (boxRect.y + boxRect.height / 2 - imageRect.y) * scale,
  };
}

function buildAntennaeCenterMatcher() {
  const { xMin, xMax, yMin, yMax } = manifest[0]!.observationA.boxes[0]!;
  return { x: expect.closeTo((xMin + xMax) / 2, -1), y: expect.closeTo((yMin + yMax) / 2, -1) };
}

test('a box lands on the pixels that the model reported', async ({ page, preview }) => {
  await preview.openApp();

  await completeScan(page, 'insect', 'gallery');

  const box = getVisibleLayer(page).getByTestId('annotation-box').first();
  expect(await getCenterInSample(box, page.getByTestId('evidence-photo'))).toEqual(
    buildAntennaeCenterMatcher(),
  );
});

test('a box stays on its pixels in the zoomed viewer', async ({ page, preview }) => {
  await preview.openApp();
  await completeScan(page, 'insect', 'gallery');
  await getPhoto(page).click();

  await pressButton(page, 'Zoom in');

  const viewer = page.getByRole('dialog');
  const box = viewer.getByTestId('annotation-box').first();
  await expect
    .poll(() => getCenterInSample(box, viewer.getByTestId('photo')))
    .toEqual(buildAntennaeCenterMatcher());
});

test('the switch shows the other model’s labels', async ({ page, preview }) => {
  await preview.openApp({ modelBCall: 'ant' });
  await completeScan(page);

  await page.getByRole('radio', { name: 'Model B' }).click();

  await expect(getVisibleLayer(page)).toContainText('Elbowed');
  await expect(getVisibleLayer(page)).toHaveCSS('opacity', '1');
});

test('every label fits its slot on a small phone with 200% text', async ({ page, preview }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await preview.openApp({ fontScale: 2 });

  await completeScan(page);

  await expect(getVisibleLayer(page)).toContainText('Antennae');
  const clippedTexts = await getVisibleLayer(page)
    .locator('[dir=auto]')
    .evaluateAll((texts) =>
      texts.filter((text) => text.scrollWidth > text.clientWidth).map((text) => text.textContent),
    );
  expect(clippedTexts).toEqual([]);
});

test('trying again after a model failure gives a verdict for one free scan', async ({
  page,
  preview,
}) => {
  await preview.openApp({ modelBCall: 'fail' });
  await completeScan(page);
  await preview.updateSettings({ modelBCall: null });

  await pressButton(page, 'Try again');

  await expect(page.getByRole('heading', { name: 'TERMITE', exact: true })).toBeVisible();
  await pressButton(page, 'Done');
  await expect(page.getByText(/2 of 3/)).toBeVisible();
});

test('a saved result opens with its photo after a relaunch', async ({ page, preview }) => {
  await preview.openApp({ isPremium: true });
  await completeScan(page);
  await pressButton(page, 'Save to history');
  await page.getByText('Saved to history').waitFor();
  await preview.relaunchApp();

  await openHistory(page);
  await getScanRows(page).click();

  const image = page.getByTestId('evidence-photo').locator('img');
  await expect
    .poll(() => image.evaluate((img: HTMLImageElement) => img.naturalWidth))
    .toBeGreaterThan(0);
});

test('Done leaves no temporary file', async ({ page, preview }) => {
  await preview.openApp();
  await completeScan(page);

  await pressButton(page, 'Done');

  await expect.poll(async () => (await preview.getRecords()).temporaryFileCount).toBe(0);
});
