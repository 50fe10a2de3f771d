// Android prefixes GS1-128 with an ISO/IEC 15424 symbology identifier, such as ]C1. iOS does not.
const SYMBOLOGY_IDENTIFIER = /^\][A-Za-z]\d/;
// Includes the group separator that stands for FNC1 in GS1 codes.
const CONTROL_CHARACTERS = /[^ -~\u00a0-\uffff]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
// Between two digits a hyphen is significant: 1-23 and 12-3 are different parcels.
const INSIGNIFICANT_HYPHENS = /(?<!\d)-|-(?!\d)/g;
/** An SSCC or a GTIN with its GS1 application identifier. */
const LEADING_GS1_KEY = /^(00\d{18}|01\d{14})/;

export function getGs1CheckDigit(digits: string): number {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (sum % 10)) % 10;
}

function hasValidCheckDigit(digits: string): boolean {
  return getGs1CheckDigit(digits.slice(0, -1)) === Number(digits.slice(-1));
}

/** Restores the zeros that UPC-E suppresses. The seventh digit says where they were. */
function expandUpcE(digits: string): string {
  const mode = Number(digits.charAt(6));
  const checkDigit = digits.charAt(7);
  if (mode <= 2) return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  if (mode <= 4) return `${digits.slice(0, mode + 1)}00000${digits.slice(mode + 1, 6)}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
}

/** Returns the GS1 element string of a bare SSCC, EAN, UPC or ITF-14, or null for any other text. */
function convertToGs1Element(text: string): string | null {
  const isUpcE = /^0\d{7}$/.test(text) && hasValidCheckDigit(expandUpcE(text));
  const digits = isUpcE ? expandUpcE(text) : text.replace(/^(00(?=\d{18}$)|01(?=\d{14}$))/, '');
  if (!/^(\d{8}|\d{12,14}|\d{18})$/.test(digits) || !hasValidCheckDigit(digits)) return null;
  return digits.length === 18 ? `00${digits}` : `01${digits.padStart(14, '0')}`;
}

/** Removes what a scanner adds to the printed text. The result is what the app stores and shows. */
export function cleanBarcode(text: string): string {
  return text.replace(CONTROL_CHARACTERS, ' ').trim().replace(SYMBOLOGY_IDENTIFIER, '').trim();
}

/** Returns a key that is equal for all spellings of one code, from either platform or from a keyboard. */
export function normalizeBarcode(text: string): string {
  const compactText = cleanBarcode(text)
    .toUpperCase()
    // Labels print brackets around GS1 application identifiers, and asterisks around Code 39.
    .replace(/[\s()*]/g, '')
    .replace(DASHES, '-')
    .replace(INSIGNIFICANT_HYPHENS, '');
  return convertToGs1Element(compactText.replace(/-/g, '')) ?? compactText;
}

/**
 * Returns the member of `barcodes` that `text` spells. A GS1 code that continues with a batch, a date or a serial
 * number also matches its bare SSCC or GTIN.
 */
export function findMatchingBarcode(barcodes: readonly string[], text: string): string | undefined {
  const key = normalizeBarcode(text);
  const keys = barcodes.map(normalizeBarcode);
  const leadingKey = convertToGs1Element(LEADING_GS1_KEY.exec(key)?.[0] ?? '');
  return barcodes[keys.indexOf(key)] ?? barcodes[keys.indexOf(leadingKey ?? key)];
}

/** Sets off the application identifier of an SSCC or a GTIN, as its label does. */
export function formatBarcode(barcode: string): string {
  return convertToGs1Element(barcode) === barcode ? `(${barcode.slice(0, 2)}) ${barcode.slice(2)}` : barcode;
}
