import fc from 'fast-check';
import {formatCode, getRemainingTrialDayCount, matchesTeamName, normalizeCode} from './accountRules';
import {EMAIL_CODE_PURPOSES, formatEmailCodeLink, parseEmailCodeLink} from './emailCode';

it('normalizes a formatted code in lower case to the original', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z0-9]{8}$/), code => {
      expect(normalizeCode(formatCode(code).toLowerCase())).toBe(code);
    }),
  );
});

it('parses every link that it formats', () => {
  const links = fc.record({
    purpose: fc.constantFrom(...EMAIL_CODE_PURPOSES),
    email: fc.emailAddress(),
    code: fc.stringMatching(/^\d{8}$/),
  });

  fc.assert(
    fc.property(links, link => {
      expect(parseEmailCodeLink(formatEmailCodeLink(link))).toEqual(link);
    }),
  );
});

it.each([
  'https://example.com',
  'gabarit://auth/other?code=1&email=a',
  'gabarit://auth/signUp?code=1&email=%E0',
])('returns null for the link %s', url => {
  expect(parseEmailCodeLink(url)).toBeNull();
});

it.each([
  ['2027-01-12T07:00:00Z', 30],
  ['2027-02-11T06:59:00Z', 1],
  ['2027-02-13T07:00:00Z', 0],
])('counts the remaining trial days at %s as %i', (now, expectedDayCount) => {
  expect(getRemainingTrialDayCount('2027-02-11T07:00:00.000Z', new Date(now))).toBe(expectedDayCount);
});

it('matches a team name whose apostrophe the keyboard has replaced', () => {
  expect(matchesTeamName('o’brien haulage ', "O'Brien Haulage")).toBe(true);
});

it('does not match an empty text with a team name of punctuation', () => {
  expect(matchesTeamName('', '---')).toBe(false);
});
