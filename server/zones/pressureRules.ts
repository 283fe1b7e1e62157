import type { Pressure } from '../../src/types/zone';
import type { Area } from './area';

/**
 * Termite Infestation Probability zones. The first matching rule applies.
 * Every coordinate is an estimate; docs/calendar.md gives the sources.
 */
export const PRESSURE_RULES: (Area & { pressure: Pressure })[] = [
  { pressure: 'very_heavy', states: ['AL', 'FL', 'GA', 'HI', 'LA', 'MS', 'SC'] },
  { pressure: 'very_heavy', states: ['AS', 'GU', 'MH', 'MP', 'PR', 'VI'] },
  { pressure: 'very_heavy', states: ['CA'], southOf: 40 },
  { pressure: 'very_heavy', states: ['TX'], eastOf: -97.5 },

  { pressure: 'moderate_heavy', states: ['CT', 'DC', 'DE', 'MA', 'MD', 'NJ', 'PA', 'RI'] },
  { pressure: 'moderate_heavy', states: ['AR', 'KY', 'NC', 'TN', 'VA', 'WV'] },
  { pressure: 'moderate_heavy', states: ['IL', 'IN', 'KS', 'MO', 'OH'] },
  { pressure: 'moderate_heavy', states: ['AZ', 'CA', 'NM', 'OK', 'TX'] },
  { pressure: 'moderate_heavy', states: ['CO', 'UT'], southOf: 38.5 },
  { pressure: 'moderate_heavy', states: ['NV'], southOf: 40 },
  { pressure: 'moderate_heavy', states: ['IA', 'NE'], southOf: 42 },
  { pressure: 'moderate_heavy', states: ['NY'], southOf: 42.4 },
  { pressure: 'moderate_heavy', states: ['MI', 'NH', 'WI'], southOf: 43.2 },

  { pressure: 'slight_moderate', states: ['CO', 'IA', 'ID', 'NE', 'NV', 'OR', 'UT', 'WA'] },
  { pressure: 'slight_moderate', states: ['WY'], southOf: 42 },
  { pressure: 'slight_moderate', states: ['NY'], southOf: 44 },
  { pressure: 'slight_moderate', states: ['ME', 'SD', 'VT'], southOf: 44.2 },
  { pressure: 'slight_moderate', states: ['NH'], southOf: 44.3 },
  { pressure: 'slight_moderate', states: ['MI', 'WI'], southOf: 45 },
  { pressure: 'slight_moderate', states: ['MN'], southOf: 45.3 },
  { pressure: 'slight_moderate', states: ['MT'], westOf: -113 },

  { pressure: 'none_slight', states: ['AK', 'MI', 'MN', 'MT', 'ND', 'SD', 'WI', 'WY'] },
  { pressure: 'none_slight', states: ['ME', 'NH', 'NY', 'VT'] },
];

export const PRESSURE_MEANINGS: Record<Pressure, string> = {
  very_heavy:
    'Termites are common in your area. Check your home each spring and book a yearly inspection.',
  moderate_heavy:
    'Termites often damage homes here. Check yours each spring and book regular inspections.',
  slight_moderate:
    'Termites turn up in some neighborhoods here. Check your home once a year and keep wood off the soil.',
  none_slight:
    'Termites are rare in your area, but they can arrive in furniture or lumber. If you see signs, call an inspector.',
};
