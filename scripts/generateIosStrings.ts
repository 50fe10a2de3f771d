// Copies the texts of the iOS permission prompts from the translation files into Xcode's string catalog.
import fs from 'node:fs';
import path from 'node:path';
import type en from '../src/shared/i18n/locales/en.json';

const LOCALES_DIRECTORY = path.resolve(import.meta.dirname, '../src/shared/i18n/locales');
const CATALOG_PATH = path.resolve(import.meta.dirname, '../ios/Gabarit/InfoPlist.xcstrings');

const TRANSLATION_KEYS: Record<string, keyof typeof en.systemPermissions> = {
  NSCameraUsageDescription: 'camera',
  // Never shown. App Store validation requires it, because the geolocation library links that API.
  NSLocationAlwaysAndWhenInUseUsageDescription: 'location',
  NSLocationWhenInUseUsageDescription: 'location',
  NSMicrophoneUsageDescription: 'microphone',
  NSMotionUsageDescription: 'motion',
  NSPhotoLibraryUsageDescription: 'photoLibrary',
  NSSpeechRecognitionUsageDescription: 'speechRecognition',
};

const translations = fs.readdirSync(LOCALES_DIRECTORY).map(fileName => ({
  locale: path.basename(fileName, '.json'),
  texts: (JSON.parse(fs.readFileSync(path.join(LOCALES_DIRECTORY, fileName), 'utf8')) as typeof en)
    .systemPermissions,
}));

const strings = Object.entries(TRANSLATION_KEYS).map(([plistKey, translationKey]) => {
  const localizations = translations.map(
    ({locale, texts}) => [locale, {stringUnit: {state: 'translated', value: texts[translationKey]}}] as const,
  );
  return [plistKey, {extractionState: 'manual', localizations: Object.fromEntries(localizations)}] as const;
});

const catalog = {sourceLanguage: 'en', strings: Object.fromEntries(strings), version: '1.0'};
fs.writeFileSync(CATALOG_PATH, `${JSON.stringify(catalog, null, 2)}\n`);
