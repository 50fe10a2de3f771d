import fs from 'node:fs';
import {isDeepStrictEqual} from 'node:util';
import {describe, expect, it} from 'vitest';
import {generateRegion} from '../../dev/sample-region/generator/generateRegion';
import {isSegmentNearRing} from '../../dev/sample-region/geometry/ring';
import {LANDMARKS} from '../../dev/sample-region/landmarks.generated';
import {SAMPLE_PBF_PATH, SAMPLE_TILES_PATH} from '../../dev/sample-region/paths';
import {readOsmData} from '../support/readOsmData';

const REGENERATE_HINT = 'Run npm run generate:sample-region --prefix server';

const {map, data, landmarks} = generateRegion();
const {network} = map;

const getTagValues = (entities, key) => entities.flatMap(({tags}) => tags[key] ?? []);

describe('committed sample region', () => {
  // Compares entities, because compressed bytes differ between versions of zlib.
  it('has the entities that the generator returns', async () => {
    expect(isDeepStrictEqual(await readOsmData(SAMPLE_PBF_PATH), data), REGENERATE_HINT).toBe(true);
  });

  it('has the landmarks that the generator returns', () => {
    expect(LANDMARKS, REGENERATE_HINT).toEqual(landmarks);
  });

  it('occupies at most 5 MB with its tiles', () => {
    expect(fs.statSync(SAMPLE_PBF_PATH).size + fs.statSync(SAMPLE_TILES_PATH).size).toBeLessThanOrEqual(5e6);
  });
});

describe('generateRegion', () => {
  it('separates lines that cross without a junction by a bridge or a tunnel', () => {
    const levelCrossings = network.lines
      .filter(line => line.kind !== 'water')
      .flatMap(line => line.edges)
      .flatMap(edge =>
        network.findCrossings(edge).filter(other => other.edge.tags.layer === edge.tags.layer),
      );

    expect(levelCrossings.map(({point}) => point)).toEqual([]);
  });

  it('keeps buildings 3 m from every road, railway and waterway', () => {
    const obstructions = map.areas.filter(
      ({outer, tags}) =>
        tags.building && network.findEdgesInBox(outer).some(edge => isSegmentNearRing(edge, outer, 3)),
    );

    expect(obstructions.map(({outer}) => outer[0])).toEqual([]);
  });

  it('gives no two buildings the same address', () => {
    const addresses = data.ways
      .filter(({tags}) => tags['addr:housenumber'])
      .map(({tags}) => [tags['addr:postcode'], tags['addr:street'], tags['addr:housenumber']].join());

    expect(new Set(addresses).size).toBe(addresses.length);
  });

  it('has a tunnel of each ADR category that restricts loads', () => {
    expect(new Set(getTagValues(data.ways, 'hazmat:adr_tunnel_cat'))).toEqual(new Set(['B', 'C', 'D', 'E']));
  });
});
