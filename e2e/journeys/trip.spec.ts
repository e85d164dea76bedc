import { expect, type Locator, type Page } from '@playwright/test';

import { findButton, findText, launchApp } from '../support/preview';
import { STOPS } from '../support/records';
import { test } from './journeyTest';

const TRIP_NAME = 'June in Tbilisi';
const CLOCK_TOWER = STOPS.first.name;
const BASILICA = STOPS.second.name;
const CATHEDRAL = STOPS.fourth.name;
/** Longer than the long press that starts a drag. */
const HOLD_MS = 600;

async function selectDate(page: Page, label: string, date: string): Promise<void> {
  await findButton(page, label).click();
  await page.getByLabel(label, { exact: true }).fill(date);
}

function findDayTab(page: Page, dayNumber: number): Locator {
  return page.getByRole('tab', { name: `Day ${dayNumber}` });
}

async function expectStops(page: Page, names: string[]): Promise<void> {
  const readLabels = () =>
    findButton(page, /^Reorder: /).evaluateAll((handles) => handles.map((one) => one.ariaLabel));
  await expect.poll(readLabels).toEqual(names.map((name) => `Reorder: ${name}`));
}

async function dragStop(page: Page, name: string, targetName: string): Promise<void> {
  await findButton(page, `Reorder: ${name}`).hover();
  const target = await findButton(page, `Reorder: ${targetName}`).boundingBox();
  if (!target) throw new Error(`the drag handle of "${targetName}" is not visible`);
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MS);
  await page.mouse.move(target.x + target.width / 2, target.y, { steps: 20 });
  await page.waitForTimeout(HOLD_MS);
  await page.mouse.up();
}

test('a traveller plans a trip that survives a restart', async ({ page }) => {
  test.slow();

  await test.step('create a trip for 1–3 June', async () => {
    await launchApp(page, '/');
    await findButton(page, 'My trips').click();
    await findButton(page, 'New trip').click();
    await page.getByRole('textbox', { name: 'Trip name' }).fill(TRIP_NAME);
    await selectDate(page, 'Start date', '2040-06-01');
    await selectDate(page, 'End date', '2040-06-03');
    await findButton(page, 'Save').click();
    await expect(page.getByRole('tab', { name: /^Day \d/ })).toHaveCount(3);
  });

  await test.step('add three sights to day 2 from search', async () => {
    await findDayTab(page, 2).click();
    await findButton(page, 'Add a sight or place').click();
    for (const name of [CLOCK_TOWER, BASILICA, CATHEDRAL]) {
      await page.getByRole('searchbox').fill(name);
      await findButton(page, name).first().click();
    }
    await findButton(page, /^Done/).click();
    await expectStops(page, [CLOCK_TOWER, BASILICA, CATHEDRAL]);
    await expect(findText(page, /^[\d.]+\sk?m · \d+\smin$/)).toBeVisible();
  });

  await test.step('drag the last stop to the top', async () => {
    await dragStop(page, CATHEDRAL, CLOCK_TOWER);
    await expectStops(page, [CATHEDRAL, CLOCK_TOWER, BASILICA]);
  });

  await test.step('move a stop to day 3', async () => {
    await findButton(page, `Reorder: ${BASILICA}`).click();
    await findButton(page, 'Move to another day').click();
    await findButton(page.getByRole('dialog'), 'Day 3').click();
    await expectStops(page, [CATHEDRAL, CLOCK_TOWER]);
  });

  await test.step('remove a stop and undo it', async () => {
    await findButton(page, `Reorder: ${CATHEDRAL}`).click();
    await findButton(page, 'Remove from this day').click();
    await expectStops(page, [CLOCK_TOWER]);
    await findButton(page, 'Undo').click();
    await expectStops(page, [CATHEDRAL, CLOCK_TOWER]);
  });

  await test.step('find the same plan after a reload', async () => {
    await page.reload();
    await expect(page.getByRole('heading', { name: TRIP_NAME })).toBeVisible();
    await findDayTab(page, 2).click();
    await expectStops(page, [CATHEDRAL, CLOCK_TOWER]);
    await findDayTab(page, 3).click();
    await expectStops(page, [BASILICA]);
  });
});
