import pytest

from storytrail.generation.cleanup import clean_body, clean_line


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("## Page 2\nShe lit the **lantern**.", "She lit the lantern."),
        ("**Page 2**\n\nShe _lit_ the `lantern`.", "She lit the lantern."),
        ("One.\nTwo.\r\n\r\n---\n\n> Three.", "One. Two.\n\nThree."),
        ("She saw [the map](map.png) <b>glow</b>.", "She saw the map glow."),
        ("Page 2: The Gate\nShe ran.", "She ran."),
        ("**Chapter 2**\nShe ran.", "She ran."),
        ("10. 9. 8. Liftoff!", "10. 9. 8. Liftoff!"),
        ("- Olá! - disse Mia.", "- Olá! - disse Mia."),
        ("—Hola —dijo el niño.", "—Hola —dijo el niño."),
    ],
)
def test_clean_body_leaves_plain_paragraphs(text, expected):
    assert clean_body(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("# The **Lost** Key ", "The Lost Key"),
        ("1. Open  the\ngate", "Open the gate"),
        ("Vite\u202f!", "Vite\u00a0!"),
        ("El nin\u0303o\x00", "El niño"),
    ],
)
def test_clean_line_leaves_one_plain_line(text, expected):
    assert clean_line(text) == expected
