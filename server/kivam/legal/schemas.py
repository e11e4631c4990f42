from enum import StrEnum

from kivam.core.schemas import ApiModel
from kivam.models import Locale


class LegalDocumentKind(StrEnum):
    TERMS = "terms"
    PRIVACY_NOTICE = "privacy_notice"
    DISCLAIMER = "disclaimer"


class LegalSection(ApiModel):
    heading: str
    paragraphs: list[str]
    bullets: list[str]
    """Shown after the paragraphs."""


class LegalDocumentRead(ApiModel):
    document: LegalDocumentKind
    locale: Locale
    title: str
    version: str
    """The date of the last change, as YYYY-MM-DD."""
    sections: list[LegalSection]


class SupportContactRead(ApiModel):
    email: str
    controller_name: str
    controller_address: str
