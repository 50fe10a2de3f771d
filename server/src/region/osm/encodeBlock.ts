import {PbfWriter} from 'pbf';
import {
  DEFAULT_GRANULARITY,
  DENSE_NODES,
  ENTITY,
  GROUP,
  NANODEGREES_PER_DEGREE,
  PRIMITIVE_BLOCK,
  RELATION,
  STRING_TABLE,
  WAY,
} from './format';
import {MEMBER_TYPES, type OsmData, type OsmNode, type OsmRelation, type OsmWay} from './types';

type GetStringIndex = (text: string) => number;
type WriteGroup<Entity> = (writer: PbfWriter, entities: Entity[], getStringIndex: GetStringIndex) => void;

const MAX_ENTITIES_PER_BLOCK = 8000;
const UNITS_PER_DEGREE = NANODEGREES_PER_DEGREE / DEFAULT_GRANULARITY;

/** Yields uncompressed `PrimitiveBlock` messages: nodes, then ways, then relations. */
export function* encodePrimitiveBlocks(data: Partial<OsmData>): Generator<Uint8Array> {
  yield* encodeEntities(data.nodes ?? [], writeDenseNodes);
  yield* encodeEntities(data.ways ?? [], writeWays);
  yield* encodeEntities(data.relations ?? [], writeRelations);
}

function* encodeEntities<Entity>(entities: Entity[], writeGroup: WriteGroup<Entity>): Generator<Uint8Array> {
  for (let start = 0; start < entities.length; start += MAX_ENTITIES_PER_BLOCK) {
    yield encodePrimitiveBlock(entities.slice(start, start + MAX_ENTITIES_PER_BLOCK), writeGroup);
  }
}

function encodePrimitiveBlock<Entity>(entities: Entity[], writeGroup: WriteGroup<Entity>): Uint8Array {
  // Index 0 is reserved as the delimiter of dense nodes' tags.
  const stringIndexes = new Map<string, number>();
  const groupWriter = new PbfWriter();
  writeGroup(groupWriter, entities, text => {
    const index = stringIndexes.get(text) ?? stringIndexes.size + 1;
    stringIndexes.set(text, index);
    return index;
  });

  const writer = new PbfWriter();
  writeMessage(writer, PRIMITIVE_BLOCK.stringTable, () => {
    for (const text of ['', ...stringIndexes.keys()]) writer.writeStringField(STRING_TABLE.string, text);
  });
  writer.writeBytesField(PRIMITIVE_BLOCK.group, groupWriter.finish());
  return writer.finish();
}

function writeDenseNodes(writer: PbfWriter, nodes: OsmNode[], getStringIndex: GetStringIndex): void {
  const ids = nodes.map(node => node.id);
  const lats = nodes.map(node => Math.round(node.lat * UNITS_PER_DEGREE));
  const lons = nodes.map(node => Math.round(node.lon * UNITS_PER_DEGREE));
  const keysAndValues = nodes.flatMap(node => [...Object.entries(node.tags).flat().map(getStringIndex), 0]);
  writeMessage(writer, GROUP.denseNodes, () => {
    writeDeltas(writer, DENSE_NODES.ids, ids);
    writeDeltas(writer, DENSE_NODES.lats, lats);
    writeDeltas(writer, DENSE_NODES.lons, lons);
    writer.writePackedVarint(DENSE_NODES.keysAndValues, keysAndValues);
  });
}

function writeWays(writer: PbfWriter, ways: OsmWay[], getStringIndex: GetStringIndex): void {
  for (const way of ways) {
    writeMessage(writer, GROUP.way, () => {
      writeIdAndTags(writer, way, getStringIndex);
      writeDeltas(writer, WAY.nodeIds, way.nodeIds);
    });
  }
}

function writeRelations(writer: PbfWriter, relations: OsmRelation[], getStringIndex: GetStringIndex): void {
  for (const relation of relations) {
    const roles = relation.members.map(member => getStringIndex(member.role));
    const memberIds = relation.members.map(member => member.id);
    const memberTypes = relation.members.map(member => MEMBER_TYPES.indexOf(member.type));
    writeMessage(writer, GROUP.relation, () => {
      writeIdAndTags(writer, relation, getStringIndex);
      writer.writePackedVarint(RELATION.roles, roles);
      writeDeltas(writer, RELATION.memberIds, memberIds);
      writer.writePackedVarint(RELATION.memberTypes, memberTypes);
    });
  }
}

function writeIdAndTags(
  writer: PbfWriter,
  entity: OsmWay | OsmRelation,
  getStringIndex: GetStringIndex,
): void {
  writer.writeVarintField(ENTITY.id, entity.id);
  writer.writePackedVarint(ENTITY.keys, Object.keys(entity.tags).map(getStringIndex));
  writer.writePackedVarint(ENTITY.values, Object.values(entity.tags).map(getStringIndex));
}

function writeDeltas(writer: PbfWriter, field: number, values: number[]): void {
  const deltas = values.map((value, index) => value - (values[index - 1] ?? 0));
  writer.writePackedSVarint(field, deltas);
}

function writeMessage(writer: PbfWriter, field: number, writeFields: () => void): void {
  writer.writeMessage(field, writeFields, null);
}
