import {cleanBarcode, findMatchingBarcode} from '@domain/barcode';
import {MAX_BARCODE_COUNT, MAX_BARCODE_LENGTH} from '@domain/order';
import type {ScanField} from '@domain/scan';
import {CERTAINTY, createField} from './confidence';
import {listLabelledValues} from './labels';
import type {Segment} from './segments';

const PAYMENT_AND_TAX_CODES = [
  /^[a-z]+:\/\/|^www\./i, // Links, including tax verification in Spain and Poland
  /^(BCD|SPC)\r?\n|^BEGIN:/, // SEPA transfer, Swiss QR-bill, contact card
  /^(SPD|SID)\*/, // Czech payment and invoice
  /^A:\d+\*B:/, // Portuguese tax code
  /^_R\d-AT/, // Austrian cash register
  /^\d*\|(PL)?\|\d{26}\|/, // Polish transfer
];

function parseReference(text: string): string | null {
  return (
    /^[: ]*((?:\(00\) ?)?\d[\d ]{6,30}\d|[A-Z][A-Z-]{0,8}\d[A-Z\d-]{4,30})(?![\w./-])/
      .exec(text)?.[1]
      ?.replace(/[ ()]/g, '') ?? null
  );
}

/** Returns the decoded freight codes, and the references that are only printed as text. */
export function extractBarcodes(
  segments: readonly Segment[],
  decodedTexts: readonly string[],
): ScanField<string[]> | null {
  const decodedCodes = decodedTexts
    .filter(text => !PAYMENT_AND_TAX_CODES.some(pattern => pattern.test(text)))
    .map(cleanBarcode)
    .filter(code => code !== '' && code.length <= MAX_BARCODE_LENGTH);
  const printedCodes = listLabelledValues(segments, 'reference', parseReference).filter(
    ({value}) => !findMatchingBarcode(decodedCodes, value),
  );

  const codes = [...new Set([...decodedCodes, ...printedCodes.map(({value}) => value)])];
  if (codes.length === 0) return null;
  const certainty = printedCodes.length > 0 ? CERTAINTY.ambiguous : CERTAINTY.labelled;
  return createField(
    codes.slice(0, MAX_BARCODE_COUNT),
    printedCodes.map(({source}) => source),
    certainty,
  );
}
