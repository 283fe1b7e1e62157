import { screen } from '@testing-library/react-native';
import { SCAN_TITLES } from '../../src/helpers/format/scanLabels';
import type { IdentifyResponse, ScanMode } from '../../src/types/scan';
import { buildIdentifyResponse } from './builders';
import type { FakeServices } from './createFakeServices';
import { pressControl, waitUntilUnmounted } from './screenActions';

/** From Home to the camera. `reference` is a label of the Scale step. */
export async function openCamera(mode: ScanMode = 'insect', reference = 'US coin'): Promise<void> {
  await pressControl(SCAN_TITLES[mode]);
  await pressControl(reference, 'radio');
  await pressControl('Continue');
}

/** From the Use/Retake preview to the upload. It agrees on the consent sheet, if that appears. */
export async function sendPhoto(): Promise<void> {
  await pressControl('Use');
  if (screen.queryByText('Agree and send')) await pressControl('Agree and send');
}

/** From Home to the upload of a camera photo with a penny. Script `identifyRoute` first. */
export async function startScan(mode: ScanMode = 'insect'): Promise<void> {
  await openCamera(mode);
  await pressControl('Take photo');
  await sendPhoto();
}

/** From Home to the Result of `response`, by default a TERMITE verdict. */
export async function completeScan(
  services: FakeServices,
  {
    mode = 'insect',
    response = buildIdentifyResponse(),
  }: { mode?: ScanMode; response?: IdentifyResponse } = {},
): Promise<void> {
  services.api.identifyRoute.respondWith(response);
  await startScan(mode);
  await waitUntilUnmounted('Taking a close look');
}
