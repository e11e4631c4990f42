import asyncio
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from typing import Protocol

import httpx

from kivam.core.settings import Settings

OPERATION_TIMEOUT_SECONDS = 20
# Two participants, each with a spare connection for rejoining before the old one times out.
MAX_CLIENT_COUNT = 4
HOST_PERMISSIONS = ["op", "present", "message"]
GUEST_PERMISSIONS = ["present", "message"]


class VideoProviderError(Exception):
    pass


@dataclass(frozen=True)
class RoomRequest:
    name: str
    host_name: str
    guest_name: str
    opens_at: datetime
    closes_at: datetime


@dataclass(frozen=True)
class RoomUrls:
    host_url: str
    guest_url: str


class VideoProvider(Protocol):
    """Both methods raise `VideoProviderError` on failure, and are safe to repeat."""

    async def create_room(self, request: RoomRequest) -> RoomUrls: ...

    async def delete_room(self, name: str) -> None: ...


class GaleneVideoProvider:
    def __init__(
        self,
        settings: Settings,
        transport: httpx.AsyncBaseTransport | None = None,
        timeout_seconds: float = OPERATION_TIMEOUT_SECONDS,
    ) -> None:
        self._base_url = settings.galene_url.rstrip("/")
        self._timeout_seconds = timeout_seconds
        self._client = httpx.AsyncClient(
            base_url=f"{self._base_url}/galene-api/v0/.groups/",
            auth=(settings.galene_username, settings.galene_password.get_secret_value()),
            transport=transport,
        )

    async def create_room(self, request: RoomRequest) -> RoomUrls:
        async with self._limit_operation(request.name):
            response = await self._client.put(
                request.name,
                headers={"If-None-Match": "*"},
                json={"displayName": "Kıvam", "max-clients": MAX_CLIENT_COUNT, **build_validity(request)},
            )
            if response.status_code == HTTPStatus.PRECONDITION_FAILED:
                # An earlier attempt created the group, and may have left a token that nobody holds.
                await self._delete_tokens(request.name)
            else:
                response.raise_for_status()
            return RoomUrls(
                host_url=await self._create_join_url(request, request.host_name, HOST_PERMISSIONS),
                guest_url=await self._create_join_url(request, request.guest_name, GUEST_PERMISSIONS),
            )

    async def delete_room(self, name: str) -> None:
        async with self._limit_operation(name):
            # Tokens outlive their group, so they are deleted first.
            await self._delete_tokens(name)
            await self._delete_if_present(name)

    @asynccontextmanager
    async def _limit_operation(self, name: str) -> AsyncIterator[None]:
        try:
            async with asyncio.timeout(self._timeout_seconds):
                yield
        except (httpx.HTTPError, TimeoutError) as error:
            raise VideoProviderError(f"Galene did not complete the operation on group {name}") from error

    async def _create_join_url(self, request: RoomRequest, display_name: str, permissions: list[str]) -> str:
        # Galene refuses a slash in a username at join time. `op` ignores the group's validity, but not the token's.
        token = {"username": re.sub(r"[/\\]", " ", display_name), "permissions": permissions, **build_validity(request)}
        response = (await self._client.post(f"{request.name}/.tokens/", json=token)).raise_for_status()
        # Without the slash before the query, a redirect drops the token.
        return str(httpx.URL(f"{self._base_url}/group/{request.name}/", params={"token": response.headers["Location"]}))

    async def _delete_tokens(self, name: str) -> None:
        response = await self._client.get(f"{name}/.tokens/")
        if response.status_code != HTTPStatus.NOT_FOUND:
            for token in response.raise_for_status().json():
                await self._delete_if_present(f"{name}/.tokens/{token}")

    async def _delete_if_present(self, path: str) -> None:
        response = await self._client.delete(path)
        if response.status_code != HTTPStatus.NOT_FOUND:
            response.raise_for_status()


def build_validity(request: RoomRequest) -> dict[str, str]:
    return {"not-before": request.opens_at.isoformat(), "expires": request.closes_at.isoformat()}
