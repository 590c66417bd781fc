"""Reads the JSON Lines files that the evaluation commands take as an argument."""

import argparse
import json
from pathlib import Path
from typing import Any

Row = dict[str, Any]


def read_rows_from_arguments(description: str | None) -> list[Row]:
    """Return the rows of every file named on the command line."""
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("data_paths", nargs="+", type=Path, help="JSON Lines files")
    paths: list[Path] = parser.parse_args().data_paths
    try:
        return [json.loads(line) for path in paths for line in path.read_bytes().splitlines() if line.strip()]
    except (OSError, ValueError) as error:
        parser.error(f"cannot read data_paths: {error}")
