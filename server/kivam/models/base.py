from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Enum
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Entity(SQLModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """A text column that stores the members' values. SQLAlchemy's default is their names."""
    return Enum(enum_class, native_enum=False, length=40, values_callable=lambda members: [m.value for m in members])
