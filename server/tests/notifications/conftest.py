from tests.support.bookings import change_booking, confirm_booking  # noqa: F401
