import type { Page } from '@playwright/test';

// Icons keep their size on a phone. Chromium cannot apply `maxFontSizeMultiplier`, so all other text is scaled.
const LARGE_TEXT_CSS = `
  html { text-size-adjust: 130%; }
  [style*='MaterialDesignIcons'] { text-size-adjust: 100%; }
`;

/** Emulates a font scale of 130% until the next page load. Requires `test.use({ isMobile: true })`. */
export async function emulateLargeText(page: Page) {
  await page.addStyleTag({ content: LARGE_TEXT_CSS });
}
