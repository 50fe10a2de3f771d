import fs from 'node:fs/promises';
import {constants, deflateSync} from 'node:zlib';
import {PbfWriter} from 'pbf';
import {encodePrimitiveBlocks} from './encodeBlock';
import {BLOB, BLOB_HEADER, HEADER_BLOCK, LENGTH_PREFIX_BYTE_COUNT, SUPPORTED_FEATURES} from './format';
import type {OsmData} from './types';

/** Entities to encode, or the `encoded` bytes of a block from `readPbf` to copy. */
export type PbfChunk = Partial<OsmData> | Buffer;

type PbfChunks = Iterable<PbfChunk> | AsyncIterable<PbfChunk>;

/**
 * Streams `chunks` to an OSM PBF file in the given order. Valhalla and tilemaker expect nodes, then ways,
 * then relations, each by ascending ID.
 */
export function writePbf(
  pbfPath: string,
  chunks: PbfChunks,
  compressionLevel: number = constants.Z_BEST_SPEED,
): Promise<void> {
  return fs.writeFile(pbfPath, encodeFile(chunks, compressionLevel));
}

async function* encodeFile(chunks: PbfChunks, compressionLevel: number): AsyncGenerator<Buffer> {
  const header = new PbfWriter();
  for (const feature of SUPPORTED_FEATURES) header.writeStringField(HEADER_BLOCK.requiredFeatures, feature);
  yield encodeFileBlock('OSMHeader', header.finish(), compressionLevel);

  for await (const chunk of chunks) {
    if (Buffer.isBuffer(chunk)) {
      yield chunk;
      continue;
    }
    for (const block of encodePrimitiveBlocks(chunk))
      yield encodeFileBlock('OSMData', block, compressionLevel);
  }
}

function encodeFileBlock(type: string, content: Uint8Array, compressionLevel: number): Buffer {
  const blobWriter = new PbfWriter();
  blobWriter.writeVarintField(BLOB.rawSize, content.length);
  blobWriter.writeBytesField(BLOB.zlibData, deflateSync(content, {level: compressionLevel}));
  const blob = blobWriter.finish();

  const headerWriter = new PbfWriter();
  headerWriter.writeStringField(BLOB_HEADER.type, type);
  headerWriter.writeVarintField(BLOB_HEADER.dataSize, blob.length);
  const header = headerWriter.finish();

  const prefix = Buffer.alloc(LENGTH_PREFIX_BYTE_COUNT);
  prefix.writeUInt32BE(header.length);
  return Buffer.concat([prefix, header, blob]);
}
