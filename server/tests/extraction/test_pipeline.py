import json
import subprocess
import sys
from pathlib import Path

import pytest
from PIL import Image

from tests.extraction.images import draw_rows, encode_image, encode_with_exif_rotation
from tsideb.extraction.__main__ import main
from tsideb.extraction.pipeline import extract_receipt

EXPECTED_VALUES = {
    "amount": 175_050,
    "date": "2026-01-09",
    "time": "14:05",
    "reference": "700914482913",
    "payee_account_ending": "4821",
}


def extract_values(data):
    return {name: field.value for name, field in extract_receipt(data).fields if field}


def get_amount_center(data):
    box = extract_receipt(data).fields.amount.box
    return box.x + box.width / 2, box.y + box.height / 2


@pytest.mark.parametrize("degrees", [0, 12, 90, 180, 270])
def test_screen_is_read_at_any_rotation(degrees):
    image = draw_rows().rotate(degrees, Image.Resampling.BICUBIC, expand=True, fillcolor="gray")

    assert extract_values(encode_image(image)) == EXPECTED_VALUES


def test_dark_screen_is_read():
    assert (
        extract_values(encode_image(draw_rows(background="#14161a", foreground="#c8c8cc"))) == EXPECTED_VALUES
    )


def test_forwarded_low_resolution_copy_is_read():
    assert extract_values(encode_image(draw_rows().reduce(2), quality=40)) == EXPECTED_VALUES


def test_date_in_a_deferred_line_of_a_bill_is_found():
    items = [("Red rice from Paro valley, large bag", "")] * 10
    rows = [("Item", "Price"), *items, ("Grand Total", "750.00"), ("Served by Pema on 09/01/2026", "")]

    assert extract_values(encode_image(draw_rows(rows))) == {"amount": 75_000, "date": "2026-01-09"}


def test_box_refers_to_the_image_before_the_readers_rotation():
    assert get_amount_center(encode_image(draw_rows().rotate(180))) == pytest.approx((0.17, 0.75), abs=0.02)


def test_box_refers_to_the_image_after_exif_orientation():
    assert get_amount_center(encode_with_exif_rotation(draw_rows())) == pytest.approx((0.83, 0.25), abs=0.02)


@pytest.mark.parametrize("size", [(1, 1), (200, 200), (40_000, 2)])
def test_blank_image_has_no_fields(size):
    assert extract_values(encode_image(Image.new("RGB", size, "white"), "PNG")) == {}


def test_command_reports_an_unreadable_file_and_continues(tmp_path, monkeypatch, capsys):
    monkeypatch.chdir(tmp_path)
    Path("notes.txt").write_text("no image")
    draw_rows().save("screen.png")
    monkeypatch.setattr(sys, "argv", ["extraction", "notes.txt", "screen.png"])

    main()

    failure, result = map(json.loads, capsys.readouterr().out.splitlines())
    assert failure == {"image": "notes.txt", "error": "image format must be one of JPEG, PNG, WEBP"}
    assert (result["image"], result["fields"]["payeeAccountEnding"]["value"]) == ("screen.png", "4821")


def test_schemas_and_image_loading_import_no_model_runtime():
    script = "import sys, tsideb.extraction.image_loading, tsideb.extraction.schemas; print(*sys.modules)"

    output = subprocess.check_output([sys.executable, "-c", script], cwd=Path(__file__).parents[2], text=True)

    assert {"cv2", "onnxruntime", "rapidocr"}.isdisjoint(output.split())
