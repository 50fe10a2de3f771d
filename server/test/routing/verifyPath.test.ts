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
