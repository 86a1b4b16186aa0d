import pytest

from tests.extraction.pages import extract_bill, extract_page


@pytest.mark.parametrize(
    ("heading", "expected"),
    [
        ("Transaction Successful", "success"),
        ("Paid to Norbu Shop", "success"),
        ("Transaction Unsuccessful", "failed"),
        ("Transaction Unsucessful", "failed"),
        ("Payment was not successful", "failed"),
        ("Transfer could not be completed", "failed"),
        ("Payment to Norbu Shop failed", "failed"),
        ("Payment Pending", "pending"),
        ("Payment to Norbu Shop processing", "pending"),
        ("Confirm Transfer", "pending"),
        ("Money will be sent", "pending"),
        ("Fund Transfer", None),
    ],
)
def test_payment_state_follows_the_heading(heading, expected):
    assert extract_page(f"{heading}\nAmount: Nu. 750").payment_state == expected


def test_failure_outweighs_a_word_of_success():
    assert extract_page("Transaction Failed\nPaid: Nu. 750\nRefund successful").payment_state == "failed"


@pytest.mark.parametrize(
    "text",
    [
        "Remarks: pending bill",
        "To: Druk Food Processing",
        "Processing fee    Nu. 5",
        "If a payment has failed, call us",
    ],
)
def test_state_word_in_other_text_is_ignored(text):
    assert extract_page(f"Payment Successful\n{text}").payment_state == "success"


def test_success_in_a_notification_is_ignored():
    extraction = extract_page("Messages now\nRecharge successful\n\n\nFund Transfer\nAmount: Nu. 750")

    assert extraction.payment_state is None


def test_bill_is_paper_without_a_state():
    extraction = extract_bill("Total    750.00\nPaid by UPI    750.00")

    assert (extraction.kind, extraction.payment_state) == ("paper", None)


def test_declined_paper_slip_is_failed():
    assert extract_bill("Total    750.00\nDECLINED").payment_state == "failed"


def test_bill_payment_screen_is_a_screenshot():
    assert extract_page("Payment Successful\nBill No    4471\nTotal      Nu. 900").kind == "screenshot"


@pytest.mark.parametrize(
    "text", ["Payment failed. If debited, call us", "Message: Transaction failed", "Declined 10:15 AM"]
)
def test_failure_outside_a_heading_outweighs_an_implied_success(text):
    assert extract_page(f"{text}\nPaid to Norbu Shop\nNu. 750").payment_state == "failed"
