const LEADING_POSTAL_CODE = /^(?:[A-Z]{1,2}-)?\d[\d -]*\d(?: ?[A-Z]{2})? /;

/** Splits a label of the geocoder, which ends with the postal code and the locality. */
export function splitAddress(address: string): {locality: string; street: string} {
  const parts = address.split(', ');
  const lastPart = parts.pop() ?? '';
  return {locality: lastPart.replace(LEADING_POSTAL_CODE, ''), street: parts.join(', ')};
}

/** Returns the company or street, and the locality. A company that equals `shownName` is not repeated. */
export function shortenAddress(address: string, shownName?: string): string {
  const {locality, street} = splitAddress(address);
  const site = street.split(', ').find(part => part !== shownName);
  return site ? `${site}, ${locality}` : locality;
}
