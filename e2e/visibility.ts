import type { Page } from '@playwright/test';

/** Playwright keeps every page visible, so the page is told what a switch of tabs would tell it. */
export function setTabHidden(page: Page, hidden: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible',
  );
}
