def build_days(day_count, meal_count):
    return [
        {
            "dayIndex": day_index,
            "meals": [
                {"name": f"Öğün {order}", "time": f"{8 + order:02d}:30", "items": f"{day_index} dilim ekmek, İıŞşĞğ"}
                for order in range(meal_count)
            ],
        }
        for day_index in range(day_count)
    ]
