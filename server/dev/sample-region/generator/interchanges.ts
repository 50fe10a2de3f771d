import {getItem} from '@domain/arrays';
import type {Tags} from '../../../src/region/osm/types';
import {createSpline} from '../geometry/curves';
import {getDistance, getMinimumBy, type Point} from '../geometry/point';
import {createAxis} from '../geometry/polyline';
import {getCountry} from '../layout/extent';
import {INTERCHANGES, MOTORWAY, type Interchange} from '../layout/roads';
import type {MainLines} from './mainLines';
import type {MapModel} from './mapModel';
import {addTags, getEdgesWithin, type Line, type Network} from './network';

/** Control points, in metres ahead of the crossing road and to the right of the carriageway. */
interface RampShape {
  aheadM: number[];
  rightM: number[];
}

// A partial cloverleaf: both ramps meet the crossing road at one terminal, and the entry is a loop.
const TERMINAL_RIGHT_M = 150;
const EXIT_SHAPE: RampShape = {
  aheadM: [-500, -400, -300, -205, -120, -45, 0],
  rightM: [0, 12, 48, 122, 156, 157, TERMINAL_RIGHT_M],
};
const ENTRY_SHAPE: RampShape = {
  aheadM: [0, -45, -100, -146, -152, -114, -50, 50, 170],
  rightM: [TERMINAL_RIGHT_M, 145, 137, 102, 54, 21, 12, 9, 0],
};
const EXIT_LANE_LENGTH_M = 300;
const RAMP_TAGS = {highway: 'motorway_link', oneway: 'yes', lanes: '1', maxspeed: '60'};

export function addInterchanges(map: MapModel, lines: MainLines): void {
  const directions = [
    {carriageway: lines.eastbound, interchanges: INTERCHANGES, terminus: MOTORWAY.easternDestination},
    {
      carriageway: lines.westbound,
      interchanges: INTERCHANGES.toReversed(),
      terminus: MOTORWAY.westernDestination,
    },
  ];
  for (const {carriageway, interchanges, terminus} of directions) {
    interchanges.forEach((interchange, index) => {
      const townsAhead = interchanges.slice(index + 1).filter(({settlement}) => settlement.kind === 'town');
      const destination = townsAhead.map(({settlement}) => settlement.name).join(';') || terminus;
      addRamps(map, carriageway, lines.getRoadLine(interchange.road), interchange, destination);
    });
  }
}

function addRamps(
  map: MapModel,
  carriageway: Line,
  roadLine: Line,
  {exitNumber, settlement, road}: Interchange,
  entryDestination: string,
): void {
  const {network} = map;
  const axis = createAxis(carriageway.edges);
  const crossings = network.findLineCrossings(carriageway, roadLine);
  const crossing = getMinimumBy(crossings, ({point}) => getDistance(point, settlement.center)).point;
  const crossingOffsetM = axis.getOffset(crossing);
  const terminal = network.insertVertex(roadLine, axis.getPoint(crossingOffsetM, TERMINAL_RIGHT_M));
  // Shears the shapes to fit a road that does not cross at a right angle.
  const shear = (axis.getOffset(terminal) - crossingOffsetM) / TERMINAL_RIGHT_M;
  const country = getCountry(crossing);

  function getControlPoints(shape: RampShape): Point[] {
    return shape.rightM.map((rightM, index) => {
      if (rightM === TERMINAL_RIGHT_M) return terminal;
      const point = axis.getPoint(crossingOffsetM + getItem(shape.aheadM, index) + shear * rightM, rightM);
      return rightM === 0 ? network.insertVertex(carriageway, point) : point;
    });
  }

  addRamp(network, getControlPoints(ENTRY_SHAPE), {
    destination: entryDestination,
    'destination:ref': MOTORWAY.refs[country],
  });
  const exit = addRamp(network, getControlPoints(EXIT_SHAPE), {
    destination: settlement.name,
    'destination:ref': road.refs[country],
  });
  addTags(getEdgesWithin(exit, terminal, 80), {lanes: '2', 'turn:lanes': 'left|right'});

  const exitStart = getItem(exit.edges, 0).start;
  map.nodeTags.set(exitStart, {highway: 'motorway_junction', ref: exitNumber, name: settlement.name});
  addExitLane(carriageway, exitStart);
}

function addRamp(network: Network, controlPoints: Point[], signTags: Tags): Line {
  return network.addLine('motorway', createSpline(controlPoints, 16), 10, {...RAMP_TAGS, ...signTags});
}

function addExitLane(carriageway: Line, exitStart: Point): void {
  const edges = getEdgesWithin(carriageway, exitStart, EXIT_LANE_LENGTH_M);
  const exitIndex = edges.findIndex(edge => edge.start === exitStart);
  addTags(edges.slice(0, exitIndex), {lanes: '3', 'turn:lanes': 'through|through|slight_right'});
}
