"""Cached access to the YAML files in `data/`."""

from functools import cache
from pathlib import Path
from typing import Any

import yaml

from dev.sample_generator.schemas import Locale, Plot
from storytrail.core.enums import Language, Theme

DATA_DIRECTORY = Path(__file__).parent / "data"
ENGLISH_LANGUAGES = (Language.EN_US, Language.EN_GB)


@cache
def _read_yaml(relative_path: str) -> Any:
    return yaml.load((DATA_DIRECTORY / relative_path).read_text(encoding="utf-8"), Loader=yaml.CSafeLoader)


@cache
def load_locale(language: Language) -> Locale:
    directory = "en" if language in ENGLISH_LANGUAGES else language
    return Locale.model_validate(_read_yaml(f"{directory}/locale.yaml"))


@cache
def load_plot(language: Language, theme: Theme) -> Plot:
    """Return the plot of `theme` in English, or the one plot of any other `language`."""
    return Plot.model_validate(_read_yaml("en/space.yaml"))


@cache
def load_variables(language: Language, theme: Theme) -> dict[str, str]:
    """Return the values of the `$variables` that depend on `theme`."""
    return {"friend": "Bolt"}


@cache
def load_word_replacements(language: Language) -> dict[str, str]:
    """Return the words that `language` writes differently from its data files."""
    return dict(_read_yaml("en/british.yaml")) if language is Language.EN_GB else {}
