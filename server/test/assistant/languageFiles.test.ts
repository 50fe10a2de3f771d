import {describe, expect, it} from 'vitest';
import {LOCALES} from '@domain/locale';
import {splitSearchWords} from '@domain/searchText';
import {QUESTION_SETS} from '../../benchmarks/assistant/questionSets';
import {interpretQuestion} from '../../src/modules/assistant/knowledge/knowledgeBase';
import {
  getSuggestedQuestion,
  getTopicText,
  readLanguageFile,
} from '../../src/modules/assistant/knowledge/languageFile';
import {TOPIC_IDS} from '../../src/modules/assistant/knowledge/topics';

const english = readLanguageFile('en');

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value, key)]));
const listMatches = (text, pattern) => [...new Set(text.match(pattern))].sort();

/** A language may have any number of example questions and synonyms. */
function getStructure(value, key) {
  if (key === 'questions' || key === 'synonyms') return [...new Set(value.map(entry => typeof entry))];
  return typeof value === 'object' ? mapValues(value, getStructure) : typeof value;
}

function listFigures({articles, templates}) {
  const articleTexts = mapValues(articles, ({summary, points}) => [summary, ...points].join(' '));
  return mapValues({...articleTexts, ...templates}, text =>
    listMatches(text.replaceAll(',', '.'), /\d+([.:]\d+)?/g),
  );
}

describe.each(LOCALES)('knowledge/%s.json', locale => {
  const file = readLanguageFile(locale);

  it('has the structure of the English file', () => {
    expect(getStructure(file)).toEqual(getStructure(english));
  });

  it('has the placeholders of the English templates', () => {
    const listPlaceholders = ({templates}) => mapValues(templates, text => listMatches(text, /\{\{\w+\}\}/g));

    expect(listPlaceholders(file)).toEqual(listPlaceholders(english));
  });

  it('states the figures of the English texts', () => {
    expect(listFigures(file)).toEqual(listFigures(english));
  });

  it('answers each suggested question with its own topic', () => {
    for (const topicId of TOPIC_IDS) {
      const question = getSuggestedQuestion(file, topicId);
      const interpretation = interpretQuestion(question, locale);

      expect
        .soft(interpretation, `"${question}" ranks ${interpretation.candidateIds.join(', ')}`)
        .toMatchObject({locale, topicId, drivenMin: null});
    }
  });

  it('reads the driving time of each calculation example', () => {
    for (const {question, drivenMin} of file.calculation.examples)
      expect.soft(interpretQuestion(question, locale), question).toMatchObject({locale, drivenMin});
  });

  it('contains no benchmark question', () => {
    const normalizeQuestion = text => splitSearchWords(text).join(' ');
    const benchmarkQuestions = Object.values(QUESTION_SETS)
      .flat()
      .map(({text}) => normalizeQuestion(text));
    const questions = TOPIC_IDS.flatMap(topicId => getTopicText(file, topicId).questions);

    expect(questions.filter(question => benchmarkQuestions.includes(normalizeQuestion(question)))).toEqual(
      [],
    );
  });
});
