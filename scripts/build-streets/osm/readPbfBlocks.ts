import { open, type FileHandle } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import Pbf from 'pbf';
import type { OsmElement } from './osmElement';

/** From https://wiki.openstreetmap.org/wiki/PBF_Format */
const LENGTH_PREFIX_BYTES = 4;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;
const BLOB_HEADER_FIELDS = { type: 1, dataSize: 3 };
const BLOB_FIELDS = { raw: 1, zlibData: 3 };
const SIGNATURE_BYTES = 32;

export interface PbfBlock {
  elements: OsmElement[];
  /** The fraction of the file that has been read. */
  progress: number;
}

/**
 * Yields one block at a time. The parser library only decodes each block here: its own stream
 * throws uncatchable errors on a damaged file and rejects uncompressed blocks.
 */
export async function* readPbfBlocks(filePath: string): AsyncGenerator<PbfBlock> {
  const file = await open(filePath);
  try {
    await assertSignature(file);
    const { size } = await file.stat();
    let offset = 0;
    while (offset < size) {
      const { type, blob, endOffset } = await readBlob(file, offset);
      const elements = type === 'OSMData' ? decodeElements(blob, offset) : [];
      offset = endOffset;
      yield { elements, progress: offset / size };
    }
  } finally {
    await file.close();
  }
}

async function assertSignature(file: FileHandle): Promise<void> {
  const { buffer } = await file.read(Buffer.alloc(SIGNATURE_BYTES), 0, SIGNATURE_BYTES, 0);
  if (!buffer.includes('OSMHeader')) {
    throw new Error('not an .osm.pbf file: it does not start with an OSMHeader block');
  }
}

async function readBlob(file: FileHandle, offset: number) {
  const headerBytes = (await readBytes(file, offset, LENGTH_PREFIX_BYTES)).readUInt32BE();
  const headerOffset = offset + LENGTH_PREFIX_BYTES;
  const reader = new Pbf(await readBytes(file, headerOffset, headerBytes));
  const header = { type: '', dataSize: 0 };
  reader.readFields((field) => {
    if (field === BLOB_HEADER_FIELDS.type) header.type = reader.readString();
    if (field === BLOB_HEADER_FIELDS.dataSize) header.dataSize = reader.readVarint();
  });
  if (header.type !== 'OSMHeader' && header.type !== 'OSMData') {
    throw new Error(`the block at byte ${offset} is corrupt: its type is "${header.type}"`);
  }

  const blobOffset = headerOffset + headerBytes;
  const blob = await readBytes(file, blobOffset, header.dataSize);
  return { type: header.type, blob, endOffset: blobOffset + header.dataSize };
}

async function readBytes(file: FileHandle, offset: number, length: number): Promise<Buffer> {
  if (length > MAX_BLOB_BYTES) {
    throw new Error(`the block at byte ${offset} is corrupt: it declares ${length} bytes`);
  }
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, offset);
  if (bytesRead < length) {
    throw new Error(`the file is truncated: it ends inside a block, at byte ${offset + bytesRead}`);
  }
  return buffer;
}

function decodeElements(blob: Buffer, offset: number): OsmElement[] {
  try {
    return parse(decompressBlob(blob), { withTags: true }) as OsmElement[];
  } catch (error) {
    const message = `the block at byte ${offset} cannot be decoded: ${(error as Error).message}`;
    throw new Error(message, { cause: error });
  }
}

function decompressBlob(blob: Buffer): Buffer {
  const reader = new Pbf(blob);
  let data: Buffer | undefined;
  reader.readFields((field) => {
    if (field === BLOB_FIELDS.raw) data = Buffer.from(reader.readBytes());
    if (field === BLOB_FIELDS.zlibData) {
      data = inflateSync(reader.readBytes(), { maxOutputLength: MAX_BLOB_BYTES });
    }
  });
  if (!data) throw new Error('its compression must be zlib or none');
  return data;
}
