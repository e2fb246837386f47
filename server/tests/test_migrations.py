from alembic import command

from dev.databases import create_temporary_database
from dustline.core.settings import DatabaseSettings
from dustline.schema_upgrade import create_alembic_config


def test_migrations_match_the_models(database_url):
    # Raises when autogenerate finds a difference.
    command.check(create_alembic_config(DatabaseSettings(database_url=database_url)))


def test_migrations_apply_again_after_a_full_downgrade():
    with create_temporary_database() as database_url:
        config = create_alembic_config(DatabaseSettings(database_url=database_url))

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)
