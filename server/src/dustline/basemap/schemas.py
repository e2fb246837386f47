from pydantic import Field, computed_field

from dustline.core.schemas import ApiModel


class BasemapSource(ApiModel):
    min_zoom: int
    max_zoom: int
    tile_size: int = Field(description="The side of every served tile, in pixels.")
    attribution: str
    version: str = Field(description="Changes whenever the tiles may have changed.")

    @computed_field(description="The tile URL, relative to the API.")  # type: ignore[prop-decorator]
    @property
    def path_template(self) -> str:
        return f"/basemap/tiles/{{z}}/{{x}}/{{y}}?version={self.version}"


class BasemapRead(ApiModel):
    source: BasemapSource | None = Field(description="Null when the server has no basemap.")
