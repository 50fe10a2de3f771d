// A vehicle that arrives late is treated as if it travelled back in time to the end of the window. The sum of these
// time warps measures how infeasible a tour is, and one late stop does not make all later stops late as well
// (Nagata, Bräysy and Dullaert, 2010).
//
// `earliestTime` and `prefixWarp` describe the tour up to a node, and `latestTime` and `suffixWarp` the tour from it.
// Together they give the warp of a changed tour without visiting its unchanged parts.
import {getDuration, getInboundDuration, type TourNode} from '../tourNode';

export function clampToWindow({windowStart, windowEnd}: TourNode, time: number): number {
  if (time > windowEnd) return windowEnd;
  return time < windowStart ? windowStart : time;
}

/** Returns by how much `time` exceeds `limit`, or 0. */
export function getExcess(time: number, limit: number): number {
  return time > limit ? time - limit : 0;
}

export function updateEarliestTimes(first: TourNode, end: TourNode): void {
  let {earliestTime: time, prefixWarp: warp} = first.previous;
  for (let previous = first.previous; previous !== end; previous = previous.next) {
    const node = previous.next;
    const arrivalTime = time + getDuration(previous, node);
    time = clampToWindow(node, arrivalTime);
    warp += getExcess(arrivalTime, time);
    node.earliestTime = time;
    node.prefixWarp = warp;
  }
}

export function updateLatestTimes(last: TourNode, start: TourNode): void {
  let {latestTime: time, suffixWarp: warp} = last.next;
  for (let node = last; node !== start; node = node.previous) {
    const requiredTime = time - getDuration(node, node.next);
    time = clampToWindow(node, requiredTime);
    warp += getExcess(time, requiredTime);
    node.latestTime = time;
    node.suffixWarp = warp;
  }
}

/** Returns the warp of reaching `node` at `arrivalTime` and then following the tour from `next`. */
export function getRemainingWarp(node: TourNode, arrivalTime: number, next: TourNode): number {
  const time = clampToWindow(node, arrivalTime);
  return (
    getExcess(arrivalTime, time) +
    getExcess(time + getDuration(node, next), next.latestTime) +
    next.suffixWarp
  );
}

/** Returns the warp of the whole tour with `node` inserted after `previous`. */
export function getWarpAfterInsertion(previous: TourNode, node: TourNode): number {
  const arrivalTime = previous.earliestTime + getInboundDuration(previous, node);
  return previous.prefixWarp + getRemainingWarp(node, arrivalTime, previous.next);
}
