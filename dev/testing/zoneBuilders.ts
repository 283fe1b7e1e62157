import { buildSpeciesWindows } from '../../src/types/species';
import {
  PRESSURE_NAMES,
  type Pressure,
  type SavedLocation,
  type SpeciesKey,
} from '../../src/types/zone';

type LocationOptions = Pick<SavedLocation, 'zip' | 'city' | 'state'> & {
  pressure: Pressure;
  species: SpeciesKey[];
};

/** By default New Orleans, which has the five standard windows. */
export function buildLocation(overrides: Partial<LocationOptions> = {}): SavedLocation {
  const {
    zip = '70112',
    city = 'New Orleans',
    state = 'LA',
    pressure = 'very_heavy',
    species = ['eastern_sub', 'dark_se', 'light_se', 'formosan', 'drywood'],
  } = overrides;
  return {
    zip,
    city,
    state,
    zone: {
      id: [pressure, ...species].join('.'),
      name: PRESSURE_NAMES[pressure],
      pressure,
      meaning: 'Check your home each spring.',
      species,
    },
    speciesWindows: species.flatMap((key) => buildSpeciesWindows(key)),
  };
}

export const HONOLULU = buildLocation({
  zip: '96813',
  city: 'Honolulu',
  state: 'HI',
  species: ['formosan', 'drywood'],
});

export const ANCHORAGE = buildLocation({
  zip: '99501',
  city: 'Anchorage',
  state: 'AK',
  pressure: 'none_slight',
  species: [],
});
