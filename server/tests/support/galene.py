"""An in-memory implementation of the part of Galene's administrative API that `GaleneVideoProvider` uses."""

import json
from itertools import count

import httpx

from kivam.adapters.video import GaleneVideoProvider


class FakeGalene:
    def __init__(self, settings):
        self.settings = settings
        self.groups = {}
        self.tokens = {}
        self.token_numbers = count(1)
        self.intercept_request = None
        """An optional coroutine function. A response that it returns replaces the server's."""

    def create_provider(self, **options):
        return GaleneVideoProvider(self.settings, httpx.MockTransport(self.handle_request), **options)

    async def handle_request(self, request):
        if self.intercept_request and (response := await self.intercept_request(request)):
            return response
        auth = httpx.BasicAuth(self.settings.galene_username, self.settings.galene_password.get_secret_value())
        expected_request = next(auth.auth_flow(httpx.Request("GET", request.url)))
        if request.headers.get("Authorization") != expected_request.headers["Authorization"]:
            return httpx.Response(401, text="Haha!")
        if request.content and request.headers["Content-Type"] != "application/json":
            return httpx.Response(415)
        return self.route_request(request)

    def route_request(self, request):
        match request.method, request.url.path.removeprefix("/galene-api/v0/.groups/").split("/"):
            case "PUT", [name] if name in self.groups and request.headers["If-None-Match"] == "*":
                return httpx.Response(412)
            case "PUT", [name]:
                self.groups[name] = json.loads(request.content)
                return httpx.Response(201)
            case "DELETE", [name] if name in self.groups:
                del self.groups[name]
                return httpx.Response(204)
            case "POST", [name, ".tokens", ""] if name in self.groups:
                token = f"token{next(self.token_numbers)}"
                self.tokens[token] = json.loads(request.content) | {"group": name}
                return httpx.Response(201, headers={"Location": token})
            case "GET", [name, ".tokens", ""] if name in self.groups:
                return httpx.Response(200, json=[token for token, data in self.tokens.items() if data["group"] == name])
            case "DELETE", [name, ".tokens", token] if name in self.groups and token in self.tokens:
                del self.tokens[token]
                return httpx.Response(204)
        return httpx.Response(404, text="not found")

    def get_token(self, join_url):
        return self.tokens[httpx.URL(join_url).params["token"]]
