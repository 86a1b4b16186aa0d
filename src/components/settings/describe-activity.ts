import { compact } from 'es-toolkit';

import type { IconName } from '@/constants/theme';
import type { Activity, TargetEntity } from '@/db/repositories/activity-log';
import { formatAmount } from '@/domain/money';
import { i18n } from '@/locales';

const TARGET_PATHS: Record<TargetEntity, (targetId: string) => string> = {
  transaction: (id) => `/transactions/${id}`,
  receipt: (id) => `/receipts/${id}`,
  customer: (id) => `/customers/${id}`,
  payable: (id) => `/payables/${id}`,
  staffMember: (id) => `/settings/staff/${id}`,
  cashMovement: () => '/cash',
  device: () => '/settings/devices',
};

const SETTINGS_FIELD_PATHS: Record<string, string> = {
  phone: '/settings/business',
  address: '/settings/business',
  saleCategories: '/settings/categories',
  expenseCategories: '/settings/categories',
  payeeAccountEndings: '/settings/payee-accounts',
  payeeNames: '/settings/payee-accounts',
  paymentInstructions: '/settings/payee-accounts',
  paymentQrImage: '/settings/payee-accounts',
};

/** By the part of an action before its dot. `path` applies when the target has no page of its own. */
const SUBJECTS: Record<string, { icon: IconName; path?: string }> = {
  transaction: { icon: 'list' },
  receipt: { icon: 'receipt' },
  customer: { icon: 'person' },
  payable: { icon: 'calendar' },
  staff: { icon: 'people' },
  device: { icon: 'phone-portrait' },
  account: { icon: 'key' },
  sync: { icon: 'sync' },
  settings: { icon: 'settings' },
  cash: { icon: 'wallet', path: '/cash' },
  review: { icon: 'flag', path: '/review' },
  bank: { icon: 'business', path: '/reconciliation' },
  business: { icon: 'storefront', path: '/settings/business' },
  till: { icon: 'calculator', path: '/settings/till' },
};

/** A later version of the app on another device can log an action that this one has no label for. */
export function getAuditLabel(action: string): string {
  return i18n.t(action, { ns: 'audit', defaultValue: i18n.t('settings:activity.unknownAction') });
}

function describeTarget({ targetName, targetAmount, details }: Activity): string {
  const fieldLabels: Record<string, string> = i18n.t('settings:fields', { returnObjects: true });
  const amount = targetAmount ?? details.amount;
  return compact([
    typeof amount === 'number' && formatAmount(amount),
    typeof details.reason === 'string' ? details.reason : targetName,
    targetName === null &&
      Array.isArray(details.fields) &&
      compact(details.fields.map((field) => fieldLabels[field])).join(', '),
  ]).join(' · ');
}

function getSettingsPath({ action, details }: Activity): string | undefined {
  return action === 'settings.edited' && Array.isArray(details.fields)
    ? SETTINGS_FIELD_PATHS[details.fields[0]]
    : undefined;
}

export function describeActivity(activity: Activity): {
  icon: IconName;
  title: string;
  target: string;
  path?: string;
} {
  const { action, targetEntity, targetId } = activity;
  const subject = SUBJECTS[action.split('.')[0] ?? ''];
  return {
    icon: subject?.icon ?? 'time',
    title: getAuditLabel(action),
    target: describeTarget(activity),
    path:
      targetEntity === null
        ? (subject?.path ?? getSettingsPath(activity))
        : TARGET_PATHS[targetEntity](targetId),
  };
}
