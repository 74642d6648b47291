import { positionSchema, type Position } from './position';

/** A link can hold both a marker and the center of its view, so marker patterns come first. */
const MAP_LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /(?:[?&](?:q|ll|query|coordinate)=|\/(?:search|place)\/)(-?[\d.]+)(?:,|%2C)(?:\+|%20)?(-?[\d.]+)/i,
  /(?:^geo:|@)(-?[\d.]+),(-?[\d.]+)/i,
  /#map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/,
];
const AXIS_LABEL_PATTERN = /^LAT[A-Z]*\s*[:=]?(.+?)(?:LON|LNG)[A-Z]*\s*[:=]?(.+)$/;
const POSTCODE_PATTERN = /^\s*\d+ \d+\s*$/;
const UNIT_SYMBOL_PATTERN = /[°º˚'"′″‘’“”()[\]]/g;

interface Angle {
  degrees: number;
  hemisphere: string | undefined;
}

function isHemisphere(token: string): boolean {
  return /^[NSEW]$/.test(token);
}

function splitTokens(text: string): string[] {
  const cleanText = text
    .toUpperCase()
    .replace(AXIS_LABEL_PATTERN, '$1 $2')
    .replace(/[−–—]/g, '-')
    .replace(UNIT_SYMBOL_PATTERN, ' ')
    .replace(/[NSEW]/g, ' $& ');
  // With no decimal point, two commas between digits are decimal commas: "42,1 -93,52".
  const hasDecimalCommas = !cleanText.includes('.') && cleanText.match(/\d,\d/g)?.length === 2;
  const pointText = hasDecimalCommas ? cleanText.replace(/(\d),(\d)/g, '$1.$2') : cleanText;
  return pointText.split(/[\s,;/]+/).filter(Boolean);
}

/** Parses degrees with optional minutes, seconds and hemisphere letter. */
function parseAngle(tokens: string[]): Angle | null {
  const [hemisphere, extraHemisphere] = tokens.filter(isHemisphere);
  const numberText = tokens.filter(token => !isHemisphere(token)).join(' ');
  if (extraHemisphere || !/^[+-]?\d+( \d+){0,2}(\.\d+)?$/.test(numberText)) return null;

  const [degrees = 0, minutes = 0, seconds = 0] = numberText.split(' ').map(Number);
  if (minutes >= 60 || seconds > 60) return null;
  const isNegative = numberText.startsWith('-') || hemisphere === 'S' || hemisphere === 'W';
  const magnitude = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  return { degrees: isNegative ? -magnitude : magnitude, hemisphere };
}

function findSecondAngleIndex(tokens: string[]): number {
  const [first, second] = tokens.flatMap((token, index) => (isHemisphere(token) ? [index] : []));
  if (first === undefined || second === undefined) return tokens.length / 2;
  return first === 0 ? second : first + 1;
}

/**
 * Parses a typed or pasted coordinate pair, in decimal degrees, in degrees, minutes and seconds, or
 * in a map link. Latitude is first, unless a hemisphere letter or a value above 90 says otherwise.
 */
export function parseCoordinates(text: string): Position | null {
  if (POSTCODE_PATTERN.test(text)) return null;

  const linkMatch = MAP_LINK_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  const tokens = splitTokens(linkMatch?.slice(1).join(' ') ?? text.trim());
  const splitIndex = findSecondAngleIndex(tokens);
  const first = parseAngle(tokens.slice(0, splitIndex));
  const second = parseAngle(tokens.slice(splitIndex));
  if (!Number.isInteger(splitIndex) || !first || !second) return null;

  const hemispheres = (first.hemisphere ?? '') + (second.hemisphere ?? '');
  if (!/^([NS][EW]|[EW][NS])?$/.test(hemispheres)) return null;

  const isLongitudeFirst = hemispheres ? /^[EW]/.test(hemispheres) : Math.abs(first.degrees) > 90;
  const [longitude, latitude] = isLongitudeFirst ? [first, second] : [second, first];
  return positionSchema.safeParse([longitude.degrees, latitude.degrees]).data ?? null;
}
