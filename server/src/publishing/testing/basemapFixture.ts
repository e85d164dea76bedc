import { gzipSync } from 'node:zlib';

import Pbf from 'pbf';

const MAX_ZOOM = 15;
const HEADER_SIZE_BYTES = 127;

// Field numbers are those of the Mapbox Vector Tile specification.
function encodeRoadTile(kind: string): Uint8Array {
  const tile = new Pbf();
  const writeMessage = (fieldNumber: number, writeFields: () => void) =>
    tile.writeMessage(fieldNumber, writeFields, null);
  writeMessage(3, () => {
    tile.writeVarintField(15, 2);
    tile.writeStringField(1, 'roads');
    writeMessage(2, () => {
      tile.writePackedVarint(2, [0, 0]);
      tile.writeVarintField(3, 2);
      // MoveTo (0, 0), LineTo (4096, 4096).
      tile.writePackedVarint(4, [9, 0, 0, 10, 8192, 8192]);
    });
    tile.writeStringField(3, 'kind');
    writeMessage(4, () => tile.writeStringField(1, kind));
    tile.writeVarintField(5, 4096);
  });
  return tile.finish();
}

/** Returns a PMTiles v3 archive in which every tile holds one diagonal road of `kind`. */
export function createBasemap(kind: 'minor_road' | 'major_road'): Buffer {
  const tile = gzipSync(encodeRoadTile(kind));
  const tileCount = (4 ** (MAX_ZOOM + 1) - 1) / 3;
  const entries = new Pbf();
  // One entry: tile id 0, repeated for every tile, at offset 0.
  for (const value of [1, 0, tileCount, tile.length, 1]) entries.writeVarint(value);
  const layers = ['roads', 'water', 'landuse', 'buildings', 'places'].map((id) => ({
    id,
    fields: { kind: 'String' },
  }));
  const metadata = JSON.stringify({ vector_layers: layers });
  const sections = [gzipSync(entries.finish()), gzipSync(metadata), Buffer.alloc(0), tile];

  const header = Buffer.alloc(HEADER_SIZE_BYTES);
  header.write('PMTiles\x03');
  let offset = HEADER_SIZE_BYTES;
  for (const [index, section] of sections.entries()) {
    header.writeBigUInt64LE(BigInt(offset), 8 + index * 16);
    header.writeBigUInt64LE(BigInt(section.length), 16 + index * 16);
    offset += section.length;
  }
  // Clustered, gzip directories, gzip tiles, vector tiles, and the zoom range.
  header.set([1, 2, 2, 1, 0, MAX_ZOOM], 96);
  for (const [index, degrees] of [-180, -85, 180, 85].entries()) {
    header.writeInt32LE(degrees * 1e7, 102 + index * 4);
  }
  return Buffer.concat([header, ...sections]);
}
