from kivam.core.middleware import MAX_JSON_BODY_BYTES


async def test_health_reports_ok(api):
    assert (await api.get("/health")).json() == {"status": "ok"}


async def test_error_response_reports_the_server_time(api):
    assert (await api.get("/unknown")).headers["X-Server-Time"] == "2027-03-01T04:00:00.000+00:00"


async def test_responses_are_not_stored_by_http_caches(client_api):
    assert (await client_api.get("/users/me")).headers["Cache-Control"] == "no-store"


async def test_unknown_route_returns_the_error_format(api):
    assert (await api.get("/unknown")).json() == {"code": "not_found", "message": "Not Found"}


async def test_validation_error_names_the_field_and_reason(api):
    response = await api.post("/auth/code", json={"phone": "5" * 41})

    assert response.json()["fields"] == {"phone": "string_too_long"}


async def test_oversized_content_length_is_refused_before_the_body_is_read(api):
    read_chunks = []

    async def stream_body():
        read_chunks.append(b"{}")
        yield b"{}"

    headers = {"Content-Length": str(MAX_JSON_BODY_BYTES + 1)}
    response = await api.post("/auth/code", content=stream_body(), headers=headers)

    assert (response.json()["code"], read_chunks) == ("payload_too_large", [])


async def test_endless_chunked_body_is_refused(api):
    async def stream_body():
        while True:
            yield b" " * 65536

    response = await api.post("/auth/code", content=stream_body(), headers={"Content-Type": "application/json"})

    assert response.json()["code"] == "payload_too_large"
