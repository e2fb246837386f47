from alembic import context
from sqlalchemy import NullPool, create_engine

import dustline.features  # noqa: F401  Importing the features registers their tables.
from dustline.core.columns import Base
from dustline.core.settings import DatabaseSettings


def is_own_object(name: str | None, object_type: str, _parents: object) -> bool:
    """Celery creates and manages its broker tables."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


settings = context.config.attributes.get("settings") or DatabaseSettings()
with create_engine(settings.sqlalchemy_url, poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, include_name=is_own_object)
    with context.begin_transaction():
        context.run_migrations()
