from uuid import uuid4

ENTRY = {"type": "income", "amount": 80_000, "date": "2027-03-01", "category": "package", "memo": None}


async def save_entry(api, entry_id=None, **fields):
    return await api.put(f"/ledger-entries/{entry_id or uuid4()}", json=ENTRY | fields)


async def read_ledger(api, month="2027-03", **parameters):
    return (await api.get("/ledger-entries", params={"month": month, **parameters})).json()
