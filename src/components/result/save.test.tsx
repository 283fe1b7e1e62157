import { act, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../dev/testing/createFakeServices';
import { PREMIUM_ENTITLEMENT, TRIAL_BUTTON } from '../../../dev/testing/paywallSteps';
import { openResult } from '../../../dev/testing/resultSteps';
import { pressControl } from '../../../dev/testing/screenActions';

const SAVE_BUTTON = 'Save to history';

function openPremiumResult() {
  return openResult({ entitlement: { isPremium: true } });
}

function countSavedScans({ storage }: FakeServices) {
  return [...storage.items.keys()].filter((key) => key.startsWith('scan:')).length;
}

/** Keeps the next save pending until the returned function is called. */
function holdSave({ imageEditor }: FakeServices) {
  const renderJpeg = imageEditor.renderJpeg.bind(imageEditor);
  let release = () => {};
  const gate = new Promise<void>((resolve) => (release = resolve));
  imageEditor.renderJpeg = (source, options) => gate.then(() => renderJpeg(source, options));
  return () => act(async () => release());
}

describe('with Premium', () => {
  test('Save stores the scan and says so', async () => {
    const services = await openPremiumResult();

    await pressControl(SAVE_BUTTON);

    expect(countSavedScans(services)).toBe(1);
    expect(screen.getByRole('button', { name: 'Saved to history' })).toBeDisabled();
  });

  test('the thumbnail is a square that is smaller than the photo', async () => {
    const { imageEditor } = await openPremiumResult();

    await pressControl(SAVE_BUTTON);

    const { source, options } = imageEditor.renders.at(-1)!;
    expect(Math.abs(options.crop.width - options.crop.height)).toBeLessThanOrEqual(1);
    expect(options.crop.width).toBeLessThan(source.width);
  });

  test('a failed save is shown', async () => {
    const { photoFiles } = await openPremiumResult();
    photoFiles.shouldFailWrites = true;

    await pressControl(SAVE_BUTTON);

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save this result/);
  });

  test('a failed save can be repeated', async () => {
    const services = await openPremiumResult();
    services.photoFiles.shouldFailWrites = true;
    await pressControl(SAVE_BUTTON);
    services.photoFiles.shouldFailWrites = false;

    await pressControl(SAVE_BUTTON);

    expect(countSavedScans(services)).toBe(1);
  });
});

describe('without Premium', () => {
  test('closing the paywall returns to the unsaved result', async () => {
    const services = await openResult();
    await pressControl(SAVE_BUTTON);

    await pressControl('Close');

    expect(screen.getByRole('heading', { name: 'TERMITE' })).toBeOnTheScreen();
    expect(countSavedScans(services)).toBe(0);
  });

  test('the waiting scan is saved once Premium starts', async () => {
    const services = await openResult();
    services.api.receiptRoute.respondWith(PREMIUM_ENTITLEMENT);
    await pressControl(SAVE_BUTTON);

    await pressControl(TRIAL_BUTTON);

    expect(countSavedScans(services)).toBe(1);
  });

  test('Premium saves nothing that the user did not ask to save', async () => {
    const services = await openResult();
    services.api.entitlement = PREMIUM_ENTITLEMENT;

    await act(async () => services.lifecycle.enterForeground());

    expect(countSavedScans(services)).toBe(0);
  });
});

describe('leaving', () => {
  test.each(['Done', 'Close'])('%s deletes the temporary photo', async (buttonName) => {
    const { photoFiles } = await openResult();

    await pressControl(buttonName);

    expect(photoFiles.temporaryUris.size).toBe(0);
  });

  test('a save in progress finishes before the photo is deleted', async () => {
    const services = await openPremiumResult();
    const finishSave = holdSave(services);
    await pressControl(SAVE_BUTTON);
    await pressControl('Done');

    await finishSave();

    expect(countSavedScans(services)).toBe(1);
    expect(services.photoFiles.temporaryUris.size).toBe(0);
  });

  test('a save that fails afterwards is still reported', async () => {
    const services = await openPremiumResult();
    const finishSave = holdSave(services);
    services.photoFiles.shouldFailWrites = true;
    await pressControl(SAVE_BUTTON);
    await pressControl('Done');

    await finishSave();

    expect(screen.getByText('Your result couldn’t be saved to history.')).toBeOnTheScreen();
  });
});
