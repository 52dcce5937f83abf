import type { Coordinates } from './coordinates';

const EARTH_RADIUS_KM = 6371;
// Allows for a large campus and for the approximate position that a phone may be limited to.
const MAX_SITE_DISTANCE_KM = 5;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Returns the site nearest to `position`, or undefined if `position` is at none of them. */
export function findNearestSite<Site extends Coordinates>(
  sites: readonly Site[],
  position: Coordinates,
): Site | undefined {
  return sites
    .filter((site) => getDistanceKm(site, position) <= MAX_SITE_DISTANCE_KM)
    .sort((first, second) => getDistanceKm(first, position) - getDistanceKm(second, position))[0];
}
