import type { IdentifyRequest } from '../../src/types/api';
import { FakeApi } from './FakeApi';

const IDENTIFY_REQUEST: IdentifyRequest = {
  mode: 'insect',
  scaleRef: 'ruler',
  coinType: null,
  imageUri: 'file:///photo.jpg',
  installId: 'install-id',
  requestId: 'request-id',
};

test('an unscripted request rejects and names its route', async () => {
  await expect(new FakeApi().getZone('70112')).rejects.toThrow('zoneRoute has no response');
});

test('scripted responses answer requests in order', async () => {
  const api = new FakeApi();
  api.zoneRoute.failWith('timeout');
  api.zoneRoute.failWith('zip_not_found');

  const results = [await api.getZone('00000'), await api.getZone('00000')];

  expect(results).toMatchObject([{ failure: 'timeout' }, { failure: 'zip_not_found' }]);
});

test('an abort cancels a scan whose response is held', async () => {
  const api = new FakeApi();
  const controller = new AbortController();
  api.identifyRoute.holdResponse();
  const result = api.identifyPhoto(IDENTIFY_REQUEST, controller.signal);

  controller.abort();

  expect(await result).toEqual({ ok: false, failure: 'cancelled' });
});
