import {readPbf} from '../../src/region/osm/readPbf';

export async function readOsmData(pbfPath) {
  const data = {nodes: [], ways: [], relations: []};
  for await (const block of readPbf(pbfPath)) {
    data.nodes.push(...block.readNodes());
    data.ways.push(...block.readWays());
    data.relations.push(...block.readRelations());
  }
  return data;
}
