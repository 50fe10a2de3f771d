import fc from 'fast-check';
import {getLanguageTag, LOCALES} from './locale';
import {parseDecimal, parseGroupedNumber} from './numberText';

describe('parseDecimal', () => {
  it.each([
    ['3,85', 3.85],
    [' 3.85 ', 3.85],
    ['4,', 4],
    [',5', 0.5],
    ['1,649', 1.649],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', ',', '4 m', '1e3', '0x10', '1,2,3'])('returns null for "%s"', text => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe('parseGroupedNumber', () => {
  it('parses a number in the format of every supported locale', () => {
    fc.assert(
      fc.property(fc.constantFrom(...LOCALES), fc.nat(200_000_000), (locale, hundredthCount) => {
        const value = hundredthCount / 100;

        expect(parseGroupedNumber(value.toLocaleString(getLanguageTag(locale)))).toBe(value);
      }),
    );
  });

  it('reads the separator after a leading zero as a decimal separator', () => {
    expect(parseGroupedNumber('0,750')).toBe(0.75);
  });

  it('returns null for inconsistent grouping', () => {
    expect(parseGroupedNumber('1.234.5')).toBeNull();
  });
});
