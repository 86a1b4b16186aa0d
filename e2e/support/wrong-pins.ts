import type { Locator } from '@playwright/test';

import type { App } from './app';

export async function submitWrongPins(app: App, attemptCount: number, scope?: Locator): Promise<void> {
  for (let attempt = 0; attempt < attemptCount; attempt++) await app.enterPin('0000', scope);
}
