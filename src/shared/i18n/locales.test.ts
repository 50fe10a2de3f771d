import {TRANSLATION_LOADERS} from './translationLoaders';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
// Shorter texts, such as "Team" or "{{value}} km", are the same in many languages.
const MIN_SENTENCE_WORD_COUNT = 4;

function flattenTexts(translation, keyPrefix = '') {
  return Object.entries(translation).flatMap(([name, value]) =>
    typeof value === 'string' ? [[keyPrefix + name, value]] : flattenTexts(value, `${keyPrefix}${name}.`),
  );
}

const loadTexts = async locale => new Map(flattenTexts((await TRANSLATION_LOADERS[locale]()).default));
const getPlaceholders = text => [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join();
const countWords = text => text.replace(/\{\{.*?\}\}/g, '').match(/\b[a-z]{2,}/g)?.length ?? 0;

describe.each(Object.keys(TRANSLATION_LOADERS))('locale %s', locale => {
  let englishTexts;
  let texts;

  const findKeys = isFaulty =>
    [...texts]
      .filter(([key, text]) => isFaulty(text, englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? ''))
      .map(([key]) => key);

  beforeAll(async () => {
    [englishTexts, texts] = await Promise.all([loadTexts('en'), loadTexts(locale)]);
  });

  it('has exactly the keys of English, with the plural forms of its language', () => {
    const {pluralCategories} = new Intl.PluralRules(locale).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap(key =>
      pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the placeholders of English in each text', () => {
    expect(findKeys((text, englishText) => getPlaceholders(text) !== getPlaceholders(englishText))).toEqual(
      [],
    );
  });

  it('has no empty text', () => {
    expect(findKeys(text => text.trim() === '')).toEqual([]);
  });

  if (locale !== 'en') {
    it('has no untranslated sentence', () => {
      expect(
        findKeys((text, englishText) => text === englishText && countWords(text) >= MIN_SENTENCE_WORD_COUNT),
      ).toEqual([]);
    });
  }
});
