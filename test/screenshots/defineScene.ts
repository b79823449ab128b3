import { expect, test, type Page } from '@playwright/test';

import { i18n } from '../../src/locales/i18n';
import { LANGUAGES, type Language } from '../../src/locales/languages';
import { emulateFontScale, scaleRenderedText } from './fontScale';
import { findBrokenWords, findClippedTexts, measureScrollOverflow } from './measureLayout';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const TABLET = { width: 820, height: 1180 };
const LARGE_FONT_SCALE = 2;
const ANIMATION_DURATION_MS = 300;

type Viewport = typeof PHONE;

/** Brings the app from a blank page to the state to capture. `i18n.t` speaks `language`. */
type OpenScene = (page: Page, language: Language) => Promise<void>;

/** Reopens what a change of the window size dismisses or misplaces, such as a menu. */
type RestoreScene = (page: Page) => Promise<void>;

async function captureViewport(
  page: Page,
  viewport: Viewport,
  path: string,
  restoreScene?: RestoreScene,
) {
  await page.setViewportSize(viewport);
  if (restoreScene) {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await restoreScene(page);
  }
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${path}.png` });
  expect.soft(await findClippedTexts(page), `clipped texts in ${path}`).toEqual([]);
  expect.soft(await findBrokenWords(page), `broken words in ${path}`).toEqual([]);
}

/** Makes the viewport tall enough for everything that scrolls. */
async function captureFullLength(
  page: Page,
  viewport: Viewport,
  path: string,
  restoreScene?: RestoreScene,
) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const height = viewport.height + (await measureScrollOverflow(page));
  await captureViewport(page, { ...viewport, height }, path, restoreScene);
}

/**
 * Captures one state as `screenshots/<language>/<variant>/<name>.png`: both languages, themes and
 * phone sizes, at full length, on a tablet, and with 200% text. It fails on clipped text and
 * on a word that breaks between lines.
 */
export function defineScene(name: string, openScene: OpenScene, restoreScene?: RestoreScene) {
  for (const language of LANGUAGES) {
    test.describe(language, () => {
      test.use({ locale: language });
      test.beforeEach(() => i18n.changeLanguage(language));

      test(`${name} at the default text size`, async ({ page }) => {
        await openScene(page, language);
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await captureViewport(
            page,
            PHONE,
            `${language}/390-${colorScheme}/${name}`,
            restoreScene,
          );
          await captureViewport(
            page,
            SMALL_PHONE,
            `${language}/320-${colorScheme}/${name}`,
            restoreScene,
          );
        }
        await captureFullLength(page, PHONE, `${language}/full-length/${name}`, restoreScene);
        await captureViewport(page, TABLET, `${language}/tablet/${name}`, restoreScene);
      });

      test(`${name} with large text`, async ({ page }) => {
        // A later resize would render some texts again, at their unscaled size.
        await page.setViewportSize(SMALL_PHONE);
        await emulateFontScale(page, LARGE_FONT_SCALE);
        await openScene(page, language);
        // Deferred content must mount first, or its text keeps the default size.
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await scaleRenderedText(page, LARGE_FONT_SCALE);
        await captureFullLength(page, SMALL_PHONE, `${language}/large-text/${name}`);
      });
    });
  }
}
