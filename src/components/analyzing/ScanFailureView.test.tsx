import { screen } from '@testing-library/react-native';
import { buildEntitlement, buildIdentifyResponse } from '../../../dev/testing/builders';
import { TRIAL_BUTTON } from '../../../dev/testing/paywallSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { startScan } from '../../../dev/testing/scanSteps';
import { pressControl, waitUntilUnmounted } from '../../../dev/testing/screenActions';
import type { ApiFailure } from '../../types/api';

async function renderFailure(failure: ApiFailure) {
  const { services } = await renderApp();
  services.api.identifyRoute.failWith(failure);
  await startScan();
  return services;
}

test.each([
  ['network_error', 'Couldn’t reach Swarmlens', 'Retry'],
  ['timeout', 'That took too long', 'Retry'],
  ['request_timeout', 'The upload was too slow', 'Retry'],
  ['rate_limited', 'Too many checks at once', 'Retry'],
  ['capacity_exceeded', 'We’re busy right now', 'Retry'],
  ['models_unavailable', 'Neither model answered', 'Retry'],
  ['internal_error', 'Something went wrong on our side', 'Retry'],
  ['invalid_request', 'We couldn’t accept this check', 'Retry'],
  ['not_found', 'The check service wasn’t found', 'Retry'],
  ['daily_limit_exceeded', 'Free checks are paused for today', 'What to do meanwhile'],
  ['quota_exhausted', 'No free checks left', 'See Premium'],
  ['payload_too_large', 'That photo is too large', 'Take a new photo'],
  ['unsupported_image_format', 'We can’t read that format', 'Take a new photo'],
  ['invalid_image', 'That photo is damaged', 'Take a new photo'],
] as const)('%s shows "%s" with %s', async (failure, title, action) => {
  await renderFailure(failure);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
});

test('Retry repeats the request, with its requestId', async () => {
  const { api } = await renderFailure('timeout');
  api.identifyRoute.holdResponse();

  await pressControl('Retry');

  expect(api.identifyRoute.requests[1]).toEqual(api.identifyRoute.requests[0]);
});

test('an error response says that the free checks remain', async () => {
  await renderFailure('models_unavailable');

  expect(screen.getByText('You still have 3 of 3 free checks')).toBeOnTheScreen();
});

test.each(['timeout', 'network_error'] as const)('%s reads the count again', async (failure) => {
  const { services } = await renderApp();
  services.api.identifyRoute.failWith(failure);
  services.api.entitlement = buildEntitlement({ freeUsed: 1 });
  await startScan();

  await pressControl('Back to Home');

  expect(await screen.findByText('2 of 3 left')).toBeOnTheScreen();
});

test('an offline retry after a timeout does not claim that nothing was used', async () => {
  const { network } = await renderFailure('timeout');
  network.isOnline = false;

  await pressControl('Retry');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByText(/nothing was used|You still have/)).toBeNull();
});

test('Back to Home deletes the original photo and the upload file', async () => {
  const { photoFiles } = await renderFailure('timeout');

  await pressControl('Back to Home');

  await waitUntilUnmounted('That took too long');
  expect(photoFiles.temporaryUris.size).toBe(0);
});

test('Take a new photo opens the camera and deletes the refused photo', async () => {
  const { photoFiles } = await renderFailure('invalid_image');

  await pressControl('Take a new photo');

  await waitUntilUnmounted('That photo is damaged');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  expect(photoFiles.temporaryUris.size).toBe(0);
});

describe('quota_exhausted', () => {
  test('updates the count on Home', async () => {
    await renderFailure('quota_exhausted');

    await pressControl('Back to Home');

    expect(await screen.findByText('0 of 3 left')).toBeOnTheScreen();
  });

  test('returns to the photo when the paywall is closed', async () => {
    await renderFailure('quota_exhausted');
    await pressControl('See Premium');

    await pressControl('Close');

    expect(await screen.findByText('No free checks left')).toBeOnTheScreen();
  });

  test('sends the same photo after a purchase', async () => {
    const { api } = await renderFailure('quota_exhausted');
    api.receiptRoute.respondWith(buildEntitlement({ isPremium: true, freeUsed: 3 }));
    api.identifyRoute.respondWith(buildIdentifyResponse({ freeUsed: 3 }));
    await pressControl('See Premium');
    await pressControl(TRIAL_BUTTON);
    await pressControl('Continue');

    await pressControl('Retry');

    expect(api.identifyRoute.requests[1]).toEqual(api.identifyRoute.requests[0]);
  });
});
