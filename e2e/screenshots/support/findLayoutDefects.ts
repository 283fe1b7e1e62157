import type { Page } from '@playwright/test';
import { sizes } from '../../../src/styles/tokens';

const CONTROL_SELECTOR = ['button', 'link', 'switch', 'radio', 'checkbox', 'tab']
  .map((role) => `[role=${role}]`)
  .concat('input', 'textarea')
  .join(',');

/** Lists the visible controls that are too small or unlabelled, and words that do not fit. */
export function findLayoutDefects(page: Page): Promise<string[]> {
  return page.evaluate(
    ({ controlSelector, minTargetSize }) => {
      const selectVisible = (selector: string): HTMLElement[] =>
        [...document.querySelectorAll<HTMLElement>(selector)].filter(
          (element) => element.offsetWidth > 0 && !element.closest('[aria-hidden=true]'),
        );
      const defects: string[] = [];

      for (const control of selectVisible(controlSelector)) {
        const { offsetWidth, offsetHeight, ariaLabel } = control;
        if (!ariaLabel) defects.push(`control without a label: ${control.textContent}`);
        if (Math.min(offsetWidth, offsetHeight) < minTargetSize) {
          defects.push(`target of ${offsetWidth}×${offsetHeight}: ${ariaLabel}`);
        }
      }

      for (const text of selectVisible('[dir=auto]:not(input, textarea)')) {
        const node = text.firstChild;
        if (!(node instanceof Text)) continue;
        for (const word of node.data.matchAll(/\p{L}{2,16}(?!\p{L})(?<!\p{L}{17})/gu)) {
          const range = new Range();
          range.setStart(node, word.index);
          range.setEnd(node, word.index + word[0].length);
          const lineTops = new Set([...range.getClientRects()].map((rect) => rect.top));
          if (lineTops.size > 1) defects.push(`word broken across lines: ${word[0]}`);
        }
        if (text.getBoundingClientRect().right > innerWidth + 1) {
          defects.push(`text beyond the screen edge: ${node.data}`);
        }
      }
      return defects;
    },
    { controlSelector: CONTROL_SELECTOR, minTargetSize: sizes.touchTarget },
  );
}
