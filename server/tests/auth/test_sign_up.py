import pytest

from dev.fakes.code_store import FIXED_CODE
from kivam.legal.versions import NOTICE_VERSION, TERMS_VERSION
from kivam.models import DietitianProfile, User

PHONE = "+905321234567"
SIGN_UP_BODY = {"role": "client", "fullName": "Deniz Yılmaz", "termsAccepted": True, "noticeAcknowledged": True}


@pytest.fixture
async def sign_up_api(api):
    await api.post("/auth/code", json={"phone": PHONE})
    response = await api.post("/auth/verify", json={"phone": PHONE, "code": FIXED_CODE})
    api.headers["Authorization"] = f"Bearer {response.json()['token']}"
    return api


async def test_sign_up_returns_a_session_of_the_new_user(sign_up_api):
    token = (await sign_up_api.post("/users", json=SIGN_UP_BODY)).json()["token"]

    user = (await sign_up_api.get("/users/me", headers={"Authorization": f"Bearer {token}"})).json()

    assert (user["phone"], user["role"], user["fullName"]) == (PHONE, "client", "Deniz Yılmaz")


async def test_sign_up_stores_the_accepted_versions_and_time(sign_up_api, factory, clock):
    await sign_up_api.post("/users", json=SIGN_UP_BODY)

    [user] = await factory.find_rows(User)
    assert (user.terms_version, user.accepted_terms_at) == (TERMS_VERSION, clock.now)
    assert (user.notice_version, user.acknowledged_notice_at) == (NOTICE_VERSION, clock.now)


async def test_dietitian_sign_up_creates_an_unpublished_profile(sign_up_api, factory):
    await sign_up_api.post("/users", json=SIGN_UP_BODY | {"role": "dietitian"})

    assert [profile.published for profile in await factory.find_rows(DietitianProfile)] == [False]


async def test_sign_up_collapses_whitespace_in_the_name(sign_up_api):
    response = await sign_up_api.post("/users", json=SIGN_UP_BODY | {"fullName": "  Deniz \n  Yılmaz "})

    assert response.json()["user"]["fullName"] == "Deniz Yılmaz"


@pytest.mark.parametrize("title", ["Dyt. ", "dyt.", "Uzm. Dyt. ", "DİYETİSYEN ", "Uzman Diyetisyen "])
async def test_sign_up_removes_the_title_that_the_app_adds(sign_up_api, title):
    body = SIGN_UP_BODY | {"role": "dietitian", "fullName": f"{title}Elif Aydın"}

    assert (await sign_up_api.post("/users", json=body)).json()["user"]["fullName"] == "Elif Aydın"


async def test_repeated_sign_up_returns_the_same_user(sign_up_api):
    first_response = await sign_up_api.post("/users", json=SIGN_UP_BODY | {"role": "dietitian"})

    second_response = await sign_up_api.post("/users", json=SIGN_UP_BODY | {"role": "dietitian"})

    assert second_response.json()["user"] == first_response.json()["user"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("termsAccepted", False),
        ("noticeAcknowledged", False),
        ("fullName", " "),
        ("fullName", "\u200b\u200b"),
        ("fullName", "\x1c\x1d"),
        ("fullName", "Dyt."),
        ("fullName", "De\x00niz"),
    ],
)
async def test_sign_up_names_the_invalid_field(sign_up_api, field, value):
    response = await sign_up_api.post("/users", json=SIGN_UP_BODY | {field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_sign_up_token_is_refused_on_other_routes(sign_up_api):
    assert (await sign_up_api.get("/users/me")).status_code == 401


async def test_session_token_is_refused_for_sign_up(client_api):
    assert (await client_api.post("/users", json=SIGN_UP_BODY)).status_code == 401


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 201), (600, 401)])
async def test_sign_up_token_lasts_10_minutes(sign_up_api, clock, elapsed_seconds, expected_status):
    clock.advance_time(seconds=elapsed_seconds)

    assert (await sign_up_api.post("/users", json=SIGN_UP_BODY)).status_code == expected_status
