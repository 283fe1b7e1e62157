import { createNativeApi } from './nativeApi';

const fetchSpy = jest.spyOn(globalThis, 'fetch');

beforeEach(() => fetchSpy.mockRejectedValue(new TypeError('Network request failed')));

test('ignores a trailing slash in serverUrl', async () => {
  await createNativeApi('https://api.example.com/').getZone('70112');

  expect(fetchSpy.mock.lastCall![0]).toBe('https://api.example.com/zone/70112');
});

test('uploads the photo as a part with a URI, a name and a type', async () => {
  const appendPart = jest.spyOn(FormData.prototype, 'append').mockImplementation();
  const imageUri = 'file:///app/tmp/1.jpg';

  await createNativeApi('https://api.example.com').identifyPhoto(
    { imageUri, mode: 'insect', scaleRef: 'ruler', coinType: null, installId: '1', requestId: '2' },
    new AbortController().signal,
  );

  expect(appendPart).toHaveBeenCalledWith('image', {
    uri: imageUri,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
