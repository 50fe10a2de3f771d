import baseConfig from './valhalla.json';

/** Returns Valhalla's configuration. `buildSettings` are additional `mjolnir` entries for the build tools. */
export function createValhallaConfig(tileDirectory: string, buildSettings: object = {}) {
  return {...baseConfig, mjolnir: {...baseConfig.mjolnir, tile_dir: tileDirectory, ...buildSettings}};
}
