import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

/** These packages state their licence in a LICENSE file only. */
const UNDECLARED_LICENCES: Record<string, string> = { '@mapbox/polyline': 'BSD-3-Clause' };

function readManifest(directory: string) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

// After a dependency changes, `npx vitest run libraryLicences --update` rewrites the list.
it('lists every direct dependency of the app with its licence', async () => {
  const dependencies = {
    ...readManifest('.').dependencies,
    ...readManifest('contract').dependencies,
  };
  const licences = Object.keys(dependencies)
    .filter((name) => name !== '@ambavi/contract')
    .sort()
    .map((name) => [
      name,
      readManifest(`node_modules/${name}`).license ?? UNDECLARED_LICENCES[name],
    ]);

  expect(licences.filter(([, licence]) => !licence)).toEqual([]);
  await expect(`${JSON.stringify(Object.fromEntries(licences), null, 2)}\n`).toMatchFileSnapshot(
    'libraryLicences.json',
  );
});
