import { object, string } from 'yup';

import type { Site } from '@/api/schema.gen';
import { formatCoordinates, isLink, parseCoordinates } from '@/lib/coordinates';
import { findCountryCode } from '@/lib/time-zones';

interface SiteValues {
  name: string;
  timezone: string;
  countryCode: string | null;
  coordinates: string;
  version?: number;
}

export const COORDINATES_HELP =
  'In a maps app, press and hold the building, copy the two numbers and paste them here.';

export const siteSchema = object({
  name: string().trim().required("Enter the site's name."),
  coordinates: string()
    .required(`Enter the site's coordinates. ${COORDINATES_HELP}`)
    .test(
      'readable',
      ({ value }) =>
        isLink(value)
          ? `This link has no coordinates. ${COORDINATES_HELP}`
          : 'Enter latitude, then longitude, such as 41.8868, -87.6386.',
      (text) => !text || parseCoordinates(text) !== undefined,
    ),
});

export function toSiteValues(site: Site | undefined, defaultTimezone: string): SiteValues {
  if (!site) {
    return {
      name: '',
      timezone: defaultTimezone,
      countryCode: findCountryCode(defaultTimezone),
      coordinates: '',
    };
  }
  return {
    name: site.name,
    timezone: site.timezone,
    countryCode: site.countryCode ?? null,
    coordinates: formatCoordinates(site),
    version: site.version,
  };
}

export function toSiteInput({ name, timezone, countryCode, coordinates, version }: SiteValues) {
  const position = parseCoordinates(coordinates);
  if (!position) throw new Error(`coordinates must pass siteSchema, got "${coordinates}"`);
  return {
    name: name.trim(),
    timezone,
    countryCode: countryCode ?? undefined,
    ...position,
    version,
  };
}
