import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { buildChecklistEntry, buildEntryPhoto } from '../../../dev/testing/checklistBuilders';
import { openChecklist } from '../../../dev/testing/checklistSteps';
import { createChecklistServices } from '../../../dev/testing/createChecklistServices';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/screenActions';
import { buildLocation } from '../../../dev/testing/zoneBuilders';
import { encodeRecord } from '../../helpers/storage/recordCodec';
import { signSchema } from '../../types/checklist';

async function openExport(
  services = createChecklistServices([buildChecklistEntry({ photos: [buildEntryPhoto()] })]),
) {
  await openChecklist(services);
  await pressControl('Export for an inspector');
  return services;
}

/** Presses Share, and reports the end of the sheet's fade as iOS does. */
async function pressShare() {
  await pressControl('Share');
  await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss'));
}

test('Home shows how many signs are checked', async () => {
  await renderApp({ services: createChecklistServices([buildChecklistEntry()]) });

  expect(screen.getByRole('button', { name: 'Checklist, 1 of 5' })).toBeOnTheScreen();
});

test('each sign shows its status and entry count', async () => {
  await openChecklist(createChecklistServices([buildChecklistEntry(), buildChecklistEntry()]));

  expect(screen.getByRole('button', { name: 'Mud tubes, Found, 2 entries' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Frass, Unchecked' })).toBeOnTheScreen();
});

test('five signs not found do not claim that the house is free of termites', async () => {
  const entries = signSchema.options.map((sign) =>
    buildChecklistEntry({ sign, status: 'not_found' }),
  );

  await openChecklist(createChecklistServices(entries));

  expect(screen.getByText(/doesn’t rule them out/)).toBeOnTheScreen();
});

test('an unreadable entry is reported beside the readable ones', async () => {
  const services = createChecklistServices([buildChecklistEntry()]);
  services.storage.items.set('entry:corrupt', '{');

  await openChecklist(services);

  expect(screen.getByText('1 entry can’t be opened')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mud tubes, Found, 1 entry' })).toBeOnTheScreen();
});

describe('export', () => {
  test('says what will be shared', async () => {
    const services = createChecklistServices([buildChecklistEntry()]);
    services.storage.items.set('location', encodeRecord(buildLocation({ zip: '70112' })));

    await openExport(services);

    expect(
      screen.getByText('Today’s date, ZIP 70112, 1 entry and 4 signs not checked'),
    ).toBeOnTheScreen();
  });

  test('shares the summary with its photos', async () => {
    const { sharing } = await openExport();

    await pressShare();

    expect(sharing.sharedContents).toMatchObject([
      {
        message: expect.stringContaining('Location: North wall'),
        attachments: [{ fileName: 'mud-tubes-north-wall-1.jpg' }],
      },
    ]);
  });

  test('closes the sheet before it shares on iOS', async () => {
    const { sharing } = await openExport();

    await pressControl('Share');

    expect(screen.queryByText('Send to an inspector')).toBeNull();
    expect(sharing.sharedContents).toEqual([]);
  });

  test('shares without a dismiss event on Android', async () => {
    const { sharing } = await openExport();
    const platform = jest.replaceProperty(Platform, 'OS', 'android');

    await pressControl('Share');
    platform.restore();

    expect(sharing.sharedContents).toHaveLength(1);
  });

  test('shares nothing after Cancel', async () => {
    const { sharing } = await openExport();

    await pressControl('Cancel');
    await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss'));

    expect(sharing.sharedContents).toEqual([]);
  });

  test('attaches nothing when the photos switch is off', async () => {
    const { sharing } = await openExport();
    await act(async () => fireEvent.press(screen.getByRole('switch', { name: 'Attach photos' })));

    await pressShare();

    expect(sharing.sharedContents).toMatchObject([{ attachments: [] }]);
  });

  test('reports a failure in the sheet', async () => {
    const { sharing } = await openExport();
    sharing.shouldFail = true;

    await pressShare();

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t share the checklist/);
  });

  test('explains that an empty checklist has nothing to share', async () => {
    await openExport(createChecklistServices());

    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
  });
});
