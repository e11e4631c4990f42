from pathlib import Path

import httpx

from kivam.adapters.video import RoomRequest, RoomUrls, VideoProviderError

ROOM_PAGE_PATH = Path(__file__).with_name("room.html")


class StaticPageVideoProvider:
    """Every room is the static page that the dev server at `base_url` serves."""

    def __init__(self, base_url: str) -> None:
        self.is_available = True
        self._base_url = base_url

    async def create_room(self, request: RoomRequest) -> RoomUrls:
        if not self.is_available:
            raise VideoProviderError("StaticPageVideoProvider.is_available is False")
        url = httpx.URL(f"{self._base_url}/dev/rooms/{request.name}")
        return RoomUrls(
            host_url=str(url.copy_with(params={"role": "host", "own": request.host_name, "peer": request.guest_name})),
            guest_url=str(
                url.copy_with(params={"role": "guest", "own": request.guest_name, "peer": request.host_name})
            ),
        )

    async def delete_room(self, name: str) -> None:
        """The static page has no state to delete."""
