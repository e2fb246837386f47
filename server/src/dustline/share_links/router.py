"""The links that the app shares. Browsers and phone platforms call these routes, the app never."""

from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import HTMLResponse

from dustline.core.dependencies import Context, Session
from dustline.core.errors import NotFoundError
from dustline.events.access import get_visible_event
from dustline.share_links.page import render_event_page, render_missing_page

PAGE_HEADERS = {
    # An event can return to draft, so no cache may answer without asking.
    "Cache-Control": "no-cache",
    "Content-Security-Policy": (
        "default-src 'none'; img-src *; style-src 'unsafe-inline'; frame-ancestors 'none'"
    ),
}

router = APIRouter(include_in_schema=False)


@router.api_route("/share/events/{eventId}", methods=["GET", "HEAD"])
async def get_event_page(
    event_id: Annotated[str, Path(alias="eventId")], context: Context, session: Session
) -> HTMLResponse:
    """A draft, a deleted event and a truncated link all get the same page."""
    try:
        event = await get_visible_event(session, None, UUID(event_id))
    except (NotFoundError, ValueError):
        page = render_missing_page(context.settings)
        return HTMLResponse(page, status_code=404, headers=PAGE_HEADERS)
    return HTMLResponse(render_event_page(context.settings, event), headers=PAGE_HEADERS)


@router.get("/.well-known/apple-app-site-association")
async def get_apple_association(context: Context) -> dict[str, Any]:
    app_id = context.settings.ios_app_id
    if app_id is None:
        raise NotFoundError("not_found", "IOS_APP_ID is not set")
    return {"applinks": {"details": [{"appIDs": [app_id], "components": [{"/": "/share/*"}]}]}}


@router.get("/.well-known/assetlinks.json")
async def get_android_association(context: Context) -> list[dict[str, Any]]:
    settings = context.settings
    if not (settings.android_package_name and settings.android_certificate_fingerprints):
        message = "ANDROID_PACKAGE_NAME or ANDROID_CERTIFICATE_FINGERPRINTS is not set"
        raise NotFoundError("not_found", message)
    return [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": settings.android_package_name,
                "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
            },
        }
    ]
