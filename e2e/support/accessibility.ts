import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TOUCH_TARGET_PT = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'button',
  'input',
  'textarea',
  ...CONTROL_ROLES.map(role => `[role=${role}]`),
].join();
// WCAG exempts a target that is part of a line of text.
const INLINE_TARGET_SELECTOR = '[data-testid=syllableCell]';
// These rules concern keyboard focus in a browser. A phone has no Tab order.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // react-native-web removes the role of a modal that another modal covers.
    .exclude('[aria-modal]:not([role])')
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

async function findSmallTouchTargets(page: Page): Promise<string[]> {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .and(page.locator(`:not(${INLINE_TARGET_SELECTOR})`))
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(element => ({
        name: element.ariaLabel ?? element.innerText,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_TARGET_PT)
    .map(({ name, width, height }) => `touch-target: "${name}" is ${width} x ${height}`);
}

/** Returns one line for each distinct accessibility problem of the current screen. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  const problems = [...(await findSeriousViolations(page)), ...(await findSmallTouchTargets(page))];
  return [...new Set(problems)];
}
