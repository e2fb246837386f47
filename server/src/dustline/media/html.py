"""The rich text that organizers write, reduced to the markup that the app renders."""

import html
import re
from typing import Annotated

import nh3
from pydantic import AfterValidator, StringConstraints

MAX_HTML_LENGTH = 100_000
# The parser's time grows with the square of the nesting depth, which this bounds.
MAX_TAG_COUNT = 5_000

_INLINE_TAGS = {"a", "b", "br", "em", "i", "strong"}
_BLOCK_TAGS = {"blockquote", "h1", "h2", "h3", "h4", "hr", "li", "ol", "p", "ul"}

_html_cleaner = nh3.Cleaner(
    tags=_INLINE_TAGS | _BLOCK_TAGS,
    attributes={"a": {"href"}, "ol": {"start"}, "*": set()},
    url_schemes={"http", "https", "mailto"},
    url_relative="deny",
    link_rel=None,
)


def sanitize_html(markup: str) -> str:
    """Keep text formatting and web or mail links; drop every other tag and attribute."""
    tag_count = markup.count("<")
    if tag_count > MAX_TAG_COUNT:
        raise ValueError(f"tag_count={tag_count} exceeds the maximum of {MAX_TAG_COUNT}")
    return _html_cleaner.clean(markup)


def extract_text(markup: str) -> str:
    """Return the text on one line, with a space wherever a block or a line ended."""
    spaced_html = re.sub(rf"</?(?:br|{'|'.join(_BLOCK_TAGS)})\b", r" \g<0>", markup)
    return " ".join(html.unescape(nh3.clean(spaced_html, tags=set())).split())


SanitizedHtml = Annotated[
    str, StringConstraints(max_length=MAX_HTML_LENGTH), AfterValidator(sanitize_html)
]
