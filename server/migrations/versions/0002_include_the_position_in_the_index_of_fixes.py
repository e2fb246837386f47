"""Include the position in the index of fixes."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("""
        ALTER TABLE fixes DROP CONSTRAINT pk_fixes,
            ADD CONSTRAINT pk_fixes PRIMARY KEY (competitor_id, recorded_at) INCLUDE (lat, lng)
    """)


def downgrade() -> None:
    op.execute("""
        ALTER TABLE fixes DROP CONSTRAINT pk_fixes,
            ADD CONSTRAINT pk_fixes PRIMARY KEY (competitor_id, recorded_at)
    """)
