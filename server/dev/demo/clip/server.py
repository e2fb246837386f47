"""Serves the demo clip as an HLS stream with two renditions, in place of a streaming service."""

from dataclasses import dataclass
from pathlib import Path

from starlette.middleware.cors import CORSMiddleware
from starlette.responses import Response
from starlette.routing import Mount, Route, Router
from starlette.staticfiles import StaticFiles
from starlette.types import ASGIApp, Receive, Scope, Send

CLIP_PATH = "/demo-clip"
PLAYLIST_PATH = f"{CLIP_PATH}/main.m3u8"
SEGMENT_DIRECTORY = Path(__file__).parent / "segments"
DURATION_S = 4
LOOP_COUNT = 150


@dataclass(frozen=True)
class Rendition:
    name: str
    resolution: str
    bandwidth: int


RENDITIONS = (Rendition("high", "640x360", 300_000), Rendition("low", "320x180", 100_000))


def _create_playlist_route(file_name: str, lines: list[str]) -> Route:
    playlist = "\n".join(["#EXTM3U", "#EXT-X-VERSION:7", *lines, ""])
    return Route(f"/{file_name}", Response(playlist, media_type="application/vnd.apple.mpegurl"))


def _describe_variant(rendition: Rendition) -> str:
    return (
        f"#EXT-X-STREAM-INF:BANDWIDTH={rendition.bandwidth},RESOLUTION={rendition.resolution},"
        f'CODECS="avc1.4d401e"\n{rendition.name}.m3u8'
    )


def _list_looped_segments(rendition: Rendition) -> list[str]:
    segment = f"#EXTINF:{DURATION_S}.0,\n{rendition.name}0.m4s"
    return [
        f"#EXT-X-TARGETDURATION:{DURATION_S}",
        "#EXT-X-PLAYLIST-TYPE:VOD",
        f'#EXT-X-MAP:URI="{rendition.name}.mp4"',
        "\n#EXT-X-DISCONTINUITY\n".join([segment] * LOOP_COUNT),
        "#EXT-X-ENDLIST",
    ]


def add_demo_clip(app: ASGIApp) -> ASGIApp:
    routes = [
        _create_playlist_route("main.m3u8", list(map(_describe_variant, RENDITIONS))),
        *(_create_playlist_route(f"{r.name}.m3u8", _list_looped_segments(r)) for r in RENDITIONS),
        Mount("/", StaticFiles(directory=SEGMENT_DIRECTORY)),
    ]
    clip_app = CORSMiddleware(Router([Mount(CLIP_PATH, routes=routes)]), allow_origins=["*"])

    async def dispatch_request(scope: Scope, receive: Receive, send: Send) -> None:
        is_clip_request = scope.get("path", "").startswith(CLIP_PATH)
        await (clip_app if is_clip_request else app)(scope, receive, send)

    return dispatch_request
