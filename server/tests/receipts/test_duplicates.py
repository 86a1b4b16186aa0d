from tests.support.factories import build_receipt, build_verified_receipt, edit_record


def pull_statuses(device):
    return [receipt["status"] for receipt in device.pull_records("receipt")]


def test_later_receipt_with_the_same_reference_becomes_a_duplicate(shop):
    first, second = (build_verified_receipt(duplicateKey="700914482913") for _ in range(2))
    shop.device.push_records("receipt", first)

    assert shop.link_device().push_records("receipt", second) == ["applied"]

    expected_changes = {
        "status": "duplicate",
        "reasons": ["duplicate_reference"],
        "duplicateOfId": first["id"],
        "matchedTransactionId": None,
    }
    assert shop.device.pull_records("receipt") == [first, second | expected_changes]


def test_same_image_is_a_duplicate_even_when_cleared(shop, device):
    first = build_verified_receipt()
    second = build_verified_receipt(imageHash=first["imageHash"], duplicateClearedBy=shop.owner_id)

    device.push_records("receipt", first, second)

    assert device.pull_record("receipt", second["id"])["reasons"] == ["duplicate_image"]


def test_second_receipt_for_one_entry_becomes_a_mismatch(device):
    first = build_verified_receipt()
    second = build_verified_receipt(matchedTransactionId=first["matchedTransactionId"])
    device.push_records("receipt", first)

    device.push_records("receipt", second)

    expected_changes = {
        "status": "mismatch",
        "reasons": ["entry_already_linked"],
        "matchedTransactionId": None,
    }
    assert device.pull_record("receipt", second["id"]) == second | expected_changes


def test_cleared_reference_stays_verified(shop, device):
    device.push_records("receipt", build_verified_receipt(duplicateKey="1234"))

    device.push_records(
        "receipt", build_verified_receipt(duplicateKey="1234", duplicateClearedBy=shop.owner_id)
    )

    assert pull_statuses(device) == ["verified", "verified"]


def test_edit_of_the_first_receipt_is_not_a_duplicate_of_a_cleared_one(shop, device):
    first = build_verified_receipt(duplicateKey="1234")
    cleared = build_verified_receipt(duplicateKey="1234", duplicateClearedBy=shop.owner_id)
    device.push_records("receipt", first, cleared)

    device.push_records("receipt", edit_record(first, extractedSender="Karma"))

    assert pull_statuses(device) == ["verified", "verified"]


def test_rejecting_a_receipt_releases_its_reference(device):
    first, second = (build_verified_receipt(duplicateKey="1234") for _ in range(2))
    device.push_records("receipt", first)

    device.push_records("receipt", edit_record(first, status="rejected"), second)

    assert pull_statuses(device) == ["rejected", "verified"]


def test_unverified_receipt_does_not_reserve_its_reference(device):
    device.push_records("receipt", build_receipt(status="mismatch", duplicateKey="1234"))

    device.push_records("receipt", build_verified_receipt(duplicateKey="1234"))

    assert pull_statuses(device) == ["mismatch", "verified"]


def test_reference_of_another_business_is_not_a_duplicate(device, other_shop):
    other_shop.device.push_records("receipt", build_verified_receipt(duplicateKey="1234"))

    device.push_records("receipt", build_verified_receipt(duplicateKey="1234"))

    assert pull_statuses(device) == ["verified"]
