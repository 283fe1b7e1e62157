import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildLocation } from '../../../dev/testing/zoneBuilders';
import { encodeRecord } from '../../helpers/storage/recordCodec';

async function openGuidance(services = createFakeServices()) {
  await renderApp({ services });
  fireEvent.press(screen.getByRole('button', { name: /^Guidance/ }));
  return services;
}

function pressInspectorButton() {
  fireEvent.press(screen.getByRole('button', { name: 'Find a licensed inspector' }));
}

test('a topic shows its points when pressed', async () => {
  await openGuidance();

  fireEvent.press(screen.getByRole('button', { name: 'If you rent', expanded: false }));

  expect(screen.getByText(/^Send your landlord/)).toBeOnTheScreen();
});

test('the inspector search is "near me" without a ZIP', async () => {
  const { links } = await openGuidance();

  pressInspectorButton();

  expect(links.openedUrls).toEqual([
    'https://www.google.com/search?q=licensed%20termite%20inspector%20near%20me',
  ]);
});

test('the inspector search is near the saved ZIP', async () => {
  const services = createFakeServices();
  services.storage.items.set('location', encodeRecord(buildLocation({ zip: '06103' })));
  await openGuidance(services);

  pressInspectorButton();

  expect(services.links.openedUrls).toEqual([expect.stringMatching(/near%2006103$/)]);
});

test('a link that cannot open says so', async () => {
  const { links } = await openGuidance();
  links.shouldFail = true;

  pressInspectorButton();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t open the link/);
});
