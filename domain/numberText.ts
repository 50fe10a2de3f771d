/** Parses a number whose only separator is a decimal point or comma. Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}

/**
 * Parses a number that may have thousands separators: `6.400`, `6,400` and `6 400` are all 6400.
 * Intended for quantities that never have three decimals. Returns null for other text.
 */
export function parseGroupedNumber(text: string): number | null {
  const match = /^(-?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)((?!\2)[.,]\d+)?$/.exec(text.trim());
  if (!match) return parseDecimal(text);
  const [, integerPart = '', , fractionPart = ''] = match;
  return parseDecimal(integerPart.replace(/[^\d-]/g, '') + fractionPart);
}
