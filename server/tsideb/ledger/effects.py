"""What a transaction adds to cash on hand, to a customer's balance and to the paid part of a payable."""

from tsideb.ledger.records import TransactionRecord

CASH_SIGN_BY_KIND = {"sale": 1, "repayment": 1, "expense": -1, "supplier_payment": -1}
BALANCE_SIGN_BY_KIND = {"credit_sale": 1, "repayment": -1, "write_off": -1}


def compute_cash_effect(transaction: TransactionRecord) -> int:
    if transaction.voided or transaction.method != "cash":
        return 0
    return CASH_SIGN_BY_KIND[transaction.kind] * transaction.amount


def compute_balance_effect(transaction: TransactionRecord) -> int:
    return 0 if transaction.voided else BALANCE_SIGN_BY_KIND.get(transaction.kind, 0) * transaction.amount


def compute_payable_effect(transaction: TransactionRecord) -> int:
    return 0 if transaction.voided else transaction.amount
