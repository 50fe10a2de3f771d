/** A stop marker at its position on the screen. */
interface ProjectedStop {
  number: number;
  x: number;
  y: number;
}

const MIN_SEPARATION_PX = 26;
const MAX_LISTED_NUMBER_COUNT = 2;

/** Adds each stop to the first cluster whose first stop would overlap it. */
export function clusterStops<Stop extends ProjectedStop>(stops: readonly Stop[]): [Stop, ...Stop[]][] {
  const clusters: [Stop, ...Stop[]][] = [];
  for (const stop of stops) {
    const cluster = clusters.find(([{x, y}]) => Math.hypot(stop.x - x, stop.y - y) < MIN_SEPARATION_PX);
    if (cluster) cluster.push(stop);
    else clusters.push([stop]);
  }
  return clusters;
}

export function formatClusterText(cluster: readonly [ProjectedStop, ...ProjectedStop[]]): string {
  return cluster.length <= MAX_LISTED_NUMBER_COUNT
    ? cluster.map(stop => stop.number).join(' · ')
    : `${cluster[0].number} +${cluster.length - 1}`;
}
