export const MIN_TILE_ZOOM = 6;
export const MAX_TILE_ZOOM = 14;

/** A Web Mercator tile in the XYZ scheme. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export function getTileKey({z, x, y}: TileAddress): string {
  return `${z}-${x}-${y}`;
}
