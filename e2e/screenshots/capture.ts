import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { PreviewSettings } from '../../dev/preview/previewControls';
import { pressButton } from '../support/pressButton';
import { openCamera, pickPhoto } from '../support/scanSteps';
import { captureState } from './support/captureState';

/** The state after pressing `buttonNames` on the insect camera, with a penny. */
function captureCameraState(
  name: string,
  settings: Partial<PreviewSettings>,
  buttonNames: string[] = [],
): void {
  captureState(`capture-${name}`, async ({ page, preview }) => {
    await preview.openApp(settings);
    await openCamera(page);
    for (const buttonName of buttonNames) await pressButton(page, buttonName);
  });
}

captureCameraState('insect', {});
captureCameraState('denied', { cameraPermission: 'denied' });
captureCameraState('unavailable', { isCameraAvailable: false });
captureCameraState('unreadable-photo', { pickOutcome: 'unreadable' }, ['Gallery']);
captureCameraState('gallery-denied', { pickOutcome: 'permission_denied' }, ['Gallery']);
captureCameraState('preview', {}, ['Take photo']);
captureCameraState('reference-question', {}, ['Gallery']);
captureCameraState('reference-missing', {}, ['Gallery', 'No']);

captureState('capture-wings', async ({ page, preview }) => {
  await preview.openApp();
  await openCamera(page, 'wings');
  await page.getByRole('switch', { name: 'Flashlight' }).click();
});

captureState('capture-insect-ruler', async ({ page, preview }) => {
  await preview.openApp();
  await openCamera(page, 'insect', 'Ruler');
});

captureState('capture-wings-ruler', async ({ page, preview }) => {
  await preview.openApp();
  await openCamera(page, 'wings', 'Ruler');
});

captureState('capture-insect-card', async ({ page, preview }) => {
  await preview.openApp();
  await openCamera(page, 'insect', 'Millimeter card');
});

/** The preview's camera and image editor both encode with `convertToBlob`. */
function disableJpegEncoding(page: Page): Promise<void> {
  return page.evaluate(() => {
    OffscreenCanvas.prototype.convertToBlob = () =>
      Promise.reject(new Error('encoding is disabled'));
  });
}

captureState('capture-failed', async ({ page, preview }) => {
  await preview.openApp();
  await openCamera(page);
  await disableJpegEncoding(page);
  await pressButton(page, 'Take photo');
});

captureState('capture-render-failed', async ({ page, preview }) => {
  await preview.openApp();
  await openCamera(page);
  await pressButton(page, 'Change reference, Penny');
  await page.getByRole('radio', { name: 'US coin' }).click();
  await page.getByRole('radio', { name: 'Quarter' }).click();
  await pressButton(page, 'Continue');
  await pickPhoto(page);
  await disableJpegEncoding(page);
  await pressButton(page, 'Use');
});

captureState('capture-wings-card-preview', async ({ page, preview }) => {
  await preview.openApp();
  await openCamera(page, 'wings', 'Millimeter card');
  await pressButton(page, 'Take photo');
});

captureState('capture-small-photo', async ({ page, preview }) => {
  const create = { width: 70, height: 60, channels: 3, background: 'white' } as const;
  const png = await sharp({ create }).png().toBuffer();
  const url = `data:image/png;base64,${png.toString('base64')}`;
  await preview.openApp({ customSample: { url, observationA: null, observationB: null } });
  await openCamera(page);
  await pressButton(page, 'Gallery');
});
