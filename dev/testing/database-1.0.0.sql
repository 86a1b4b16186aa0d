-- The rows of a device on version 1.0.0, for the schema of the first migration. Never regenerate them.
INSERT INTO audit_entries (id, updated_at, actor_id, action, target_id, at, details)
  VALUES ('00000000-0000-4000-8000-000000000112', 1799481600000, '00000000-0000-4000-8000-000000000001', 'cash.moved', '00000000-0000-4000-8000-000000000111', 1799481600000, '{"kind":"cash_in","amount":30000,"occurredAt":1799481600000}');
INSERT INTO audit_entries (id, updated_at, actor_id, action, target_id, at, details)
  VALUES ('00000000-0000-4000-8000-000000000117', 1799481600000, '00000000-0000-4000-8000-000000000001', 'bank.confirmed', '00000000-0000-4000-8000-000000000114', 1799481600000, '{}');
INSERT INTO bank_confirmations (id, updated_at, confirmed, source, confirmed_by)
  VALUES ('00000000-0000-4000-8000-000000000114', 1799481600000, 1, 'manual', '00000000-0000-4000-8000-000000000001');
INSERT INTO businesses (id, updated_at, name, type, currency, opening_cash, created_at, owner_user_id)
  VALUES ('00000000-0000-4000-8000-000000000010', 1767204000000, 'Karma General Shop', 'retail', 'BTN', 100000, 1767204000000, '00000000-0000-4000-8000-000000000010');
INSERT INTO carry_forwards (id, subject, amount, cutoff_at)
  VALUES ('00000000-0000-4000-8000-000000000127', 'cash', 4000, 1736359200000);
INSERT INTO cash_balance (id, amount)
  VALUES (1, 164000);
INSERT INTO cash_movements (id, updated_at, amount, occurred_at, created_by, device_id, voided, kind)
  VALUES ('00000000-0000-4000-8000-000000000111', 1799481600000, 30000, 1799481600000, '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002', 0, 'cash_in');
INSERT INTO catalog_items (id, updated_at, name, price, unit, archived)
  VALUES ('00000000-0000-4000-8000-000000000126', 1799481600000, 'Red rice', 9000, 'kg', 0);
INSERT INTO customer_summaries (customer_id, balance, archived, sort_name, search_text, last_activity_at, oldest_debt_at, earliest_due_date)
  VALUES ('00000000-0000-4000-8000-000000000101', 14000, 0, 'ཀརྨ་དབང་མོ', 'ཀརྨ་དབང་མོ 17123456', 1799481600000, 1799481600000, '2027-02-08');
INSERT INTO customers (id, updated_at, name, phone_e_164, archived, opening_balance, created_at)
  VALUES ('00000000-0000-4000-8000-000000000101', 1799481600000, 'ཀརྨ་དབང་མོ', '+97517123456', 0, 5000, 1799481600000);
INSERT INTO daily_sale_totals (dimension, date, subject, unit, quantity, amount, sale_count)
  VALUES ('item', '2027-01-09', 'Red rice', 'kg', 1000, 9000, 1);
INSERT INTO daily_sale_totals (dimension, date, subject, unit, quantity, amount, sale_count)
  VALUES ('worker', '2027-01-09', '', '', 0, 109000, 3);
INSERT INTO daily_sale_totals (dimension, date, subject, unit, quantity, amount, sale_count)
  VALUES ('customer', '2027-01-09', '00000000-0000-4000-8000-000000000101', '', 0, 9000, 1);
INSERT INTO daily_search_terms (date, tags, texts)
  VALUES ('2027-01-09', '<9000>' || char(10) || '<00000000-0000-4000-8000-000000000003>' || char(10) || '<app>' || char(10) || '<20000>' || char(10) || '<00000000-0000-4000-8000-000000000001>' || char(10) || '<50000>', 'Groceries' || char(10) || 'Red rice' || char(10) || 'Stock' || char(10) || 'Norbu Wholesale');
INSERT INTO daily_totals (date, kind, method, category, amount, entry_count)
  VALUES ('2027-01-09', 'credit_sale', 'credit', 'Groceries', 9000, 1);
INSERT INTO daily_totals (date, kind, method, category, amount, entry_count)
  VALUES ('2027-01-09', 'expense', 'cash', 'Stock', 20000, 1);
INSERT INTO daily_totals (date, kind, method, category, amount, entry_count)
  VALUES ('2027-01-09', 'sale', 'bank', 'Groceries', 50000, 1);
INSERT INTO daily_totals (date, kind, method, category, amount, entry_count)
  VALUES ('2027-01-09', 'sale', 'cash', 'Groceries', 50000, 1);
INSERT INTO device_state (id, device_id, is_restoring, is_revoked, is_resyncing, pull_cursor, clock_offset_ms, trusted_time, uptime_ms, last_bill_sequence, is_checklist_dismissed, appearance)
  VALUES (1, '00000000-0000-4000-8000-000000000002', 0, 0, 0, 'cursor', 0, 0, 0, 0, 0, 'system');
INSERT INTO devices (id, updated_at, label, kind, revoked, last_seen_at, bill_series)
  VALUES ('00000000-0000-4000-8000-000000000002', 1767204000000, 'Test phone', 'phone', 0, 1799481600000, 'A');
