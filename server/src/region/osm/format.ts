// Protocol Buffers field numbers and limits: https://wiki.openstreetmap.org/wiki/PBF_Format
export const BLOB_HEADER = {type: 1, dataSize: 3};
export const BLOB = {raw: 1, rawSize: 2, zlibData: 3};
export const HEADER_BLOCK = {requiredFeatures: 4};
export const PRIMITIVE_BLOCK = {stringTable: 1, group: 2, granularity: 17, latOffset: 19, lonOffset: 20};
export const STRING_TABLE = {string: 1};
export const GROUP = {node: 1, denseNodes: 2, way: 3, relation: 4};
export const ENTITY = {id: 1, keys: 2, values: 3};
export const NODE = {lat: 8, lon: 9};
export const DENSE_NODES = {ids: 1, lats: 8, lons: 9, keysAndValues: 10};
export const WAY = {nodeIds: 8};
export const RELATION = {roles: 8, memberIds: 9, memberTypes: 10};

export const SUPPORTED_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];
export const LENGTH_PREFIX_BYTE_COUNT = 4;
export const MAX_BLOB_HEADER_BYTE_COUNT = 64 * 1024;
export const MAX_BLOB_BYTE_COUNT = 32 * 1024 * 1024;
export const NANODEGREES_PER_DEGREE = 1e9;
export const DEFAULT_GRANULARITY = 100;
