import fc from 'fast-check';
import {SIGNATURE_PATH} from '@test/factories/pod';
import {hasLocationWarning, validatePodEvidence} from './pod';
import {createSignaturePath, extendStroke, hasEnoughInk, isSignaturePath, startStroke} from './signature';

const getIssueCodes = evidence =>
  validatePodEvidence({signerName: '', signaturePath: null, photoIds: [], remarks: '', ...evidence}).map(
    issue => issue.code,
  );
const drawStroke = (strokes, [start, ...points]) => points.reduce(extendStroke, startStroke(strokes, start));

describe('validatePodEvidence', () => {
  it.each([
    ['a signature with a name', {signaturePath: SIGNATURE_PATH, signerName: 'K. Brandt'}],
    ['one photo alone', {photoIds: ['a']}],
  ])('accepts %s', (_name, evidence) => {
    expect(getIssueCodes(evidence)).toEqual([]);
  });

  it.each([
    ['a name alone', {signerName: 'K. Brandt'}, 'proof_required'],
    ['a signature without a name', {signaturePath: SIGNATURE_PATH, signerName: ' '}, 'signer_required'],
    ['six photos', {photoIds: [...'abcdef']}, 'too_many_photos'],
  ])('refuses %s', (_name, evidence, expectedCode) => {
    expect(getIssueCodes(evidence)).toEqual([expectedCode]);
  });
});

it.each([
  [{accuracyM: 100}, false],
  [{accuracyM: 100.1}, true],
  [null, true],
])('sets the warning flag of location %j to %s', (location, expected) => {
  expect(hasLocationWarning(location)).toBe(expected);
});

describe('signature', () => {
  const coordinate = fc.double({min: -2000, max: 2000, noNaN: true});
  const strokes = fc.array(fc.array(fc.record({x: coordinate, y: coordinate}), {minLength: 1}), {
    minLength: 1,
  });

  it('converts any drawing, also outside the pad, to accepted path data', () => {
    fc.assert(
      fc.property(strokes, drawing => isSignaturePath(createSignaturePath(drawing.reduce(drawStroke, [])))),
    );
  });

  it('keeps an endless stroke within the length limit', () => {
    const points = Array.from({length: 3000}, (_value, index) => ({
      x: 500 + (index % 2) * 99,
      y: 200 + (index % 2) * 99,
    }));

    expect(isSignaturePath(createSignaturePath(drawStroke([], points)))).toBe(true);
  });

  it('does not count a tap as a signature', () => {
    expect(hasEnoughInk(startStroke([], {x: 10, y: 10}))).toBe(false);
  });

  it.each(['', '<svg><path d="M1 1L2 2"/></svg>', 'M1 1L2 2"/>', 'M1 1L1e9 2'])(
    'refuses %j as path data',
    text => {
      expect(isSignaturePath(text)).toBe(false);
    },
  );
});
