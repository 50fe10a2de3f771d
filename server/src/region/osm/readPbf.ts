import fs, {type FileHandle} from 'node:fs/promises';
import {inflateSync} from 'node:zlib';
import {PbfReader} from 'pbf';
import {OperatorError} from '../../operatorError';
import {decodeNodes, decodeRelations, decodeWays, parsePrimitiveBlock} from './decodeBlock';
import {
  BLOB,
  BLOB_HEADER,
  HEADER_BLOCK,
  LENGTH_PREFIX_BYTE_COUNT,
  MAX_BLOB_BYTE_COUNT,
  MAX_BLOB_HEADER_BYTE_COUNT,
  SUPPORTED_FEATURES,
} from './format';
import type {OsmNode, OsmRelation, OsmWay} from './types';

/** Typically 8,000 entities of one kind, but a block may mix kinds. Each `read` call decodes anew. */
export interface PbfBlock {
  readNodes(): OsmNode[];
  readWays(): OsmWay[];
  readRelations(): OsmRelation[];
  /** The block as stored in the file. `writePbf` copies it without encoding. */
  encoded: Buffer;
  /** The fraction of the file that has been read, from 0 to 1. */
  progress: number;
}

interface PbfFile {
  handle: FileHandle;
  path: string;
  byteCount: number;
}

// The encoded `type` field of the first `BlobHeader`.
const FILE_SIGNATURE = Buffer.from('\n\tOSMHeader');

/** Yields the data blocks of an OSM PBF file in file order, holding one in memory at a time. */
export async function* readPbf(pbfPath: string): AsyncGenerator<PbfBlock> {
  const file = await openFile(pbfPath);
  try {
    await checkSignature(file);
    for (let offset = 0; offset < file.byteCount;) {
      const {type, content, encoded} = await readFileBlock(file, offset);
      offset += encoded.length;
      if (type === 'OSMHeader') checkRequiredFeatures(file, content);
      if (type !== 'OSMData') continue;

      const block = runDecoder(file, () => parsePrimitiveBlock(content));
      yield {
        readNodes: () => runDecoder(file, () => decodeNodes(block)),
        readWays: () => runDecoder(file, () => decodeWays(block)),
        readRelations: () => runDecoder(file, () => decodeRelations(block)),
        encoded,
        progress: offset / file.byteCount,
      };
    }
  } finally {
    await file.handle.close();
  }
}

async function openFile(path: string): Promise<PbfFile> {
  const stats = await fs.stat(path).catch(() => null);
  if (!stats?.isFile()) throw new OperatorError(`${path} does not exist or is not a file.`);
  return {handle: await fs.open(path), path, byteCount: stats.size};
}

async function checkSignature(file: PbfFile): Promise<void> {
  const signature = Buffer.alloc(FILE_SIGNATURE.length);
  await file.handle.read(signature, 0, signature.length, LENGTH_PREFIX_BYTE_COUNT);
  if (!signature.equals(FILE_SIGNATURE)) {
    throw new OperatorError(`${file.path} is not an OpenStreetMap PBF file (.osm.pbf).`);
  }
}

function checkRequiredFeatures(file: PbfFile, headerBlock: Uint8Array): void {
  const features = runDecoder(file, () =>
    new PbfReader(headerBlock).readFields<string[]>((field, names, reader) => {
      if (field === HEADER_BLOCK.requiredFeatures) names.push(reader.readString());
    }, []),
  );
  const unsupportedFeature = features.find(feature => !SUPPORTED_FEATURES.includes(feature));
  if (unsupportedFeature) {
    throw new OperatorError(`${file.path} requires the unsupported PBF feature ${unsupportedFeature}.`);
  }
}

async function readFileBlock(file: PbfFile, offset: number) {
  const prefix = await readRange(file, offset, LENGTH_PREFIX_BYTE_COUNT);
  const headerOffset = offset + prefix.length;
  const header = await readRange(file, headerOffset, prefix.readUInt32BE(), MAX_BLOB_HEADER_BYTE_COUNT);
  const {type, dataSize} = runDecoder(file, () => decodeBlobHeader(header));
  const blob = await readRange(file, headerOffset + header.length, dataSize);
  const content = runDecoder(file, () => decompressBlob(blob));
  return {type, content, encoded: Buffer.concat([prefix, header, blob])};
}

async function readRange(
  file: PbfFile,
  offset: number,
  byteCount: number,
  maxByteCount = MAX_BLOB_BYTE_COUNT,
): Promise<Buffer> {
  if (byteCount > maxByteCount) {
    throw new OperatorError(
      `${file.path} is corrupt: length ${byteCount} at byte ${offset} exceeds ${maxByteCount}.`,
    );
  }
  if (offset + byteCount > file.byteCount) {
    throw new OperatorError(`${file.path} is truncated at byte ${file.byteCount}. Download it again.`);
  }
  const {buffer} = await file.handle.read(Buffer.allocUnsafe(byteCount), 0, byteCount, offset);
  return buffer;
}

function decodeBlobHeader(bytes: Uint8Array): {type: string; dataSize: number} {
  return new PbfReader(bytes).readFields(
    (field, header, reader) => {
      if (field === BLOB_HEADER.type) header.type = reader.readString();
      else if (field === BLOB_HEADER.dataSize) header.dataSize = reader.readVarint();
    },
    {type: '', dataSize: 0},
  );
}

function decompressBlob(blob: Uint8Array): Uint8Array {
  const reader = new PbfReader(blob);
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    if (field === BLOB.raw) return reader.readBytes();
    if (field === BLOB.zlibData)
      return inflateSync(reader.readBytes(), {maxOutputLength: MAX_BLOB_BYTE_COUNT});
  }
  throw new Error('a block uses a compression other than zlib');
}

/** Converts an error of zlib or Protocol Buffers into one that names the file. */
function runDecoder<Result>(file: PbfFile, decode: () => Result): Result {
  try {
    return decode();
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new OperatorError(`${file.path} cannot be decoded: ${reason}.`, {cause});
  }
}
