import pytest
from alembic import command
from sqlalchemy.exc import IntegrityError

from dev.databases import create_temporary_database
from dustline.core.settings import DatabaseSettings
from dustline.schema_upgrade import (
    create_alembic_config,
    list_known_revisions,
    read_schema_revision,
)

# Its second step fails only on a table that has rows.
FAILING_MIGRATION = """
from alembic import op

revision, down_revision = "next", "{head}"

def upgrade():
    op.execute("UPDATE events SET name = 'Half migrated'")
    op.execute("ALTER TABLE events ADD COLUMN sponsor text NOT NULL")
"""


def test_migrations_match_the_models(database_url):
    # Raises when autogenerate finds a difference.
    command.check(create_alembic_config(DatabaseSettings(database_url=database_url)))


def test_migrations_apply_again_after_a_full_downgrade():
    with create_temporary_database() as database_url:
        config = create_alembic_config(DatabaseSettings(database_url=database_url))

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)


async def test_migration_that_fails_on_data_changes_nothing(settings, factory, client, tmp_path):
    event = await factory.create_event(name="Baja")
    head = list_known_revisions()[0]
    (tmp_path / "next.py").write_text(FAILING_MIGRATION.format(head=head))
    config = create_alembic_config(settings)
    config.set_main_option("path_separator", "newline")
    config.set_main_option("version_locations", f"%(here)s/migrations/versions\n{tmp_path}")

    with pytest.raises(IntegrityError):
        command.upgrade(config, "next")

    assert read_schema_revision(settings) == head
    assert (await client.get(f"/events/{event.id}")).json()["name"] == "Baja"
