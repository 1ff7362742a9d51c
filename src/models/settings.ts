import * as z from 'zod/mini';

import { findCountry } from './countries/countries';
import { CONFIDENCE_CLASSES, DEFAULT_FILTERS, MAX_MODIS_CONFIDENCE } from './fires/filters';
import { LIVE_MODE } from './history/viewMode';
import { LANGUAGES } from './language';
import { BASE_MAPS } from './map/scene';
import { MAP_KEY_FORM } from './mapKey';
import { DEFAULT_RADIUS_KM, RADII_KM } from './places/ring';
import { DISTANCE_UNITS } from './units';

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

const between = (min: number, max: number) => z.int().check(z.gte(min), z.lte(max));

const viewMode = z.union([
  z.object({ mode: z.literal('live') }),
  z
    .object({
      mode: z.literal('history'),
      month: z.string().check(z.regex(/^\d{4}-(0[1-9]|1[0-2])$/)),
      startDay: between(1, 31),
      endDay: between(1, 31),
    })
    .check(z.refine(({ startDay, endDay }) => startDay <= endDay)),
]);

/** Every value has its own default, so a missing or damaged one falls back alone. */
const settingsSchema = z.object({
  /** Null follows the device's region. */
  countryCode: z.catch(z.nullable(z.string().check(z.refine(findCountry))), null),
  unit: z.catch(z.enum(DISTANCE_UNITS), 'km'),
  language: z.catch(z.enum(LANGUAGE_CHOICES), 'system'),
  filters: z.catch(
    z.object({
      modisEnabled: z.catch(z.boolean(), DEFAULT_FILTERS.modisEnabled),
      viirsEnabled: z.catch(z.boolean(), DEFAULT_FILTERS.viirsEnabled),
      modisMinConfidence: z.catch(
        between(0, MAX_MODIS_CONFIDENCE),
        DEFAULT_FILTERS.modisMinConfidence,
      ),
      viirsMinClass: z.catch(z.enum(CONFIDENCE_CLASSES), DEFAULT_FILTERS.viirsMinClass),
    }),
    DEFAULT_FILTERS,
  ),
  canadaHotspots: z.catch(z.boolean(), true),
  canadaPerimeters: z.catch(z.boolean(), true),
  baseMap: z.catch(z.enum(BASE_MAPS), 'standard'),
  viewMode: z.catch(viewMode, LIVE_MODE),
  locateRadiusKm: z.catch(z.literal(RADII_KM), DEFAULT_RADIUS_KM),
  ownMapKey: z.catch(z.nullable(z.string().check(z.regex(MAP_KEY_FORM))), null),
  /** The last key that FIRMS accepted. */
  provenMapKey: z.catch(z.nullable(z.string()), null),
  /** When FIRMS last answered the Refresh button. */
  refreshedAt: z.catch(z.nullable(z.number()), null),
  disclaimerRead: z.catch(z.boolean(), false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const readSettings = (stored: object): Settings => settingsSchema.parse(stored);
