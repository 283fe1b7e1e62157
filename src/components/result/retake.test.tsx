import { screen } from '@testing-library/react-native';
import { buildIdentifyResponse } from '../../../dev/testing/builders';
import { ANT_FEATURES, buildRuleResponse } from '../../../dev/testing/resultBuilders';
import { openResult } from '../../../dev/testing/resultSteps';
import { sendPhoto } from '../../../dev/testing/scanSteps';
import { pressControl } from '../../../dev/testing/screenActions';

const DISAGREEMENT = buildRuleResponse({}, ANT_FEATURES);
const MODEL_FAILURE = buildRuleResponse({}, null);

describe('Retake', () => {
  test.each([
    [{ freeUsed: 2, isPremium: false }, 'A retake uses a check. You have 1 of 3 left.'],
    [{ freeUsed: 3, isPremium: false }, 'Your free checks are used up. A retake needs Premium.'],
    [{ freeUsed: 3, isPremium: true }, 'Retakes are unlimited with Premium.'],
  ])('states its cost with %j', async ({ freeUsed, isPremium }, expectedText) => {
    await openResult({ entitlement: { isPremium }, response: { ...DISAGREEMENT, freeUsed } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps the mode and the reference', async () => {
    const { api } = await openResult({ mode: 'wings', response: DISAGREEMENT });
    api.identifyRoute.holdResponse();

    await pressControl('Retake photo');
    await pressControl('Take photo');
    await sendPhoto();

    expect(api.identifyRoute.requests[1]).toMatchObject({
      mode: 'wings',
      scaleRef: 'coin',
      coinType: 'penny',
    });
  });

  test('deletes the previous photo', async () => {
    const { photoFiles } = await openResult({ response: DISAGREEMENT });

    await pressControl('Retake photo');

    expect(photoFiles.temporaryUris.size).toBe(0);
  });

  test('opens the paywall when no scan is left', async () => {
    await openResult({ response: { ...DISAGREEMENT, freeUsed: 3 } });

    await pressControl('Retake photo');

    expect(screen.getByText('Retake with Premium')).toBeOnTheScreen();
  });

  test('keeps the result when that paywall is closed', async () => {
    await openResult({ response: { ...DISAGREEMENT, freeUsed: 3 } });
    await pressControl('Retake photo');

    await pressControl('Close');

    expect(await screen.findByRole('button', { name: 'Retake photo' })).toBeOnTheScreen();
  });
});

describe('Try again after a model failure', () => {
  test('repeats the same request, even with no scan left', async () => {
    const { api } = await openResult({ response: { ...MODEL_FAILURE, freeUsed: 3 } });
    api.identifyRoute.holdResponse();

    await pressControl('Try again');

    const [firstRequest, secondRequest] = api.identifyRoute.requests;
    expect(secondRequest).toEqual(firstRequest);
  });

  test('keeps the photo file for the next result', async () => {
    const { api, photoFiles } = await openResult({ response: MODEL_FAILURE });
    api.identifyRoute.respondWith(buildIdentifyResponse());

    await pressControl('Try again');
    await screen.findByText('TERMITE');

    expect([...photoFiles.temporaryUris]).toEqual([api.identifyRoute.requests[0]!.imageUri]);
  });
});
