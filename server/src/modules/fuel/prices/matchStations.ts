import {getDistanceM, type LatLon} from '@domain/geometry';
import {createBoundsIndex, getBounds, getBoundsAround} from '../../../bounds';

export const MAX_MATCH_DISTANCE_M = 150;

/** Pairs one to one, nearest first, so that stations on opposite sides of a road keep their own prices. */
export function matchStations<Report extends LatLon, Station extends LatLon>(
  reports: readonly Report[],
  stations: readonly Station[],
): Map<Report, Station> {
  const stationIndex = createBoundsIndex(stations.map(station => ({station, bounds: getBounds([station])})));
  const pairs = reports
    .flatMap(report =>
      stationIndex
        .findIntersecting(getBoundsAround([report], MAX_MATCH_DISTANCE_M))
        .map(({station}) => ({report, station, distanceM: getDistanceM(report, station)})),
    )
    .filter(pair => pair.distanceM <= MAX_MATCH_DISTANCE_M)
    .sort((first, second) => first.distanceM - second.distanceM);

  const stationsByReport = new Map<Report, Station>();
  const matchedStations = new Set<Station>();
  for (const {report, station} of pairs) {
    if (stationsByReport.has(report) || matchedStations.has(station)) continue;
    stationsByReport.set(report, station);
    matchedStations.add(station);
  }
  return stationsByReport;
}
