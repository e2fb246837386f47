from pathlib import Path

from alembic import command
from alembic.config import Config

from dustline.core.settings import DatabaseSettings

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"


def create_alembic_config(settings: DatabaseSettings) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"settings": settings})


def upgrade_schema(settings: DatabaseSettings) -> None:
    command.upgrade(create_alembic_config(settings), "head")
