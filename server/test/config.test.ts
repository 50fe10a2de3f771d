import {afterEach, expect, it, vi} from 'vitest';
import {parseConfig, parseSettings} from '../src/config';

afterEach(() => vi.unstubAllEnvs());

it('names every missing setting', () => {
  expect(() => parseConfig({HOST: '127.0.0.1', TILES_PATH: 'tiles.mbtiles'})).toThrow(
    'DATABASE_URL is not set; REGION_DIRECTORY is not set',
  );
});

it('names an invalid setting', () => {
  expect(() => parseSettings({PORT: 'http'}, ['PORT'])).toThrow('PORT is invalid');
});

it('keeps commas inside the query string of a feed URL', () => {
  const environment = {FUEL_FEED_URLS: 'http://localhost/a?select=id,price, http://localhost/b'};

  expect(parseSettings(environment, ['FUEL_FEED_URLS']).FUEL_FEED_URLS).toEqual([
    'http://localhost/a?select=id,price',
    'http://localhost/b',
  ]);
});

it('resolves a relative path against INIT_CWD', () => {
  vi.stubEnv('INIT_CWD', '/srv/gabarit');

  expect(parseSettings({TILES_PATH: 'map.mbtiles'}, ['TILES_PATH']).TILES_PATH).toBe(
    '/srv/gabarit/map.mbtiles',
  );
});
