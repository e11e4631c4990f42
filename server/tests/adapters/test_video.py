import asyncio
from dataclasses import replace

import httpx
import pytest

from kivam.adapters.video import RoomRequest, RoomUrls, VideoProviderError
from tests.support.clock import parse_istanbul
from tests.support.galene import FakeGalene

REQUEST = RoomRequest(
    "room1", "Elif Aydın", "Deniz Yılmaz", parse_istanbul("2027-03-03 09:50"), parse_istanbul("2027-03-03 11:30")
)
VALIDITY = {"not-before": "2027-03-03T09:50:00+03:00", "expires": "2027-03-03T11:30:00+03:00"}


@pytest.fixture
def galene(settings):
    return FakeGalene(settings)


async def test_room_has_a_join_url_for_each_role(galene):
    urls = await galene.create_provider().create_room(REQUEST)

    assert urls == RoomUrls(
        host_url="https://video.kivam.example/group/room1/?token=token1",
        guest_url="https://video.kivam.example/group/room1/?token=token2",
    )


async def test_group_and_both_tokens_are_limited_to_the_join_window(galene):
    await galene.create_provider().create_room(REQUEST)

    assert galene.groups == {"room1": {"displayName": "Kıvam", "max-clients": 4, **VALIDITY}}
    assert list(galene.tokens.values()) == [
        {"group": "room1", "username": "Elif Aydın", "permissions": ["op", "present", "message"], **VALIDITY},
        {"group": "room1", "username": "Deniz Yılmaz", "permissions": ["present", "message"], **VALIDITY},
    ]


async def test_slashes_are_removed_from_usernames(galene):
    urls = await galene.create_provider().create_room(replace(REQUEST, guest_name="Deniz/Ece\\Su"))

    assert galene.get_token(urls.guest_url)["username"] == "Deniz Ece Su"


async def test_deletion_removes_the_tokens_and_the_group(galene):
    provider = galene.create_provider()
    await provider.create_room(REQUEST)

    await provider.delete_room("room1")

    assert (galene.groups, galene.tokens) == ({}, {})


async def test_deleting_a_missing_room_leaves_other_rooms(galene):
    provider = galene.create_provider()
    await provider.create_room(REQUEST)

    await provider.delete_room("room2")

    assert (list(galene.groups), list(galene.tokens)) == (["room1"], ["token1", "token2"])


async def test_wrong_password_raises_provider_error(galene):
    provider = galene.create_provider()
    galene.settings = galene.settings.model_copy(update={"galene_username": "other"})

    with pytest.raises(VideoProviderError):
        await provider.create_room(REQUEST)


async def test_unreachable_server_raises_provider_error(galene):
    async def refuse_connection(request):
        raise httpx.ConnectError("connection refused")

    galene.intercept_request = refuse_connection

    with pytest.raises(VideoProviderError):
        await galene.create_provider().create_room(REQUEST)


async def test_slow_server_raises_provider_error_at_the_timeout(galene):
    galene.intercept_request = lambda request: asyncio.Event().wait()

    with pytest.raises(VideoProviderError):
        await galene.create_provider(timeout_seconds=0.01).create_room(REQUEST)
