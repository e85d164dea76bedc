import { expect, it } from 'vitest';

import { coalesceCalls } from './coalesceCalls.ts';

it('answers callers that arrive during a run from one later run', async () => {
  let runCount = 0;
  let lateCalls: Promise<number>[] = [];
  const load: () => Promise<number> = coalesceCalls(async () => {
    runCount += 1;
    if (runCount === 1) lateCalls = [load(), load()];
    return runCount;
  });

  expect(await load()).toBe(1);
  expect(await Promise.all(lateCalls)).toEqual([2, 2]);
});
