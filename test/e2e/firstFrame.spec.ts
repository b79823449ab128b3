import { expect, test, type Page } from '@playwright/test';

import { CALCULATOR_TYPES } from '../../src/engine';
import { fillFields, openCalculator, SAMPLE_FIELDS, submitForm } from './calculators';
import { openPreview } from './preview';

const VIEWPORTS = { phone: { width: 390, height: 844 }, tablet: { width: 820, height: 1180 } };

/** Resolves at the first commit of Result, with whether its content fills the screen or is whole. */
function observeFirstCommit(page: Page) {
  return page.evaluateHandle(() => ({
    isComplete: new Promise<boolean>((resolve) => {
      const observer = new MutationObserver(() => {
        const heading = [...document.querySelectorAll('[role="heading"]')].findLast((element) =>
          element.textContent.includes('R$'),
        );
        let scrollView = heading?.parentElement;
        while (scrollView && getComputedStyle(scrollView).overflowY !== 'auto') {
          scrollView = scrollView.parentElement;
        }
        if (!scrollView) return;
        observer.disconnect();
        const hasLastSection = scrollView.textContent.includes('Dados usados');
        resolve(scrollView.scrollHeight > scrollView.clientHeight || hasLastSection);
      });
      observer.observe(document.body, { childList: true, subtree: true });
    }),
  }));
}

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  for (const type of CALCULATOR_TYPES) {
    test(`the first frame of the ${type} result has no gap on a ${device}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await openPreview(page);
      await openCalculator(page, type);
      await fillFields(page, SAMPLE_FIELDS[type]);
      const firstCommit = await observeFirstCommit(page);

      await submitForm(page);

      expect(await firstCommit.evaluate(({ isComplete }) => isComplete)).toBe(true);
    });
  }
}
