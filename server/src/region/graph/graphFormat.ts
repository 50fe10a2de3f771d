// Increment when the normalization, the speeds or Valhalla's version change, so that stored graphs are built again.
export const GRAPH_FORMAT_VERSION = 5;
