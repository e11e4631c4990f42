"""The access rule and one valid request of every route. A route that is missing here fails the access tests."""

import json
from dataclasses import dataclass, field

from dev.settings import SERVER_DIRECTORY

OPENAPI = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))
ROUTE_NAMES = [f"{method.upper()} {path}" for path, operations in OPENAPI["paths"].items() for method in operations]

PUBLIC = ()
CLIENT = ("client",)
DIETITIAN = ("dietitian",)
BOTH_ROLES = ("client", "dietitian")


@dataclass(frozen=True)
class Route:
    roles: tuple[str, ...]
    body: dict | None = None
    """A string value such as "{record_id}" stands for that id of the `practice` fixture."""
    query: dict = field(default_factory=dict)
    has_upload: bool = False


START = "2027-03-04T10:00:00+03:00"
SLOT = {"start": START, "mode": "online"}
HOURS = {"slotMinutes": 45, "bufferMinutes": 0, "ranges": [{"weekday": 1, "start": "09:00", "end": "12:00"}]}
MEASUREMENT = {"date": "2027-02-01", "weightKg": 72.5, "waistCm": 80}
PROFILE = {
    "bio": "Merhaba",
    "specialties": ["diabetes"],
    "city": "İzmir",
    "district": "Konak",
    "clinicAddress": "Gazi Bul. 1",
    "licenseNo": "48213",
    "modes": ["online"],
    "priceOnline": 60_000,
}
PROGRAM = {
    "recordId": "{record_id}",
    "title": "Denge",
    "startDate": "2027-03-01",
    "endDate": "2027-03-02",
    "status": "assigned",
    "days": [{"dayIndex": 0, "meals": [{"name": "Kahvaltı", "time": "08:00", "items": "Yumurta"}]}],
}
ENTRY = {"type": "income", "amount": 100, "date": "2027-03-01", "category": "other", "memo": "Paket"}
SIGN_UP = {"role": "client", "fullName": "Can Öz", "termsAccepted": True, "noticeAcknowledged": True}

