import type { FastifyInstance } from 'fastify';
import { zipSchema, type ZoneResponse } from '../../src/types/zone';
import { ApiError } from '../http/ApiError';
import { computeZone } from './computeZone';
import { loadZipTable } from './zipTable';

export async function zoneRoutes(server: FastifyInstance): Promise<void> {
  const zipTable = loadZipTable();

  // Error messages omit the value of `zip`, because a ZIP code must not reach a log.
  server.get<{ Params: { zip: string } }>(
    '/zone/:zip',
    async ({ params }): Promise<ZoneResponse> => {
      if (!zipSchema.safeParse(params.zip).success) {
        throw new ApiError('invalid_request', 'zip must be five digits');
      }
      const record = zipTable.findRecord(params.zip);
      if (!record) throw new ApiError('zip_not_found', 'zip is unassigned or military');
      return computeZone(record);
    },
  );
}
