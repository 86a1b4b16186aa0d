CREATE TABLE `device_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`device_id` text,
	`is_restoring` integer DEFAULT false NOT NULL,
	`is_revoked` integer DEFAULT false NOT NULL,
	`is_resyncing` integer DEFAULT false NOT NULL,
	`pull_cursor` text,
	`last_sync_at` integer,
	`clock_offset_ms` integer DEFAULT 0 NOT NULL,
	`trusted_time` integer DEFAULT 0 NOT NULL,
	`uptime_ms` integer DEFAULT 0 NOT NULL,
	`last_bill_sequence` integer DEFAULT 0 NOT NULL,
	`is_checklist_dismissed` integer DEFAULT false NOT NULL,
	`appearance` text DEFAULT 'system' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `image_uploads` (
	`image_id` text PRIMARY KEY NOT NULL,
	`receipt_id` text NOT NULL,
	`action_id` text NOT NULL,
	`stage` text DEFAULT 'upload' NOT NULL,
	`failure_count` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`action_id` text NOT NULL,
	`actor_id` text NOT NULL,
	`record_id` text NOT NULL,
	`rejection_code` text,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `outbox_by_record` ON `outbox` (`record_id`);--> statement-breakpoint
CREATE TABLE `pin_attempts` (
	`member_id` text PRIMARY KEY NOT NULL,
	`pin_version` integer NOT NULL,
	`failed_attempts` integer NOT NULL,
	`locked_until` text
);
--> statement-breakpoint
CREATE TABLE `unconfirmed_records` (
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	PRIMARY KEY(`entity`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `cash_balance` (
	`id` integer PRIMARY KEY NOT NULL,
	`amount` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `customer_summaries` (
	`customer_id` text PRIMARY KEY NOT NULL,
	`balance` integer NOT NULL,
	`archived` integer NOT NULL,
	`sort_name` text NOT NULL,
	`search_text` text NOT NULL,
	`last_activity_at` integer NOT NULL,
	`oldest_debt_at` integer NOT NULL,
	`earliest_due_date` text
);
--> statement-breakpoint
CREATE INDEX `customer_summaries_by_balance` ON `customer_summaries` (`balance`,`customer_id`);--> statement-breakpoint
CREATE INDEX `customer_summaries_by_name` ON `customer_summaries` (`sort_name`,`customer_id`);--> statement-breakpoint
CREATE INDEX `customer_summaries_by_activity` ON `customer_summaries` (`last_activity_at`,`customer_id`);--> statement-breakpoint
CREATE INDEX `customer_summaries_by_debt_age` ON `customer_summaries` (`oldest_debt_at`,`customer_id`);--> statement-breakpoint
CREATE TABLE `daily_sale_totals` (
	`dimension` text NOT NULL,
	`date` text NOT NULL,
	`subject` text NOT NULL,
	`unit` text NOT NULL,
	`quantity` integer NOT NULL,
	`amount` integer NOT NULL,
	`sale_count` integer NOT NULL,
	PRIMARY KEY(`dimension`, `date`, `subject`, `unit`)
);
--> statement-breakpoint
CREATE INDEX `daily_sale_totals_for_ranking` ON `daily_sale_totals` (`dimension`,`date`,`subject`,`unit`,`amount`,`quantity`,`sale_count`);--> statement-breakpoint
CREATE TABLE `daily_search_terms` (
	`date` text PRIMARY KEY NOT NULL,
	`tags` text NOT NULL,
	`texts` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `daily_totals` (
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`method` text NOT NULL,
	`category` text NOT NULL,
	`amount` integer NOT NULL,
	`entry_count` integer NOT NULL,
	PRIMARY KEY(`date`, `kind`, `method`, `category`)
);
--> statement-breakpoint
CREATE INDEX `daily_totals_by_kind` ON `daily_totals` (`kind`,`date`,`category`,`amount`);--> statement-breakpoint
CREATE TABLE `open_debts` (
	`customer_id` text NOT NULL,
	`transaction_id` text,
	`remaining_amount` integer NOT NULL,
	`occurred_at` integer NOT NULL,
	`due_date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `open_debts_by_customer` ON `open_debts` (`customer_id`,`transaction_id`);--> statement-breakpoint
