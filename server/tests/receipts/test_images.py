import shutil
from io import BytesIO
from pathlib import Path

import pytest
from PIL import Image

from tests.support.clients import get_error
from tests.support.factories import build_image, build_receipt, generate_id


def test_small_jpeg_reaches_another_device_unchanged(shop, receipt):
    assert shop.device.upload_image(receipt, build_image()).status_code == 204

    response = shop.link_device().download_image(receipt)

    assert (response.mimetype, response.data) == ("image/jpeg", build_image())


def test_large_png_is_stored_as_a_downscaled_jpeg(device, receipt):
    device.upload_image(receipt, build_image("PNG", size=(5120, 1000)))

    image = Image.open(BytesIO(device.download_image(receipt).data))

    assert (image.format, image.size) == ("JPEG", (2560, 500))


def test_repeated_upload_does_not_replace_the_image(device, receipt):
    device.upload_image(receipt, build_image(color="white"))

    assert device.upload_image(receipt, build_image(color="black")).status_code == 204
    assert device.download_image(receipt).data == build_image(color="white")


def test_upload_restores_a_file_that_the_backup_lacked(environment, shop, device, receipt):
    device.upload_image(receipt, build_image())
    shutil.rmtree(Path(environment["MEDIA_URL"], shop.id))

    device.upload_image(receipt, build_image())

    assert device.download_image(receipt).data == build_image()


def test_retake_is_stored_under_its_own_image_id(device, receipt):
    retaken = receipt | {"imageId": generate_id()}
    device.upload_image(receipt, build_image(color="white"))

    device.upload_image(retaken, build_image(color="black"))

    assert device.download_image(retaken).data == build_image(color="black")


def test_upload_before_the_receipt_is_pushed_is_refused(device):
    assert get_error(device.upload_image(build_receipt(), build_image())) == (404, "not_found")


@pytest.mark.parametrize(
    "data", [b"", b"%PDF-1.7", build_image(size=(640, 480))[:1000]], ids=["empty", "pdf", "truncated"]
)
def test_file_that_is_no_image_is_refused_and_not_stored(device, receipt, data):
    assert get_error(device.upload_image(receipt, data)) == (422, "invalid_image")
    assert get_error(device.download_image(receipt)) == (404, "not_found")


@pytest.mark.parametrize("byte_count", [15 * 1024 * 1024 + 1, 16 * 1024 * 1024])
def test_file_over_15_megabytes_is_refused(device, receipt, byte_count):
    assert get_error(device.upload_image(receipt, bytes(byte_count))) == (413, "image_too_large")


def test_image_over_50_megapixels_is_refused(device, receipt):
    data = build_image("PNG", size=(8000, 6251), mode="1")

    assert get_error(device.upload_image(receipt, data)) == (413, "image_too_large")


def test_image_list_has_only_the_uploaded_images_of_the_business(device, other_shop, receipt):
    device.push_records("receipt", build_receipt())
    device.upload_image(receipt, build_image())

    assert device.get("/receipts/images").json == {"imageIds": [receipt["imageId"]]}
    assert other_shop.device.get("/receipts/images").json == {"imageIds": []}
