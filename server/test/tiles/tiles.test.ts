import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {setUpTestServer} from '../support/testServer';
import {TILE_URL, writeMbtiles} from './writeMbtiles';

const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'gabarit-tiles-'));
const tilesPath = path.join(directory, 'map #1.mbtiles');
const server = setUpTestServer({settings: {TILES_PATH: tilesPath}});
let client;

beforeAll(async () => {
  ({client} = await server.createMember({role: 'driver'}));
});
beforeEach(() => writeMbtiles(tilesPath));
afterAll(() => fs.rmSync(directory, {recursive: true}));

const getVersion = async () => (await client.get('/tiles/metadata')).body.version;
const getTile = () => client.get(TILE_URL).responseType('blob');

describe('GET /tiles/metadata', () => {
  it('returns the bounds and the zoom range', async () => {
    const {body} = await client.get('/tiles/metadata').expect(200);

    expect(body).toEqual({
      version: expect.any(String),
      bounds: [12.5, 48, 13.4, 48.5],
      minZoom: 6,
      maxZoom: 14,
    });
  });

  it('returns a new version after the file is replaced', async () => {
    const previousVersion = await getVersion();

    writeMbtiles(tilesPath, {version: '2'});

    expect(await getVersion()).not.toBe(previousVersion);
  });

  it.each([
    ['missing', () => fs.rmSync(tilesPath)],
    ['not MBTiles', () => fs.writeFileSync(tilesPath, 'text')],
  ])('answers 503 while the file is %s', async (_state, breakFile) => {
    breakFile();

    expect((await client.get('/tiles/metadata').expect(503)).body.code).toBe('tiles_unavailable');
  });
});

describe('GET /tiles/{z}/{x}/{y}', () => {
  it('sends the stored gzip data', async () => {
    const {body} = await getTile().expect(200).expect('Content-Encoding', 'gzip');

    expect(body.toString()).toBe('tile of version 1');
  });

  it('decompresses for a client that does not accept gzip', async () => {
    const {body, headers} = await getTile().set('Accept-Encoding', 'identity');

    expect([headers['content-encoding'], body.toString()]).toEqual([undefined, 'tile of version 1']);
  });

  it('serves a replaced file without a restart', async () => {
    await getTile();

    writeMbtiles(tilesPath, {version: '2'});

    expect((await getTile()).body.toString()).toBe('tile of version 2');
  });

  it.each(['/tiles/14/0/0', '/tiles/20/5/5', '/tiles/1/9/9'])('answers 204 for %s', async url => {
    await client.get(url).expect(204);
  });

  it.each(['/tiles/99/0/0', '/tiles/14/-1/0', '/tiles/14/1/2.pbf'])('refuses %s', async url => {
    expect((await client.get(url)).body.code).toBe('validation_failed');
  });

  it('marks a tile of the current version as immutable', async () => {
    const version = await getVersion();

    await getTile()
      .query({version})
      .expect('Cache-Control', /immutable/);
  });

  it('requires revalidation for any other version', async () => {
    await getTile().query({version: 'previous'}).expect('Cache-Control', 'private, no-cache');
  });

  it('answers 304 for an unchanged tile', async () => {
    const {headers} = await getTile();

    await client.get(TILE_URL).set('If-None-Match', headers.etag).expect(304);
  });

  it('requires a token', async () => {
    await server.createClient().get(TILE_URL).expect(401);
  });
});
