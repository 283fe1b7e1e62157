import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildEntitlement } from '../../../dev/testing/builders';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { buildSavedScan } from '../../../dev/testing/historyBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { ANT_FEATURES, buildRuleScan } from '../../../dev/testing/resultBuilders';
import { pressControl } from '../../../dev/testing/screenActions';
import { seedScans } from '../../../dev/testing/seedScans';

async function openSavedResult(scan = buildSavedScan()) {
  const services = createFakeServices();
  services.api.entitlement = buildEntitlement({ isPremium: true });
  seedScans(services, [scan]);
  await renderApp({ services });
  await pressControl(/^History/);
  await pressControl(/^(TERMITE|NOT SURE), /);
  return services;
}

test('shows the date of the scan', async () => {
  await openSavedResult();

  expect(screen.getByText('January 10, 2027 at 12:00 PM')).toBeOnTheScreen();
});

test('shows its tip without Retake, Save or Done', async () => {
  await openSavedResult(buildSavedScan(buildRuleScan({}, ANT_FEATURES)));

  expect(screen.getByText('Try another specimen, closer')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Retake photo|Save to history|Done)$/)).toBeNull();
});

test('does not offer the free retry of a model failure', async () => {
  await openSavedResult(buildSavedScan(buildRuleScan({}, null)));

  expect(screen.queryByText(/same photo again/)).toBeNull();
});

test('plays no haptic', async () => {
  const { haptics } = await openSavedResult();

  expect(haptics.playedEvents).toEqual([]);
});

test('shares the stored photo', async () => {
  const { sharing } = await openSavedResult(buildSavedScan({ imageFileName: 'photo.jpg' }));

  await pressControl('Share');

  expect(sharing.sharedContents[0]!.attachments).toMatchObject([
    { uri: 'file:///documents/scans/photo.jpg' },
  ]);
});

test('shows a placeholder for a missing photo', async () => {
  await openSavedResult();

  fireEvent(screen.getByTestId('evidence-photo'), 'error');

  expect(screen.getByText('Photo missing')).toBeOnTheScreen();
});

test('shares only the text when the photo is missing', async () => {
  const { sharing } = await openSavedResult();
  fireEvent(screen.getByTestId('evidence-photo'), 'error');

  await pressControl('Share');

  expect(sharing.sharedContents).toMatchObject([{ attachments: [] }]);
});

test('hides the scan when Premium lapses', async () => {
  const { api, lifecycle } = await openSavedResult();
  api.entitlement = buildEntitlement();

  await act(async () => lifecycle.enterForeground());

  expect(screen.getByRole('heading', { name: 'Premium has ended' })).toBeOnTheScreen();
  expect(screen.queryByText('TERMITE')).toBeNull();
});
