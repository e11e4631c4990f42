from kivam.auth.phone import TypedPhone
from kivam.core.people import FullName
from kivam.core.schemas import ApiModel
from kivam.models import Locale


class UserUpdate(ApiModel):
    """A field that is missing or null keeps its value."""

    full_name: FullName | None = None
    locale: Locale | None = None


class PhoneUpdate(ApiModel):
    phone: TypedPhone
