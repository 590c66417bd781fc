from storytrail.runtime.jobs import Job

JOBS: list[Job] = []
