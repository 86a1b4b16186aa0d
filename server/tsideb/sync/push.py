"""Processes a device's records in order, in one transaction."""

from collections.abc import Sequence

from pydantic import ValidationError

from tsideb.auth.tokens import DeviceClaims
from tsideb.ledger.review_items import add_review_item
from tsideb.sync import live, sequences
from tsideb.sync.batch import PushBatch
from tsideb.sync.changes import ChangeSet, change_business
from tsideb.sync.schemas import InvalidEnvelope, PushItem, PushOutcome, PushResult, RejectionCode


def push_records(device: DeviceClaims, items: Sequence[PushItem]) -> list[PushResult]:
    with change_business(device.business_id) as changes:
        results = sequences.load_results(device, [item.sequence for item in items])
        new_items = [item for item in items if item.sequence not in results]
        if device.device_id not in live.list_linked_device_ids(device.business_id):
            outcomes = [_hold_item(changes, device, item) for item in new_items]
        else:
            outcomes = PushBatch(changes, new_items).apply_items()
        new_results = list(map(_build_result, new_items, outcomes))
        sequences.save_results(device, new_results)
    results.update((result.sequence, result) for result in new_results)
    return [results[item.sequence] for item in items]


def _hold_item(changes: ChangeSet, device: DeviceClaims, item: PushItem) -> PushOutcome | RejectionCode:
    if isinstance(item, InvalidEnvelope):
        return RejectionCode.INVALID_RECORD
    details = {**item.model_dump(mode="json", exclude={"sequence"}), "deviceId": str(device.device_id)}
    try:
        add_review_item(changes, "revoked_device_record", item.data.id, details)
    except ValidationError:
        # The record is within the nesting limit, but exceeds it inside the review item's details.
        return RejectionCode.INVALID_RECORD
    return PushOutcome.HELD


def _build_result(item: PushItem, outcome: PushOutcome | RejectionCode) -> PushResult:
    if isinstance(outcome, RejectionCode):
        return PushResult(sequence=item.sequence, outcome=PushOutcome.REJECTED, code=outcome)
    return PushResult(sequence=item.sequence, outcome=outcome, code=None)
