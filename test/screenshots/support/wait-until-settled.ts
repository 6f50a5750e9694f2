import type { Page } from 'playwright-core';

const STABLE_FRAME_COUNT = 8;

// Playwright serializes each function below into the page, where Babel's helpers do not exist.
// So they use no async function, spread or for...of loop.

/** Waits until the visible images are loaded and only loading indicators still change. */
export async function waitUntilSettled(page: Page): Promise<void> {
  const trackerHandle = await page.evaluateHandle((requiredFrameCount) => {
    const tracker = {
      requiredFrameCount,
      frameCount: 0,
      isTimerPending: false,
      observer: new MutationObserver((records) => {
        const elements = records.map((record) => record.target as Element);
        if (elements.some((element) => !element.closest('[role=progressbar]'))) {
          tracker.frameCount = 0;
        }
      }),
    };
    tracker.observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    return tracker;
  }, STABLE_FRAME_COUNT);

  await page.waitForFunction((tracker) => {
    const isImageLoading = Array.from(document.images).some((image) => {
      const { top, left, right, bottom } = image.getBoundingClientRect();
      return !image.complete && bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
    });
    const isTransitioning = document
      .getAnimations()
      .some((animation) => animation instanceof CSSTransition);
    if (isImageLoading || isTransitioning) tracker.frameCount = 0;

    // `onLayout` runs in a timer, so a frame counts only after the previous frame's timers have run.
    if (tracker.isTimerPending) return false;
    tracker.isTimerPending = true;
    setTimeout(() => (tracker.isTimerPending = false));
    tracker.frameCount += 1;
    return tracker.frameCount >= tracker.requiredFrameCount;
  }, trackerHandle);

  await trackerHandle.evaluate((tracker) => tracker.observer.disconnect());
}
