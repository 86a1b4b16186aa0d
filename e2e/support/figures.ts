import { expect, type Locator } from '@playwright/test';

import type { App } from './app';

/** Checks labelled amounts or detail lines: `{ Total: 'Nu 500.00' }`. */
export async function expectFigures(
  app: App,
  textsByLabel: Record<string, string>,
  scope?: Locator,
): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await expect(app.getFigure(label, scope)).toContainText(text);
  }
}
