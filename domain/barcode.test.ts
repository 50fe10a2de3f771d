import fc from 'fast-check';
import {
  cleanBarcode,
  findMatchingBarcode,
  formatBarcode,
  getGs1CheckDigit,
  normalizeBarcode,
} from './barcode';

const GROUP_SEPARATOR = '\u001d';
const createGs1Number = digitCount =>
  fc.stringMatching(new RegExp(`^\\d{${digitCount - 1}}$`)).map(digits => digits + getGs1CheckDigit(digits));

describe('normalizeBarcode', () => {
  it.each([
    ['UPC-A with the zero that iOS adds', '050000463916', '0050000463916'],
    ['EAN-13 as ITF-14', '4006381333931', '04006381333931'],
    ['EAN-13 as GS1 Data Matrix', '4006381333931', `${GROUP_SEPARATOR}0104006381333931`],
    ['EAN-13 typed with hyphens', '4006381333931', '4-006381-333931'],
    ['EAN-8 as GTIN-14', '96385074', '00000096385074'],
    ['UPC-E with mode 1 as UPC-A', '04252614', '042100005264'],
    ['UPC-E with mode 3 as UPC-A', '01234531', '012300000451'],
    ['UPC-E with mode 4 as UPC-A', '01234543', '012340000053'],
    ['UPC-E with mode 6 as UPC-A', '01234565', '012345000065'],
    ["an SSCC with Android's symbology identifier", '00340123450000000017', ']C100340123450000000017'],
    ['an SSCC as printed', '00340123450000000017', '(00) 3 4012345 000000001 7'],
    ['an SSCC without its application identifier', '00340123450000000017', '340123450000000017'],
    ['GS1-128 with a variable-length field', '(10)AB12(21)7', `]C110AB12${GROUP_SEPARATOR}217`],
    ['Code 39 with its start and stop characters', 'SL-48211', '*SL-48211*'],
    ['a reference in lower case with a space', 'SL-48211', ' sl 48211\n'],
    ['a reference with a typographic dash', 'HM-2027-0113', 'HM–2027–0113'],
  ])('matches %s', (_name, first, second) => {
    expect(normalizeBarcode(second)).toBe(normalizeBarcode(first));
  });

  it.each([
    ['1-23', '12-3'],
    ['00123', '123'],
    ['4006381333931', '14006381333938'],
  ])('distinguishes %s from %s', (first, second) => {
    expect(normalizeBarcode(second)).not.toBe(normalizeBarcode(first));
  });

  it('gives every form of a GTIN the same key', () => {
    fc.assert(
      fc.property(createGs1Number(12), upc => {
        const spellings = [upc, `0${upc}`, `00${upc}`, `(01)00${upc}`, `]C10100${upc}`];
        expect(new Set(spellings.map(normalizeBarcode)).size).toBe(1);
      }),
    );
  });

  it('gives different SSCCs different keys', () => {
    fc.assert(
      fc.property(createGs1Number(18), createGs1Number(18), (first, second) => {
        expect(normalizeBarcode(first) === normalizeBarcode(second)).toBe(first === second);
      }),
    );
  });

  it('ignores letter case and spaces', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[A-Z\d./-]{1,30}$/), barcode => {
        expect(normalizeBarcode([...barcode.toLowerCase()].join(' '))).toBe(normalizeBarcode(barcode));
      }),
    );
  });

  it('matches a code to its displayed form', () => {
    fc.assert(
      fc.property(
        fc.oneof(
          fc.string(),
          createGs1Number(18).map(sscc => `00${sscc}`),
        ),
        barcode => {
          expect(normalizeBarcode(formatBarcode(barcode))).toBe(normalizeBarcode(barcode));
        },
      ),
    );
  });
});

describe('findMatchingBarcode', () => {
  it('matches a GS1 code with a batch number to its bare GTIN', () => {
    expect(findMatchingBarcode(['4006381333931'], ']C1010400638133393110LOT7')).toBe('4006381333931');
  });

  it('does not match another serial number of the same GTIN', () => {
    expect(findMatchingBarcode(['(01)04006381333931(21)1'], '(01)04006381333931(21)2')).toBeUndefined();
  });
});

it('removes control characters from the stored text', () => {
  expect(cleanBarcode(`]d2${GROUP_SEPARATOR}10AB${GROUP_SEPARATOR}217\0`)).toBe('10AB 217');
});
