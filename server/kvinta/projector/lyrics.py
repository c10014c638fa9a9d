"""Reduces chart lines to what the audience sings. The syntax is that of src/chart/syntax.ts."""

import re
from collections.abc import Iterable

# Skips unbalanced brackets and the repeat marks `[:` and `:]`.
BRACKET = re.compile(r"\[(?!:)[^\[\]]*[^\[\]:]\]")
DIRECTIVE = re.compile(r"\{\s*[A-Za-z0-9_-]+(?:[\s:][^{}]*)?\}")
REPEAT_COUNT = re.compile(r"\d ?x\b|\bx ?\d", re.IGNORECASE)
TABLATURE = re.compile(r"^[A-Ha-h][#b]? ?[|:]{0,2}-[-\d]-|\|--|--\|")


def extract_lyrics(chart_lines: Iterable[str]) -> list[str]:
    texts = map(_remove_markup, chart_lines)
    return [text for text in texts if _has_words(text) and not TABLATURE.search(text)]


def _remove_markup(chart_line: str) -> str:
    text = BRACKET.sub("", DIRECTIVE.sub("", chart_line))
    return " ".join(text.split())


def _has_words(text: str) -> bool:
    """An instrumental line such as `|: [G] | [D] :| 2x` leaves only marks and a repeat count."""
    return any(map(str.isalpha, REPEAT_COUNT.sub("", text)))
