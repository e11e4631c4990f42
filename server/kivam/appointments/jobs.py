from kivam.core.jobs import Job

JOBS: list[Job] = []
