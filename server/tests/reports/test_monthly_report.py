from tests.support.ledger import save_entry


async def read_report(api, month="2027-03"):
    return (await api.get(f"/reports/{month}")).json()


async def test_net_is_income_minus_expense(dietitian_api):
    await save_entry(dietitian_api, amount=80_000)
    await save_entry(dietitian_api, type="expense", amount=100_000)

    report = await read_report(dietitian_api)

    assert (report["income"], report["expense"], report["net"]) == (80_000, 100_000, -20_000)


async def test_chart_has_six_months_with_zeros_for_empty_ones(dietitian_api):
    await save_entry(dietitian_api, date="2026-09-30", amount=1)
    await save_entry(dietitian_api, date="2026-10-01", amount=2)
    await save_entry(dietitian_api, date="2027-01-31", amount=3)

    months = (await read_report(dietitian_api))["months"]

    assert [(month["month"], month["income"]) for month in months] == [
        ("2026-10", 2),
        ("2026-11", 0),
        ("2026-12", 0),
        ("2027-01", 3),
        ("2027-02", 0),
        ("2027-03", 0),
    ]


async def test_status_counts_use_istanbul_month_boundaries(dietitian_api, factory, client, dietitian):
    await factory.make_appointment(client, dietitian, "2027-02-28 23:00", status="completed")
    await factory.make_appointment(client, dietitian, "2027-03-01 00:00", status="no_show")
    await factory.make_appointment(client, dietitian, "2027-03-31 23:00", status="confirmed")
    await factory.make_appointment(client, dietitian, "2027-04-01 00:00", status="pending")

    status_counts = (await read_report(dietitian_api))["statusCounts"]

    assert {item["status"]: item["count"] for item in status_counts if item["count"]} == {"no_show": 1, "confirmed": 1}


async def test_no_show_rate_counts_only_outcomes(dietitian_api, factory, client, dietitian):
    for index, status in enumerate(["completed", "completed", "completed", "no_show", "declined", "confirmed"]):
        await factory.make_appointment(client, dietitian, f"2027-03-02 1{index}:00", status=status)

    assert (await read_report(dietitian_api))["noShowRate"] == 0.25


async def test_no_show_rate_is_null_without_outcomes(dietitian_api):
    assert (await read_report(dietitian_api))["noShowRate"] is None


async def test_stored_pdf_is_reported_for_its_month_only(dietitian_api):
    await dietitian_api.put("/files/reports/2027-02/pdf", files={"file": b"%PDF-1.7"})

    reports = [await read_report(dietitian_api, month) for month in ("2027-02", "2027-03")]

    assert [report["hasStoredPdf"] for report in reports] == [True, False]


async def test_invalid_month_is_named(dietitian_api):
    assert list((await read_report(dietitian_api, "2027-13"))["fields"]) == ["month"]
