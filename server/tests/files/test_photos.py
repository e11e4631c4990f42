import asyncio
from io import BytesIO

import pytest
from PIL import ExifTags, Image
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.core.middleware import MAX_UPLOAD_BYTES

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (1600, 1200), "green")).save(output, image_format, **options)
    return output.getvalue()


def encode_image_with_malformed_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "Deniz"
    text_entry, numeric_tag_with_text = b"\x01\x3b\x00\x02", b"\x01\x00\x00\x02"
    return encode_image(exif=exif).replace(text_entry, numeric_tag_with_text, 1)


async def upload_photo(api, content):
    return await api.put("/users/me/photo", files={"file": ("photo.jpg", content, "image/jpeg")})


async def download_photo(api):
    photo_url = (await api.get("/users/me")).json()["photoUrl"]
    return Image.open(BytesIO((await api.get(photo_url)).content))


@pytest.fixture
async def old_photo_url(client_api):
    return (await upload_photo(client_api, encode_image())).json()["photoUrl"]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_photo_is_stored_as_a_resized_square_jpeg(client_api, image_format):
    await upload_photo(client_api, encode_image(image_format=image_format))

    photo = await download_photo(client_api)
    assert (photo.format, photo.size) == ("JPEG", (640, 640))


async def test_photo_is_rotated_by_its_exif_orientation(client_api):
    image = Image.new("L", (100, 100), "white")
    image.paste("black", (0, 0, 50, 100))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    await upload_photo(client_api, encode_image(image, exif=exif))

    photo = await download_photo(client_api)
    assert (photo.getpixel((90, 10)), photo.getpixel((10, 90))) == ((0, 0, 0), (255, 255, 255))


async def test_photo_loses_its_metadata(client_api):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Deniz"

    await upload_photo(client_api, encode_image(exif=exif, comment="Home address"))

    assert {"exif", "comment"}.isdisjoint((await download_photo(client_api)).info)


async def test_transparency_becomes_white(client_api):
    await upload_photo(client_api, encode_image(Image.new("RGBA", (50, 50), (0, 0, 0, 0)), "PNG"))

    assert (await download_photo(client_api)).getpixel((25, 25)) == (255, 255, 255)


async def test_replaced_photo_is_deleted(client_api, old_photo_url):
    await upload_photo(client_api, encode_image())

    assert (await client_api.get(old_photo_url)).status_code == 404


async def test_concurrent_uploads_leave_only_the_current_file(client_api, list_stored_files):
    await asyncio.gather(*(upload_photo(client_api, encode_image()) for _ in range(4)))

    photo_url = (await client_api.get("/users/me")).json()["photoUrl"]
    assert [f"/files/photos/{path.name}" for path in list_stored_files()] == [photo_url]


async def test_deleting_the_photo_removes_its_file(client_api, old_photo_url, list_stored_files):
    response = await client_api.delete("/users/me/photo")

    assert (response.json()["photoUrl"], list_stored_files()) == (None, [])


@pytest.mark.parametrize(
    ("build_content", "expected_error"),
    [
        pytest.param(lambda: b"", (422, "image_invalid"), id="empty"),
        pytest.param(lambda: b"%PDF-1.7", (422, "image_invalid"), id="not an image"),
        pytest.param(lambda: encode_image()[:2000], (422, "image_invalid"), id="truncated"),
        pytest.param(encode_image_with_malformed_exif, (422, "image_invalid"), id="malformed EXIF"),
        pytest.param(lambda: bytes(MAX_UPLOAD_BYTES + 1), (413, "payload_too_large"), id="one byte too large"),
        pytest.param(lambda: bytes(2 * MAX_UPLOAD_BYTES), (413, "payload_too_large"), id="far too large"),
        pytest.param(
            lambda: encode_image(Image.new("1", (8001, 8000)), "PNG"), (422, "image_too_many_pixels"), id="64 MP"
        ),
        pytest.param(
            lambda: encode_image(Image.new("1", (14_000, 14_000)), "PNG"), (422, "image_too_many_pixels"), id="196 MP"
        ),
    ],
)
async def test_refused_file_keeps_the_old_photo(client_api, old_photo_url, build_content, expected_error):
    response = await upload_photo(client_api, build_content())

    assert (response.status_code, response.json()["code"]) == expected_error
    assert (await client_api.get("/users/me")).json()["photoUrl"] == old_photo_url


async def test_failed_write_keeps_only_the_old_photo(client_api, old_photo_url, list_stored_files, fail_file_writes):
    old_files = list_stored_files()
    fail_file_writes()

    response = await upload_photo(client_api, encode_image())

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert (await client_api.get("/users/me")).json()["photoUrl"] == old_photo_url
    assert list_stored_files() == old_files


async def test_failed_commit_keeps_the_file_of_a_deleted_photo(client_api, old_photo_url, monkeypatch):
    async def fail_commit(session):
        raise RuntimeError("commit failed")

    monkeypatch.setattr(AsyncSession, "commit", fail_commit)

    response = await client_api.delete("/users/me/photo")

    assert (response.status_code, (await client_api.get(old_photo_url)).status_code) == (500, 200)


async def test_upload_without_the_file_field_names_it(client_api):
    response = await client_api.put("/users/me/photo", files={"photo": b"content"})

    assert response.json()["fields"] == {"file": "missing"}


async def test_malformed_multipart_body_returns_400(client_api):
    response = await client_api.put("/users/me/photo", content=b"not multipart", headers=MULTIPART_HEADERS)

    assert response.status_code == 400


async def test_upload_without_a_token_is_refused_before_its_body_is_read(api):
    sent_chunks = []

    async def stream_body():
        sent_chunks.append(b"--x--")
        yield b"--x--"

    response = await api.put("/users/me/photo", content=stream_body(), headers=MULTIPART_HEADERS)

    assert (response.status_code, sent_chunks) == (401, [])


async def test_upload_holds_no_database_connection_while_its_body_arrives(client_api, database):
    connection_counts = []

    async def stream_body():
        connection_counts.append(database.engine.pool.checkedout())
        yield b"--x--"

    await client_api.put("/users/me/photo", content=stream_body(), headers=MULTIPART_HEADERS)

    assert connection_counts == [0]
