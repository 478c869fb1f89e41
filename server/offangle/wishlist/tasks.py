from offangle.core.jobs import Job

JOBS: list[Job] = []
