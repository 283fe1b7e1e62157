import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { PreviewSettings } from '../../dev/preview/previewControls';
import { openCamera, pressButton } from '../support/scanSteps';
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

function turnFlashlightOn(page: Page): Promise<void> {
  return page.getByRole('switch', { name: 'Flashlight' }).click();
}

captureState('capture-wings', async ({ page, preview }) => {
  await preview.openApp();
  await openCamera(page, 'wings');
  await turnFlashlightOn(page);
});

captureState('capture-insect-ruler', async ({ page, preview }) => {
  await preview.openApp();
  await openCamera(page, 'insect', 'Ruler');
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
