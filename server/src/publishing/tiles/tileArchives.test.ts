import { unzipSync } from 'fflate';
import { expect, it } from 'vitest';

import { splitIntoArchives } from './tileArchives.ts';

const tileFiles = [1, 2, 3].map((y) => ({ name: `17/5/${y}`, bytes: new Uint8Array(400_000) }));

it('starts a new archive before one passes 1 MB', () => {
  const entryNames = splitIntoArchives(tileFiles).map((archive) => Object.keys(unzipSync(archive)));

  expect(entryNames).toEqual([['17/5/1', '17/5/2'], ['17/5/3']]);
});

it('stores entries uncompressed', () => {
  expect(splitIntoArchives(tileFiles)[1]?.length).toBeGreaterThan(400_000);
});
