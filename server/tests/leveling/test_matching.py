import pytest

from storytrail.leveling.matching import contains_phrase, find_phrase_spans, to_utf16_offset


@pytest.mark.parametrize(
    ("text", "phrase", "expected"),
    [
        ("She started.", "art", []),
        ("I can't go.", "can", []),
        ("Le cafe\u0301 ferme.", "cafe", []),
        ("Lantern! The LANTERN's light.", "lantern", ["Lantern", "LANTERN"]),
        ("Ice\u00a0cream, not ice.", "ice cream", ["Ice\u00a0cream"]),
        ("A well-known tale.", "Well-Known", ["well-known"]),
        ("Voilà l’indice.", "indice", ["indice"]),
        ("Die große Straße ist leer.", "STRASSE", ["Straße"]),
        ("Groß ist der Baum.", "baum", ["Baum"]),
        ("Si\u0301, el nin\u0303o corre.", "niño", ["nin\u0303o"]),
        ("El niño corre.", "nin\u0303o", ["niño"]),
    ],
)
def test_spans_cover_whole_words_in_the_original_text(text, phrase, expected):
    assert [text[start:end] for start, end in find_phrase_spans(text, phrase)] == expected
    assert contains_phrase(text, phrase) == bool(expected)


def test_blank_phrase_is_an_error():
    with pytest.raises(ValueError, match="phrase must contain a word"):
        find_phrase_spans("Any text.", " ")


def test_utf16_offset_counts_an_emoji_twice():
    assert to_utf16_offset("🦊 fox", 2) == 3
