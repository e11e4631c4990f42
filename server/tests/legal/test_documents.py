import pytest

from kivam.legal.schemas import LegalDocumentKind


async def fetch_document(api, document, locale):
    return (await api.get(f"/legal/{document}", params={"locale": locale})).json()


@pytest.mark.parametrize(
    ("document", "locale", "expected_title"),
    [
        ("terms", "tr", "Kullanım Koşulları"),
        ("terms", "en", "Terms of Use"),
        ("privacy_notice", "tr", "KVKK Aydınlatma Metni"),
        ("privacy_notice", "en", "KVKK Privacy Notice"),
        ("disclaimer", "tr", "Tıbbi Uyarı"),
        ("disclaimer", "en", "Medical Disclaimer"),
    ],
)
async def test_document_is_public_in_each_locale(api, document, locale, expected_title):
    assert (await fetch_document(api, document, locale))["title"] == expected_title


async def test_document_defaults_to_turkish(api):
    assert (await api.get("/legal/terms")).json()["locale"] == "tr"


@pytest.mark.parametrize("document", LegalDocumentKind)
async def test_translations_have_the_same_structure(api, document):
    async def count_items(locale):
        sections = (await fetch_document(api, document, locale))["sections"]
        return [(len(section["paragraphs"]), len(section["bullets"])) for section in sections]

    assert await count_items("en") == await count_items("tr")


async def test_notice_names_the_controller_from_the_settings(api, settings):
    settings.controller_name = 'Örnek "{Sağlık}" Ltd.'

    notice = await fetch_document(api, "privacy_notice", "en")

    assert notice["sections"][0]["bullets"] == [
        'Data controller: Örnek "{Sağlık}" Ltd.',
        f"Address: {settings.controller_address}",
        f"Email: {settings.support_email}",
    ]


async def test_served_versions_equal_those_stored_at_sign_up(api, client):
    versions = [(await fetch_document(api, document, "tr"))["version"] for document in ("terms", "privacy_notice")]

    assert versions == [client.terms_version, client.notice_version]


async def test_unknown_document_is_rejected(api):
    assert (await api.get("/legal/cookies")).status_code == 422


async def test_support_contact_is_public(api, settings):
    assert (await api.get("/support-contact")).json() == {
        "email": settings.support_email,
        "controllerName": settings.controller_name,
        "controllerAddress": settings.controller_address,
    }
