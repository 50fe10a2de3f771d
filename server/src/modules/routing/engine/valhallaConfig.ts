import baseConfig from './valhalla.json';

/** Returns Valhalla's configuration. `buildSettings` are additional `mjolnir` entries for the build tools. */
export function createValhallaConfig(tileDirectory: string, buildSettings: object = {}) {
  return {...baseConfig, mjolnir: {...baseConfig.mjolnir, tile_dir: tileDirectory, ...buildSettings}};
}

/** Returns the number by which a graph identifies itself in responses. 48 bits fit a JSON number. */
export function getDatasetId(graphId: string): number {
  return parseInt(graphId.slice(0, 12), 16);
}
