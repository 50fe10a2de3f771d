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
  /** Whether streets continue across streams, the railway and the motorway. */
  hasBridges?: boolean;
}

export const STREET_PATTERNS = {
  avenue: {
    tags: {highway: 'tertiary', maxspeed: '50'},
    halfWidthM: 7,
    stepM: 35,
    spacingM: [260, 380],
    lengthM: [450, 2200],
    maxTurn: 0.05,
    branchProbability: 1,
    deadEndProbability: 0,
    hasBridges: true,
  },
  alley: {
    tags: {highway: 'residential', maxspeed: '20'},
    halfWidthM: 4.5,
    stepM: 20,
    spacingM: [58, 90],
    lengthM: [75, 700],
    maxTurn: 0.1,
    branchProbability: 0.7,
    deadEndProbability: 0,
  },
  residential: {
    tags: {highway: 'residential', maxspeed: '30'},
    halfWidthM: 5,
    stepM: 28,
    spacingM: [78, 125],
    lengthM: [135, 750],
    maxTurn: 0.09,
    branchProbability: 0.8,
    deadEndProbability: 0.3,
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
    spacingM: [650, 1000],
    lengthM: [900, 4500],
    maxTurn: 0.13,
    branchProbability: 0.2,
    deadEndProbability: 0.06,
    hasBridges: true,
  },
  track: {
    tags: {highway: 'track', motor_vehicle: 'agricultural'},
    halfWidthM: 3,
    stepM: 90,
    spacingM: [380, 560],
    lengthM: [400, 1600],
    maxTurn: 0.16,
    branchProbability: 0.09,
    deadEndProbability: 0.5,
  },
} satisfies Record<string, StreetPattern>;
