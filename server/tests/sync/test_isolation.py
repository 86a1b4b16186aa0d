from tests.support.factories import build_credit_sale, build_customer, build_transaction, edit_record


def test_record_with_another_business_id_does_not_overwrite_it(device, other_shop):
    customer = build_customer()
    other_shop.device.push_records("customer", customer)

    device.push_records("customer", edit_record(customer, name="Changed"))

    assert other_shop.device.pull_records("customer") == [customer]


def test_rejected_record_does_not_pull_another_business_version(device, other_shop):
    customer = build_customer()
    other_shop.device.push_records("customer", customer)

    device.push_records("customer", {"id": customer["id"]})

    assert device.pull_records("customer") == []


def test_record_cannot_reference_another_business_customer(device, other_shop):
    customer = build_customer()
    other_shop.device.push_records("customer", customer)

    assert device.push_records("transaction", build_credit_sale(customer)) == ["unknown_reference"]


def test_member_of_another_business_cannot_be_the_actor(device, other_shop):
    assert device.push_records("transaction", build_transaction(), actor_id=other_shop.owner_id) == [
        "forbidden"
    ]
