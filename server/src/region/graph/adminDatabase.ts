// An extract cuts its own borders, and without them Valhalla knows neither country nor driving side.
import {borders, feature} from '@rapideditor/country-coder';
import type {MultiPolygon, Position} from 'geojson';
import Database from 'libsql';
import type {OsmData, OsmMember} from '../osm/types';
import {writePbf} from '../osm/writePbf';
import {runValhallaTool} from './runValhallaTool';
import type {Box} from './timeZoneDatabase';

interface Territory {
  name: string;
  countryCode: string;
  drivesOnRight: boolean;
  polygons: Position[][][];
}

function intersectsAnyBox(polygons: Position[][][], boxes: readonly Box[]): boolean {
  const longitudes = polygons.flat(2).map(([lon = 0]) => lon);
  const latitudes = polygons.flat(2).map(([, lat = 0]) => lat);
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  return boxes.some(box => box.west <= east && box.east >= west && box.south <= north && box.north >= south);
}

function findTerritories(boxes: readonly Box[]): Territory[] {
  return borders.features.flatMap(({geometry, properties}) => {
    const polygons = (geometry as MultiPolygon | null)?.coordinates;
    const countryCode = feature(properties.country ?? properties.id)?.properties.iso1A2;
    if (!polygons || !countryCode || !intersectsAnyBox(polygons, boxes)) return [];
    return {name: properties.nameEn, countryCode, drivesOnRight: properties.driveSide !== 'left', polygons};
  });
}

function convertToOsmData(territories: Territory[]): OsmData {
  const data: OsmData = {nodes: [], ways: [], relations: []};

  function addRing(ring: Position[], ringIndex: number): OsmMember {
    const nodeIds = ring
      .slice(0, -1)
      .map(([lon = 0, lat = 0]) => data.nodes.push({id: data.nodes.length + 1, lat, lon, tags: {}}));
    const id = data.ways.length + 1;
    data.ways.push({id, nodeIds: [...nodeIds, ...nodeIds.slice(0, 1)], tags: {}});
    return {type: 'way', id, role: ringIndex === 0 ? 'outer' : 'inner'};
  }

  data.relations = territories.map(({name, countryCode, polygons}, index) => ({
    id: index + 1,
    members: polygons.flatMap(rings => rings.map(addRing)),
    tags: {
      type: 'boundary',
      boundary: 'administrative',
      admin_level: '2',
      name,
      'name:en': name,
      'ISO3166-1:alpha2': countryCode,
    },
  }));
  return data;
}

/** Builds the database of the countries that `boxes` touch, from generalized borders. */
export async function buildAdminDatabase(
  outputPath: string,
  configPath: string,
  boxes: readonly Box[],
): Promise<void> {
  const territories = findTerritories(boxes);
  const bordersPath = `${outputPath}.osm.pbf`;
  await writePbf(bordersPath, [convertToOsmData(territories)]);
  await runValhallaTool('valhalla_build_admins', configPath, bordersPath);

  // Valhalla derives the driving side from a list of names that lacks Scotland, Wales and Cyprus.
  const database = new Database(outputPath);
  try {
    const updateDrivingSide = database.prepare('UPDATE admins SET drive_on_right = ? WHERE name = ?');
    for (const {name, drivesOnRight} of territories) updateDrivingSide.run(Number(drivesOnRight), name);
  } finally {
    database.close();
  }
}
