import type { MiddleTab } from '@/constants/business-types';
import type { IconName, Tone } from '@/constants/theme';
import type menuTexts from '@/locales/en/menu.json';

export interface MenuItem {
  name: keyof typeof menuTexts.items;
  path: string;
  icon: IconName;
  tone: Tone;
  isForStaff?: boolean;
  /** The item is left out while the tab bar shows this tab. */
  tab?: MiddleTab;
}

export const MENU_SECTIONS: { name: keyof typeof menuTexts.sections; items: MenuItem[] }[] = [
  {
    name: 'books',
    items: [
      { name: 'transactions', path: '/transactions', icon: 'list', tone: 'accent', isForStaff: true },
      { name: 'profit', path: '/profit', icon: 'bar-chart', tone: 'accent' },
      { name: 'cash', path: '/cash', icon: 'wallet', tone: 'accent' },
      { name: 'payables', path: '/payables', icon: 'calendar', tone: 'accent', tab: 'payables' },
      { name: 'reminders', path: '/reminders', icon: 'notifications', tone: 'accent' },
    ],
  },
  {
    name: 'checks',
    items: [
      { name: 'review', path: '/review', icon: 'flag', tone: 'positive' },
      {
        name: 'receipts',
        path: '/receipts',
        icon: 'receipt',
        tone: 'positive',
        isForStaff: true,
        tab: 'receipts',
      },
      { name: 'closeDay', path: '/close-day', icon: 'moon', tone: 'positive' },
      { name: 'reconciliation', path: '/reconciliation', icon: 'business', tone: 'positive' },
    ],
  },
  {
    name: 'shop',
    items: [
      { name: 'catalog', path: '/catalog', icon: 'pricetags', tone: 'neutral' },
      { name: 'settings', path: '/settings', icon: 'settings', tone: 'neutral' },
    ],
  },
];
