import type { Page } from '@playwright/test';

/** The height, in pixels, that the visible screen hides below its fold. */
export function measureScrollOverflow(page: Page) {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div')]
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

/** The visible texts that are truncated or that cross the right edge of the screen. */
export function findClippedTexts(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir="auto"]:not(input)')]
      .filter((text) => !text.closest('[aria-hidden="true"]') && text.checkVisibility())
      .filter(
        (text) =>
          text.scrollWidth > text.clientWidth + 1 ||
          text.getBoundingClientRect().right > window.innerWidth + 1,
      )
      .map((text) => text.innerText),
  );
}

/** The visible words that continue on a second line. "R$" and its number count as one word. */
export function findBrokenWords(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir] span')]
      .filter((text) => !text.closest('[aria-hidden="true"]') && text.checkVisibility())
      .flatMap((text) => [...text.childNodes].filter((node) => node instanceof Text))
      .flatMap((node) =>
        [...node.data.matchAll(/(R\$\s)?[\p{L}\d.,]+/gu)]
          .filter((word) => {
            const range = new Range();
            range.setStart(node, word.index);
            range.setEnd(node, word.index + word[0].length);
            return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
          })
          .map(([word]) => word),
      ),
  );
}
