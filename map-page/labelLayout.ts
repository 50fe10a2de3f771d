export type Box = Record<'left' | 'right' | 'top' | 'bottom', number>;

const LABEL_GAP_PX = 4;

export function hasOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

export function shiftBox({left, right, top, bottom}: Box, shiftY: number): Box {
  return {left, right, top: top + shiftY, bottom: bottom + shiftY};
}

/** Returns the smallest vertical shift with which `box` overlaps none of `occupiedBoxes`. */
export function findFreeShiftY(box: Box, occupiedBoxes: readonly Box[]): number {
  const shiftsY = occupiedBoxes.flatMap(({top, bottom}) => [
    top - LABEL_GAP_PX - box.bottom,
    bottom + LABEL_GAP_PX - box.top,
  ]);
  const isFree = (shiftY: number) =>
    !occupiedBoxes.some(occupiedBox => hasOverlap(shiftBox(box, shiftY), occupiedBox));
  return [0, ...shiftsY].sort((left, right) => Math.abs(left) - Math.abs(right)).find(isFree) ?? 0;
}
