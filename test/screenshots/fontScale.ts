import type { Page } from '@playwright/test';

/** Makes `useWindowDimensions` report `fontScale`. React Native Web fixes it at 1. */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.route('**/_expo/static/js/web/*.js', async (route) => {
    const response = await route.fetch();
    const bundle = await response.text();
    await route.fulfill({
      response,
      body: bundle.replaceAll('fontScale:1,', `fontScale:${fontScale},`),
    });
  });
}

/**
 * Enlarges the text on the page as a phone does: icons keep their size, and each text stops at its
 * `maxFontSizeMultiplier`, which only React's fiber tree still knows.
 */
export function scaleRenderedText(page: Page, fontScale: number) {
  return page.evaluate((scale) => {
    interface Fiber {
      memoizedProps?: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean };
      return: Fiber | null;
    }
    const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir] span, input')];
    const updates = texts.map((text) => {
      const fiberEntry = Object.entries(text).find(([key]) => key.startsWith('__reactFiber'));
      let multiplier = scale;
      for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
        const { maxFontSizeMultiplier = scale, allowFontScaling } = fiber.memoizedProps ?? {};
        multiplier = Math.min(multiplier, allowFontScaling === false ? 1 : maxFontSizeMultiplier);
      }
      const { fontSize, lineHeight } = getComputedStyle(text);
      return {
        text,
        fontSize: `${parseFloat(fontSize) * multiplier}px`,
        lineHeight: `${parseFloat(lineHeight) * multiplier}px`,
      };
    });
    for (const { text, ...style } of updates) {
      Object.assign(text.style, style);
    }
  }, fontScale);
}
