from dev.fakes.code_store import FIXED_CODE


async def verify_phone(api, phone, action):
    body = {"phone": phone, "action": action}
    (await api.post("/auth/code", json=body)).raise_for_status()
    return (await api.post("/auth/verify", json=body | {"code": FIXED_CODE})).raise_for_status().json()
