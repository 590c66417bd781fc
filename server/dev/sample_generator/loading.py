"""Cached access to the YAML files in `data/`."""

from functools import cache
from pathlib import Path
from typing import Any

import yaml

from dev.sample_generator.schemas import Locale, Plot
from storytrail.core.enums import Language, Theme
from storytrail.leveling.tokenization import get_base_language

DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def _read_yaml(relative_path: str) -> Any:
    return yaml.load((DATA_DIRECTORY / relative_path).read_text(encoding="utf-8"), Loader=yaml.CSafeLoader)


@cache
def load_locale(language: Language) -> Locale:
    return Locale.model_validate(_read_yaml(f"{get_base_language(language)}/locale.yaml"))


@cache
def load_plot(language: Language, theme: Theme) -> Plot:
    """Return the plot of `theme` in English, or the one plot of any other `language`."""
    directory = get_base_language(language)
    return Plot.model_validate(_read_yaml(f"{directory}/{theme if directory == 'en' else 'plot'}.yaml"))


@cache
def load_variables(language: Language, theme: Theme) -> dict[str, str]:
    """Return the values of the `$variables` that depend on `theme`."""
    vocabulary = _read_yaml(f"{get_base_language(language)}/themes.yaml")[theme]
    return {**_read_yaml("sprites.yaml")[theme], **vocabulary}


@cache
def load_word_replacements(language: Language) -> dict[str, str]:
    """Return the words that `language` writes differently from its data files."""
    return dict(_read_yaml("en/british.yaml")) if language is Language.EN_GB else {}
