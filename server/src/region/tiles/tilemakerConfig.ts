const MIN_ZOOM = 6;
const MAX_ZOOM = 14;

function createLayer(minZoom: number) {
  return {minzoom: minZoom, maxzoom: MAX_ZOOM};
}

/** The tolerance is in degrees at zoom 12, and doubles with each lower zoom. */
function createSimplifiedLayer(minZoom: number) {
  return {...createLayer(minZoom), simplify_below: 13, simplify_level: 0.00004, simplify_ratio: 2};
}

/** Returns tilemaker's JSON configuration for the layers that `tilemaker/profile.lua` fills. */
export function createTilemakerConfig(name: string, description: string, version: string) {
  return {
    layers: {
      place: createLayer(MIN_ZOOM),
      poi: createLayer(13),
      boundary: createSimplifiedLayer(MIN_ZOOM),
      // The polygon simplification of tilemaker 2.2 drops large forests.
      landcover: createLayer(7),
      landuse: createSimplifiedLayer(8),
      water: createSimplifiedLayer(7),
      water_name: createLayer(10),
      waterway: createSimplifiedLayer(8),
      building: createLayer(MAX_ZOOM),
      transportation: createSimplifiedLayer(MIN_ZOOM),
      transportation_name: createSimplifiedLayer(8),
      truck_restriction: createLayer(12),
    },
    settings: {
      name,
      description,
      version,
      minzoom: MIN_ZOOM,
      maxzoom: MAX_ZOOM,
      basezoom: MAX_ZOOM,
      combine_below: MAX_ZOOM + 1,
      include_ids: false,
      compress: 'gzip',
    },
  };
}
