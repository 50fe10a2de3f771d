import {getDuration, type TourNode} from '../tourNode';
import {clampToWindow, getExcess} from './timeWarp';
import type {Tour} from './tour';

/** Checks a new order of the stops between two nodes, one stop at a time, without changing the tour. */
export class SegmentTrial {
  private trialNumber = 0;
  private before: TourNode;
  private after: TourNode;
  private last: TourNode;
  private time = 0;
  private load = 0;
  /** The warp that may still arise before its penalty cancels the saving. */
  private warpAllowance = 0;

  constructor(private readonly tour: Tour) {
    this.before = this.after = this.last = tour.start;
  }

  /** `saving` is the reduction in cost that the new order brings. */
  beginSegment(before: TourNode, after: TourNode, saving: number): void {
    const {end, warpPenalty} = this.tour;
    this.trialNumber++;
    this.before = this.last = before;
    this.after = after;
    this.time = before.earliestTime;
    this.load = before.load;
    this.warpAllowance = end.prefixWarp - before.prefixWarp - after.suffixWarp + saving / warpPenalty;
  }

  /** Appends the stops from `first` to `last`, against the tour if `last` precedes `first`. False on a violation. */
  appendStops(first: TourNode, last: TourNode): boolean {
    const isReversed = last.position < first.position;
    for (let node = first; this.appendStop(node); node = isReversed ? node.previous : node.next) {
      if (node === last) return true;
    }
    return false;
  }

  /** Returns whether the saving remains once the segment is joined to the rest of the tour. */
  isImprovement(): boolean {
    const arrivalTime = this.time + getDuration(this.last, this.after);
    return getExcess(arrivalTime, this.after.latestTime) < this.warpAllowance;
  }

  private appendStop(node: TourNode): boolean {
    const {pickup} = node;
    if (pickup && pickup.position > this.before.position && pickup.trialNumber !== this.trialNumber)
      return false;

    const arrivalTime = this.time + getDuration(this.last, node);
    this.time = clampToWindow(node, arrivalTime);
    this.warpAllowance -= getExcess(arrivalTime, this.time);
    this.load += node.demand;
    this.last = node;
    node.trialNumber = this.trialNumber;
    return this.load <= this.tour.capacity && this.warpAllowance > 0;
  }
}
