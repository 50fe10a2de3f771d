import path from 'node:path';

/** The files of one graph, below `REGION_DIRECTORY/<graphId>`. */
export function getGraphPaths(graphDirectory: string) {
  return {
    tileDirectory: path.join(graphDirectory, 'tiles'),
    /** One `WayRow` per line. */
    waysPath: path.join(graphDirectory, 'ways.jsonl'),
    roadPointsPath: path.join(graphDirectory, 'road-points.json'),
    /** The configuration for a Valhalla service behind `VALHALLA_URL`. */
    serviceConfigPath: path.join(graphDirectory, 'valhalla.json'),
  };
}
