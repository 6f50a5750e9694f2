import type { Page } from 'playwright-core';

const SETTLE_LIMITS = { requiredFrameCount: 8, maxFrameCount: 1200 };

/** Waits until the visible images are loaded and only loading indicators still change. */
export function waitUntilSettled(page: Page): Promise<void> {
  return page.evaluate(async ({ requiredFrameCount, maxFrameCount }) => {
    let stableFrameCount = 0;
    const observer = new MutationObserver((records) => {
      const elements = records.map((record) => record.target as Element);
      if (elements.some((element) => !element.closest('[role=progressbar]'))) stableFrameCount = 0;
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });

    for (let frameCount = 0; stableFrameCount < requiredFrameCount; frameCount += 1) {
      if (frameCount === maxFrameCount) {
        throw new Error(`The page still changes after ${maxFrameCount} frames`);
      }
      await new Promise(requestAnimationFrame);
      const isImageLoading = Array.from(document.images).some((image) => {
        const { top, left, right, bottom } = image.getBoundingClientRect();
        return !image.complete && bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
      });
      const isTransitioning = document
        .getAnimations()
        .some((animation) => animation instanceof CSSTransition);
      stableFrameCount = isImageLoading || isTransitioning ? 0 : stableFrameCount + 1;
    }
    observer.disconnect();
  }, SETTLE_LIMITS);
}
