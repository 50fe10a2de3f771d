import {getItem, splitIntoBatches} from '@domain/arrays';
import {getDistanceM, type LatLon} from '@domain/geometry';
import {getBoundsAround} from '../../../bounds';
import type {Database} from '../../../db/database';
import {listStationLocations, type StationKind, type StationLocation} from '../repository';

interface Pair<Report> {
  report: Report;
  station: StationLocation;
  distanceM: number;
}

export const MAX_MATCH_DISTANCE_M = 150;
/** A national feed has up to 25,000 reports. Requests are served between the batches. */
export const BATCH_REPORT_COUNT = 1000;

async function listPairs<Report extends LatLon>(
  db: Database,
  kind: StationKind,
  reports: readonly Report[],
): Promise<Pair<Report>[]> {
  const areas = reports.map(report => getBoundsAround([report], MAX_MATCH_DISTANCE_M));
  return (await listStationLocations(db, kind, areas))
    .map(station => {
      const report = getItem(reports, station.areaIndex);
      return {report, station, distanceM: getDistanceM(report, station)};
    })
    .filter(pair => pair.distanceM <= MAX_MATCH_DISTANCE_M);
}

/** Pairs one to one, nearest first, so that stations on opposite sides of a road keep their own prices. */
export async function matchStations<Report extends LatLon>(
  db: Database,
  kind: StationKind,
  reports: readonly Report[],
): Promise<Map<Report, StationLocation>> {
  const pairs: Pair<Report>[] = [];
  for (const batch of splitIntoBatches(reports, BATCH_REPORT_COUNT))
    pairs.push(...(await listPairs(db, kind, batch)));
  pairs.sort((first, second) => first.distanceM - second.distanceM);

  const stationsByReport = new Map<Report, StationLocation>();
  const matchedStationIds = new Set<string>();
  for (const {report, station} of pairs) {
    const stationId = `${station.osmType}/${station.osmId}`;
    if (stationsByReport.has(report) || matchedStationIds.has(stationId)) continue;
    stationsByReport.set(report, station);
    matchedStationIds.add(stationId);
  }
  return stationsByReport;
}
