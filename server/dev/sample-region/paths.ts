import path from 'node:path';

export const SAMPLE_PBF_PATH = path.join(import.meta.dirname, 'sample-region.osm.pbf');
export const SAMPLE_TILES_PATH = path.join(import.meta.dirname, 'sample-region.mbtiles');
