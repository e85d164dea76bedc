import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { SCREEN_STATES } from '../states';
import { test } from '../states/stateTest';

const MIN_TARGET_SIZE_PT = 44;
const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab']
  .map((role) => `[role="${role}"]`)
  .concat('button', 'a[href]', 'input', 'textarea')
  .join();
const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

async function findAxeViolations(page: Page): Promise<string[]> {
  // The legacy mode opens no second page, which only a page with cross-origin frames needs.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => `${id}: ${any[0]?.message} in ${html}`),
  );
}

async function findSmallControls(page: Page): Promise<string[]> {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) => ({
        label: ariaLabel ?? textContent,
        width: offsetWidth,
        height: offsetHeight,
      })),
    );
  expect(controls).not.toHaveLength(0);
  return controls
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE_PT)
    .map(({ label, width, height }) => `"${label}" is ${width} × ${height} pt`);
}

for (const state of SCREEN_STATES) {
  test(`${state.name} has labels, contrast and large controls`, async ({ showState }) => {
    const page = await showState(state);

    expect([...(await findAxeViolations(page)), ...(await findSmallControls(page))]).toEqual([]);
  });
}
