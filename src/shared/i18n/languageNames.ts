import type {Locale} from '@domain/locale';

/** Each language's name for itself, so that a user can find it from any other language. */
// prettier-ignore
export const LANGUAGE_NAMES: Record<Locale, string> = {
  bg: 'Български', cs: 'Čeština', da: 'Dansk', de: 'Deutsch', el: 'Ελληνικά', en: 'English', es: 'Español',
  fi: 'Suomi', fr: 'Français', hr: 'Hrvatski', hu: 'Magyar', it: 'Italiano', lt: 'Lietuvių', lv: 'Latviešu',
  nl: 'Nederlands', pl: 'Polski', pt: 'Português', ro: 'Română', sk: 'Slovenčina', sl: 'Slovenščina',
  sv: 'Svenska', uk: 'Українська',
};
