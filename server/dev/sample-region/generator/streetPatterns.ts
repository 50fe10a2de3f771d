import type {Tags} from '../../../src/region/osm/types';
import type {Range} from '../geometry/noise';

export interface StreetPattern {
  tags: Tags;
  halfWidthM: number;
  stepM: number;
  /** Each street keeps a distance from this range to parallel lines. */
  spacingM: Range;
  lengthM: Range;
  /** The largest change of heading per step, in radians. */
  maxTurn: number;
  /** The probability that a street is attempted at a vertex, per side. */
  branchProbability: number;
  /** The probability that a street that reaches no other road is kept. */
  deadEndProbability: number;
}

export const STREET_PATTERNS = {
  avenue: {
    tags: {highway: 'tertiary', maxspeed: '50'},
    halfWidthM: 7,
    stepM: 35,
    spacingM: [340, 460],
    lengthM: [450, 2200],
    maxTurn: 0.05,
    branchProbability: 0.8,
    deadEndProbability: 0,
  },
  alley: {
    tags: {highway: 'residential', maxspeed: '20'},
    halfWidthM: 4.5,
    stepM: 20,
    spacingM: [48, 75],
    lengthM: [60, 700],
    maxTurn: 0.1,
    branchProbability: 0.7,
    deadEndProbability: 0,
  },
  residential: {
    tags: {highway: 'residential', maxspeed: '30'},
    halfWidthM: 5,
    stepM: 28,
    spacingM: [66, 105],
    lengthM: [125, 650],
    maxTurn: 0.09,
    branchProbability: 0.55,
    deadEndProbability: 0.25,
  },
  industrial: {
    tags: {highway: 'unclassified', maxspeed: '50'},
    halfWidthM: 6,
    stepM: 35,
    spacingM: [150, 200],
    lengthM: [170, 800],
    maxTurn: 0.03,
    branchProbability: 0.8,
    deadEndProbability: 0.4,
  },
  lane: {
    tags: {highway: 'unclassified', maxspeed: '50', 'maxspeed:hgv': '30'},
    halfWidthM: 5,
    stepM: 70,
    spacingM: [550, 900],
    lengthM: [900, 4500],
    maxTurn: 0.13,
    branchProbability: 0.14,
    deadEndProbability: 0.04,
  },
  track: {
    tags: {highway: 'track', motor_vehicle: 'agricultural'},
    halfWidthM: 3,
    stepM: 90,
    spacingM: [300, 500],
    lengthM: [400, 1600],
    maxTurn: 0.16,
    branchProbability: 0.05,
    deadEndProbability: 0.3,
  },
} satisfies Record<string, StreetPattern>;
