"""Describes the imported files and `TILE_SOURCE_URL` as one tile source."""

import hashlib

from dustline.basemap.importer import list_basemaps
from dustline.basemap.schemas import BasemapSource
from dustline.core.context import AppContext


async def get_basemap_source(context: AppContext) -> BasemapSource | None:
    async with context.open_read_transaction() as session:
        layers = [
            BasemapSource(
                min_zoom=basemap.min_zoom,
                max_zoom=basemap.max_zoom,
                tile_size=basemap.tile_size,
                attribution=basemap.attribution,
                version=str(basemap.id),
            )
            for basemap in await list_basemaps(session)
        ]
    settings = context.settings
    if settings.tile_source_url:
        layers.append(
            BasemapSource(
                min_zoom=0,
                max_zoom=settings.tile_source_max_zoom,
                tile_size=settings.tile_source_tile_size,
                attribution=settings.tile_source_attribution,
                version=settings.tile_source_url,
            )
        )
    if not layers:
        return None
    attributions = dict.fromkeys(layer.attribution for layer in layers if layer.attribution)
    fingerprint = "".join(layer.model_dump_json() for layer in layers)
    return BasemapSource(
        min_zoom=min(layer.min_zoom for layer in layers),
        max_zoom=max(layer.max_zoom for layer in layers),
        tile_size=layers[0].tile_size,
        attribution=" · ".join(attributions),
        version=hashlib.sha256(fingerprint.encode()).hexdigest()[:16],
    )
