import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROLS =
  'button, input, textarea, a, [role=button], [role=link], [role=radio], [role=switch], [role=checkbox], [role=tab]';

/** Holds whatever is showing to WCAG 2.2 AA in light and dark, to 44-point targets, and to 200% text. */
export async function expectAccessible(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA).analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
    );
    expect.soft(found, `${name}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await smallTargets(page), `${name}: small targets`).toEqual([]);
  expect.soft(await cutOffAtDoubleSize(page), `${name}: cut off at 200% text`).toEqual([]);
}

function smallTargets(page: Page) {
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter(
          (control) =>
            Math.min(control.getBoundingClientRect().width, control.getBoundingClientRect().height) < 43.5,
        )
        .map((control) => control.ariaLabel ?? control.textContent),
    );
}

/** Doubles every text as a phone's setting would, and lists those that no scrolling can bring into view. */
function cutOffAtDoubleSize(page: Page) {
  return page
    .locator('[dir=auto]')
    .filter({ visible: true })
    .evaluateAll((texts) => {
      const sizes = texts.map((text) => {
        const { fontSize, lineHeight } = getComputedStyle(text);
        return { text, fontSize, lineHeight, before: text.style.cssText };
      });
      for (const { text, fontSize, lineHeight } of sizes) {
        text.style.fontSize = `calc(${fontSize} * 2)`;
        text.style.lineHeight = `calc(${lineHeight} * 2)`;
      }
      const scrolls = (element, axis) =>
        element &&
        (/auto|scroll/.test(getComputedStyle(element)[axis]) || scrolls(element.parentElement, axis));
      const cut = texts.filter((text) => {
        const { left, right, bottom } = text.getBoundingClientRect();
        if ((left < 0 || right > innerWidth + 1) && !scrolls(text, 'overflowX')) return true;
        return bottom > innerHeight + 1 && !scrolls(text, 'overflowY');
      });
      for (const { text, before } of sizes) text.style.cssText = before;
      return cut.map((text) => text.textContent);
    });
}
