import type { Locator } from '@playwright/test';

const TRANSITION_DURATION_MS = 400;

/**
 * Taps `control`, and returns the milliseconds until a frame is painted that has no loading indicator, and that has
 * `readySelector` when one is given. The page measures itself, so Playwright's own latency is not included.
 */
export async function measureTap(control: Locator, readySelector = 'body'): Promise<number> {
  const page = control.page();
  await control.hover();
  const measurement = await page.evaluateHandle((selector) => {
    const waitForPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    const isReady = () => !document.querySelector('[role=progressbar]') && document.querySelector(selector) !== null;

    async function measureDuration() {
      const tap = await new Promise<Event>((resolve) =>
        addEventListener('pointerup', resolve, { capture: true, once: true }),
      );
      do {
        await waitForPaint();
      } while (!isReady());
      return performance.now() - tap.timeStamp;
    }
    return { duration: measureDuration() };
  }, readySelector);
  await control.click();
  const durationMs = await measurement.evaluate(({ duration }) => duration);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  return durationMs;
}
