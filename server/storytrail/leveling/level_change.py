"""The range of reading levels, the starting level, and the adaptive level rule."""

from dataclasses import dataclass

MIN_LEXILE = 100
MAX_LEXILE = 1400
LEXILE_STEP = 50
# Reading speed alone drifts upward, so without a quiz it may add only this much to a confirmed level.
MAX_UNCONFIRMED_RISE = 100

_DEFAULT_LEXILE_BY_AGE = {6: 100, 7: 250, 8: 500, 9: 700, 10: 800, 11: 900, 12: 1000, 13: 1050, 14: 1100}
_HIGH_QUIZ_PERCENT = 80
_LOW_QUIZ_PERCENT = 50
_SLOW_PERCENT_OF_MEDIAN = 70


@dataclass(frozen=True)
class Level:
    lexile: int
    # The last level that the adult set or a quiz confirmed.
    confirmed_lexile: int

    @property
    def is_capped(self) -> bool:
        """Whether only a quiz or the adult can raise the level further."""
        return self.confirmed_lexile + MAX_UNCONFIRMED_RISE <= self.lexile < MAX_LEXILE


def get_default_lexile(age: int) -> int:
    return _DEFAULT_LEXILE_BY_AGE[min(max(age, min(_DEFAULT_LEXILE_BY_AGE)), max(_DEFAULT_LEXILE_BY_AGE))]


def calculate_level_change(
    level: Level, *, quiz_percent: float | None, story_wpm: int | None, median_wpm: int | None
) -> Level:
    """Return the level after a completed story. A figure that is None does not take part."""
    signals_for_rise = []
    is_quiz_low = is_slow = False
    if quiz_percent is not None:
        signals_for_rise.append(quiz_percent >= _HIGH_QUIZ_PERCENT)
        is_quiz_low = quiz_percent < _LOW_QUIZ_PERCENT
    if story_wpm is not None and median_wpm is not None:
        signals_for_rise.append(story_wpm >= median_wpm)
        is_slow = 100 * story_wpm < _SLOW_PERCENT_OF_MEDIAN * median_wpm

    lexile = level.lexile
    if is_quiz_low or is_slow:
        lexile = max(lexile - LEXILE_STEP, MIN_LEXILE)
    elif signals_for_rise and all(signals_for_rise) and (quiz_percent is not None or not level.is_capped):
        lexile = min(lexile + LEXILE_STEP, MAX_LEXILE)

    if quiz_percent is None:
        return Level(lexile, level.confirmed_lexile)
    return Level(lexile, min(lexile, level.confirmed_lexile) if is_quiz_low else lexile)
