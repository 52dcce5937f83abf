export interface Coordinates {
  lat: number;
  lng: number;
}

interface Angle {
  degrees: number;
  /** Known only when the text has a hemisphere letter. */
  axis?: keyof Coordinates;
}

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
const COMPONENT = String.raw`\d+(?:[.,]\d+)?`;

/** A link's pin comes before the centre of its view, which can be far from the pin. */
const LINK_PATTERNS = [
  String.raw`.*!3d${DECIMAL}!4d${DECIMAL}`,
  String.raw`[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  String.raw`[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${DECIMAL},[+ ]*${DECIMAL}`,
  String.raw`/(?:place|search)/${DECIMAL},[+ ]*${DECIMAL}`,
  String.raw`(?:google|apple)\..*[?&](?:ll|center)=${DECIMAL},${DECIMAL}`,
  String.raw`(?:/@|geo:(?!0,0\?))${DECIMAL},${DECIMAL}`,
  String.raw`[?&]cp=${DECIMAL}~${DECIMAL}`,
  String.raw`#map=\d+/${DECIMAL}/${DECIMAL}`,
].map((source) => new RegExp(source));

const ANGLE_PATTERN = /^([NSEW])? ?([+-])?(\d.*?) ?([NSEW])?$/;
const MARKED_COMPONENTS_PATTERN = new RegExp(
  String.raw`^(?:${COMPONENT}°?|\d+° ?${COMPONENT}'|\d+° ?\d+' ?${COMPONENT}"?)$`,
);
const SPACED_COMPONENTS_PATTERN = new RegExp(String.raw`^\d+°? (?:\d+ )?${COMPONENT}$`);

/**
 * Reads a map link, decimal degrees (with points or commas) or degrees, minutes and seconds.
 * Returns undefined for text that has no reading, or more than one.
 */
export function parseCoordinates(text: string): Coordinates | undefined {
  const readings = isLink(text) ? readLink(text) : readPair(normalizeSymbols(text));
  const validReadings = readings.filter(
    ({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180,
  );
  return validReadings.length === 1 ? validReadings[0] : undefined;
}

export function isLink(text: string): boolean {
  return /https?:\/\/|geo:|[a-z]\.[a-z]{2,}\//i.test(text);
}

/** Formats as "41.8868, -87.6386", which `parseCoordinates` reads back to about a centimetre. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${formatDegrees(lat, 7)}, ${formatDegrees(lng, 7)}`;
}

/** Formats as "41.8868° N, 87.6386° W". */
export function describeCoordinates({ lat, lng }: Coordinates): string {
  const latitude = `${formatDegrees(Math.abs(lat), 5)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${formatDegrees(Math.abs(lng), 5)}° ${lng < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}

function formatDegrees(degrees: number, maxDigitCount: number): string {
  return degrees.toFixed(maxDigitCount).replace(/\.?0+$/, '');
}

function readLink(link: string): Coordinates[] {
  const decodedLink = link.replace(/%(20|21|2C|7E)/gi, decodeURIComponent);
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(decodedLink)).find(Boolean);
  return match ? [{ lat: Number(match[1]), lng: Number(match[2]) }] : [];
}

function normalizeSymbols(text: string): string {
  return text
    .toUpperCase()
    .replace(/\bLAT(ITUDE)?\b[\s:=]*/, 'N ')
    .replace(/\b(LNG|LON|LONG|LONGITUDE)\b[\s:=]*/, 'E ')
    .replace(/[−–—]/g, '-')
    .replace(/\s*[°º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\s()[\]\u200e\u200f]+/g, ' ')
    .trim();
}

/** Tries each separator as the one between the two angles, since a comma can also be decimal. */
function readPair(text: string): Coordinates[] {
  const isOneDecimalNumber = /^[+-]?\d+,\d+$/.test(text);
  if (isOneDecimalNumber) return [];

  return Array.from(text.matchAll(/[ ,;/]+/g)).flatMap((separator) => {
    const first = readAngle(text.slice(0, separator.index));
    const second = readAngle(text.slice(separator.index + separator[0].length));
    if (!first || !second) return [];
    if (first.axis === 'lng' && second.axis === 'lat') {
      return [{ lat: second.degrees, lng: first.degrees }];
    }
    const isLatitudeFirst = first.axis
      ? first.axis === 'lat' && second.axis === 'lng'
      : !second.axis;
    return isLatitudeFirst ? [{ lat: first.degrees, lng: second.degrees }] : [];
  });
}

function readAngle(text: string): Angle | undefined {
  const [, prefix, sign, components = '', suffix] = ANGLE_PATTERN.exec(text) ?? [];
  const hemisphere = suffix ?? prefix;
  const isValid =
    MARKED_COMPONENTS_PATTERN.test(components) ||
    (hemisphere && SPACED_COMPONENTS_PATTERN.test(components));
  if (!isValid || (prefix && getAxis(prefix) !== getAxis(hemisphere))) return undefined;

  const [degrees = 0, minutes = 0, seconds = 0] = components
    .replace(',', '.')
    .split(/[°'" ]+/)
    .map(Number);
  if (minutes >= 60 || seconds > 60) return undefined;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return { degrees: isNegative ? -magnitude : magnitude, axis: getAxis(hemisphere) };
}

function getAxis(hemisphere: string | undefined): Angle['axis'] {
  if (!hemisphere) return undefined;
  return hemisphere === 'N' || hemisphere === 'S' ? 'lat' : 'lng';
}
