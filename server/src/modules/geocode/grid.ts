import type {LatLon} from '@domain/geometry';

/** Cells of about 22 km, for names near the user. */
export const NAME_CELL_SIZE_DEG = 0.2;
/** Cells of about 220 m, for the buildings around a point. */
export const POINT_CELL_SIZE_DEG = 0.002;
/** Holds the keys of towns and cities. Every prefix search includes it. */
export const GLOBAL_CELL_INDEX = -1;

const NEIGHBOR_OFFSETS = [-1, 0, 1];

/** A cell spans twice as many degrees of longitude as of latitude, which makes it square at 60° north. */
function getColumnCount(cellSizeDeg: number): number {
  return Math.round(180 / cellSizeDeg);
}

export function getCellIndex({lat, lon}: LatLon, cellSizeDeg: number): number {
  const rowIndex = Math.floor((lat + 90) / cellSizeDeg);
  const columnIndex = Math.floor((lon + 180) / (2 * cellSizeDeg));
  return rowIndex * getColumnCount(cellSizeDeg) + columnIndex;
}

/** Returns the cell of `point` and its eight neighbours. */
export function listCellIndexesAround(point: LatLon, cellSizeDeg: number): number[] {
  const centerIndex = getCellIndex(point, cellSizeDeg);
  return NEIGHBOR_OFFSETS.flatMap(rowOffset =>
    NEIGHBOR_OFFSETS.map(
      columnOffset => centerIndex + rowOffset * getColumnCount(cellSizeDeg) + columnOffset,
    ),
  );
}
