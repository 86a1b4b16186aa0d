import { readFile } from 'node:fs/promises';

import type { MemberLogin } from '@dev/test-logins';

import type { App } from '../support/app';

export class ExportPage {
  constructor(private readonly app: App) {}

  async openFromMenu(owner: MemberLogin): Promise<void> {
    await this.app.openMenuItem('Settings');
    await this.app.enterPin(owner.pin);
    await this.app.pressButton(/^Export /);
  }

  /** Returns the file in the open share sheet. */
  async readSharedFile(): Promise<Buffer> {
    const download = this.app.page.waitForEvent('download');
    await this.app.getDialog('Share sheet').getByRole('link').click();
    return readFile(await (await download).path());
  }
}
