import path from 'node:path';

import { SCREEN_STATES } from '../states';
import { test } from '../states/stateTest';
import { REPOSITORY_ROOT } from '../support/createConfig';

for (const state of SCREEN_STATES) {
  test(state.name, async ({ showState }, { project }) => {
    const page = await showState(state);

    await page.screenshot({
      path: path.join(REPOSITORY_ROOT, 'screenshots', project.name, `${state.name}.png`),
    });
  });
}
