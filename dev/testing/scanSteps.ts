import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { SCAN_TITLES } from '../../src/helpers/format/scanLabels';
import type { IdentifyResponse, ScanMode } from '../../src/types/scan';
import { buildIdentifyResponse } from './builders';
import type { FakeServices } from './createFakeServices';

/** Presses the control once it exists, and flushes the promises that the press starts. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Call it before `renderApp`. The returned function presses Android's back button. */
export function connectBackButton(): () => Promise<void> {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  addListener.mockClear();
  return () =>
    act(async () => {
      addListener.mock.calls[0]?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });
    });
}

/** A screen stays mounted, with its files, until its exit transition has ended. */
export async function waitUntilUnmounted(text: string): Promise<void> {
  // Comparing counts avoids formatting an element for each failed poll, which takes seconds.
  await waitFor(() =>
    expect(screen.queryAllByText(text, { includeHiddenElements: true }).length).toBe(0),
  );
}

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
