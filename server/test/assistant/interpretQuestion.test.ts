import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {interpretQuestion} from '../../src/modules/assistant/knowledge/knowledgeBase';

describe('language', () => {
  it.each([
    ['Wie lang muss die Pause sein?', 'en', 'de'],
    ['jak dlugo moge jechac bez przerwy', 'de', 'pl'],
    ['How long is the daily rest?', 'pl', 'en'],
    ['AdBlue?', 'pl', 'pl'],
    ['???', 'de', 'de'],
  ])('of "%s" from a user with locale %s is %s', (question, userLocale, expectedLocale) => {
    expect(interpretQuestion(question, userLocale).locale).toBe(expectedLocale);
  });
});

describe('topic', () => {
  it.each([
    ['May I drive on Sunday in Austria?', 'bansAustria'],
    ['May I drive on Sunday in Hungary?', 'bansOverview'],
    ['May I drive on Sunday?', 'bansOverview'],
    ['May I drive on Sunday in Turkey?', null],
    ['What is the speed limit in Norway?', null],
  ])('follows the country in "%s"', (question, expectedTopicId) => {
    expect(interpretQuestion(question, 'en').topicId).toBe(expectedTopicId);
  });

  it('tolerates a misspelling', () => {
    expect(interpretQuestion('how many fire extinguisers', 'en').topicId).toBe('adrEquipment');
  });

  it('follows a synonym that no article contains', () => {
    expect(interpretQuestion('The digitach is knackered', 'en').topicId).toBe('tachographFault');
  });

  it('ignores a term inside another known word', () => {
    expect(interpretQuestion('Something is flashing', 'en').topicId).toBe('warningLights');
  });

  it('is among the candidates for any text', () => {
    fc.assert(
      fc.property(fc.string({unit: 'grapheme'}), text => {
        const {topicId, candidateIds} = interpretQuestion(`AdBlue ${text}`, 'en');
        expect([null, candidateIds[0]]).toContain(topicId);
      }),
    );
  });
});

describe('driving time', () => {
  it.each([
    ['I have driven 3h40, when is my break?', 220],
    ['I have driven 3:40', 220],
    ['I drove 3 hours and 40 minutes', 220],
    ['been driving for three hours forty five', 225],
    ['I have driven 3.5 hours', 210],
    ['I have driven five and a half hours', 330],
    ['I have driven an hour and a half', 90],
    ['I have driven half an hour', 30],
    ['3 h 40', 220],
    ['Ich bin 3,5 Stunden gefahren', 210],
    ['Ich fahre seit 3 Stunden, eine Pause wann?', 180],
    ['Jadę już półtorej godziny, kiedy pauza?', 90],
  ])('of "%s" is %i min', (question, expectedMin) => {
    expect(interpretQuestion(question, 'en').drivenMin).toBe(expectedMin);
  });

  it.each([
    'May I drive 10 hours?',
    'I have been driving since 6:30, when is my break?',
    'I drove 2 hours, stopped for 15 minutes and drove 1 hour',
    'I drove 4 hours and took a break, how long now?',
    'I have driven 12 hours this week',
    'I have driven 3.40 h',
    'I have driven 3 h 75',
    'I have driven 50 hours',
    'I drove 20 minutes too long',
    'I drove 20 minutes extra in a traffic jam, what goes on the printout?',
    'I have driven 2 hours and the oil light is on',
    'I have been driving all morning, how long is the 45 minute break?',
    'I drove to the ramp, can I drive for 2 hours more?',
  ])('is not read from "%s"', question => {
    expect(interpretQuestion(question, 'en').drivenMin).toBeNull();
  });

  it('equals any stated hours and minutes', () => {
    fc.assert(
      fc.property(fc.nat(14), fc.nat(59), (hours, minutes) => {
        const question = `I have driven ${hours} h ${minutes} min, when is my break?`;
        expect(interpretQuestion(question, 'en').drivenMin).toBe(hours * 60 + minutes);
      }),
    );
  });
});
