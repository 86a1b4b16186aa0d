"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.schema import SchemaItem

revision = "0001"
down_revision = None


def upgrade() -> None:
    create_account_tables()
    create_business_tables()
    create_ledger_tables()
    create_receipt_tables()
    create_sync_tables()
    create_retention_tables()


def downgrade() -> None:
    op.execute(
        "DROP TABLE retention_notices, carried_totals, retention_batches, tombstones, processed_sequences,"
        " receipt_images, receipts, audit_entries, review_items, cash_movements, bank_confirmations,"
        " transactions, payables, catalog_items, customers, till_pairing_codes, devices, staff_members,"
        " settings, business_profiles, deleted_businesses, businesses, login_codes, users"
    )


def create_account_tables() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.LargeBinary, nullable=False),
        sa.Column("email_digest", sa.LargeBinary, nullable=False, unique=True),
        sa.Column("password_hash", sa.LargeBinary, nullable=False),
    )
    op.create_table(
        "login_codes",
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("digest", sa.LargeBinary, nullable=False),
        sa.Column("expires_at", sa.BigInteger, nullable=False),
        sa.Column("attempt_count", sa.BigInteger, nullable=False),
    )
    op.create_table(
        "businesses",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("owner_user_id", sa.Uuid, nullable=False, unique=True),
        sa.Column("owner_member_id", sa.Uuid, nullable=False),
        sa.Column("last_revision_by_entity", JSONB, nullable=False),
        sa.Column("sync_epoch", sa.Uuid, nullable=False),
        sa.ForeignKeyConstraint(["owner_user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_table("deleted_businesses", sa.Column("id", sa.Uuid, primary_key=True))


def create_business_tables() -> None:
    create_record_table("business_profiles")
    create_record_table("settings")
    create_record_table(
        "staff_members",
        sa.Column("pin_hash", sa.LargeBinary, nullable=False),
        sa.Column("failed_attempts", sa.BigInteger, nullable=False),
    )
    create_record_table(
        "devices",
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("revoked", sa.Boolean, nullable=False),
        sa.Column("last_seen_at", sa.BigInteger, nullable=False),
        sa.Column("till_socket_id", sa.Text),
    )
    create_scoped_table(
        "till_pairing_codes",
        sa.Column("digest", sa.LargeBinary, nullable=False, unique=True),
        sa.Column("expires_at", sa.BigInteger, nullable=False),
    )


def create_ledger_tables() -> None:
    create_record_table("customers")
    create_record_table("catalog_items")
    create_expiring_table("payables")
    create_expiring_table(
        "transactions",
        sa.Column("customer_id", sa.Uuid),
        sa.Column("payable_id", sa.Uuid),
        sa.Column("till_fingerprint", sa.LargeBinary),
        build_foreign_key("customer_id", "customers"),
        build_foreign_key("payable_id", "payables"),
    )
    for column_name in ("customer_id", "payable_id"):
        is_present = sa.text(f"{column_name} IS NOT NULL")
        op.create_index(None, "transactions", ["business_id", column_name], postgresql_where=is_present)
    create_record_table("bank_confirmations", build_foreign_key("id", "transactions"))
    create_expiring_table("cash_movements")
    create_expiring_table("review_items", sa.Column("target_id", sa.Uuid, nullable=False))
    op.create_index(None, "review_items", ["business_id", "target_id"])
    create_expiring_table("audit_entries")


def create_receipt_tables() -> None:
    create_expiring_table("receipts", sa.Column("unique_key_digests", ARRAY(sa.LargeBinary), nullable=False))
    op.create_index(None, "receipts", ["unique_key_digests"], postgresql_using="gin")
    create_scoped_table(
        "receipt_images",
        sa.Column("receipt_id", sa.Uuid, primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("extraction", sa.LargeBinary),
    )


def create_sync_tables() -> None:
    create_scoped_table(
        "processed_sequences",
        sa.Column("device_id", sa.Uuid, primary_key=True),
        sa.Column("sequence", sa.BigInteger, primary_key=True),
        sa.Column("outcome", sa.Text, nullable=False),
        sa.Column("code", sa.Text),
        sa.Column("processed_at", sa.BigInteger, nullable=False),
    )
    create_scoped_table(
        "tombstones",
        sa.Column("record_id", sa.Uuid, primary_key=True),
        sa.Column("entity", sa.Text, primary_key=True),
    )


def create_retention_tables() -> None:
    create_record_table("retention_batches")
    create_scoped_table(
        "carried_totals",
        sa.Column("subject", sa.Text, primary_key=True),
        sa.Column("subject_id", sa.Uuid, primary_key=True),
        sa.Column("amount", sa.LargeBinary, nullable=False),
    )
    create_scoped_table(
        "retention_notices",
        sa.Column("sent_at", sa.BigInteger, primary_key=True),
        sa.Column("covers_before", sa.BigInteger, nullable=False),
        sa.Column("covers_revision", sa.BigInteger, nullable=False),
    )


def create_scoped_table(name: str, *items: SchemaItem) -> None:
    business = sa.ForeignKey("businesses.id", ondelete="CASCADE")
    op.create_table(name, sa.Column("business_id", sa.Uuid, business, primary_key=True), *items)


def create_record_table(name: str, *items: SchemaItem) -> None:
    create_scoped_table(
        name,
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("payload", sa.LargeBinary, nullable=False),
        *items,
    )
    op.create_index(None, name, ["business_id", "revision"])


def create_expiring_table(name: str, *items: SchemaItem) -> None:
    create_record_table(name, sa.Column("dated_at", sa.BigInteger, nullable=False), *items)
    op.create_index(None, name, ["business_id", "dated_at"])


def build_foreign_key(column_name: str, table_name: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["business_id", column_name],
        [f"{table_name}.business_id", f"{table_name}.id"],
        deferrable=True,
        initially="DEFERRED",
    )
