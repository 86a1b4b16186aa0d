"""Which member may push which record."""

from uuid import UUID

from tsideb.businesses.records import BusinessRecord, SettingsRecord, StaffMemberRecord
from tsideb.ledger.records import (
    AuditEntryRecord,
    CustomerRecord,
    PayableRecord,
    ReviewItemRecord,
    TransactionRecord,
)
from tsideb.receipts.records import ReceiptRecord
from tsideb.schemas import Record
from tsideb.sync.working_set import RecordKey, WorkingSet

EDITABLE_BUSINESS_FIELDS = {"name", "type", "opening_cash"}
STAFF_CUSTOMER_FIELDS = {"name", "phone_e164", "note"}
OWNER_RECEIPT_FIELDS = {"duplicate_cleared_by"}
STAFF_TRANSACTION_KINDS = {"sale", "credit_sale", "repayment", "expense"}
STAFF_REVIEW_KINDS = {"credit_limit_exceeded", "receipt_field_override", "mistake_report"}


def is_push_allowed(
    actor: StaffMemberRecord, stored: Record | None, pushed: Record, working_set: WorkingSet
) -> bool:
    if actor.is_active_owner:
        return _is_allowed_for_owner(stored, pushed)
    # A deactivated member keeps the staff's rights, so that their offline sales are not lost.
    if stored is None:
        return _can_staff_create(actor.id, pushed, working_set)
    return _can_staff_edit(stored, pushed)


def keep_owner_fields(stored: Record, pushed: Record) -> Record:
    """Return a staff edit with the stored values of the fields that only owners may change.

    An offline device pushes the whole record, with values that an owner may have changed meanwhile.
    An edit of nothing but such fields is returned unchanged, and is then forbidden.
    """
    changed_fields = list_changed_fields(stored, pushed)
    match stored, pushed:
        case CustomerRecord(), CustomerRecord():
            owner_fields = changed_fields - STAFF_CUSTOMER_FIELDS
        case ReceiptRecord(image_id=stored_id), ReceiptRecord(image_id=pushed_id) if stored_id == pushed_id:
            owner_fields = changed_fields & OWNER_RECEIPT_FIELDS
        case _:
            return pushed
    if owner_fields == changed_fields:
        return pushed
    return pushed.model_copy(update={name: getattr(stored, name) for name in owner_fields})


def _is_allowed_for_owner(stored: Record | None, pushed: Record) -> bool:
    match pushed:
        case BusinessRecord():
            return stored is not None and list_changed_fields(stored, pushed) <= EDITABLE_BUSINESS_FIELDS
        case SettingsRecord():
            return stored is not None
        case AuditEntryRecord():
            return stored is None
    return True


def _can_staff_create(actor_id: UUID, record: Record, working_set: WorkingSet) -> bool:
    match record:
        case TransactionRecord(voided=False, source="app", till_sale_id=None, payable_id=None):
            return record.kind in STAFF_TRANSACTION_KINDS and record.created_by == actor_id
        case PayableRecord(cancelled=False, expense_transaction_id=UUID() as expense_id):
            expense = working_set.find_record(RecordKey("transaction", expense_id))
            return isinstance(expense, TransactionRecord) and expense.is_expense_on_credit
        case CustomerRecord(credit_limit=None, payment_term_days=None, opening_balance=0, archived=False):
            return True
        case ReceiptRecord(duplicate_cleared_by=None):
            return True
        case ReviewItemRecord(resolved_at=None, resolved_by=None):
            return record.kind in STAFF_REVIEW_KINDS
        case AuditEntryRecord():
            return record.actor_id == actor_id
    return False


def _can_staff_edit(stored: Record, pushed: Record) -> bool:
    match pushed:
        case CustomerRecord():
            return list_changed_fields(stored, pushed) <= STAFF_CUSTOMER_FIELDS
        case ReceiptRecord():
            return OWNER_RECEIPT_FIELDS.isdisjoint(list_changed_fields(stored, pushed))
    return False


def list_changed_fields(stored: Record, pushed: Record) -> set[str]:
    return {name for name, value in pushed if value != getattr(stored, name)} - {"updated_at"}