CREATE INDEX `open_debts_by_due_date` ON `open_debts` (`due_date`,`remaining_amount`);--> statement-breakpoint
CREATE TABLE `payable_balances` (
	`payable_id` text PRIMARY KEY NOT NULL,
	`paid_amount` integer NOT NULL,
	`open_amount` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `payable_balances_by_open_amount` ON `payable_balances` (`open_amount`);--> statement-breakpoint
CREATE TABLE `receipt_keys` (
	`receipt_id` text NOT NULL,
	`duplicate_key` text NOT NULL,
	PRIMARY KEY(`receipt_id`, `duplicate_key`)
);
--> statement-breakpoint
CREATE INDEX `receipt_keys_by_key` ON `receipt_keys` (`duplicate_key`);--> statement-breakpoint
CREATE TABLE `stale_customers` (
	`customer_id` text PRIMARY KEY NOT NULL,
	`balance_change` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stale_receipts` (
	`receipt_id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stale_receipts_by_time` ON `stale_receipts` (`created_at`);--> statement-breakpoint
CREATE TABLE `audit_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`actor_id` text NOT NULL,
	`action` text NOT NULL,
	`target_id` text NOT NULL,
	`at` integer NOT NULL,
	`details` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `audit_entries_by_time` ON `audit_entries` (`at`,`id`);--> statement-breakpoint
CREATE INDEX `audit_entries_by_target` ON `audit_entries` (`target_id`,`at`);--> statement-breakpoint
CREATE TABLE `bank_confirmations` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`confirmed` integer NOT NULL,
	`source` text NOT NULL,
	`credit_key` text,
	`credit_date` text,
	`confirmed_by` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `businesses` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`currency` text NOT NULL,
	`opening_cash` integer NOT NULL,
	`created_at` integer NOT NULL,
	`owner_user_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `carry_forwards` (
	`id` text PRIMARY KEY NOT NULL,
	`subject` text NOT NULL,
	`subject_id` text,
	`amount` integer NOT NULL,
	`cutoff_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `carry_forwards_by_subject` ON `carry_forwards` (`subject_id`);--> statement-breakpoint
CREATE TABLE `cash_movements` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`amount` integer NOT NULL,
	`note` text,
	`occurred_at` integer NOT NULL,
	`created_by` text NOT NULL,
	`device_id` text NOT NULL,
	`voided` integer NOT NULL,
	`void_reason` text,
	`kind` text NOT NULL,
	`counted_amount` integer
);
--> statement-breakpoint
CREATE INDEX `cash_movements_by_time` ON `cash_movements` (`occurred_at`,`id`);--> statement-breakpoint
CREATE TABLE `catalog_items` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`name` text NOT NULL,
	`price` integer NOT NULL,
	`unit` text,
	`category` text,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`name` text NOT NULL,
	`phone_e_164` text,
	`credit_limit` integer,
	`note` text,
	`archived` integer NOT NULL,
	`opening_balance` integer NOT NULL,
	`payment_term_days` integer,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`label` text NOT NULL,
	`kind` text NOT NULL,
	`revoked` integer NOT NULL,
	`last_seen_at` integer NOT NULL,
	`bill_series` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `payables` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`supplier_name` text NOT NULL,
	`amount` integer NOT NULL,
	`due_date` text NOT NULL,
	`category` text,
	`note` text,
	`expense_transaction_id` text,
	`receipt_id` text,
	`cancelled` integer NOT NULL,
	`cancel_reason` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `payables_by_due_date` ON `payables` (`due_date`,`id`);--> statement-breakpoint
CREATE INDEX `payables_by_expense` ON `payables` (`expense_transaction_id`);--> statement-breakpoint
CREATE INDEX `payables_by_receipt` ON `payables` (`receipt_id`);--> statement-breakpoint
CREATE TABLE `receipts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`image_id` text NOT NULL,
	`image_hash` text NOT NULL,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`reasons` text NOT NULL,
	`extracted_amount` integer,
	`extracted_at` integer,
	`extracted_reference` text,
	`extracted_sender` text,
	`payee_account_ending` text,
	`confidence` real NOT NULL,
	`matched_transaction_id` text,
	`target_transaction_id` text,
	`duplicate_key` text,
	`duplicate_of_id` text,
	`duplicate_cleared_by` text,
	`rejection_reason` text,
	`checked_by` text NOT NULL,
	`device_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`corrections` text NOT NULL,
	`extraction` text
);
--> statement-breakpoint
CREATE INDEX `receipts_by_time` ON `receipts` (`created_at`,`id`,`extracted_sender`,`extracted_reference`,`extracted_amount`);--> statement-breakpoint
CREATE INDEX `receipts_by_status` ON `receipts` (`status`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `receipts_by_transaction` ON `receipts` (`matched_transaction_id`,`status`);--> statement-breakpoint
CREATE INDEX `receipts_by_original` ON `receipts` (`duplicate_of_id`);--> statement-breakpoint
CREATE INDEX `receipts_by_image_hash` ON `receipts` (`image_hash`);--> statement-breakpoint
CREATE TABLE `review_items` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`kind` text NOT NULL,
	`target_id` text NOT NULL,
	`note` text,
	`details` text NOT NULL,
	`created_by` text,
	`created_at` integer NOT NULL,
	`resolved_at` integer,
	`resolved_by` text
);
--> statement-breakpoint
CREATE INDEX `unresolved_review_items` ON `review_items` (`created_at`,`id`) WHERE "review_items"."resolved_at" is null;--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`payee_account_endings` text NOT NULL,
	`payee_names` text NOT NULL,
	`sale_categories` text NOT NULL,
	`expense_categories` text NOT NULL,
	`phone` text,
	`address` text,
	`payment_instructions` text,
	`payment_qr_image` text
);
--> statement-breakpoint
CREATE TABLE `staff_members` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`name` text NOT NULL,
	`role` text NOT NULL,
	`active` integer NOT NULL,
	`pin_version` integer NOT NULL,
	`locked_until` integer
);
--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`amount` integer NOT NULL,
	`note` text,
	`occurred_at` integer NOT NULL,
	`created_by` text NOT NULL,
	`device_id` text NOT NULL,
	`voided` integer NOT NULL,
	`void_reason` text,
	`kind` text NOT NULL,
	`method` text NOT NULL,
	`category` text NOT NULL,
	`customer_id` text,
	`reference` text,
	`source` text NOT NULL,
	`discount` integer NOT NULL,
	`bill_number` text,
	`due_date` text,
	`served_by` text,
	`payable_id` text,
	`group_id` text,
	`limit_approved_by` text,
	`till_sale_id` text,
	`items` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `transactions_by_time` ON `transactions` (`occurred_at`,`id`);--> statement-breakpoint
CREATE INDEX `transactions_by_customer` ON `transactions` (`customer_id`,`occurred_at`,`id`) WHERE "transactions"."customer_id" is not null;--> statement-breakpoint
CREATE INDEX `transactions_by_payable` ON `transactions` (`payable_id`) WHERE "transactions"."payable_id" is not null;--> statement-breakpoint
CREATE INDEX `transactions_by_group` ON `transactions` (`group_id`) WHERE "transactions"."group_id" is not null;