import random

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from storytrail.leveling.level_change import Level, calculate_level_change, get_default_lexile

QUIZ_PERCENTS = st.sampled_from([None, 0, 100 / 3, 200 / 3, 100])
SPEEDS = st.none() | st.integers(1, 400)
LEVELS = st.builds(Level, st.sampled_from(range(100, 1401, 50)), st.sampled_from(range(100, 1401, 50)))
seeded = settings(derandomize=True, database=None, deadline=None)


@pytest.mark.parametrize(
    ("lexile", "quiz_percent", "story_wpm", "median_wpm", "expected_lexile"),
    [
        (500, 100, 100, 100, 550),
        (500, 80, 100, 100, 550),
        (500, 100, 99, 100, 500),
        (500, 67, 150, 100, 500),
        (500, 50, 100, 100, 500),
        (500, 33, 150, 100, 450),
        (500, 100, 70, 100, 500),
        (500, 100, 69, 100, 450),
        (500, 0, 10, 100, 450),
        (500, 100, None, 100, 550),
        (500, 100, 100, None, 550),
        (500, 33, None, None, 450),
        (500, None, 100, 100, 550),
        (500, None, 85, 100, 500),
        (500, None, 69, 100, 450),
        (500, None, 100, None, 500),
        (500, None, None, None, 500),
        (1400, 100, 100, 100, 1400),
        (100, 0, 100, 100, 100),
    ],
)
def test_level_follows_quiz_and_speed(lexile, quiz_percent, story_wpm, median_wpm, expected_lexile):
    level = calculate_level_change(
        Level(lexile, lexile), quiz_percent=quiz_percent, story_wpm=story_wpm, median_wpm=median_wpm
    )

    assert level.lexile == expected_lexile


def test_quiz_raises_and_confirms_a_capped_level():
    level = calculate_level_change(Level(600, 500), quiz_percent=100, story_wpm=100, median_wpm=100)

    assert level == Level(650, 650)


def test_failed_quiz_does_not_raise_the_confirmed_level():
    level = calculate_level_change(Level(600, 500), quiz_percent=0, story_wpm=100, median_wpm=100)

    assert level == Level(550, 500)


@seeded
@given(LEVELS, QUIZ_PERCENTS, SPEEDS, SPEEDS)
def test_level_moves_at_most_one_step_within_the_range(level, quiz_percent, story_wpm, median_wpm):
    result = calculate_level_change(
        level, quiz_percent=quiz_percent, story_wpm=story_wpm, median_wpm=median_wpm
    )

    assert max(100, level.lexile - 50) <= result.lexile <= min(1400, level.lexile + 50)


@seeded
@given(LEVELS, QUIZ_PERCENTS, st.integers(1, 400), st.integers(1, 100), SPEEDS)
def test_faster_reading_never_gives_a_lower_level(level, quiz_percent, story_wpm, increase, median_wpm):
    slower, faster = (
        calculate_level_change(level, quiz_percent=quiz_percent, story_wpm=wpm, median_wpm=median_wpm)
        for wpm in (story_wpm, story_wpm + increase)
    )

    assert faster.lexile >= slower.lexile


@pytest.mark.parametrize("seed", range(5))
def test_sixty_stories_without_quizzes_rise_at_most_100_above_the_confirmed_level(seed):
    noise = random.Random(seed)
    levels = [Level(500, 500)]

    for _ in range(60):
        story_wpm = round(noise.gauss(100, 15))
        levels.append(
            calculate_level_change(levels[-1], quiz_percent=None, story_wpm=story_wpm, median_wpm=100)
        )

    assert max(level.lexile for level in levels) == 600


@pytest.mark.parametrize(
    ("age", "expected_lexile"), [(3, 100), (6, 100), (7, 250), (8, 500), (13, 1050), (14, 1100), (40, 1100)]
)
def test_default_level_follows_age(age, expected_lexile):
    assert get_default_lexile(age) == expected_lexile
