import {PbfReader} from 'pbf';
import {getItem} from '@domain/arrays';
import {
  DEFAULT_GRANULARITY,
  DENSE_NODES,
  ENTITY,
  GROUP,
  NANODEGREES_PER_DEGREE,
  NODE,
  PRIMITIVE_BLOCK,
  RELATION,
  WAY,
} from './format';
import {MEMBER_TYPES, type OsmNode, type OsmRelation, type OsmWay, type Tags} from './types';

/** A `PrimitiveBlock` whose entities are still encoded. */
export interface PrimitiveBlock {
  groups: Uint8Array[];
  stringTable: Uint8Array;
  granularity: number;
  latOffset: number;
  lonOffset: number;
}

// Most nodes have no tags, so they share one object.
const EMPTY_TAGS: Tags = Object.freeze({});

export function parsePrimitiveBlock(bytes: Uint8Array): PrimitiveBlock {
  return new PbfReader(bytes).readFields<PrimitiveBlock>(
    (field, block, reader) => {
      if (field === PRIMITIVE_BLOCK.stringTable) block.stringTable = reader.readBytes();
      else if (field === PRIMITIVE_BLOCK.group) block.groups.push(reader.readBytes());
      else if (field === PRIMITIVE_BLOCK.granularity) block.granularity = reader.readVarint();
      else if (field === PRIMITIVE_BLOCK.latOffset) block.latOffset = reader.readVarint(true);
      else if (field === PRIMITIVE_BLOCK.lonOffset) block.lonOffset = reader.readVarint(true);
    },
    {groups: [], stringTable: new Uint8Array(), granularity: DEFAULT_GRANULARITY, latOffset: 0, lonOffset: 0},
  );
}

export function decodeNodes(block: PrimitiveBlock): OsmNode[] {
  const plainNodes = decodeMessages(block, GROUP.node, (reader, end, strings) =>
    decodePlainNode(block, reader, end, strings),
  );
  const denseGroups = decodeMessages(block, GROUP.denseNodes, (reader, end, strings) =>
    decodeDenseNodes(block, reader, end, strings),
  );
  return plainNodes.concat(...denseGroups);
}

export function decodeWays(block: PrimitiveBlock): OsmWay[] {
  return decodeMessages(block, GROUP.way, (reader, end, strings) => {
    let id = 0;
    let nodeIds: number[] = [];
    const tags = readEntity(reader, end, strings, field => {
      if (field === ENTITY.id) id = reader.readVarint(true);
      else if (field === WAY.nodeIds) nodeIds = readDeltas(reader);
    });
    return {id, nodeIds, tags};
  });
}

export function decodeRelations(block: PrimitiveBlock): OsmRelation[] {
  return decodeMessages(block, GROUP.relation, (reader, end, strings) => {
    let id = 0;
    let memberIds: number[] = [];
    const roles: number[] = [];
    const types: number[] = [];
    const tags = readEntity(reader, end, strings, field => {
      if (field === ENTITY.id) id = reader.readVarint(true);
      else if (field === RELATION.memberIds) memberIds = readDeltas(reader);
      else if (field === RELATION.roles) reader.readPackedVarint(roles);
      else if (field === RELATION.memberTypes) reader.readPackedVarint(types);
    });
    const members = memberIds.map((memberId, index) => ({
      type: getItem(MEMBER_TYPES, getItem(types, index)),
      id: memberId,
      role: getItem(strings, getItem(roles, index)),
    }));
    return {id, members, tags};
  });
}

function decodeMessages<Message>(
  block: PrimitiveBlock,
  groupField: number,
  decodeMessage: (reader: PbfReader, end: number, strings: string[]) => Message,
): Message[] {
  const messages: Message[] = [];
  let strings: string[] | undefined;
  for (const group of block.groups) {
    const reader = new PbfReader(group);
    // A group holds one kind of entity, so its first field decides whether it is decoded.
    while (reader.nextField() === groupField) {
      strings ??= decodeStringTable(block.stringTable);
      messages.push(decodeMessage(reader, reader.readVarint() + reader.pos, strings));
    }
  }
  return messages;
}

function decodeStringTable(bytes: Uint8Array): string[] {
  return new PbfReader(bytes).readFields<string[]>(
    (_, strings, reader) => strings.push(reader.readString()),
    [],
  );
}

/** Returns the tags of a node, way or relation, and passes its other fields to `readField`. */
function readEntity(
  reader: PbfReader,
  end: number,
  strings: string[],
  readField: (field: number) => void,
): Tags {
  const keys: number[] = [];
  const values: number[] = [];
  for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
    if (field === ENTITY.keys) reader.readPackedVarint(keys);
    else if (field === ENTITY.values) reader.readPackedVarint(values);
    else readField(field);
  }
  const tags: Record<string, string> = {};
  keys.forEach((key, index) => {
    tags[getItem(strings, key)] = getItem(strings, getItem(values, index));
  });
  return tags;
}

function decodePlainNode(block: PrimitiveBlock, reader: PbfReader, end: number, strings: string[]): OsmNode {
  const node = {id: 0, lat: 0, lon: 0, tags: EMPTY_TAGS};
  node.tags = readEntity(reader, end, strings, field => {
    if (field === ENTITY.id) node.id = reader.readSVarint();
    else if (field === NODE.lat) node.lat = convertToDegrees(block, block.latOffset, reader.readSVarint());
    else if (field === NODE.lon) node.lon = convertToDegrees(block, block.lonOffset, reader.readSVarint());
  });
  return node;
}

function decodeDenseNodes(
  block: PrimitiveBlock,
  reader: PbfReader,
  end: number,
  strings: string[],
): OsmNode[] {
  let ids: number[] = [];
  let lats: number[] = [];
  let lons: number[] = [];
  const keysAndValues: number[] = [];
  for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
    if (field === DENSE_NODES.ids) ids = readDeltas(reader);
    else if (field === DENSE_NODES.lats) lats = readDeltas(reader);
    else if (field === DENSE_NODES.lons) lons = readDeltas(reader);
    else if (field === DENSE_NODES.keysAndValues) reader.readPackedVarint(keysAndValues);
  }

  // Index 0 ends the tags of each node. The list is empty if no node has tags.
  let tagIndex = 0;
  function readNextTags(): Tags {
    let tags: Record<string, string> | undefined;
    for (let key = keysAndValues[tagIndex++]; key; key = keysAndValues[tagIndex++]) {
      tags ??= {};
      tags[getItem(strings, key)] = getItem(strings, getItem(keysAndValues, tagIndex++));
    }
    return tags ?? EMPTY_TAGS;
  }

  return ids.map((id, index) => ({
    id,
    lat: convertToDegrees(block, block.latOffset, getItem(lats, index)),
    lon: convertToDegrees(block, block.lonOffset, getItem(lons, index)),
    tags: readNextTags(),
  }));
}

function convertToDegrees(block: PrimitiveBlock, offset: number, coordinate: number): number {
  return (offset + block.granularity * coordinate) / NANODEGREES_PER_DEGREE;
}

function readDeltas(reader: PbfReader): number[] {
  const values: number[] = [];
  const end = reader.readPackedEnd();
  let value = 0;
  while (reader.pos < end) {
    value += reader.readSVarint();
    values.push(value);
  }
  return values;
}
