const ACCENTED_GREEK_VOWEL = /[άέήίόύώΐΰΆΈΉΊΌΎΏ]/g;
const COMBINING_ACUTE_ACCENT = '\u0301';

/** Greek drops its stress accents in capitals, which `textTransform` does not do for the app's language. */
export function removeGreekAccents(text: string): string {
  return text.replace(ACCENTED_GREEK_VOWEL, vowel =>
    vowel.normalize('NFD').replace(COMBINING_ACUTE_ACCENT, '').normalize(),
  );
}
