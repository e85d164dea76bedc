import type { Page } from '@playwright/test';

const IDLE_DURATION_MS = 300;
/** A skeleton or a playing track never stops changing the document. */
const IDLE_TIMEOUT_MS = 3000;

/** Waits until the animations have ended and the images in the viewport have loaded. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(
    ([durationMs, timeoutMs]) =>
      new Promise((resolve) => {
        let idleTimeout = setTimeout(resolve, durationMs);
        setTimeout(resolve, timeoutMs);
        new MutationObserver(() => {
          clearTimeout(idleTimeout);
          idleTimeout = setTimeout(resolve, durationMs);
        }).observe(document.body, { attributes: true, childList: true, subtree: true });
      }),
    [IDLE_DURATION_MS, IDLE_TIMEOUT_MS],
  );
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, left, width } = image.getBoundingClientRect();
      return image.complete || width === 0 || top > innerHeight || left > innerWidth;
    }),
  );
}
