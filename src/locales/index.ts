import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import audit from './en/audit.json';
import auth from './en/auth.json';
import cash from './en/cash.json';
import catalog from './en/catalog.json';
import common from './en/common.json';
import customers from './en/customers.json';
import dashboard from './en/dashboard.json';
import dataExport from './en/data-export.json';
import expenses from './en/expenses.json';
import menu from './en/menu.json';
import payables from './en/payables.json';
import profit from './en/profit.json';
import receipts from './en/receipts.json';
import reconciliation from './en/reconciliation.json';
import review from './en/review.json';
import sales from './en/sales.json';
import settings from './en/settings.json';
import statements from './en/statements.json';
import sync from './en/sync.json';
import transactions from './en/transactions.json';

const englishResources = {
  audit,
  auth,
  cash,
  catalog,
  common,
  customers,
  dashboard,
  dataExport,
  expenses,
  menu,
  payables,
  profit,
  receipts,
  reconciliation,
  review,
  sales,
  settings,
  statements,
  sync,
  transactions,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: englishResources },
  initAsync: false,
  // React Native renders plain text. Code that builds HTML escapes the finished string itself.
  interpolation: { escapeValue: false },
});
