import {createPointFromKm} from '../geometry/point';
import {resolveWaypoints} from './roads';

/** The river follows the border. */
export const RIVER_NAME = 'Salmach';

export const LAKES = [
  {
    name: 'Waldinger See',
    start: createPointFromKm(1, -10.8),
    end: createPointFromKm(4.6, -8.8),
    radiusM: 1250,
  },
  {name: 'Erlsee', start: createPointFromKm(-19.4, 0.4), end: createPointFromKm(-18.2, 1.3), radiusM: 620},
  {name: 'Tannweiher', start: createPointFromKm(1.6, 13.2), end: createPointFromKm(2.3, 12.8), radiusM: 360},
];

/** Each stream continues from its last waypoint to the nearest point of the river. */
export const STREAMS = [
  {
    name: 'Erlbach',
    waypoints: resolveWaypoints(
      [-18, 19],
      [-15.6, 12],
      [-14.2, 8],
      [-13.75, 6.2],
      [-13.9, 4.9],
      [-12, 1.5],
      [-10.4, -3],
      [-7.6, -5.4],
    ),
  },
  {
    name: 'Tannbach',
    waypoints: resolveWaypoints([3, 19.5], [5.8, 15], [6.65, 12.6], [6.3, 10], [6.4, 6], [7.2, 3]),
  },
  {name: 'Eschenbach', waypoints: resolveWaypoints([-7, 18], [-5.2, 12], [-4, 6.5], [0.2, 2.6], [3, 0])},
  {name: 'Weilbach', waypoints: resolveWaypoints([-29, -1], [-24.5, -7], [-19, -11], [-16, -14.6])},
  {name: 'Kronbach', waypoints: resolveWaypoints([15, 19], [17.4, 13], [20.4, 7])},
  {name: 'Florach', waypoints: resolveWaypoints([7.6, -19], [9.4, -12], [11.3, -8.2], [9.8, -3], [9, 1])},
  {name: 'Mattenbach', waypoints: resolveWaypoints([28, -14], [25.4, -7], [23.4, -1.5], [22, 3.4])},
];
