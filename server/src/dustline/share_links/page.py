"""The page behind a shared link, for messengers' previews and for people without the app."""

from datetime import date
from html import escape
from importlib.resources import files
from string import Template

from dustline.core.settings import Settings
from dustline.events.models import Event, EventStatus
from dustline.media.storage import PublicFile, get_media_url

_PAGE_TEMPLATE = Template(files(__package__).joinpath("page.html").read_text(encoding="utf-8"))

STATUS_LABELS = {
    EventStatus.UPCOMING: "Upcoming",
    EventStatus.LIVE: "Live now",
    EventStatus.FINISHED: "Finished",
}
STATUS_MESSAGES = {
    EventStatus.UPCOMING: "See the stages, the schedule and who has entered.",
    EventStatus.LIVE: "Follow every vehicle on the live map, with streams and results.",
    EventStatus.FINISHED: "See the results, the replay and the photos.",
}


def format_date_range(start: date, end: date) -> str:
    end_text = f"{end.day} {end:%B %Y}"
    if start == end:
        return end_text
    if start.year != end.year:
        return f"{start.day} {start:%B %Y} – {end_text}"
    if start.month != end.month:
        return f"{start.day} {start:%B} – {end_text}"
    return f"{start.day}–{end_text}"


def _render_store_links(settings: Settings) -> str:
    store_urls = {"App Store": settings.app_store_url, "Google Play": settings.play_store_url}
    links = "".join(
        f'<a class="button" href="{escape(url)}">{name}</a>'
        for name, url in store_urls.items()
        if url
    )
    if not links:
        return "<p>No app yet? Ask the organizers where to get Dustline.</p>"
    return f"<p>No app yet? Install it, then open this link again.</p><nav>{links}</nav>"


def _render_page(
    settings: Settings, *, texts: dict[str, str], cover_url: str | None = None, url: str = ""
) -> str:
    """Escapes every value of `texts`, which fill the template's placeholders of the same name."""
    open_graph = {"url": url, "image": cover_url}
    return _PAGE_TEMPLATE.substitute(
        {name: escape(text) for name, text in texts.items()},
        open_graph_html="".join(
            f'<meta property="og:{name}" content="{escape(content)}" />'
            for name, content in open_graph.items()
            if content
        ),
        cover_html=f'<img src="{escape(cover_url)}" alt="" />' if cover_url else "",
        store_links_html=_render_store_links(settings),
    )


def render_event_page(settings: Settings, event: Event) -> str:
    dates = format_date_range(event.start_date, event.end_date)
    return _render_page(
        settings,
        texts={
            "title": event.name,
            "details": f"{dates} · {event.location}" if event.location else dates,
            "status": event.status,
            "status_label": STATUS_LABELS[event.status],
            "message": STATUS_MESSAGES[event.status],
            "app_url": f"dustline://events/{event.id}",
        },
        cover_url=get_media_url(settings, event.cover_media_id, PublicFile.IMAGE),
        url=f"{settings.public_url}/share/events/{event.id}",
    )


def render_missing_page(settings: Settings) -> str:
    return _render_page(
        settings,
        texts={
            "title": "This event isn't available",
            "details": "The link may be incomplete, or the event is no longer published.",
            "status": "",
            "status_label": "",
            "message": "You can find all published rallies in the app.",
            "app_url": "dustline://",
        },
    )
