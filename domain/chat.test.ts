import fc from 'fast-check';
import {formatAnswerLine, isAnswerComplete, parseAnswerLines} from './chat';

it('parses a formatted line as one line of the same kind', () => {
  const textArbitrary = fc.string({unit: fc.constantFrom('a', ' ', '\n', '\r', '# ', '[?] ')});

  fc.assert(
    fc.property(fc.constantFrom('title', 'paragraph', 'point', 'source'), textArbitrary, (kind, text) => {
      expect(parseAnswerLines(formatAnswerLine(kind, `a${text}`))).toMatchObject([{kind}]);
    }),
  );
});

it.each([
  ['\n\nSoon.\n[!] Verify.\n', true],
  ['Soon.', false],
  ['Soon.\n[…] Incomplete.\n[!] Verify.\n', false],
  ['', false],
])('reports completeness of %j as %s', (answer, expected) => {
  expect(isAnswerComplete(parseAnswerLines(answer))).toBe(expected);
});
