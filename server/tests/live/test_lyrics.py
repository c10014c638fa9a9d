import pytest

from kvinta.projector.lyrics import extract_lyrics


@pytest.mark.parametrize(
    ("chart_line", "expected_lyrics"),
    [
        ("[G]Mi[D/F#]losť [a tempo]tvoja", "Milosť tvoja"),
        ("  [G] Hello  [D]\tworld\r", "Hello world"),
        ("[: [G]Amen :] 2x", "[: Amen :] 2x"),
        ("/: [G]Amen :/", "/: Amen :/"),
        ("A: Lord -- hear us", "A: Lord -- hear us"),
        ("Unbalanced [ bracket", "Unbalanced [ bracket"),
        ("Hello {comment: drums enter} world", "Hello world"),
        ("<b>Bold</b> &amp; <script>", "<b>Bold</b> &amp; <script>"),
    ],
)
def test_line_keeps_only_its_lyrics(chart_line, expected_lyrics):
    assert extract_lyrics([chart_line]) == [expected_lyrics]


@pytest.mark.parametrize(
    "chart_line",
    [
        "",
        "{section: Verse 1}",
        " { Comment : drums [G] enter } ",
        "{key A}",
        "{soc}",
        "[G] [D]",
        "| [G] - [D] | (x2)",
        "[: [G] [D] :] 4x",
        "e|--0--2--|",
        "B|---1---1---|",
        "G:-2-4h5--",
    ],
)
def test_line_without_lyrics_is_omitted(chart_line):
    assert extract_lyrics([chart_line]) == []
