import tomllib
from importlib.resources import files

from kivam.core.settings import Settings
from kivam.legal.schemas import LegalDocumentKind, LegalDocumentRead, LegalSection, SupportContactRead
from kivam.legal.versions import DISCLAIMER_VERSION, NOTICE_VERSION, TERMS_VERSION
from kivam.models import Locale

VERSIONS = {
    LegalDocumentKind.TERMS: TERMS_VERSION,
    LegalDocumentKind.PRIVACY_NOTICE: NOTICE_VERSION,
    LegalDocumentKind.DISCLAIMER: DISCLAIMER_VERSION,
}

TEMPLATES = {
    tuple(path.name.split(".")[:2]): tomllib.loads(path.read_text(encoding="utf-8"))
    for path in (files("kivam.legal") / "texts").iterdir()
}
"""The parsed `texts/<document>.<locale>.toml` files. Their placeholders are the fields of `SupportContactRead`."""


def build_support_contact(settings: Settings) -> SupportContactRead:
    return SupportContactRead(
        email=settings.support_email,
        controller_name=settings.controller_name,
        controller_address=settings.controller_address,
    )


def render_document(settings: Settings, *, document: LegalDocumentKind, locale: Locale) -> LegalDocumentRead:
    template = TEMPLATES[document, locale]
    values = build_support_contact(settings).model_dump(by_alias=False)
    sections = [
        LegalSection(
            heading=section["heading"],
            paragraphs=[text.format_map(values) for text in section.get("paragraphs", [])],
            bullets=[text.format_map(values) for text in section.get("bullets", [])],
        )
        for section in template["sections"]
    ]
    return LegalDocumentRead(
        document=document, locale=locale, title=template["title"], version=VERSIONS[document], sections=sections
    )
