import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import {afterAll, describe, expect, it} from 'vitest';
import {OperatorError} from '../../src/operatorError';
import {readPbf} from '../../src/region/osm/readPbf';
import {writePbf} from '../../src/region/osm/writePbf';
import {readOsmData} from '../support/readOsmData';

const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'gabarit-pbf-'));
const pbfPath = path.join(directory, 'input.osm.pbf');
afterAll(() => fs.rm(directory, {recursive: true}));

const DATA = {
  nodes: [
    {id: 1, lat: -33.5, lon: -70.25, tags: {}},
    {id: 12_000_000_001, lat: 52.5200066, lon: 13.404954, tags: {name: 'Straße'}},
  ],
  ways: [{id: 5_000_000_000, nodeIds: [12_000_000_001, 1], tags: {highway: 'primary'}}],
  relations: [
    {id: 7, members: [{type: 'way', id: 5_000_000_000, role: 'from'}], tags: {type: 'restriction'}},
  ],
};

// `DATA` as written by osmium with pbf_dense_nodes=false and pbf_compression=none.
const OSMIUM_FILE_BASE64 =
  'AAAADQoJT1NNSGVhZGVyGCIKICIOT3NtU2NoZW1hLVYwLjaCAQ1vc21pdW0vMS4xNS4wAAAACwoHT1NNRGF0YRhACj4KEQoACgRuYW1lCgdTdHJhw59lEikKDggCQP/Gvb8CSL+y+p0FChcIguCLtFkSAQEaAQJAhKvv9ANIiLzrfwAAAAsKB09TTURhdGEYNAoyChQKAAoHaGlnaHdheQoHcHJpbWFyeRIaGhgIgOSX0BISAQEaAQJCCoLgi7RZ/9+LtFkAAAALCgdPU01EYXRhGDgKNgobCgAKBHR5cGUKC3Jlc3RyaWN0aW9uCgRmcm9tEhciFQgHEgEBGgECQgEDSgWAyK+gJVIBAQ==';

async function encodeData() {
  await writePbf(pbfPath, [DATA]);
  return fs.readFile(pbfPath);
}

async function getReadErrorMessage(content) {
  await fs.writeFile(pbfPath, content);
  const error = await readOsmData(pbfPath).catch(reason => reason);
  expect(error).toBeInstanceOf(OperatorError);
  return error.message;
}

describe('writePbf', () => {
  it('writes any entities so that readPbf returns them unchanged', async () => {
    const id = fc.integer({min: 1, max: 2 ** 40});
    const degrees = fc.integer({min: -9e8, max: 9e8}).map(units => units / 1e7);
    const tags = fc.dictionary(fc.stringMatching(/^[a-z:]{0,8}$/), fc.string({unit: 'grapheme'}));
    const member = fc.record({type: fc.constantFrom('node', 'way', 'relation'), id, role: fc.string()});
    const osmData = fc.record({
      nodes: fc.array(fc.record({id, lat: degrees, lon: degrees, tags})),
      ways: fc.array(fc.record({id, nodeIds: fc.array(id), tags})),
      relations: fc.array(fc.record({id, members: fc.array(member), tags})),
    });

    await fc.assert(
      fc.asyncProperty(osmData, async data => {
        await writePbf(pbfPath, [data]);
        expect(await readOsmData(pbfPath)).toEqual(data);
      }),
      {numRuns: 40},
    );
  });

  it('splits more than 8,000 entities into blocks', async () => {
    const nodes = Array.from({length: 8001}, (_, index) => ({id: index + 1, lat: 48, lon: 13, tags: {}}));
    await writePbf(pbfPath, [{nodes}]);

    const nodeCounts = [];
    for await (const block of readPbf(pbfPath)) nodeCounts.push(block.readNodes().length);

    expect(nodeCounts).toEqual([8000, 1]);
  });

  it('copies encoded blocks byte for byte', async () => {
    const content = await encodeData();
    const copyPath = path.join(directory, 'copy.osm.pbf');
    const chunks = [];
    for await (const block of readPbf(pbfPath)) chunks.push(block.encoded);

    await writePbf(copyPath, chunks);

    expect(await fs.readFile(copyPath)).toEqual(content);
  });
});

describe('readPbf', () => {
  it('reads plain nodes, uncompressed blocks and IDs above 2^32 from another writer', async () => {
    await fs.writeFile(pbfPath, OSMIUM_FILE_BASE64, 'base64');

    expect(await readOsmData(pbfPath)).toEqual(DATA);
  });

  it('names a missing file', async () => {
    await expect(readOsmData(path.join(directory, 'missing.pbf'))).rejects.toThrow(
      'missing.pbf does not exist',
    );
  });

  it.each([
    ['an empty file', ''],
    ['OSM XML', '<?xml version="1.0"?><osm version="0.6"></osm>'],
  ])('refuses %s', async (_description, content) => {
    expect(await getReadErrorMessage(content)).toContain('is not an OpenStreetMap PBF file');
  });

  it('reports a truncated file', async () => {
    const content = await encodeData();

    expect(await getReadErrorMessage(content.subarray(0, -10))).toContain('is truncated');
  });

  it('reports a corrupt block', async () => {
    const content = await encodeData();

    expect(await getReadErrorMessage(content.fill(0, content.length - 10))).toContain('cannot be decoded');
  });
});
