import Share from 'react-native-share';
import { files, resetFileSystem } from '../../../dev/testing/native/fakeFileSystem';
import { convertUriToPath } from './fileUri';
import { nativeSharing } from './nativeSharing';
import { clearTemporaryFiles } from './temporaryFiles';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../dev/testing/native/fakeFileSystem'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const SAVED_PATH = '/app/Documents/scans/1.jpg';

/** Shares the saved photo once per file name and returns the options that the library received. */
async function sharePhotos(...fileNames: string[]) {
  resetFileSystem({ [SAVED_PATH]: 'pixels' });
  const attachments = fileNames.map((fileName) => ({ uri: `file://${SAVED_PATH}`, fileName }));
  await nativeSharing.shareContent({ title: 'My check', message: 'TERMITE', attachments });
  return jest.mocked(Share.open).mock.lastCall![0];
}

test('sends the message together with one attachment', async () => {
  expect(await sharePhotos('check.jpg')).toMatchObject({
    subject: 'My check',
    message: 'TERMITE',
    type: 'image/jpeg',
    url: expect.stringMatching(/^file:\/\/\/app\/tmp\/.+\/check\.jpg$/),
  });
});

test('attaches a copy of each photo under its fileName', async () => {
  const { urls } = await sharePhotos('mud tubes #1.jpg', 'frass.jpg');

  expect(urls!.map((url) => url.split('/').pop())).toEqual(['mud%20tubes%20%231.jpg', 'frass.jpg']);
  expect(urls!.map((url) => files.get(convertUriToPath(url)))).toEqual(['pixels', 'pixels']);
});

test('passes no file option without attachments', async () => {
  expect(Object.keys(await sharePhotos())).toEqual(['title', 'subject', 'message', 'failOnCancel']);
});

test('does not treat a dismissed sheet as a failure', async () => {
  expect(await sharePhotos()).toMatchObject({ failOnCancel: false });
});

test('clearTemporaryFiles deletes the copies', async () => {
  await sharePhotos('check.jpg');

  await clearTemporaryFiles();

  expect([...files.keys()]).toEqual([SAVED_PATH]);
});
