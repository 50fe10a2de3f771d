const AFTER_HOUSE_NUMBER = String.raw`(?<=\d[a-z]?[.,\s-]{1,3})`;
const AFTER_POSTCODE = String.raw`(?<=\b\d{3} ?\d\d [^\d,;\n]{3,40})`;
const END_OF_WORD = String.raw`(?![\p{L}\d])`;

/** Parts of a postal address that maps do not have. */
const UNMAPPED_PARTS = [
  // A floor or a door: "2º B", "2. OG", "2. th.", "R/C".
  new RegExp(
    String.raw`${AFTER_HOUSE_NUMBER}\d\d?\.? ?[ºª°](?: ?(?:[a-z]|izda|izq|dcha|esq|dto)${END_OF_WORD})?`,
    'giu',
  ),
  new RegExp(
    String.raw`${AFTER_HOUSE_NUMBER}\d\d?\.? ?(?:og|etage|stock|sal|th|tv|tr|em\.(?: ?\d\d?)?)${END_OF_WORD}`,
    'giu',
  ),
  new RegExp(`${AFTER_HOUSE_NUMBER}(?:r/c|bajos?|eg|hinterhaus)${END_OF_WORD}`, 'giu'),
  // A post office box, or the marker of a French business postcode.
  /\b(?:bp|cs|box|postfach|postbus) ?\d+|\bcedex(?: \d\d?)?\b/gi,
  // An Italian province: "Milano (MI)" or "20121 Milano MI".
  /\([a-z]{2}\)/gi,
  new RegExp(String.raw`${AFTER_POSTCODE} [A-Z]{2}(?=[,;\n]|$)`, 'g'),
  // A district of a city: "110 00 Praha 1" or "Sector 6".
  /(?<=\d\d (?:praha|bratislava|paris|lyon|marseille)) \d\d?(?:e|er|ème)?\b|\bsector \d\b/gi,
  // The ending of a Polish ordinal: "3-go Maja".
  /(?<=\d)-go\b/gi,
];

/** "B-dul", "P.zza" and "V.le". */
const CONTRACTION = /\b([bcpv])[.-](dul|zz?a|zz?le|le|so)\b/gi;

/** Removes what no mapped place can match, and joins contracted street types. */
export function simplifyAddress(text: string): string {
  return UNMAPPED_PARTS.reduce((result, part) => result.replace(part, ' '), text).replace(
    CONTRACTION,
    '$1$2',
  );
}
