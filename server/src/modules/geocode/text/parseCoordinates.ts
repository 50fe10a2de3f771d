import type {LatLon} from '@domain/geometry';
import {parseDecimal} from '@domain/numberText';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`${NUMBER}(?:\s*°(?:\s*${NUMBER}\s*['′’](?:\s*${NUMBER}\s*(?:["″”]|''))?)?)?`;
const SEPARATOR = String.raw`[\s,;/]`;
// Decimals are required, so that a house number with a postcode is not read as coordinates.
const SIGNED_DECIMAL = String.raw`(-?\d{1,3}[.,]\d+)°?`;

const DECIMAL_PAIR = new RegExp(String.raw`^\(?${SIGNED_DECIMAL}${SEPARATOR}+${SIGNED_DECIMAL}\)?$`);
const HEMISPHERE_PAIRS = [
  new RegExp(`^(${ANGLE}\\s*[NS])${SEPARATOR}*(${ANGLE}\\s*[EW])$`, 'i'),
  new RegExp(`^([NS]\\s*${ANGLE})${SEPARATOR}*([EW]\\s*${ANGLE})$`, 'i'),
];
// In a Google Maps link, `!3d…!4d…` is the marked place and `@…` is only the centre of the view.
const LINK_PAIRS = [
  /^https?:.*!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/i,
  /^(?:geo:|https?:.*?[@=/])(-?\d+\.\d+)(?:,|%2C|\/|&mlon=)\+?(-?\d+\.\d+)/i,
];

function parseAngleDeg(text: string): number {
  const parts = text.match(/\d+(?:[.,]\d+)?/g) ?? [];
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(part => parseDecimal(part) ?? 0);
  const sign = /[-SW]/i.test(text) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

/** Parses latitude and longitude in decimal or sexagesimal degrees, or from a map link. */
export function parseCoordinates(text: string): LatLon | null {
  for (const pattern of [DECIMAL_PAIR, ...HEMISPHERE_PAIRS, ...LINK_PAIRS]) {
    const [, latText, lonText] = pattern.exec(text.trim()) ?? [];
    if (!latText || !lonText) continue;
    const point = {lat: parseAngleDeg(latText), lon: parseAngleDeg(lonText)};
    if (Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180) return point;
  }
  return null;
}
