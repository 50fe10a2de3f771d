import {addTags, getEdgesWithin, LINE_KINDS, type Edge, type Network} from './network';

const ABUTMENT_LENGTH_M = 4;

/** Adds a bridge wherever two kinds of line cross outside a tunnel. */
export function addBridges(network: Network): void {
  for (const edge of network.lines.flatMap(line => line.edges)) {
    for (const {edge: lowerEdge, point} of network.findCrossings(edge)) {
      if (lowerEdge.tags.tunnel || getLevel(edge) <= getLevel(lowerEdge)) continue;
      const bridgeEdges = getEdgesWithin(edge.line, point, lowerEdge.line.halfWidthM + ABUTMENT_LENGTH_M);
      addTags(bridgeEdges, {bridge: 'yes', layer: '1'});
    }
  }
}

/** A road with a height limit is an underpass. */
function getLevel({line, tags}: Edge): number {
  return tags.maxheight ? -1 : LINE_KINDS.indexOf(line.kind);
}
