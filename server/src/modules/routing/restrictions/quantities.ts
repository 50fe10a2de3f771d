const METERS_PER_FOOT = 0.3048;
const METERS_PER_INCH = 0.0254;
const TONNES_PER_UNIT: Record<string, number> = {kg: 0.001, lbs: 0.00045359, st: 0.90718};
const MIN_UNITLESS_KILOGRAMS = 1000;

const IMPERIAL_LENGTH = /^(\d+)\s*(?:'|′|’|ft)\s*(?:(\d+(?:\.\d+)?)\s*(?:"|″|”|''|in)?)?$/;
const METRIC_LENGTH = /^(\d+(?:\.\d+)?)\s*(m|meters?|metres?|cm)?\.?$/;
const WEIGHT = /^(\d+(?:\.\d+)?)\s*(t|tons?|tonnes?|kg|lbs|st)?\.?$/;

function normalizeQuantity(text: string): string {
  return text.trim().toLowerCase().replace(',', '.');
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
