"""Reports which texts the blocklists block. Rows have `id`, `text` and `language`."""

from evaluation.data_files import read_rows_from_arguments
from storytrail.generation.blocklist import find_blocked_terms


def main() -> None:
    rows = read_rows_from_arguments(__doc__)
    blocked_count = 0
    for row in rows:
        if terms := find_blocked_terms(row["text"], row["language"]):
            blocked_count += 1
            print(f"{row['id']}: {', '.join(terms)}")
    print(f"Blocked {blocked_count} of {len(rows)} texts ({blocked_count / len(rows):.1%})")


if __name__ == "__main__":
    main()