ROUTES = {
    "GET /health": Route(PUBLIC),
    "GET /catalog": Route(PUBLIC),
    "GET /legal/{document}": Route(PUBLIC),
    "GET /support-contact": Route(PUBLIC),
    "GET /files/photos/{name}": Route(PUBLIC),
    "POST /auth/code": Route(PUBLIC, {"phone": "+905321234567"}),
    "POST /auth/verify": Route(PUBLIC, {"phone": "+905321234567", "code": "123456"}),
    "POST /auth/sign-out": Route(BOTH_ROLES),
    "POST /users": Route(("new_number",), SIGN_UP),
    "GET /users/me": Route(BOTH_ROLES),
    "PATCH /users/me": Route(BOTH_ROLES, {"fullName": "Can Öz", "locale": "en"}),
    "DELETE /users/me": Route(BOTH_ROLES),
    "PUT /users/me/phone": Route(BOTH_ROLES, {"phone": "+905321234567"}),
    "PUT /users/me/photo": Route(BOTH_ROLES, has_upload=True),
    "DELETE /users/me/photo": Route(BOTH_ROLES),
    "GET /users/me/export": Route(BOTH_ROLES),
    "GET /dietitians": Route(BOTH_ROLES),
    "GET /dietitians/{dietitian_id}": Route(BOTH_ROLES),
    "GET /dietitians/{dietitian_id}/reviews": Route(BOTH_ROLES),
    "GET /dietitians/{dietitian_id}/slots": Route(BOTH_ROLES),
    "GET /profile": Route(DIETITIAN),
    "PUT /profile": Route(DIETITIAN, PROFILE),
    "PUT /profile/published": Route(DIETITIAN, {"published": True}),
    "GET /working-hours": Route(DIETITIAN),
    "PUT /working-hours": Route(DIETITIAN, HOURS),
    "POST /working-hours/preview": Route(DIETITIAN, HOURS),
    "POST /blocks": Route(DIETITIAN, {"start": START, "end": "2027-03-04T11:00:00+03:00", "reason": "Eğitim"}),
    "DELETE /blocks/{block_id}": Route(DIETITIAN),
    "GET /calendar": Route(DIETITIAN, query={"weekStart": "2027-03-01"}),
    "GET /dashboard": Route(DIETITIAN),
    "GET /appointments": Route(BOTH_ROLES),
    "POST /appointments": Route(CLIENT, SLOT | {"dietitianId": "{dietitian_id}", "note": "Merhaba"}),
    "GET /appointments/{appointment_id}": Route(BOTH_ROLES),
    "POST /appointments/{appointment_id}/confirm": Route(DIETITIAN, {"start": "2027-03-03T10:00:00+03:00"}),
    "POST /appointments/{appointment_id}/decline": Route(DIETITIAN),
    "POST /appointments/{appointment_id}/complete": Route(DIETITIAN),
    "POST /appointments/{appointment_id}/no-show": Route(DIETITIAN),
    "POST /appointments/{appointment_id}/cancel": Route(BOTH_ROLES, {"reason": "Hastayım"}),
    "POST /appointments/{appointment_id}/reschedule": Route(CLIENT, {"start": START}),
    "POST /appointments/{appointment_id}/join": Route(BOTH_ROLES),
    "PUT /appointments/{appointment_id}/review": Route(CLIENT, {"stars": 5, "comment": "Harika"}),
    "GET /records": Route(DIETITIAN),
    "GET /records/{record_id}": Route(DIETITIAN),
    "PUT /records/{record_id}": Route(DIETITIAN, {"birthYear": 1990, "heightCm": 170, "goal": "Denge"}),
    "POST /records/{record_id}/appointments": Route(DIETITIAN, SLOT),
    "POST /records/{record_id}/measurements": Route(DIETITIAN, MEASUREMENT),
    "PUT /records/{record_id}/measurements/{measurement_id}": Route(DIETITIAN, MEASUREMENT),
    "DELETE /records/{record_id}/measurements/{measurement_id}": Route(DIETITIAN),
    "GET /records/{record_id}/notes": Route(DIETITIAN),
    "PUT /records/{record_id}/notes/{note_id}": Route(DIETITIAN, {"body": "Kontrol"}),
    "DELETE /records/{record_id}/notes/{note_id}": Route(DIETITIAN),
    "GET /programs": Route(BOTH_ROLES),
    "GET /programs/{program_id}": Route(BOTH_ROLES),
    "PUT /programs/{program_id}": Route(DIETITIAN, PROGRAM),
    "DELETE /programs/{program_id}": Route(DIETITIAN),
    "POST /programs/{program_id}/archive": Route(DIETITIAN),
    "PUT /files/programs/{program_id}/pdf": Route(DIETITIAN, has_upload=True),
    "GET /files/programs/{program_id}/pdf": Route(DIETITIAN),
    "PUT /files/reports/{month}/pdf": Route(DIETITIAN, has_upload=True),
    "GET /files/reports/{month}/pdf": Route(DIETITIAN),
    "GET /ledger-entries": Route(DIETITIAN, query={"month": "2027-03"}),
    "PUT /ledger-entries/{entry_id}": Route(DIETITIAN, ENTRY),
    "DELETE /ledger-entries/{entry_id}": Route(DIETITIAN),
    "GET /reports/{month}": Route(DIETITIAN),
    "GET /notifications": Route(BOTH_ROLES),
    "GET /notifications/status": Route(BOTH_ROLES),
    "POST /notifications/acknowledge": Route(BOTH_ROLES, {"ids": ["{appointment_id}"]}),
    "POST /notifications/read": Route(BOTH_ROLES, {}),
    "GET /reminders": Route(BOTH_ROLES),
    "PUT /reminders/local": Route(BOTH_ROLES, {"ids": ["{appointment_id}"]}),
    "GET /tickets": Route(BOTH_ROLES),
    "POST /tickets": Route(BOTH_ROLES, {"subject": "Soru", "message": "Merhaba"}),
    "GET /tickets/{ticket_id}": Route(BOTH_ROLES),
}


def insert_ids(value, ids):
    """Replace each "{name}" string in a JSON value with `ids[name]`."""
    if isinstance(value, dict):
        return {key: insert_ids(item, ids) for key, item in value.items()}
    if isinstance(value, list):
        return [insert_ids(item, ids) for item in value]
    return ids.get(value.strip("{}"), value) if isinstance(value, str) and value.startswith("{") else value


async def call_route(api, route_name, ids, **overrides):
    """Send the route's valid request. `overrides` may replace its `body` or `query`."""
    method, path = route_name.split()
    route = ROUTES[route_name]
    query, body = overrides.get("query", route.query), overrides.get("body", route.body)
    if route.has_upload:
        content = {"files": {"file": b"%PDF-1.7"}}
    elif body is None:
        content = {}
    else:
        # json.dumps escapes a lone surrogate, which httpx's own encoder rejects.
        content = {"content": json.dumps(insert_ids(body, ids)), "headers": {"Content-Type": "application/json"}}
    return await api.request(method, path.format(**ids), params=query, **content)
