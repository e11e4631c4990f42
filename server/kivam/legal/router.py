from fastapi import APIRouter

from kivam.core.context import Context
from kivam.legal import service
from kivam.legal.schemas import LegalDocumentKind, LegalDocumentRead, SupportContactRead
from kivam.models import Locale

router = APIRouter(tags=["legal"])


@router.get("/legal/{document}")
async def get_legal_document(
    document: LegalDocumentKind, context: Context, locale: Locale = Locale.TR
) -> LegalDocumentRead:
    return service.render_document(context.settings, document=document, locale=locale)


@router.get("/support-contact")
async def get_support_contact(context: Context) -> SupportContactRead:
    """The address for people who cannot sign in, and so cannot create a ticket."""
    return service.build_support_contact(context.settings)
