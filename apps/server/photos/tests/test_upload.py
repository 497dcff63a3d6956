from io import BytesIO

import pytest
from PIL import ExifTags, Image

from core.limits import PHOTO_MAX_BYTES
from testing.factories import build_image, create_id, create_photo, post_photo
from testing.helpers import get_error, list_stored_files


def upload_and_download(client, content):
    photo_id = post_photo(client, content).json()["id"]
    return client.get(f"/photos/{photo_id}").content


def build_rotated_photo():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (41.0, 52.0, 0.0)}
    return build_image((40, 20), exif=exif, comment=b"private", xmp=b"private")


def test_rotated_photo_is_stored_upright(api_client):
    image = Image.open(BytesIO(upload_and_download(api_client, build_rotated_photo())))

    top_red, _, top_blue = image.getpixel((10, 5))
    assert image.size == (20, 40)
    assert top_red > top_blue


def test_stored_photo_has_no_metadata(api_client):
    content = upload_and_download(api_client, build_rotated_photo())

    assert dict(Image.open(BytesIO(content)).getexif()) == {}
    assert b"private" not in content


def test_large_png_is_stored_as_a_smaller_jpeg(api_client):
    image = Image.open(BytesIO(upload_and_download(api_client, build_image((4096, 64), "PNG"))))

    assert (image.format, image.size) == ("JPEG", (2048, 32))


def test_repeated_upload_stores_one_file(api_client):
    photo_id = create_photo(api_client)

    response = post_photo(api_client, build_image(), photo_id)

    assert (response.json(), len(list_stored_files())) == ({"id": photo_id}, 1)


@pytest.mark.parametrize(
    "content",
    [b"", b"not an image", build_image((400, 400))[:900], build_image(image_format="GIF")],
    ids=["empty", "text", "truncated", "gif"],
)
def test_unreadable_file_is_rejected(api_client, content):
    assert get_error(post_photo(api_client, content)) == (400, "invalid_photo")


def test_file_over_the_byte_limit_is_rejected(api_client):
    content = build_image().ljust(PHOTO_MAX_BYTES + 1, b"\0")

    assert get_error(post_photo(api_client, content)) == (413, "too_large")


def test_image_over_the_pixel_limit_is_rejected(api_client):
    output = BytesIO()
    Image.new("1", (6000, 6000)).save(output, "PNG")

    assert get_error(post_photo(api_client, output.getvalue())) == (413, "too_large")


def test_missing_file_is_named(api_client):
    response = api_client.post("/photos", {"id": create_id()}, format="multipart")

    assert list(response.json()["fields"]) == ["file"]


def test_photo_is_served_to_an_image_loader(api_client):
    response = api_client.get(f"/photos/{create_photo(api_client)}", headers={"Accept": "image/*"})

    assert (response.status_code, response["Content-Type"]) == (200, "image/jpeg")


def test_another_user_cannot_read_a_photo(api_client, other_client):
    assert get_error(other_client.get(f"/photos/{create_photo(api_client)}")) == (404, "not_found")


def test_another_user_cannot_replace_a_photo(api_client, other_client):
    photo_id = create_photo(api_client)
    expected_content = api_client.get(f"/photos/{photo_id}").content

    post_photo(other_client, build_image((8, 8)), photo_id)

    assert api_client.get(f"/photos/{photo_id}").content == expected_content
