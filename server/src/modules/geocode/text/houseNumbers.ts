import {splitSearchWords} from '@domain/searchText';

const MAX_RANGE_WIDTH = 40;

/** `12 A` gives `12a`; `12 - 14` and `12/14` give `12-14`. */
export function getHouseKey(houseNumber: string): string {
  return splitSearchWords(houseNumber)
    .join('-')
    .replace(/-(?=[a-z])/g, '');
}

/** Returns the leading integer of a key, or null if it has none. */
export function getHouseValue(houseKey: string): number | null {
  const digits = /^\d{1,5}(?!\d)/.exec(houseKey);
  return digits && Number(digits[0]);
}

function expandRange(houseNumber: string): string[] {
  const [firstKey = '', ...otherKeys] = getHouseKey(houseNumber).split('-');
  const firstValue = getHouseValue(firstKey);
  const lastValue = getHouseValue(otherKeys.at(-1) ?? '');
  if (firstValue === null || lastValue === null) return [firstKey];

  // In "3/7" the second number is a unit, not the end of a range.
  const width = lastValue - firstValue;
  if (houseNumber.includes('/') || width < 0 || width > MAX_RANGE_WIDTH) return [firstKey];

  const keys = [firstKey, ...otherKeys];
  const step = width % 2 === 0 ? 2 : 1;
  for (let value = firstValue + step; value < lastValue; value += step) keys.push(String(value));
  return keys;
}

/** Returns the key of each number in a list or a range: `2-6;9` covers 2, 4, 6 and 9. */
export function listHouseKeys(houseNumber: string): string[] {
  if (/^\d+[a-z]?$/i.test(houseNumber)) return [houseNumber.toLowerCase()];
  return [...new Set(houseNumber.split(/[;,]/).flatMap(expandRange))].filter(Boolean);
}
