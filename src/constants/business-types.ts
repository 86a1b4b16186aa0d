import type { BusinessType, Role } from '@/domain/records';

import type { AccentName, IconName } from './theme';

export type MiddleTab = 'receipts' | 'customers' | 'payables';
export type QuickActionName =
  'addSale' | 'addExpense' | 'scanReceipt' | 'closeDay' | 'takeAdvance' | 'collectPayment';
export type WidgetName =
  | 'profit'
  | 'methodSplit'
  | 'topItems'
  | 'topServices'
  | 'takingsByWorker'
  | 'advancesHeld'
  | 'ageing'
  | 'dueThisWeek'
  | 'topBuyers'
  | 'payablesDue';

/** Everything that differs between business types. Screens read this record and never compare type names. */
export interface BusinessProfile {
  accent: AccentName;
  icon: IconName;
  /** The i18next context that selects this type's terms: `title_wholesale` overrides `title`. */
  termsContext: BusinessType;
  tabs: Record<Role, [MiddleTab, MiddleTab]>;
  quickActions: QuickActionName[];
  widgets: WidgetName[];
  defaultSaleCategories: string[];
  defaultExpenseCategories: string[];
  features: {
    saleEntry: 'keypad' | 'priceList' | 'bill';
    saleDocument: 'saleSlip' | 'serviceSlip' | 'numberedBill';
    /** Every credit sale gets a due date from the customer's terms and shows a payment status. */
    hasPaymentTerms: boolean;
  };
}

export const BUSINESS_TYPES: BusinessType[] = ['retail', 'service', 'wholesale'];

export const BUSINESS_PROFILES: Record<BusinessType, BusinessProfile> = {
  retail: {
    accent: 'blue',
    icon: 'storefront',
    termsContext: 'retail',
    tabs: { owner: ['receipts', 'customers'], staff: ['receipts', 'customers'] },
    quickActions: ['addSale', 'addExpense', 'scanReceipt', 'closeDay'],
    widgets: ['methodSplit', 'payablesDue', 'profit', 'topItems'],
    defaultSaleCategories: ['Groceries', 'Vegetables', 'Drinks', 'Snacks', 'Household', 'Other'],
    defaultExpenseCategories: ['Stock', 'Rent', 'Wages', 'Utilities', 'Transport', 'Other'],
    features: { saleEntry: 'keypad', saleDocument: 'saleSlip', hasPaymentTerms: false },
  },
  service: {
    accent: 'violet',
    icon: 'cut',
    termsContext: 'service',
    tabs: { owner: ['receipts', 'customers'], staff: ['receipts', 'customers'] },
    quickActions: ['addSale', 'addExpense', 'scanReceipt', 'takeAdvance'],
    widgets: ['takingsByWorker', 'advancesHeld', 'payablesDue', 'profit', 'topServices'],
    defaultSaleCategories: ['Services', 'Products', 'Other'],
    defaultExpenseCategories: ['Supplies', 'Rent', 'Wages', 'Utilities', 'Equipment', 'Other'],
    features: { saleEntry: 'priceList', saleDocument: 'serviceSlip', hasPaymentTerms: false },
  },
  wholesale: {
    accent: 'teal',
    icon: 'cube',
    termsContext: 'wholesale',
    tabs: { owner: ['customers', 'payables'], staff: ['customers', 'receipts'] },
    quickActions: ['addSale', 'addExpense', 'scanReceipt', 'collectPayment'],
    widgets: ['ageing', 'dueThisWeek', 'payablesDue', 'profit', 'topBuyers'],
    defaultSaleCategories: ['Goods', 'Delivery', 'Other'],
    defaultExpenseCategories: ['Stock', 'Freight', 'Rent', 'Wages', 'Fuel', 'Utilities', 'Other'],
    features: { saleEntry: 'bill', saleDocument: 'numberedBill', hasPaymentTerms: true },
  },
};
