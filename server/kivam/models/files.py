from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlmodel import Field

from kivam.models.base import Entity


class StoredPdf(Entity, table=True):
    """A dietitian's latest export of one program or of one month's report."""

    __tablename__ = "stored_pdfs"
    __table_args__ = (UniqueConstraint("owner_id", "report_month"),)

    owner_id: UUID = Field(foreign_key="users.id")
    program_id: UUID | None = Field(default=None, foreign_key="programs.id", unique=True)
    report_month: str | None = None
    file_name: str
    created_at: datetime
