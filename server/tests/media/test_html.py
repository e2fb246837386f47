import pytest

from dustline.media.html import MAX_TAG_COUNT, extract_text, sanitize_html


def test_formatting_and_web_or_mail_links_are_kept():
    markup = (
        '<h2>Day 1</h2><ol start="2"><li><strong>Fuel</strong> <em>stop</em></li></ol>'
        '<p><a href="https://example.org/">Map</a> <a href="mailto:a@example.org">Mail</a></p>'
    )

    assert sanitize_html(markup) == markup


@pytest.mark.parametrize(
    ("markup", "expected"),
    [
        ("<script>alert(1)</script>Text", "Text"),
        ('<p onclick="alert(1)" style="color: red">Text</p>', "<p>Text</p>"),
        ('<img src="https://example.org/pixel.png"><iframe></iframe>', ""),
        ('<a href="javascript:alert(1)">Text</a>', "<a>Text</a>"),
        ('<a href="tel:112">Text</a>', "<a>Text</a>"),
        ('<a href="/relative">Text</a>', "<a>Text</a>"),
        ("Te\x00xt", "Text"),
    ],
)
def test_other_markup_is_removed(markup, expected):
    assert sanitize_html(markup) == expected


def test_too_many_tags_are_refused():
    with pytest.raises(ValueError, match="tag_count"):
        sanitize_html("<b>" * (MAX_TAG_COUNT + 1))


def test_extract_text_separates_blocks_but_not_inline_tags():
    assert extract_text("<h2>Q&amp;A</h2><p>Un<b>beaten</b><br>again</p>") == "Q&A Unbeaten again"
