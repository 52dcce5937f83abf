// Only the package's static data is used, because Hermes rejects some valid zones in Intl.
import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';

import { joinParts } from './format-text';

const ZONES_BY_NAME = new Map<string, RawTimeZone>(
  rawTimeZones.flatMap((zone) => [zone.name, ...zone.group].map((name) => [name, zone] as const)),
);

const COUNTRY_NAMES = new Map<string, string>(
  rawTimeZones.map((zone) => [zone.countryCode, zone.countryName]),
);

/** Formats an IANA name as "Central Time (Chicago)". */
export function formatTimeZone(name: string): string {
  const city = name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
  const zone = ZONES_BY_NAME.get(name);
  return zone ? `${zone.alternativeName} (${city})` : city;
}

/** Returns picker options from west to east, with `selectedName` first. */
export function listTimeZoneOptions(selectedName: string) {
  const names = new Set([selectedName, ...rawTimeZones.map((zone) => zone.name), 'UTC']);
  return Array.from(names, (name) => {
    const zone = ZONES_BY_NAME.get(name);
    return { value: name, label: formatTimeZone(name), description: zone && describeZone(zone) };
  });
}

/** Returns the ISO 3166 code of the zone's country, or null for a zone such as UTC. */
export function findCountryCode(timeZoneName: string): string | null {
  return ZONES_BY_NAME.get(timeZoneName)?.countryCode ?? null;
}

/** Returns picker options in alphabetical order. */
export function listCountryOptions() {
  const { compare } = new Intl.Collator('en');
  return Array.from(COUNTRY_NAMES, ([value, label]) => ({ value, label })).sort((first, second) =>
    compare(first.label, second.label),
  );
}

function describeZone({ rawFormat, countryName, mainCities }: RawTimeZone): string {
  const [standardOffset] = rawFormat.split(' ');
  return joinParts(`UTC${standardOffset}`, countryName, mainCities.join(', '));
}
