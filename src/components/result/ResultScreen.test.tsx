import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  ANT_FEATURES,
  buildRuleResponse,
  buildWingFeatures,
} from '../../../dev/testing/resultBuilders';
import { openResult } from '../../../dev/testing/resultSteps';
import { pressControl } from '../../../dev/testing/screenActions';
import { DISCLAIMER } from '../../helpers/format/scanLabels';

const INSPECTOR_BUTTON = 'Find a licensed inspector';

describe('a verdict', () => {
  test('plays its haptic once, however often the screen renders', async () => {
    const { haptics } = await openResult();

    await pressControl('Model B', 'radio');

    expect(haptics.playedEvents).toEqual(['shutter', 'verdict']);
  });

  test('is announced to a screen reader', async () => {
    await openResult({ response: buildRuleResponse(ANT_FEATURES) });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Result: flying ant\. Both models agree/),
    );
  });

  test('TERMITE explains a few versus many, and advises renters', async () => {
    await openResult();

    expect(screen.getByText(/A few near a light.*Many indoors/)).toBeOnTheScreen();
    expect(screen.getByText('Renting? Tell your landlord')).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test('FLYING ANT does not clear the house, and mentions carpenter ants', async () => {
    await openResult({ response: buildRuleResponse(ANT_FEATURES) });

    expect(screen.getByText('This doesn’t rule out termites')).toBeOnTheScreen();
    expect(screen.getByText('Watch for carpenter ants')).toBeOnTheScreen();
  });

  test('FLYING ANT has no inspector button', async () => {
    await openResult({ response: buildRuleResponse(ANT_FEATURES) });

    expect(screen.queryByText(INSPECTOR_BUTTON)).toBeNull();
  });

  test('NOT SURE opens an inspector search', async () => {
    const { links } = await openResult({ response: buildRuleResponse({}, ANT_FEATURES) });

    await pressControl(INSPECTOR_BUTTON);

    expect(links.openedUrls).toEqual([expect.stringMatching(/inspector.*near.*me/)]);
  });

  test('NOT SURE shows every reason with its tip', async () => {
    const features = { scaleFound: false, lengthMm: null, isBlurry: true, call: 'unsure' } as const;

    await openResult({ response: buildRuleResponse(features) });

    expect(screen.getByText('The size is unknown')).toBeOnTheScreen();
    expect(screen.getByText(/^Reference not visible/)).toBeOnTheScreen();
    expect(screen.getByText('Neither model could tell')).toBeOnTheScreen();
    expect(screen.getByText('Hold steady, more light')).toBeOnTheScreen();
  });
});

describe('the evidence', () => {
  test('the table gives each model’s reading of a feature', async () => {
    await openResult({ response: buildRuleResponse({}, ANT_FEATURES) });

    expect(
      screen.getByLabelText('Waist. Model A: Broad, Termite trait. Model B: Pinched, Ant trait'),
    ).toBeOnTheScreen();
  });

  test('a failed model’s column says that it gave no answer', async () => {
    await openResult({ response: buildRuleResponse(null, {}) });

    expect(screen.getByLabelText('Answer. Model A: No answer. Model B: Termite')).toBeOnTheScreen();
  });

  test('the photo shows Model B without a switch when Model A failed', async () => {
    await openResult({ response: buildRuleResponse(null, {}) });

    expect(screen.getByText('Model B only')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('the switch shows the other model’s length', async () => {
    await openResult({ response: buildRuleResponse({ lengthMm: 12 }, { lengthMm: 13.4 }) });

    await pressControl('Model B', 'radio');

    expect(screen.getByText('About 13.5 mm')).toBeOnTheScreen();
    expect(screen.getByText('0.53 in, head to wing tip')).toBeOnTheScreen();
  });

  test('wing mode lists each wing’s length', async () => {
    const features = { ...ANT_FEATURES, ...buildWingFeatures([8, 5.2]) };

    await openResult({ mode: 'wings', response: buildRuleResponse(features, features, 'wings') });

    expect(screen.getByLabelText('Wing 1: 8 mm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wing 2: 5 mm')).toBeOnTheScreen();
  });

  test('wing mode leaves antennae and waist out of the table', async () => {
    const features = buildWingFeatures([8, 8]);

    await openResult({ mode: 'wings', response: buildRuleResponse(features, features, 'wings') });

    expect(screen.queryByText(/^(Antennae|Waist)$/)).toBeNull();
  });

  test('a tap on the photo opens the zoomable viewer', async () => {
    await openResult();

    fireEvent.press(screen.getByRole('button', { name: 'View photo full screen' }));

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });
});

describe('Share', () => {
  test('sends a free user’s photo with the verdict', async () => {
    const { sharing, api } = await openResult();

    await pressControl('Share');

    expect(sharing.sharedContents).toMatchObject([
      {
        title: 'Swarmlens result: TERMITE',
        attachments: [{ uri: api.identifyRoute.requests[0]!.imageUri }],
      },
    ]);
  });

  test('reports a failure', async () => {
    const { sharing } = await openResult();
    sharing.shouldFail = true;

    await pressControl('Share');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t share/);
  });
});
