function parseLetterTable(table: string): Map<string, string> {
  const entries = table
    .trim()
    .split(/\s+/)
    .map(entry => entry.split(':'));
  return new Map(entries.map(([letter = '', latin = '']) => [letter, latin]));
}

/** Letters that Unicode decomposition does not reduce to a to z. */
const LATIN_BY_LETTER = parseLetterTable(`
  ß:ss æ:ae œ:oe ø:o ł:l đ:d ð:d þ:th ħ:h ı:i
  α:a β:v γ:g δ:d ε:e ζ:z η:i θ:th ι:i κ:k λ:l μ:m ν:n ξ:x ο:o π:p ρ:r σ:s ς:s τ:t υ:y φ:f χ:ch ψ:ps ω:o
  ου:ou αυ:av ευ:ev
  а:a б:b в:v г:g д:d е:e ж:zh з:z и:i к:k л:l м:m н:n о:o п:p р:r с:s т:t у:u ф:f х:h ц:ts ч:ch ш:sh щ:sht
  ъ:a ы:y ь: э:e ю:yu я:ya і:i є:ye ґ:g ђ:d ј:j љ:lj њ:nj ћ:c џ:dz ѕ:dz
`);

/**
 * Maps the spellings of a name to one: lower case, Latin script, no diacritics. `ü`, `ue` and `u` all become
 * `u`, and `y` becomes `i` because romanisations disagree on them. The result is for comparison only.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[οαε]υ|[^ -~]/g, letter => LATIN_BY_LETTER.get(letter) ?? letter)
    .replace(/([aou])e+/g, '$1')
    .replace(/aa+/g, 'a')
    .replace(/y/g, 'i');
}

/** Returns the normalised runs of letters and of digits: `Hauptstr.12a` gives `hauptstr`, `12` and `a`. */
export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).match(/[a-z]+|\d+/g) ?? [];
}

/** Returns whether every word of `query` occurs in `text`. */
export function matchesSearchText(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return splitSearchWords(query).every(word => normalizedText.includes(word));
}
