const METERS_PER_FOOT = 0.3048;
const METERS_PER_INCH = 0.0254;
const TONNES_PER_UNIT: Record<string, number> = {kg: 0.001, lbs: 0.00045359, st: 0.90718};
const MIN_UNITLESS_KILOGRAMS = 1000;

const IMPERIAL_LENGTH =
  /^(\d+(?:\.\d+)?)\s*(?:'|′|’|ft|feet)[\s-]*(?:(\d+(?:\.\d+)?)\s*(?:"|″|”|''|in|inches)?)?$/;
const METRIC_LENGTH = /^(\d+(?:\.\d+)?)\s*(m|mt|м|meters?|metres?|metri|metros|cm)?\.?$/;
const WEIGHT = /^(\d+(?:\.\d+)?)\s*(t|to|tn|т|tons?|tonne[ns]?|kg|lbs|st)?\.?$/;
// Separates the values of a list, of lanes and of a range, and a conversion in parentheses.
const VALUE_SEPARATOR = /[;|/()]|,\s|(?<=[\dmt])\s*[-–]\s*(?=\d)/;

function normalizeQuantity(text: string): string {
  return (
    text
      .trim()
      .toLowerCase()
      .replace(/^(<=?|≤|~|ca\.?|max\.?)\s*/, '')
      // "7,500 kg" and "7 500 kg".
      .replace(/^(\d{1,3})[.,\s](\d{3}\s*(?:kg|lbs))/, '$1$2')
      // "3m80" and "7t5".
      .replace(/^(\d+)\s*([mt])\s*(\d{1,2})$/, '$1.$3$2')
      .replace(',', '.')
  );
}

/** `3.8;4.2` and `3.8-4.2` both give `3.8` and `4.2`. */
export function splitQuantities(text: string): string[] {
  return text.split(VALUE_SEPARATOR).map(part => part.trim());
}

/** Returns null for text without a length, such as `none` and `default`. */
export function parseMeters(text: string): number | null {
  const quantity = normalizeQuantity(text);
  const [, feet, inches = '0'] = IMPERIAL_LENGTH.exec(quantity) ?? [];
  if (feet)
    return Math.floor((Number(feet) * METERS_PER_FOOT + Number(inches) * METERS_PER_INCH) * 100) / 100;
  const [, value, unit] = METRIC_LENGTH.exec(quantity) ?? [];
  if (!value) return null;
  return unit === 'cm' ? Number(value) / 100 : Number(value);
}

/** Returns null for text without a weight. */
export function parseTonnes(text: string): number | null {
  const [, value, unit] = WEIGHT.exec(normalizeQuantity(text)) ?? [];
  if (!value) return null;
  const impliedUnit = Number(value) >= MIN_UNITLESS_KILOGRAMS ? 'kg' : 't';
  return Math.round(Number(value) * (TONNES_PER_UNIT[unit ?? impliedUnit] ?? 1) * 1000) / 1000;
}
