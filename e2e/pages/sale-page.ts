import type { App } from '../support/app';

type MethodLabel = 'Cash' | 'Bank' | 'Card' | 'Credit';

export class SalePage {
  constructor(private readonly app: App) {}

  /** Records a sale from a retail shop's dashboard. `keys` is an amount or a calculation: "3×45+120". */
  async addSale(keys: string, method: MethodLabel = 'Cash'): Promise<void> {
    await this.app.pressButton('Add sale');
    await this.app.selectOption(method);
    await this.submitAmount(keys);
  }

  /** Types `keys` on the open retail Add sale screen, and saves. */
  async submitAmount(keys: string): Promise<void> {
    await this.app.pressKeys(keys);
    await this.app.pressButton('Save sale');
  }
}
