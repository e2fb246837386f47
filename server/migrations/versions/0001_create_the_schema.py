"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "basemaps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("attribution", sa.Text(), nullable=False),
        sa.Column("tile_size", sa.Integer(), nullable=False),
        sa.Column("min_zoom", sa.Integer(), nullable=False),
        sa.Column("max_zoom", sa.Integer(), nullable=False),
        sa.Column(
            "imported_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_basemaps")),
        sa.UniqueConstraint("name", name=op.f("uq_basemaps_name")),
    )
    op.create_table(
        "series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_series")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "spectator",
                "participant",
                "press",
                "organizer",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("press_approved", sa.Boolean(), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "basemap_tiles",
        sa.Column("zoom", sa.Integer(), nullable=False),
        sa.Column("x", sa.Integer(), nullable=False),
        sa.Column("y", sa.Integer(), nullable=False),
        sa.Column("basemap_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["basemap_id"],
            ["basemaps.id"],
            name=op.f("fk_basemap_tiles_basemap_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("zoom", "x", "y", "basemap_id", name=op.f("pk_basemap_tiles")),
    )
    op.create_index(
        op.f("ix_basemap_tiles_basemap_id"), "basemap_tiles", ["basemap_id"], unique=False
    )
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_device_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_sessions")),
    )
    op.create_index(
        op.f("ix_device_sessions_user_id"), "device_sessions", ["user_id"], unique=False
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("image", "gpx", "pdf", name="mediakind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["users.id"], name=op.f("fk_media_uploader_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_uploader_id"), "media", ["uploader_id"], unique=False)
    op.create_table(
        "press_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "revoked",
                name="pressstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("outlet", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_press_requests_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_press_requests")),
        sa.UniqueConstraint("user_id", name=op.f("uq_press_requests_user_id")),
    )
    op.create_table(
        "queued_mails",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_queued_mails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_mails")),
    )
    op.create_index(op.f("ix_queued_mails_user_id"), "queued_mails", ["user_id"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "upcoming",
                "live",
                "finished",
                name="eventstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("live_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("registration_open", sa.Boolean(), nullable=False),
        sa.Column("entry_fee", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("payment_instructions", sa.Text(), nullable=False),
        sa.Column("emergency_phone", sa.Text(), nullable=True),
        sa.Column("info_html", sa.Text(), nullable=False),
        sa.Column("cover_media_id", sa.Uuid(), nullable=True),
        sa.Column("rulebook_media_id", sa.Uuid(), nullable=True),
        sa.Column("rulebook_url", sa.Text(), nullable=True),
        sa.Column("results_version", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.ForeignKeyConstraint(
            ["cover_media_id"], ["media.id"], name=op.f("fk_events_cover_media_id")
        ),
        sa.ForeignKeyConstraint(
            ["rulebook_media_id"], ["media.id"], name=op.f("fk_events_rulebook_media_id")
        ),
        sa.ForeignKeyConstraint(
            ["series_id"], ["series.id"], name=op.f("fk_events_series_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_series_id"), "events", ["series_id"], unique=False)
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("colour", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_categories_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
        sa.UniqueConstraint("event_id", "name", name=op.f("uq_categories_event_id_name")),
    )
    op.create_index(op.f("ix_categories_event_id"), "categories", ["event_id"], unique=False)
    op.create_table(
        "logistics_options",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("price", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_logistics_options_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_logistics_options")),
    )
    op.create_index(
        op.f("ix_logistics_options_event_id"), "logistics_options", ["event_id"], unique=False
    )
    op.create_table(
        "news_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body_html", sa.Text(), nullable=False),
        sa.Column("excerpt", sa.Text(), nullable=False),
        sa.Column("cover_media_id", sa.Uuid(), nullable=True),
        sa.Column("cover_url", sa.Text(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.ForeignKeyConstraint(
            ["cover_media_id"], ["media.id"], name=op.f("fk_news_items_cover_media_id")
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_news_items_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_news_items")),
    )
    op.create_index(
        op.f("ix_news_items_cover_media_id"), "news_items", ["cover_media_id"], unique=False
    )
    op.create_index(op.f("ix_news_items_event_id"), "news_items", ["event_id"], unique=False)
    op.create_table(
        "points_tables",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("points", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_points_tables_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_points_tables")),
        sa.UniqueConstraint("event_id", name=op.f("uq_points_tables_event_id")),
    )
    op.create_table(
        "schedule_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_schedule_items_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedule_items")),
    )
    op.create_index(
        op.f("ix_schedule_items_event_id"), "schedule_items", ["event_id"], unique=False
    )
    op.create_table(
        "splits_versions",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("schedule_digest", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_splits_versions_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("event_id", name=op.f("pk_splits_versions")),
    )
    op.create_table(
        "stages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "provisional",
                "final",
                "cancelled",
                name="stagestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_stages_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stages")),
        sa.UniqueConstraint("event_id", "number", name=op.f("uq_stages_event_id_number")),
    )
    op.create_index(op.f("ix_stages_event_id"), "stages", ["event_id"], unique=False)
    op.create_table(
        "competitors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("race_number", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("co_driver_name", sa.Text(), nullable=False),
        sa.Column("team", sa.Text(), nullable=False),
        sa.Column("vehicle", sa.Text(), nullable=False),
        sa.Column("nationality", sa.Text(), nullable=False),
        sa.Column("photo_media_id", sa.Uuid(), nullable=True),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_competitors_category_id")
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_competitors_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["photo_media_id"], ["media.id"], name=op.f("fk_competitors_photo_media_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_competitors_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_competitors")),
        sa.UniqueConstraint(
            "event_id", "race_number", name=op.f("uq_competitors_event_id_race_number")
        ),
        sa.UniqueConstraint("user_id", "event_id", name=op.f("uq_competitors_user_id_event_id")),
    )
    op.create_index(
        op.f("ix_competitors_category_id"), "competitors", ["category_id"], unique=False
    )
    op.create_index(op.f("ix_competitors_event_id"), "competitors", ["event_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("stage_id", sa.Uuid(), nullable=True),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_photos_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_photos_media_id")),
        sa.ForeignKeyConstraint(
            ["stage_id"], ["stages.id"], name=op.f("fk_photos_stage_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint("media_id", name=op.f("uq_photos_media_id")),
    )
    op.create_index(op.f("ix_photos_event_id"), "photos", ["event_id"], unique=False)
    op.create_index(op.f("ix_photos_stage_id"), "photos", ["stage_id"], unique=False)
    op.create_table(
        "routes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("stage_id", sa.Uuid(), nullable=False),
        sa.Column("length_km", sa.Double(), nullable=False),
        sa.Column("has_line", sa.Boolean(), nullable=False),
        sa.Column("waypoint_count", sa.Integer(), nullable=False),
        sa.Column("release_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("coordinates", sa.LargeBinary(), nullable=False),
        sa.Column("segment_start_indexes", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("waypoint_rows", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("overview", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("outline", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.ForeignKeyConstraint(
            ["stage_id"], ["stages.id"], name=op.f("fk_routes_stage_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_routes")),
        sa.UniqueConstraint("stage_id", name=op.f("uq_routes_stage_id")),
    )
    op.create_table(
        "start_lists",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("stage_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["stage_id"], ["stages.id"], name=op.f("fk_start_lists_stage_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_start_lists")),
        sa.UniqueConstraint("stage_id", name=op.f("uq_start_lists_stage_id")),
    )
    op.create_table(
        "streams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("stage_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("hls_url", sa.Text(), nullable=False),
        sa.Column("is_live", sa.Boolean(), nullable=False),
        sa.Column("poster_media_id", sa.Uuid(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_streams_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["poster_media_id"], ["media.id"], name=op.f("fk_streams_poster_media_id")
        ),
        sa.ForeignKeyConstraint(
            ["stage_id"], ["stages.id"], name=op.f("fk_streams_stage_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_streams")),
    )
    op.create_index(op.f("ix_streams_event_id"), "streams", ["event_id"], unique=False)
    op.create_index(
        op.f("ix_streams_poster_media_id"), "streams", ["poster_media_id"], unique=False
    )
    op.create_index(op.f("ix_streams_stage_id"), "streams", ["stage_id"], unique=False)
    op.create_table(
        "fix_arrivals",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("competitor_id", sa.Uuid(), nullable=False),
        sa.Column("earliest_recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["competitor_id"],
            ["competitors.id"],
            name=op.f("fk_fix_arrivals_competitor_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fix_arrivals")),
    )
    op.create_index(
        op.f("ix_fix_arrivals_competitor_id"), "fix_arrivals", ["competitor_id"], unique=False
    )
    op.create_table(
        "fixes",
        sa.Column("competitor_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("speed_kmh", sa.Double(), nullable=True),
        sa.Column("heading", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["competitor_id"],
            ["competitors.id"],
            name=op.f("fk_fixes_competitor_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("competitor_id", "recorded_at", name=op.f("pk_fixes")),
    )
    op.create_table(
        "latest_positions",
        sa.Column("competitor_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reporting_interval_s", sa.Integer(), nullable=True),
        sa.Column("battery_percent", sa.Integer(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("speed_kmh", sa.Double(), nullable=True),
        sa.Column("heading", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["competitor_id"],
            ["competitors.id"],
            name=op.f("fk_latest_positions_competitor_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_latest_positions_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("competitor_id", name=op.f("pk_latest_positions")),
    )
    op.create_index(
        op.f("ix_latest_positions_event_id"), "latest_positions", ["event_id"], unique=False
    )
    op.create_table(
        "packs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=False),
        sa.Column("route_revision", sa.Integer(), nullable=False),
        sa.Column("basemap_version", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("building", "ready", "failed", name="packstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=True),
        sa.Column("sha256", sa.Text(), nullable=True),
        sa.Column("tile_count", sa.Integer(), nullable=True),
        sa.Column("tile_size", sa.Integer(), nullable=True),
        sa.Column("max_zoom", sa.Integer(), nullable=True),
        sa.Column("attribution", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["route_id"], ["routes.id"], name=op.f("fk_packs_route_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_packs")),
        sa.UniqueConstraint(
            "route_id",
            "route_revision",
            "basemap_version",
            name=op.f("uq_packs_route_id_route_revision_basemap_version"),
        ),
    )
    op.create_table(
        "penalties",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("stage_id", sa.Uuid(), nullable=False),
        sa.Column("competitor_id", sa.Uuid(), nullable=False),
        sa.Column("duration_ms", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["competitor_id"],
            ["competitors.id"],
            name=op.f("fk_penalties_competitor_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["stage_id"], ["stages.id"], name=op.f("fk_penalties_stage_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_penalties")),
    )
    op.create_index(
        op.f("ix_penalties_competitor_id"), "penalties", ["competitor_id"], unique=False
    )
    op.create_index(op.f("ix_penalties_stage_id"), "penalties", ["stage_id"], unique=False)
    op.create_table(
        "registrations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("competitor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "submitted",
                "paid",
                "approved",
                "rejected",
                name="registrationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("nationality", sa.Text(), nullable=False),
        sa.Column("licence_no", sa.Text(), nullable=False),
        sa.Column("blood_type", sa.Text(), nullable=False),
        sa.Column("emergency_name", sa.Text(), nullable=False),
        sa.Column("emergency_phone", sa.Text(), nullable=False),
        sa.Column("vehicle_make", sa.Text(), nullable=False),
        sa.Column("vehicle_model", sa.Text(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column("requested_number", sa.Integer(), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("co_driver_name", sa.Text(), nullable=False),
        sa.Column("team", sa.Text(), nullable=False),
        sa.Column("photo_media_id", sa.Uuid(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("entry_fee", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("logistics_items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("amount_paid", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column(
            "submitted_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_registrations_category_id")
        ),
        sa.ForeignKeyConstraint(
            ["competitor_id"],
            ["competitors.id"],
            name=op.f("fk_registrations_competitor_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_registrations_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["photo_media_id"], ["media.id"], name=op.f("fk_registrations_photo_media_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_registrations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registrations")),
        sa.UniqueConstraint("competitor_id", name=op.f("uq_registrations_competitor_id")),
        sa.UniqueConstraint("user_id", "event_id", name=op.f("uq_registrations_user_id_event_id")),
    )
    op.create_index(
        op.f("ix_registrations_category_id"), "registrations", ["category_id"], unique=False
    )
    op.create_index(op.f("ix_registrations_event_id"), "registrations", ["event_id"], unique=False)
    op.create_index(
        op.f("ix_registrations_photo_media_id"), "registrations", ["photo_media_id"], unique=False
    )
    op.create_table(
        "sos_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("competitor_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "medical", "mechanical", "unspecified", name="soskind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "acknowledged",
                "closed",
                "cancelled",
                name="sosstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("raised_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("position_recorded_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["competitor_id"],
            ["competitors.id"],
            name=op.f("fk_sos_alerts_competitor_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_sos_alerts_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sos_alerts")),
        sa.UniqueConstraint(
            "competitor_id", "client_id", name=op.f("uq_sos_alerts_competitor_id_client_id")
        ),
    )
    op.create_index(op.f("ix_sos_alerts_event_id"), "sos_alerts", ["event_id"], unique=False)
    op.create_index(op.f("ix_sos_alerts_status"), "sos_alerts", ["status"], unique=False)
    op.create_table(
        "stage_runs",
        sa.Column("stage_id", sa.Uuid(), nullable=False),
        sa.Column("competitor_id", sa.Uuid(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=False),
        sa.Column("route_revision", sa.Integer(), nullable=False),
        sa.Column("window_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("window_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fix_count", sa.Integer(), nullable=False),
        sa.Column("last_fix_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("state", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "phase",
            sa.Enum(
                "not_started", "on_stage", "finished", name="runphase", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column("route_offset_m", sa.Integer(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("moved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("advanced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["competitor_id"],
            ["competitors.id"],
            name=op.f("fk_stage_runs_competitor_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["route_id"], ["routes.id"], name=op.f("fk_stage_runs_route_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["stage_id"], ["stages.id"], name=op.f("fk_stage_runs_stage_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("stage_id", "competitor_id", name=op.f("pk_stage_runs")),
    )
    op.create_index(
        op.f("ix_stage_runs_competitor_id"), "stage_runs", ["competitor_id"], unique=False
    )
    op.create_index(op.f("ix_stage_runs_route_id"), "stage_runs", ["route_id"], unique=False)
    op.create_table(
        "stage_times",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("stage_id", sa.Uuid(), nullable=False),
        sa.Column("competitor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "finished", "dnf", "dns", "dsq", name="timestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("time_ms", sa.Integer(), nullable=True),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_stage_times_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["competitor_id"],
            ["competitors.id"],
            name=op.f("fk_stage_times_competitor_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["stage_id"], ["stages.id"], name=op.f("fk_stage_times_stage_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stage_times")),
        sa.UniqueConstraint(
            "stage_id", "competitor_id", name=op.f("uq_stage_times_stage_id_competitor_id")
        ),
    )
    op.create_index(
        op.f("ix_stage_times_competitor_id"), "stage_times", ["competitor_id"], unique=False
    )
    op.create_table(
        "start_times",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("stage_id", sa.Uuid(), nullable=False),
        sa.Column("competitor_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["competitor_id"],
            ["competitors.id"],
            name=op.f("fk_start_times_competitor_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["stage_id"], ["stages.id"], name=op.f("fk_start_times_stage_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_start_times")),
        sa.UniqueConstraint(
            "stage_id", "competitor_id", name=op.f("uq_start_times_stage_id_competitor_id")
        ),
    )
    op.create_index(
        op.f("ix_start_times_competitor_id"), "start_times", ["competitor_id"], unique=False
    )
    op.create_table(
        "timing_changes",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("stage_id", sa.Uuid(), nullable=False),
        sa.Column("competitor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "time", "penalty", "stage_status", name="changekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("old_ms", sa.Integer(), nullable=True),
        sa.Column("new_ms", sa.Integer(), nullable=True),
        sa.Column(
            "old_status",
            sa.Enum(
                "finished", "dnf", "dns", "dsq", name="timestatus", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column(
            "new_status",
            sa.Enum(
                "finished", "dnf", "dns", "dsq", name="timestatus", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column(
            "old_stage_status",
            sa.Enum(
                "provisional",
                "final",
                "cancelled",
                name="stagestatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "new_stage_status",
            sa.Enum(
                "provisional",
                "final",
                "cancelled",
                name="stagestatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("is_imported", sa.Boolean(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_timing_changes_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["competitor_id"],
            ["competitors.id"],
            name=op.f("fk_timing_changes_competitor_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["stage_id"], ["stages.id"], name=op.f("fk_timing_changes_stage_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timing_changes")),
    )
    op.create_index(
        op.f("ix_timing_changes_competitor_id"), "timing_changes", ["competitor_id"], unique=False
    )
    op.create_index(
        op.f("ix_timing_changes_stage_id_id"), "timing_changes", ["stage_id", "id"], unique=False
    )
    op.create_table(
        "trackers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("competitor_id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column(
            "speed_unit",
            sa.Enum("knots", "mps", "kmh", "mph", name="speedunit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reporting_interval_s", sa.Integer(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_contact_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.ForeignKeyConstraint(
            ["competitor_id"],
            ["competitors.id"],
            name=op.f("fk_trackers_competitor_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trackers")),
        sa.UniqueConstraint("competitor_id", name=op.f("uq_trackers_competitor_id")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_trackers_key_hash")),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("registration_id", sa.Uuid(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("gateway", "external", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "succeeded", "failed", name="paymentstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["registration_id"],
            ["registrations.id"],
            name=op.f("fk_payments_registration_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(
        op.f("ix_payments_registration_id"), "payments", ["registration_id"], unique=False
    )
    op.create_table(
        "pending_sos_mails",
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["alert_id"],
            ["sos_alerts.id"],
            name=op.f("fk_pending_sos_mails_alert_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_pending_sos_mails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("alert_id", "user_id", name=op.f("pk_pending_sos_mails")),
    )


def downgrade() -> None:
    op.drop_table("pending_sos_mails")
    op.drop_index(op.f("ix_payments_registration_id"), table_name="payments")
    op.drop_table("payments")
    op.drop_table("trackers")
    op.drop_index(op.f("ix_timing_changes_stage_id_id"), table_name="timing_changes")
    op.drop_index(op.f("ix_timing_changes_competitor_id"), table_name="timing_changes")
    op.drop_table("timing_changes")
    op.drop_index(op.f("ix_start_times_competitor_id"), table_name="start_times")
    op.drop_table("start_times")
    op.drop_index(op.f("ix_stage_times_competitor_id"), table_name="stage_times")
    op.drop_table("stage_times")
    op.drop_index(op.f("ix_stage_runs_route_id"), table_name="stage_runs")
    op.drop_index(op.f("ix_stage_runs_competitor_id"), table_name="stage_runs")
    op.drop_table("stage_runs")
    op.drop_index(op.f("ix_sos_alerts_status"), table_name="sos_alerts")
    op.drop_index(op.f("ix_sos_alerts_event_id"), table_name="sos_alerts")
    op.drop_table("sos_alerts")
    op.drop_index(op.f("ix_registrations_photo_media_id"), table_name="registrations")
    op.drop_index(op.f("ix_registrations_event_id"), table_name="registrations")
    op.drop_index(op.f("ix_registrations_category_id"), table_name="registrations")
    op.drop_table("registrations")
    op.drop_index(op.f("ix_penalties_stage_id"), table_name="penalties")
    op.drop_index(op.f("ix_penalties_competitor_id"), table_name="penalties")
    op.drop_table("penalties")
    op.drop_table("packs")
    op.drop_index(op.f("ix_latest_positions_event_id"), table_name="latest_positions")
    op.drop_table("latest_positions")
    op.drop_table("fixes")
    op.drop_index(op.f("ix_fix_arrivals_competitor_id"), table_name="fix_arrivals")
    op.drop_table("fix_arrivals")
    op.drop_index(op.f("ix_streams_stage_id"), table_name="streams")
    op.drop_index(op.f("ix_streams_poster_media_id"), table_name="streams")
    op.drop_index(op.f("ix_streams_event_id"), table_name="streams")
    op.drop_table("streams")
    op.drop_table("start_lists")
    op.drop_table("routes")
    op.drop_index(op.f("ix_photos_stage_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_event_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_competitors_event_id"), table_name="competitors")
    op.drop_index(op.f("ix_competitors_category_id"), table_name="competitors")
    op.drop_table("competitors")
    op.drop_index(op.f("ix_stages_event_id"), table_name="stages")
    op.drop_table("stages")
    op.drop_table("splits_versions")
    op.drop_index(op.f("ix_schedule_items_event_id"), table_name="schedule_items")
    op.drop_table("schedule_items")
    op.drop_table("points_tables")
    op.drop_index(op.f("ix_news_items_event_id"), table_name="news_items")
    op.drop_index(op.f("ix_news_items_cover_media_id"), table_name="news_items")
    op.drop_table("news_items")
    op.drop_index(op.f("ix_logistics_options_event_id"), table_name="logistics_options")
    op.drop_table("logistics_options")
    op.drop_index(op.f("ix_categories_event_id"), table_name="categories")
    op.drop_table("categories")
    op.drop_index(op.f("ix_events_series_id"), table_name="events")
    op.drop_table("events")
    op.drop_index(op.f("ix_queued_mails_user_id"), table_name="queued_mails")
    op.drop_table("queued_mails")
    op.drop_table("press_requests")
    op.drop_index(op.f("ix_media_uploader_id"), table_name="media")
    op.drop_table("media")
    op.drop_index(op.f("ix_device_sessions_user_id"), table_name="device_sessions")
    op.drop_table("device_sessions")
    op.drop_index(op.f("ix_basemap_tiles_basemap_id"), table_name="basemap_tiles")
    op.drop_table("basemap_tiles")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("series")
    op.drop_table("basemaps")
