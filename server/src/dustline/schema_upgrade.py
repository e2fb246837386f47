from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import NullPool, create_engine

from dustline.core.connections import CONNECT_TIMEOUT_S
from dustline.core.settings import DatabaseSettings

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"


def create_alembic_config(settings: DatabaseSettings) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"settings": settings})


def upgrade_schema(settings: DatabaseSettings) -> None:
    command.upgrade(create_alembic_config(settings), "head")


def list_known_revisions() -> list[str]:
    """Return the revisions of this release, the newest first."""
    scripts = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH))
    return [script.revision for script in scripts.walk_revisions()]


def read_schema_revision(settings: DatabaseSettings) -> str | None:
    """Return None for a database that was never migrated."""
    engine = create_engine(
        settings.sqlalchemy_url,
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_S},
    )
    with engine.connect() as connection:
        return MigrationContext.configure(connection).get_current_revision()
