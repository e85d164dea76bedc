import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Coordinate } from '@ambavi/contract';
import Pbf from 'pbf';

import { createTemporaryDirectory } from './temporaryDirectory.ts';

export interface Street {
  highway: 'residential' | 'footway';
  /** Streets join where they share a point. */
  points: Coordinate[];
}

const UNITS_PER_DEGREE = 1e7;

// Field numbers below are those of OpenStreetMap's fileformat.proto and osmformat.proto.
function encodeMessage(writeFields: (message: Pbf) => void): Uint8Array {
  const message = new Pbf();
  writeFields(message);
  return message.finish();
}

function encodeRepeated(fieldNumber: number, values: Uint8Array[]): Uint8Array {
  return encodeMessage((message) => {
    for (const value of values) message.writeBytesField(fieldNumber, value);
  });
}

function encodeBlock(blockType: string, payload: Uint8Array): Buffer {
  const blob = encodeRepeated(1, [payload]);
  const header = encodeMessage((message) => {
    message.writeStringField(1, blockType);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeStreets(streets: Street[]): Uint8Array {
  const strings = ['', 'highway', 'residential', 'footway'];
  const points = [...new Set(streets.flatMap((street) => street.points))];
  const nodes = points.map(({ lat, lng }, index) =>
    encodeMessage((node) => {
      node.writeSVarintField(1, index + 1);
      node.writeSVarintField(8, Math.round(lat * UNITS_PER_DEGREE));
      node.writeSVarintField(9, Math.round(lng * UNITS_PER_DEGREE));
    }),
  );
  const ways = streets.map((street, index) =>
    encodeMessage((way) => {
      const nodeIds = street.points.map((point) => points.indexOf(point) + 1);
      const deltas = nodeIds.map((id, position) => id - (nodeIds[position - 1] ?? 0));
      way.writeVarintField(1, index + 1);
      way.writePackedVarint(2, [strings.indexOf('highway')]);
      way.writePackedVarint(3, [strings.indexOf(street.highway)]);
      way.writePackedSVarint(8, deltas);
    }),
  );
  const encodedStrings = strings.map((text) => Buffer.from(text));
  return Buffer.concat([
    encodeRepeated(1, [encodeRepeated(1, encodedStrings)]),
    encodeRepeated(2, [encodeRepeated(1, nodes), encodeRepeated(3, ways)]),
  ]);
}

/** Writes `streets` as an OpenStreetMap PBF that lasts for the running test. Returns its path. */
export async function writeOsmExtract(streets: Street[]): Promise<string> {
  const pbfPath = path.join(await createTemporaryDirectory(), 'roads.osm.pbf');
  const header = encodeMessage((message) => message.writeStringField(4, 'OsmSchema-V0.6'));
  await writeFile(pbfPath, [
    encodeBlock('OSMHeader', header),
    encodeBlock('OSMData', encodeStreets(streets)),
  ]);
  return pbfPath;
}

export const START = { lat: 41.69, lng: 44.8 };
export const CORNER = { lat: 41.694, lng: 44.8 };
export const END = { lat: 41.694, lng: 44.804 };
/** 777 m from `START` to `END`. */
export const ROAD: Street = { highway: 'residential', points: [START, CORNER, END] };
/** 555 m from `START` to `END`. */
export const FOOTPATH: Street = { highway: 'footway', points: [START, END] };
