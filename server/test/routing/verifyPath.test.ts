import {expect, it} from 'vitest';
import {NO_HAZMAT} from '@domain/hazmat';
import {verifyPath} from '../../src/modules/routing/leg/verifyPath';
import {TRUCK} from '../support/routeRequest';

const STREET = {lengthM: 100, restrictions: []};

function buildLowPassage(lengthM) {
  return {lengthM, restrictions: [{kind: 'height', limit: 3.2, isDestinationExempt: false, period: null}]};
}

function countProhibitedEdges(edges) {
  return verifyPath({edges}, {vehicle: TRUCK, hazmat: NO_HAZMAT}).prohibitedEdges.length;
}

it('accepts a path whose end is rounded 10 cm into a low passage', () => {
  expect(countProhibitedEdges([STREET, buildLowPassage(0.1)])).toBe(0);
});

it('rejects a path that ends 1 m inside a low passage', () => {
  expect(countProhibitedEdges([STREET, buildLowPassage(1)])).toBe(1);
});

it('rejects a path through a low passage of 10 cm', () => {
  expect(countProhibitedEdges([STREET, buildLowPassage(0.1), STREET])).toBe(1);
});

it.each([
  ['service_other', 30, 0],
  ['service_other', 300, 1],
  ['residential', 30, 1],
])(
  'counts an access-only road before a final %s road of %d m as %d transit runs',
  (roadClass, lengthM, expectedCount) => {
    const accessOnlyRoad = {
      ...STREET,
      restrictions: [{kind: 'access', isDestinationExempt: true, period: null}],
    };
    const edges = [STREET, accessOnlyRoad, {...STREET, roadClass, lengthM}];

    expect(verifyPath({edges}, {vehicle: TRUCK, hazmat: NO_HAZMAT}).transitRuns).toHaveLength(expectedCount);
  },
);