INSERT INTO image_uploads (image_id, receipt_id, action_id, stage, failure_count)
  VALUES ('00000000-0000-4000-8000-000000000121', '00000000-0000-4000-8000-000000000123', '00000000-0000-4000-8000-000000000122', 'upload', 0);
INSERT INTO open_debts (customer_id, transaction_id, remaining_amount, occurred_at, due_date)
  VALUES ('00000000-0000-4000-8000-000000000101', '00000000-0000-4000-8000-000000000103', 9000, 1799481600000, '2027-02-08');
INSERT INTO open_debts (customer_id, remaining_amount, occurred_at, due_date)
  VALUES ('00000000-0000-4000-8000-000000000101', 5000, 1799481600000, '2027-02-08');
INSERT INTO outbox (sequence, action_id, actor_id, record_id, payload)
  VALUES (10, '00000000-0000-4000-8000-000000000118', '00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000119', '{"entity":"transaction","data":{"category":"Groceries","customerId":null,"reference":null,"note":null,"source":"app","voided":false,"voidReason":null,"items":[],"discount":0,"billNumber":null,"dueDate":null,"servedBy":null,"payableId":null,"groupId":null,"limitApprovedBy":null,"tillSaleId":null,"id":"00000000-0000-4000-8000-000000000119","occurredAt":1799481600000,"createdBy":"00000000-0000-4000-8000-000000000003","deviceId":"00000000-0000-4000-8000-000000000002","kind":"sale","method":"cash","amount":50000,"updatedAt":1799481600000}}');
INSERT INTO payable_balances (payable_id, paid_amount, open_amount)
  VALUES ('00000000-0000-4000-8000-000000000106', 20000, 70000);
INSERT INTO payables (id, updated_at, supplier_name, amount, due_date, cancelled, created_at)
  VALUES ('00000000-0000-4000-8000-000000000106', 1799481600000, 'Norbu Wholesale', 90000, '2027-01-16', 0, 1799481600000);
INSERT INTO receipts (id, updated_at, image_id, image_hash, kind, status, reasons, confidence, checked_by, device_id, created_at, corrections)
  VALUES ('00000000-0000-4000-8000-000000000123', 1799481600000, '00000000-0000-4000-8000-000000000121', 'aaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaa', 'screenshot', 'processing', '[]', 0, '00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000002', 1799481600000, '[]');
INSERT INTO review_items (id, updated_at, kind, target_id, note, details, created_by, created_at)
  VALUES ('00000000-0000-4000-8000-000000000125', 1799481600000, 'mistake_report', '00000000-0000-4000-8000-000000000114', 'Wrong amount', '{}', '00000000-0000-4000-8000-000000000003', 1799481600000);
INSERT INTO settings (id, updated_at, payee_account_endings, payee_names, sale_categories, expense_categories)
  VALUES ('00000000-0000-4000-8000-000000000010', 1767204000000, '["4821"]', '[]', '["Groceries","Other"]', '["Stock","Other"]');
INSERT INTO staff_members (id, updated_at, name, role, active, pin_version)
  VALUES ('00000000-0000-4000-8000-000000000001', 1767204000000, 'Karma Dorji', 'owner', 1, 1);
INSERT INTO staff_members (id, updated_at, name, role, active, pin_version)
  VALUES ('00000000-0000-4000-8000-000000000003', 1767204000000, 'Pema Lhamo', 'staff', 1, 1);
INSERT INTO transactions (id, updated_at, amount, occurred_at, created_by, device_id, voided, kind, method, category, customer_id, source, discount, items)
  VALUES ('00000000-0000-4000-8000-000000000103', 1799481600000, 9000, 1799481600000, '00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000002', 0, 'credit_sale', 'credit', 'Groceries', '00000000-0000-4000-8000-000000000101', 'app', 0, '[{"name":"Red rice","quantity":1000,"unit":"kg","unitPrice":9000,"amount":9000}]');
INSERT INTO transactions (id, updated_at, amount, note, occurred_at, created_by, device_id, voided, kind, method, category, source, discount, payable_id, items)
  VALUES ('00000000-0000-4000-8000-000000000108', 1799481600000, 20000, 'Norbu Wholesale', 1799481600000, '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002', 0, 'expense', 'cash', 'Stock', 'app', 0, '00000000-0000-4000-8000-000000000106', '[]');
INSERT INTO transactions (id, updated_at, amount, occurred_at, created_by, device_id, voided, kind, method, category, source, discount, items)
  VALUES ('00000000-0000-4000-8000-000000000114', 1799481600000, 50000, 1799481600000, '00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000002', 0, 'sale', 'bank', 'Groceries', 'app', 0, '[]');
INSERT INTO transactions (id, updated_at, amount, occurred_at, created_by, device_id, voided, kind, method, category, source, discount, items)
  VALUES ('00000000-0000-4000-8000-000000000119', 1799481600000, 50000, 1799481600000, '00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000002', 0, 'sale', 'cash', 'Groceries', 'app', 0, '[]');
UPDATE sqlite_sequence SET seq = 12 WHERE name = 'outbox';
