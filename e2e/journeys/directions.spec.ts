import { existsSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { findButton, findText, launchApp, moveNearTour } from '../support/preview';
import { STOPS } from '../support/records';
import { test } from './journeyTest';

const HAS_ROADS = existsSync(
  path.join(process.env.SOURCE_DATA_DIRECTORY || 'data', 'roads.osm.pbf'),
);
const DISTANCE_AND_TIME = /^[\d.]+\sk?m · \d+\smin$/;

async function requestDirections(page: Page): Promise<number> {
  const response = page.waitForResponse(/\/route\?/);
  await findButton(page, 'Directions').click();
  return (await response).status();
}

test.beforeEach(async ({ page }) => {
  await launchApp(page, `/sights/${STOPS.fourth.id}`);
  await expect(findButton(page, 'Directions')).toBeVisible();
  await moveNearTour(page);
});

test('directions follow the streets when the server has a route graph', async ({ page }) => {
  test.skip(!HAS_ROADS, 'SOURCE_DATA_DIRECTORY has no roads.osm.pbf');

  expect(await requestDirections(page)).toBe(200);

  await expect(findText(page, 'Walking route')).toBeVisible();
  await expect(findText(page, DISTANCE_AND_TIME)).toBeVisible();
});

test('directions are approximate when the server has no route graph', async ({ page }) => {
  test.skip(HAS_ROADS, 'SOURCE_DATA_DIRECTORY has roads.osm.pbf');

  expect(await requestDirections(page)).toBe(503);

  await expect(findText(page, 'Approximate')).toBeVisible();
  await expect(findText(page, DISTANCE_AND_TIME)).toBeVisible();
});

test('directions are approximate offline', async ({ page, context }) => {
  await context.setOffline(true);

  await findButton(page, 'Directions').click();

  await expect(findText(page, 'Approximate')).toBeVisible();
  await expect(findText(page, DISTANCE_AND_TIME)).toBeVisible();
});
