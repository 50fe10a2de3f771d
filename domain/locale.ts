// prettier-ignore
export const LOCALES = [
  'bg', 'cs', 'da', 'de', 'el', 'en', 'es', 'fi', 'fr', 'hr', 'hu',
  'it', 'lt', 'lv', 'nl', 'pl', 'pt', 'ro', 'sk', 'sl', 'sv', 'uk',
] as const;

export type Locale = (typeof LOCALES)[number];

const DEFAULT_LOCALE: Locale = 'en';

function isLocale(code: string | undefined): code is Locale {
  return LOCALES.some(locale => locale === code);
}

/** Returns the first supported language of BCP 47 `languageTags`, else `DEFAULT_LOCALE`. */
export function selectLocale(languageTags: readonly string[]): Locale {
  return languageTags.map(tag => tag.toLowerCase().split('-')[0]).find(isLocale) ?? DEFAULT_LOCALE;
}

// prettier-ignore
const REGIONS: Record<Locale, string> = {
  bg: 'BG', cs: 'CZ', da: 'DK', de: 'DE', el: 'GR', en: 'GB', es: 'ES', fi: 'FI', fr: 'FR', hr: 'HR', hu: 'HU',
  it: 'IT', lt: 'LT', lv: 'LV', nl: 'NL', pl: 'PL', pt: 'PT', ro: 'RO', sk: 'SK', sl: 'SI', sv: 'SE', uk: 'UA',
};

/** Returns the BCP 47 tag of the European variant of `locale`, for formats and speech. */
export function getLanguageTag(locale: Locale): string {
  return `${locale}-${REGIONS[locale]}`;
}
