import type { App } from '../support/app';

/** The transaction list, entry details and cash screens. */
export class BooksPage {
  constructor(private readonly app: App) {}

  async search(text: string): Promise<void> {
    await this.app.page.getByRole('searchbox').fill(text);
  }

  async applyFilter(filterName: string, optionLabel: string): Promise<void> {
    await this.app.pressButton(filterName);
    await this.app.pressButton(optionLabel, this.app.getDialog(filterName));
  }

  async openTodayEntry(text: string): Promise<void> {
    await this.app.getRow(text, this.app.getSection("Today's entries")).click();
  }

  async voidOpenEntry(reason: string): Promise<void> {
    await this.app.pressButton('Void');
    await this.app.getField('Reason').fill(reason);
    await this.app.pressButton('Void entry');
  }

  async openCash(): Promise<void> {
    await this.app.getFigure('Cash on hand').getByRole('button').click();
  }
}
