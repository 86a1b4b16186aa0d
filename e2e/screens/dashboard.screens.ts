import { TEST_LOGINS } from '@dev/test-logins';

import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

// The smallest viewport scrolls furthest, so the last section reaches its top.
test.use({ viewport: { width: 360, height: 640 } });

for (const [businessType, login] of Object.entries(TEST_LOGINS)) {
  test(`${businessType} dashboard from top to bottom`, async ({ app, page }) => {
    await app.signIn(login);
    await captureScreen(app, `dashboard-${businessType}-0`);
    const sections = await page.getByRole('region').all();
    for (const [index, section] of sections.entries()) {
      await section.evaluate((element) => element.scrollIntoView());
      await captureScreen(app, `dashboard-${businessType}-${index + 1}`);
    }
  });
}
