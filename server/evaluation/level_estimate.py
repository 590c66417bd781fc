"""Measures the level estimate. Rows have `text` and `language`, and either `lexile_min` and `lexile_max`
or a `parallel_id` that a translation shares with its English original.
"""

import time
from collections import defaultdict
from statistics import mean

from evaluation.data_files import Row, read_rows_from_arguments
from storytrail.leveling.estimate import estimate_lexile
from storytrail.leveling.tokenization import get_base_language


def calculate_band_errors(rows: list[Row]) -> dict[str, list[float]]:
    """Return the errors against the band midpoints, for all rows and per band."""
    errors: dict[str, list[float]] = defaultdict(list)
    banded_rows = [row for row in rows if None not in (row.get("lexile_min"), row.get("lexile_max"))]
    for row in sorted(banded_rows, key=lambda row: row["lexile_max"]):
        error = _estimate_row(row) - (row["lexile_min"] + row["lexile_max"]) / 2
        errors["all bands"].append(error)
        errors[f"{row['lexile_min']}-{row['lexile_max']}L"].append(error)
    return errors


def calculate_translation_errors(rows: list[Row]) -> dict[str, list[float]]:
    """Return, per language, each translation's estimate minus that of its English original."""
    parallel_rows = [row for row in rows if row.get("parallel_id")]
    originals = {row["parallel_id"]: _estimate_row(row) for row in parallel_rows if _is_english(row)}
    errors: dict[str, list[float]] = defaultdict(list)
    for row in parallel_rows:
        if not _is_english(row) and row["parallel_id"] in originals:
            errors[f"{row['language']} - en"].append(_estimate_row(row) - originals[row["parallel_id"]])
    return errors


def _is_english(row: Row) -> bool:
    return get_base_language(row["language"]) == "en"


def _estimate_row(row: Row) -> int:
    return estimate_lexile(row["text"], row["language"])


def main() -> None:
    rows = read_rows_from_arguments(__doc__)
    print(f"{'group':<14}{'texts':>6}{'mean error':>12}{'bias':>7}{'within 100L':>13}")
    for group, errors in (calculate_band_errors(rows) | calculate_translation_errors(rows)).items():
        share = mean(abs(error) <= 100 for error in errors)
        print(
            f"{group:<14}{len(errors):>6}{mean(map(abs, errors)):>11.0f}L{mean(errors):>+6.0f}L{share:>13.0%}"
        )
    start_time = time.process_time()
    for row in rows:
        _estimate_row(row)
    print(f"CPU time per text: {(time.process_time() - start_time) / len(rows) * 1000:.2f} ms")


if __name__ == "__main__":
    main()
