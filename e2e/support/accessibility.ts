import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { TOUCH_TARGET } from '@/constants/theme';

const AXE_RULES = [
  'color-contrast',
  'button-name',
  'aria-command-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'label',
  'role-img-alt',
  'nested-interactive',
];
const CONTROL_SELECTOR =
  ':is([role="button"], [role="radio"], [role="checkbox"], [role="switch"], [role="tab"], input):visible:not([aria-hidden="true"] *)';

async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include('#root')
    .exclude('[aria-hidden="true"]')
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(-120)} ${node.any[0]?.message}`),
  );
}

function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator('#root')
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls: HTMLElement[], minimumSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minimumSize)
          .map(
            (control) =>
              `touch target: "${control.ariaLabel ?? control.textContent}" is ${control.offsetWidth}×${control.offsetHeight}`,
          ),
      TOUCH_TARGET,
    );
}

/** Checks text contrast, control labels and touch target sizes on the current screen. */
export async function expectAccessible(page: Page): Promise<void> {
  expect
    .soft([...(await listAxeViolations(page)), ...(await listSmallTargets(page))], page.url())
    .toEqual([]);
}
