import { buildSpeciesWindows } from '../../src/types/species';
import {
  PRESSURE_NAMES,
  speciesKeySchema,
  type Pressure,
  type SpeciesWindow,
  type ZoneResponse,
} from '../../src/types/zone';
import { isInArea } from './area';
import { PRESSURE_MEANINGS, PRESSURE_RULES } from './pressureRules';
import { SPECIES_RULES } from './speciesRules';
import type { ZipRecord } from './zipTable';

function getPressure(record: ZipRecord): Pressure {
  const rule = PRESSURE_RULES.find((area) => isInArea(record, area));
  if (!rule) throw new Error(`PRESSURE_RULES has no rule for state ${record.state}`);
  return rule.pressure;
}

function getSpeciesWindows(record: ZipRecord): SpeciesWindow[] {
  return speciesKeySchema.options.flatMap((key) => {
    const rule = SPECIES_RULES[key].find(({ areas }) =>
      areas.some((area) => isInArea(record, area)),
    );
    return rule ? buildSpeciesWindows(key, rule) : [];
  });
}

export function computeZone(record: ZipRecord): ZoneResponse {
  const pressure = getPressure(record);
  // Colonies in the lowest zone are too isolated to have a swarm season.
  const speciesWindows = pressure === 'none_slight' ? [] : getSpeciesWindows(record);
  const windowIds = speciesWindows.map(({ key, startMonth }) => `${key}-${startMonth}`);
  return {
    city: record.city,
    state: record.state,
    zone: {
      id: [pressure, ...windowIds].join('.'),
      name: PRESSURE_NAMES[pressure],
      pressure,
      meaning: PRESSURE_MEANINGS[pressure],
      species: [...new Set(speciesWindows.map(({ key }) => key))],
    },
    speciesWindows,
  };
}
