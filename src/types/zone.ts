import { z } from 'zod';

export const zipSchema = z.string().regex(/^\d{5}$/);

export const pressureSchema = z.enum([
  'none_slight',
  'slight_moderate',
  'moderate_heavy',
  'very_heavy',
]);
export type Pressure = z.infer<typeof pressureSchema>;

export const PRESSURE_NAMES: Record<Pressure, string> = {
  none_slight: 'None to slight',
  slight_moderate: 'Slight to moderate',
  moderate_heavy: 'Moderate to heavy',
  very_heavy: 'Very heavy',
};

export const speciesKeySchema = z.enum([
  'eastern_sub',
  'dark_se',
  'light_se',
  'formosan',
  'drywood',
  'western_sub',
  'desert_sub',
  'arid_sub',
]);
export type SpeciesKey = z.infer<typeof speciesKeySchema>;

const monthSchema = z.int().min(1).max(12);

const speciesWindowSchema = z.object({
  key: speciesKeySchema,
  commonName: z.string(),
  startMonth: monthSchema,
  endMonth: monthSchema,
  night: z.boolean(),
  /** Other local flight months. They do not move the reminder. */
  additionalMonths: z.array(monthSchema),
  taxonId: z.string().nullable(),
});
export type SpeciesWindow = z.infer<typeof speciesWindowSchema>;

/** Inclusive, with January as 1. A range never crosses the year's end. */
export type MonthRange = Pick<SpeciesWindow, 'startMonth' | 'endMonth'>;

const zoneSchema = z.object({
  /** Equal for ZIP codes that share a pressure and windows. */
  id: z.string(),
  name: z.string(),
  pressure: pressureSchema,
  meaning: z.string(),
  species: z.array(speciesKeySchema),
});
export type Zone = z.infer<typeof zoneSchema>;

export const zoneResponseSchema = z.object({
  city: z.string(),
  state: z.string(),
  zone: zoneSchema,
  speciesWindows: z.array(speciesWindowSchema),
});
export type ZoneResponse = z.infer<typeof zoneResponseSchema>;

export const savedLocationSchema = zoneResponseSchema.extend({ zip: zipSchema });
export type SavedLocation = z.infer<typeof savedLocationSchema>;
