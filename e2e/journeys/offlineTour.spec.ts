import { expect, type Locator, type Page } from '@playwright/test';

import {
  findButton,
  findText,
  getServerUrls,
  launchApp,
  readSightDescription,
  readTour,
} from '../support/preview';
import { STOPS, TOUR } from '../support/records';
import { confirmPurchase, test } from './journeyTest';

const PACK_IMAGE_SELECTOR = 'img[src^="blob:"]:not([data-tile-source] img)';
const PACK_TILE_SELECTOR = '[data-tile-source="local"] img';
const DOWNLOAD_TIMEOUT_MS = 120_000;
const WALK_TIMEOUT_MS = 240_000;

async function expectImagesToDecode(images: Locator): Promise<void> {
  const visibleImages = images.filter({ visible: true });
  await expect(visibleImages.first()).toBeVisible();
  const widths = await visibleImages.evaluateAll((elements: HTMLImageElement[]) =>
    Promise.all(
      // A copy decodes at once, also where the original loads lazily.
      elements.map(async ({ src }) => {
        const image = Object.assign(new Image(), { src });
        await image.decode();
        return image.naturalWidth;
      }),
    ),
  );
  expect(widths).not.toContain(0);
}

/** Returns a live list of the tracks that the audio element has started. */
function recordTrackStarts(page: Page) {
  return page.evaluateHandle(async () => {
    const { app, audioElement } = window.ambaviDebug;
    const { stores } = await app;
    const starts: { sightId?: string; protocol: string }[] = [];
    audioElement.addEventListener('play', () =>
      starts.push({
        sightId: stores.player.getState().track?.sightId,
        protocol: new URL(audioElement.src).protocol,
      }),
    );
    return starts;
  });
}

/** Lets each track play its first second, then seeks to just before its end. */
function shortenTracks(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { audioElement } = window.ambaviDebug;
    audioElement.addEventListener('timeupdate', () => {
      const { currentTime, duration } = audioElement;
      if (currentTime > 1 && currentTime < duration - 1) audioElement.currentTime = duration - 0.3;
    });
  });
}

test('a traveller previews, buys, downloads and walks a tour offline', async ({
  page,
  context,
}) => {
  test.setTimeout(DOWNLOAD_TIMEOUT_MS + WALK_TIMEOUT_MS + 120_000);

  await test.step('open the tour from Home', async () => {
    await launchApp(page, '/');
    await findButton(page, /^\W*Tbilisi/).click();
    await findButton(page, TOUR.title).click();
  });

  await test.step('preview the first two stops, without audio', async () => {
    for (const stop of [STOPS.first, STOPS.second]) {
      await findButton(page, new RegExp(`${stop.name}.*Free preview`)).click();
      const description = await readSightDescription(page, stop.id, 'en');
      await expect(findText(page, description.slice(0, 60))).toBeVisible();
      await expect(findText(page, 'The audio comes with the tour')).toBeVisible();
      await page.getByRole('button', { name: 'Back', exact: true }).click();
    }
    await expect(findButton(page, new RegExp(`${STOPS.fourth.name}.*Locked`))).toBeVisible();
  });

  await test.step('buy and download', async () => {
    await confirmPurchase(page);
    const sheet = page.getByRole('dialog');
    await findButton(sheet, 'Download').click();
    await expect(findText(sheet, 'Ready offline')).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
    await findButton(sheet, 'Done').click();
  });

  await test.step('block the network', async () => {
    await context.setOffline(true);
    const request = page.evaluate((url) => fetch(url), `${getServerUrls().apiUrl}/health`);
    await expect(request).rejects.toThrow('Failed to fetch');
  });

  const starts = await recordTrackStarts(page);

  await test.step('start the tour on tiles and images from the pack', async () => {
    await findButton(page, 'Start tour').click();
    await expect(page.getByRole('switch', { name: 'Auto-play' })).toBeChecked();
    await expectImagesToDecode(page.locator(PACK_TILE_SELECTOR));
    await expectImagesToDecode(page.locator(PACK_IMAGE_SELECTOR));
  });

  await test.step('hear the first stop on arrival', async () => {
    await findButton(page, 'Walk speed: 40×').click();
    await findButton(page, 'Simulate the walk').click();
    const readPositionS = () => page.evaluate(() => window.ambaviDebug.audioElement.currentTime);
    await expect.poll(readPositionS).toBeGreaterThan(2);
  });

  await test.step('hear every stop once', async () => {
    await shortenTracks(page);
    await expect(findButton(page, 'Walk again')).toBeVisible({ timeout: WALK_TIMEOUT_MS });
    await expect(page.getByRole('heading', { name: 'Tour complete' })).toBeVisible();
    const { stopIds } = await readTour(page);
    expect(await starts.jsonValue()).toEqual(
      stopIds.map((sightId) => ({ sightId, protocol: 'blob:' })),
    );
  });
});
