"""Packs a family's data into a zip file: data.json, and a printable page per story."""

import io
import json
import re
from zipfile import ZIP_DEFLATED, ZipFile

from jinja2 import Environment, PackageLoader, StrictUndefined

from storytrail.exports.family_data import JsonObject

MAX_SLUG_LENGTH = 50

_TEMPLATES = Environment(
    loader=PackageLoader("storytrail.exports"), autoescape=True, undefined=StrictUndefined
)


def _build_file_name(number: int, label: str) -> str:
    """The number keeps equal labels apart. Only letters and digits of label are used."""
    return "-".join([f"{number:03d}", *re.findall(r"[^\W_]+", label[:MAX_SLUG_LENGTH])])


def build_archive(family_data: JsonObject) -> bytes:
    story_template = _TEMPLATES.get_template("story.html")
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        archive.writestr("data.json", json.dumps(family_data, ensure_ascii=False, indent=2))
        for profile_number, profile in enumerate(family_data["profiles"], start=1):
            directory = _build_file_name(profile_number, profile["name"])
            stories = [story for story in profile["stories"] if story["nodes"]]
            for story_number, story in enumerate(stories, start=1):
                archive.writestr(
                    f"stories/{directory}/{_build_file_name(story_number, story['title'])}.html",
                    story_template.render(profile=profile, story=story),
                )
    return buffer.getvalue()
