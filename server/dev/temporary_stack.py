"""Runs the dev API and worker on a temporary database, for the Playwright flows."""

import argparse
import os
import signal
import subprocess
import sys
from uuid import uuid4

from dev.database import open_temporary_database

if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", required=True)
    commands = [["uvicorn", "dev.main:app", "--port", parser.parse_args().port], ["dev.worker"]]
    # SIGTERM must unwind the stack, so that the database is dropped.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())

    with open_temporary_database() as database_url:
        environment = os.environ | {"DATABASE_URL": database_url, "JOB_QUEUE_NAME": uuid4().hex}
        processes = [
            subprocess.Popen([sys.executable, "-m", *command], env=environment) for command in commands
        ]
        try:
            os.wait()
        finally:
            for process in processes:
                process.terminate()
                process.wait()
