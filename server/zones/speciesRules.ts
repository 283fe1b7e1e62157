import type { MonthRange, SpeciesKey } from '../../src/types/zone';
import type { Area } from './area';
import {
  ALABAMA_COAST,
  ARIZONA_HIGHLANDS,
  GEORGIA_COAST,
  GEORGIA_FORMOSAN_COUNTIES,
  MISSISSIPPI_COAST,
  NORTH_CAROLINA_COAST,
  NORTH_CAROLINA_FORMOSAN_COUNTIES,
  SOUTH_CAROLINA_COAST,
  SOUTH_CAROLINA_FORMOSAN_COUNTIES,
  TEXAS_COAST,
  TEXAS_FORMOSAN_COUNTIES,
} from './countyAreas';

type SpeciesRule = {
  areas: Area[];
  /** Replaces the default `monthRanges` of the species. */
  monthRanges?: MonthRange[];
  additionalMonths?: number[];
};

/** Key Largo, the southern limit of the native subterranean termites. */
const KEY_LARGO_LATITUDE = 25;
const FLORIDA_MAINLAND: Area = { states: ['FL'], northOf: KEY_LARGO_LATITUDE };
const SOUTH_LOUISIANA: Area = { states: ['LA'], southOf: 30.6 };

/**
 * Where each species occurs. Its first matching rule applies; without one it is absent.
 * Every coordinate is an estimate; docs/calendar.md gives the sources.
 */
export const SPECIES_RULES: Record<SpeciesKey, SpeciesRule[]> = {
  eastern_sub: [
    { areas: [FLORIDA_MAINLAND, MISSISSIPPI_COAST], additionalMonths: [1, 2, 3] },
    { areas: [{ states: ['VA'] }, { states: ['CO'], eastOf: -105.5 }], additionalMonths: [3] },
    { areas: [{ northOf: KEY_LARGO_LATITUDE, eastOf: -105.5 }] },
  ],
  dark_se: [
    { areas: [FLORIDA_MAINLAND], additionalMonths: [2, 3, 4, 5] },
    { areas: [{ states: ['TX'], eastOf: -99 }], additionalMonths: [3, 4, 5] },
    { areas: [{ northOf: KEY_LARGO_LATITUDE, southOf: 41, eastOf: -99 }] },
  ],
  light_se: [
    { areas: [FLORIDA_MAINLAND], additionalMonths: [12, 1, 2] },
    { areas: [{ states: ['TX'], eastOf: -98 }], additionalMonths: [10, 11] },
    { areas: [{ northOf: KEY_LARGO_LATITUDE, southOf: 39.5, eastOf: -98 }] },
  ],
  formosan: [
    { areas: [SOUTH_LOUISIANA], additionalMonths: [4, 6] },
    { areas: [{ states: ['HI'] }], additionalMonths: [6] },
    {
      areas: [
        { states: ['FL'] },
        { states: ['AL', 'MS'], southOf: 32.7 },
        TEXAS_FORMOSAN_COUNTIES,
        GEORGIA_FORMOSAN_COUNTIES,
        SOUTH_CAROLINA_FORMOSAN_COUNTIES,
        NORTH_CAROLINA_FORMOSAN_COUNTIES,
      ],
    },
  ],
  drywood: [
    {
      areas: [
        { states: ['FL', 'HI', 'PR', 'VI'] },
        TEXAS_COAST,
        SOUTH_LOUISIANA,
        MISSISSIPPI_COAST,
        ALABAMA_COAST,
        GEORGIA_COAST,
        SOUTH_CAROLINA_COAST,
        NORTH_CAROLINA_COAST,
      ],
      additionalMonths: [4, 5, 6],
    },
    { areas: [{ states: ['AZ'], southOf: 34.5, westOf: -110.5 }], additionalMonths: [6, 7, 8] },
    {
      // The coast and the Central Valley up to Sacramento, without the Sierra Nevada.
      areas: [
        { states: ['CA'], southOf: 36 },
        { states: ['CA'], southOf: 37.2, westOf: -118.9 },
        { states: ['CA'], southOf: 38.8, westOf: -120.3 },
        { states: ['CA'], southOf: 40, westOf: -123 },
      ],
    },
  ],
  western_sub: [
    { areas: [{ states: ['CA', 'ID', 'OR', 'WA'] }, { states: ['NV'], westOf: -118 }] },
  ],
  desert_sub: [
    {
      areas: [
        { states: ['AZ'], southOf: 34 },
        { states: ['CA'], southOf: 34, eastOf: -116.6 },
      ],
    },
  ],
  arid_sub: [
    { areas: [ARIZONA_HIGHLANDS], monthRanges: [{ startMonth: 6, endMonth: 7 }] },
    { areas: [{ states: ['AZ'] }], monthRanges: [{ startMonth: 1, endMonth: 3 }] },
    {
      areas: [
        { states: ['CO', 'ID', 'MT', 'NM', 'NV', 'UT', 'WY'] },
        { states: ['TX'], westOf: -100 },
      ],
    },
  ],
};
