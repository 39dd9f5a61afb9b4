import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';
import { encodeDeltas } from '../../../scripts/build-streets/compile/encodeColumns';
import type { OsmElement } from '../../../scripts/build-streets/osm/osmElement';

const UNITS_PER_DEGREE = 1e7;

/** Encodes nodes and ways. Field numbers are from https://wiki.openstreetmap.org/wiki/PBF_Format */
export function encodePbf(elements: OsmElement[], { isCompressed = true } = {}): Buffer {
  const headerBlock = encodeMessage((writer) => writer.writeStringField(4, 'OsmSchema-V0.6'));
  return Buffer.concat([
    encodeBlob('OSMHeader', headerBlock, isCompressed),
    ...elements.map((element) => encodeBlob('OSMData', encodeBlock(element), isCompressed)),
  ]);
}

function encodeMessage(writeFields: (writer: Pbf) => void): Uint8Array {
  const writer = new Pbf();
  writeFields(writer);
  return writer.finish();
}

function encodeBlob(type: string, data: Uint8Array, isCompressed: boolean): Buffer {
  const blob = encodeMessage((writer) =>
    isCompressed ? writer.writeBytesField(3, deflateSync(data)) : writer.writeBytesField(1, data),
  );
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const lengthPrefix = Buffer.alloc(4);
  lengthPrefix.writeUInt32BE(header.length);
  return Buffer.concat([lengthPrefix, header, blob]);
}

function encodeBlock(element: OsmElement): Uint8Array {
  const strings = ['', ...Object.entries(element.tags ?? {}).flat()];
  const stringTable = encodeMessage((writer) =>
    strings.forEach((text) => writer.writeStringField(1, text!)),
  );
  const group = encodeMessage((writer) =>
    writer.writeBytesField(element.type === 'node' ? 1 : 3, encodeElement(element)),
  );
  return encodeMessage((writer) => {
    writer.writeBytesField(1, stringTable);
    writer.writeBytesField(2, group);
  });
}

function encodeElement(element: OsmElement): Uint8Array {
  const keyIndexes = Object.keys(element.tags ?? {}).map((_key, index) => 2 * index + 1);
  const valueIndexes = keyIndexes.map((keyIndex) => keyIndex + 1);
  return encodeMessage((writer) => {
    writer.writePackedVarint(2, keyIndexes);
    writer.writePackedVarint(3, valueIndexes);
    if (element.type === 'node') {
      writer.writeSVarintField(1, element.id);
      writer.writeSVarintField(8, Math.round(element.lat * UNITS_PER_DEGREE));
      writer.writeSVarintField(9, Math.round(element.lon * UNITS_PER_DEGREE));
    }
    if (element.type === 'way') {
      writer.writeVarintField(1, element.id);
      writer.writePackedSVarint(8, encodeDeltas(element.refs));
    }
  });
}
