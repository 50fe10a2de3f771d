const ROW_SPACING_M = 4000;

/** Returns a function that adds unconnected test roads to `network`, one per call. */
export function createRowBuilder(network) {
  let rowCount = 0;

  /** Adds a road from x = 0 to 5000 whose part from 2000 to 3000 has `tags`, and a detour around that part. */
  return function addRow(tags, {hasDetour = true} = {}) {
    const y = rowCount++ * ROW_SPACING_M;
    const addWay = (name, positions, wayTags) =>
      network.addWay(
        name,
        positions.map(([x, offsetY = 0]) => [x, y + offsetY]),
        wayTags,
      );
    const westWayId = addWay('west', [[0], [500], [1000]]);
    const approachWayId = addWay('approach', [[1000], [2000]]);
    addWay('direct', [[2000], [2500], [3000]], tags);
    addWay('east', [[3000], [4000], [5000]]);
    if (hasDetour) addWay('detour', [[1000], [1000, 1200], [4000, 1200], [4000]]);

    const getPoint = (x, offsetY = 0) => network.getPoint(x, y + offsetY);
    const addNode = (x, nodeTags) => network.addNode(x, y, nodeTags);
    const turnMembers = [
      {type: 'way', id: westWayId, role: 'from'},
      {type: 'node', id: addNode(1000), role: 'via'},
      {type: 'way', id: approachWayId, role: 'to'},
    ];
    const addTurnRestriction = relationTags =>
      network.addRelation(turnMembers, {type: 'restriction', ...relationTags});
    return {addWay, addNode, addTurnRestriction, getPoint, stops: [getPoint(100), getPoint(4900)]};
  };
}
