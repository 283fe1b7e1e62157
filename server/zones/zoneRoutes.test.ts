import fastify from 'fastify';
import { zoneResponseSchema } from '../../src/types/zone';
import { zoneRoutes } from './zoneRoutes';

const server = fastify().register(zoneRoutes);
const requestZone = (zip: string) => fetch(`${server.listeningOrigin}/zone/${zip}`);

beforeAll(() => server.listen({ host: '127.0.0.1', port: 0 }));
afterAll(() => server.close());

test('GET /zone/:zip returns the place, zone and windows', async () => {
  const response = await requestZone('70112');

  expect(zoneResponseSchema.parse(await response.json())).toMatchObject({
    city: 'New Orleans',
    state: 'LA',
    zone: { name: 'Very heavy' },
    speciesWindows: expect.arrayContaining([expect.objectContaining({ key: 'formosan' })]),
  });
});

test.each(['96860', '96863'])(
  '%s resolves to Hawaii despite its military duplicate',
  async (zip) => {
    const response = await requestZone(zip);

    expect(await response.json()).toMatchObject({ state: 'HI' });
  },
);

test.each(['7011', '701122', '7011a', '70112-1234', '%2070112', '70112%0A', '__proto__'])(
  'GET /zone/%s returns 400',
  async (zip) => {
    expect((await requestZone(zip)).status).toBe(400);
  },
);

test.each([
  ['unassigned', '00000'],
  ['unassigned', '99999'],
  ['unassigned Puerto Rico', '00699'],
  ['unassigned Virgin Islands', '00899'],
  ['unassigned Guam', '96914'],
  ['military', '09012'],
  ['military', '96201'],
])('the %s code %s returns 404 without repeating it', async (_, zip) => {
  const response = await requestZone(zip);
  const body = await response.text();

  expect(response.status).toBe(404);
  expect(body).toContain('zip_not_found');
  expect(body).not.toContain(zip);
});
