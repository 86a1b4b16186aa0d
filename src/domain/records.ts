import type * as Api from '@/api/generated';

export type Business = Api.BusinessRecord;
export type BusinessType = Business['type'];
export type Settings = Api.SettingsRecord;
export type StaffMember = Api.StaffMemberRecord;
export type Role = StaffMember['role'];
export type Device = Api.DeviceRecord;
export type Customer = Api.CustomerRecord;
export type Transaction = Api.TransactionRecord;
export type TransactionKind = Transaction['kind'];
export const TRANSACTION_KINDS: TransactionKind[] = [
  'sale',
  'credit_sale',
  'repayment',
  'expense',
  'supplier_payment',
  'write_off',
];
export type PaymentMethod = Transaction['method'];
export const MONEY_METHODS = ['cash', 'bank', 'card'] as const satisfies PaymentMethod[];
export const PAYMENT_METHODS = [...MONEY_METHODS, 'credit'] as const satisfies PaymentMethod[];
/** A method by which money moves at once. */
export type MoneyMethod = (typeof MONEY_METHODS)[number];
export type LineItem = Api.LineItem;
export type Receipt = Api.ReceiptRecord;
export type Payable = Api.PayableRecord;
export type CatalogItem = Api.CatalogItemRecord;
export type CashMovement = Api.CashMovementRecord;
export type BankConfirmation = Api.BankConfirmationRecord;
export type ReviewItem = Api.ReviewItemRecord;
export type AuditEntry = Api.AuditEntryRecord;
export type CarryForward = Api.CarryForward;

export interface RecordByEntity {
  business: Business;
  settings: Settings;
  staffMember: StaffMember;
  device: Device;
  customer: Customer;
  transaction: Transaction;
  receipt: Receipt;
  payable: Payable;
  catalogItem: CatalogItem;
  cashMovement: CashMovement;
  bankConfirmation: BankConfirmation;
  reviewItem: ReviewItem;
  auditEntry: AuditEntry;
  carryForward: CarryForward;
}

export type Entity = keyof RecordByEntity;

/** The entities that a device pushes, each after those that it refers to. The others are only pulled. */
export const WRITABLE_ENTITIES = [
  'business',
  'settings',
  'customer',
  'catalogItem',
  'payable',
  'transaction',
  'receipt',
  'cashMovement',
  'bankConfirmation',
  'reviewItem',
  'auditEntry',
] as const satisfies Entity[];

export type WritableEntity = (typeof WRITABLE_ENTITIES)[number];
