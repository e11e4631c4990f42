from kivam.scheduler import create_scheduler


def test_every_job_is_scheduled(context):
    assert {job.func.__name__ for job in create_scheduler(context).get_jobs()} == {
        "decline_overdue_requests",
        "delete_expired_rows",
        "process_due_rooms",
        "send_due_reminders",
        "send_pending_pushes",
        "send_sms_fallbacks",
    }
