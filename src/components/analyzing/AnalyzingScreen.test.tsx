import { act, screen } from '@testing-library/react-native';
import { buildIdentifyResponse } from '../../../dev/testing/builders';
import { renderApp } from '../../../dev/testing/renderApp';
import { completeScan, openCamera, startScan } from '../../../dev/testing/scanSteps';
import {
  connectBackButton,
  pressControl,
  waitUntilUnmounted,
} from '../../../dev/testing/screenActions';

async function renderConsentSheet() {
  const { services } = await renderApp();
  await openCamera();
  await pressControl('Take photo');
  await pressControl('Use');
  return services;
}

async function renderPendingUpload() {
  const { services } = await renderApp();
  services.api.identifyRoute.holdResponse();
  await startScan();
  return services;
}

describe('consent', () => {
  test('names both providers before anything is sent', async () => {
    const { api } = await renderConsentSheet();

    expect(screen.getByText(/Anthropic and OpenAI/)).toBeOnTheScreen();
    expect(api.identifyRoute.requests).toEqual([]);
  });

  test('declined, sends nothing and returns to the photo', async () => {
    const { api } = await renderConsentSheet();

    await pressControl('Not now');

    expect(await screen.findByRole('button', { name: 'Use' })).toBeOnTheScreen();
    expect(api.identifyRoute.requests).toEqual([]);
  });

  test('that cannot be stored still sends the photo', async () => {
    const { api, storage } = await renderConsentSheet();
    api.identifyRoute.holdResponse();
    storage.shouldFailWrites = true;

    await pressControl('Agree and send');

    expect(api.identifyRoute.requests).toHaveLength(1);
  });
});

describe('a verdict', () => {
  test('leaves only the upload file, which the result owns', async () => {
    const { services } = await renderApp();

    await completeScan(services);

    const [request] = services.api.identifyRoute.requests;
    expect([...services.photoFiles.temporaryUris]).toEqual([request?.imageUri]);
  });

  test('leaves Home, with the new count, beneath the result', async () => {
    const pressBackButton = connectBackButton();
    const { services } = await renderApp();
    await completeScan(services);

    await pressBackButton();

    expect(await screen.findByText('2 of 3 left')).toBeOnTheScreen();
  });
});

describe('Cancel', () => {
  test('aborts the request', async () => {
    const { api } = await renderPendingUpload();

    await pressControl('Cancel');

    expect(api.identifySignals[0]?.aborted).toBe(true);
  });

  test('reads the entitlement again', async () => {
    const { api } = await renderPendingUpload();
    const requestCount = api.entitlementRoute.requests.length;

    await pressControl('Cancel');

    expect(api.entitlementRoute.requests).toHaveLength(requestCount + 1);
  });

  test('keeps only the original photo', async () => {
    const { camera, photoFiles } = await renderPendingUpload();

    await pressControl('Cancel');

    await waitUntilUnmounted('Taking a close look');
    expect([...photoFiles.temporaryUris]).toEqual([camera.capturedPhotos[0]?.uri]);
  });

  test('followed by Use repeats the requestId', async () => {
    const { api } = await renderPendingUpload();
    api.identifyRoute.holdResponse();
    await pressControl('Cancel');

    await pressControl('Use');

    const [firstRequest, secondRequest] = api.identifyRoute.requests;
    expect(secondRequest!.requestId).toBe(firstRequest!.requestId);
  });

  test('is what the Android back button does', async () => {
    const pressBackButton = connectBackButton();
    const { api } = await renderPendingUpload();

    await pressBackButton();

    expect(api.identifySignals[0]?.aborted).toBe(true);
    expect(await screen.findByRole('button', { name: 'Use' })).toBeOnTheScreen();
  });
});

test('a scan that another screen interrupts resumes on return', async () => {
  const { api, notifications } = await renderPendingUpload();
  await act(async () => notifications.press());
  api.identifyRoute.respondWith(buildIdentifyResponse());

  await pressControl('Back');

  expect(await screen.findByRole('heading', { name: 'TERMITE' })).toBeOnTheScreen();
});

describe('the repeat of a model_failed scan', () => {
  async function renderPendingRepeat() {
    const { services } = await renderApp();
    const response = buildIdentifyResponse({
      verdict: 'NOT_SURE',
      reasonCodes: ['model_failed'],
      featuresB: null,
      freeUsed: 3,
    });
    await completeScan(services, { response });
    services.api.identifyRoute.holdResponse();
    await pressControl('Try again');
    return services;
  }

  test('sends the same request with no free scan left', async () => {
    const { api } = await renderPendingRepeat();

    expect(api.identifyRoute.requests[1]).toEqual(api.identifyRoute.requests[0]);
  });

  test('keeps the photo for Retry after Cancel', async () => {
    const { photoFiles } = await renderPendingRepeat();

    await pressControl('Cancel');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(photoFiles.temporaryUris.size).toBe(1);
  });

  test('deletes the photo when the user leaves', async () => {
    const { photoFiles } = await renderPendingRepeat();
    await pressControl('Cancel');

    await pressControl('Close');

    await waitUntilUnmounted('Check canceled');
    expect(photoFiles.temporaryUris.size).toBe(0);
  });
});
