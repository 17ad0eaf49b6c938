"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("google_subject", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("google_subject", name=op.f("uq_users_google_subject")),
    )
    op.create_table(
        "webhook_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider", sa.String(40), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("processed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_deferred", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_webhook_events")),
    )
    op.create_index(
        op.f("ix_webhook_events_retry_at"),
        "webhook_events",
        ["retry_at"],
        unique=False,
        postgresql_where=sa.text("retry_at IS NOT NULL"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "businesses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_uid", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("onboarding_completed", sa.Boolean(), nullable=False),
        sa.Column("bot_paused", sa.Boolean(), nullable=False),
        sa.Column("character_id", sa.Integer(), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=False),
        sa.Column("disclose_bot", sa.Boolean(), nullable=False),
        sa.Column("catalog_enabled", sa.Boolean(), nullable=False),
        sa.Column("takeover_minutes", sa.Integer(), nullable=False),
        sa.Column("skip_saved_contacts", sa.Boolean(), nullable=False),
        sa.Column("follow_up_minutes", sa.Integer(), nullable=True),
        sa.Column("follow_up_text", sa.Text(), nullable=False),
        sa.Column("reminder_lead_minutes", sa.Integer(), nullable=False),
        sa.Column("minimum_notice_minutes", sa.Integer(), nullable=False),
        sa.Column("payment_instructions", sa.Text(), nullable=False),
        sa.Column("delivery_enabled", sa.Boolean(), nullable=False),
        sa.Column("delivery_fee", sa.Numeric(), nullable=False),
        sa.Column("sheet_id", sa.Text(), nullable=True),
        sa.Column("calendar_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("character_id BETWEEN 1 AND 5", name=op.f("ck_businesses_character_id")),
        sa.ForeignKeyConstraint(
            ["owner_uid"], ["users.id"], name=op.f("fk_businesses_owner_uid"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_businesses")),
        sa.UniqueConstraint("owner_uid", name=op.f("uq_businesses_owner_uid")),
    )
    op.create_table(
        "password_reset_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_password_reset_codes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_password_reset_codes")),
        sa.UniqueConstraint("user_id", name=op.f("uq_password_reset_codes_user_id")),
    )
    op.create_table(
        "activity_checkpoints",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_activity_checkpoints_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activity_checkpoints")),
        sa.UniqueConstraint("business_id", name=op.f("uq_activity_checkpoints_business_id")),
    )
    op.create_table(
        "alert_keywords",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("word", sa.Text(), nullable=False),
        sa.Column("folded_word", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_alert_keywords_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_keywords")),
        sa.UniqueConstraint(
            "business_id", "folded_word", name=op.f("uq_alert_keywords_business_id_folded_word")
        ),
    )
    op.create_table(
        "availability",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start", sa.Time(), nullable=False),
        sa.Column("end", sa.Time(), nullable=False),
        sa.Column("buffer_min", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("buffer_min >= 0", name=op.f("ck_availability_buffer_min")),
        sa.CheckConstraint("weekday BETWEEN 0 AND 6", name=op.f("ck_availability_weekday")),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_availability_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_availability")),
        sa.UniqueConstraint(
            "business_id",
            "weekday",
            "start",
            name=op.f("uq_availability_business_id_weekday_start"),
        ),
    )
    op.create_table(
        "blacklist_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("channel_kind", sa.String(40), nullable=False),
        sa.Column("identifier", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_blacklist_entries_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blacklist_entries")),
        sa.UniqueConstraint(
            "business_id",
            "channel_kind",
            "identifier",
            name=op.f("uq_blacklist_entries_business_id_channel_kind_identifier"),
        ),
    )
    op.create_table(
        "bot_previews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("customer_name", sa.Text(), nullable=False),
        sa.Column("channel_kind", sa.String(40), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("history", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "dialog_state",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("fallback_reason", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_bot_previews_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bot_previews")),
    )
    op.create_index(
        op.f("ix_bot_previews_business_id_updated_at"),
        "bot_previews",
        ["business_id", "updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bot_previews_updated_at"), "bot_previews", ["updated_at"], unique=False
    )
    op.create_table(
        "busy_periods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_busy_periods_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_busy_periods")),
    )
    op.create_index(
        op.f("ix_busy_periods_business_id_start"),
        "busy_periods",
        ["business_id", "start"],
        unique=False,
    )
    op.create_table(
        "channels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("provider", sa.String(40), nullable=False),
        sa.Column("external_account_id", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("paused", sa.Boolean(), nullable=False),
        sa.Column("last_error", sa.String(40), nullable=True),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("allowed_domain", sa.Text(), nullable=True),
        sa.Column("credentials", sa.LargeBinary(), nullable=False),
        sa.Column(
            "provider_state",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("refresh_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refresh_lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("poll_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_channels_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_channels")),
        sa.UniqueConstraint(
            "business_id",
            "provider",
            "external_account_id",
            name=op.f("uq_channels_business_id_provider_external_account_id"),
        ),
    )
    op.create_index(
        op.f("ix_channels_allowed_domain"), "channels", ["allowed_domain"], unique=False
    )
    op.create_index(op.f("ix_channels_poll_due_at"), "channels", ["poll_due_at"], unique=False)
    op.create_index(
        op.f("ix_channels_refresh_due_at"), "channels", ["refresh_due_at"], unique=False
    )
    op.create_index(
        "uq_channels_active_account",
        "channels",
        ["provider", "external_account_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'disconnected'"),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("muted_categories", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_devices_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_devices_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("auth_session_id", name=op.f("uq_devices_auth_session_id")),
        sa.UniqueConstraint("push_token", name=op.f("uq_devices_push_token")),
    )
    op.create_index(op.f("ix_devices_business_id"), "devices", ["business_id"], unique=False)
    op.create_table(
        "google_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("failure_reason", sa.String(40), nullable=True),
        sa.Column("return_url", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("state_hash", sa.Text(), nullable=True),
        sa.Column("confirmation_code_hash", sa.Text(), nullable=True),
        sa.Column("secret_data", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_google_attempts_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_google_attempts")),
        sa.UniqueConstraint("state_hash", name=op.f("uq_google_attempts_state_hash")),
    )
    op.create_index(
        op.f("ix_google_attempts_business_id"), "google_attempts", ["business_id"], unique=False
    )
    op.create_index(
        op.f("ix_google_attempts_expires_at"), "google_attempts", ["expires_at"], unique=False
    )
    op.create_table(
        "google_connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("feature", sa.String(40), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("error_reason", sa.String(40), nullable=True),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("account_id", sa.Text(), nullable=False),
        sa.Column("account_email", sa.Text(), nullable=False),
        sa.Column("credentials", sa.LargeBinary(), nullable=False),
        sa.Column("resource_id", sa.Text(), nullable=False),
        sa.Column("resource_url", sa.Text(), nullable=True),
        sa.Column("busy_checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("busy_listed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_google_connections_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_google_connections")),
        sa.UniqueConstraint(
            "business_id", "feature", name=op.f("uq_google_connections_business_id_feature")
        ),
    )
    op.create_index(
        op.f("ix_google_connections_account_id"), "google_connections", ["account_id"], unique=False
    )
    op.create_table(
        "knowledge_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.String(40), nullable=False),
        sa.Column("channel_kind", sa.String(40), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("crawl_index", sa.Integer(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_knowledge_items_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_knowledge_items")),
    )
    op.create_index(
        op.f("ix_knowledge_items_business_id_updated_at_id"),
        "knowledge_items",
        ["business_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "media_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_seconds", sa.Double(), nullable=True),
        sa.Column("waveform", sa.ARRAY(sa.SmallInteger()), nullable=True),
        sa.Column("has_thumbnail", sa.Boolean(), nullable=False),
        sa.Column("has_playback", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_media_files_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_files")),
    )
    op.create_index(
        op.f("ix_media_files_business_id_sha256"),
        "media_files",
        ["business_id", "sha256"],
        unique=False,
    )
    op.create_table(
        "plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_plans_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plans")),
        sa.UniqueConstraint("business_id", name=op.f("uq_plans_business_id")),
    )
    op.create_table(
        "report_snapshots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("generated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.Column("truncated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_provisional", sa.Boolean(), nullable=False),
        sa.Column("rebuild_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_report_snapshots_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_snapshots")),
        sa.UniqueConstraint("business_id", name=op.f("uq_report_snapshots_business_id")),
    )
    op.create_table(
        "saved_identifiers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("identifier_hash", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_saved_identifiers_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_identifiers")),
        sa.UniqueConstraint(
            "business_id",
            "identifier_hash",
            "source",
            name=op.f("uq_saved_identifiers_business_id_identifier_hash_source"),
        ),
    )
    op.create_table(
        "services",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("prepaid", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("duration_min > 0", name=op.f("ck_services_duration_min")),
        sa.CheckConstraint("price >= 0", name=op.f("ck_services_price")),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_services_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_services")),
    )
    op.create_index(
        op.f("ix_services_business_id_name_id"),
        "services",
        ["business_id", "name", "id"],
        unique=False,
    )
    op.create_table(
        "socket_connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_socket_connections_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_socket_connections")),
        sa.UniqueConstraint("socket_id", name=op.f("uq_socket_connections_socket_id")),
    )
    op.create_index(
        op.f("ix_socket_connections_auth_session_id"),
        "socket_connections",
        ["auth_session_id"],
        unique=False,
    )
    op.create_table(
        "time_off",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint('start < "end"', name=op.f("ck_time_off_period")),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_time_off_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_off")),
    )
    op.create_index(
        op.f("ix_time_off_business_id_end"), "time_off", ["business_id", "end"], unique=False
    )
    op.create_table(
        "translations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=True),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("source_text", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_translations_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_translations")),
    )
    op.create_index(
        op.f("ix_translations_business_id_language"),
        "translations",
        ["business_id", "language"],
        unique=False,
    )
    op.create_table(
        "visitor_connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_visitor_connections_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visitor_connections")),
        sa.UniqueConstraint("socket_id", name=op.f("uq_visitor_connections_socket_id")),
    )
    op.create_index(
        op.f("ix_visitor_connections_business_id"),
        "visitor_connections",
        ["business_id"],
        unique=False,
    )
    op.create_table(
        "website_crawls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("failure_reason", sa.String(40), nullable=True),
        sa.Column("limit_reached", sa.String(40), nullable=True),
        sa.Column("read_page_count", sa.Integer(), nullable=False),
        sa.Column("crawled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("excluded_urls", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("lease_token", sa.Uuid(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_website_crawls_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_website_crawls")),
        sa.UniqueConstraint("business_id", name=op.f("uq_website_crawls_business_id")),
    )
    op.create_index(op.f("ix_website_crawls_due_at"), "website_crawls", ["due_at"], unique=False)
    op.create_table(
        "assets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("media_file_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("tags", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("extracted_text", sa.Text(), nullable=False),
        sa.Column("read_status", sa.String(40), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_assets_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["media_file_id"],
            ["media_files.id"],
            name=op.f("fk_assets_media_file_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assets")),
    )
    op.create_index(
        op.f("ix_assets_business_id_created_at_id"),
        "assets",
        ["business_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_assets_media_file_id"), "assets", ["media_file_id"], unique=False)
    op.create_table(
        "comment_posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Text(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("last_comment_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fetch_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("fetch_attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_comment_posts_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["channel_id"],
            ["channels.id"],
            name=op.f("fk_comment_posts_channel_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comment_posts")),
        sa.UniqueConstraint(
            "channel_id", "post_id", name=op.f("uq_comment_posts_channel_id_post_id")
        ),
    )
    op.create_index(
        op.f("ix_comment_posts_business_id_last_comment_at_id"),
        "comment_posts",
        ["business_id", "last_comment_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_comment_posts_fetch_due_at"),
        "comment_posts",
        ["fetch_due_at"],
        unique=False,
        postgresql_where=sa.text("fetch_due_at IS NOT NULL"),
    )
    op.create_table(
        "connection_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("provider", sa.String(40), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("failure_reason", sa.String(40), nullable=True),
        sa.Column("return_url", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("state_hash", sa.Text(), nullable=True),
        sa.Column("confirmation_code_hash", sa.Text(), nullable=True),
        sa.Column("secret_data", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_connection_attempts_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["channel_id"],
            ["channels.id"],
            name=op.f("fk_connection_attempts_channel_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_connection_attempts")),
        sa.UniqueConstraint("state_hash", name=op.f("uq_connection_attempts_state_hash")),
    )
    op.create_index(
        op.f("ix_connection_attempts_business_id"),
        "connection_attempts",
        ["business_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_connection_attempts_channel_id"),
        "connection_attempts",
        ["channel_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_connection_attempts_expires_at"),
        "connection_attempts",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("external_user_id", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("handle", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("language", sa.Text(), nullable=True),
        sa.Column("is_saved_contact", sa.Boolean(), nullable=False),
        sa.Column(
            "has_saved_override", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("blocked", sa.Boolean(), nullable=False),
        sa.Column("blocked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notes", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "to_tsvector('simple', regexp_replace(regexp_replace(replace(translate(lower(normalize(regexp_replace(normalize(left(coalesce(display_name, '') || ' ' || coalesce(handle, ''), 20000), NFKD), '[\\u0300-\\u036f\\u05b0-\\u05bd\\u064b-\\u065f\\u0670\\u0640\\u093c\\ufe0f]', '', 'g'), NFC)), 'ıłøđςةى’', $$ilodσهي'$$), 'ß', 'ss'), '[\\u0021-\\u002f\\u003a-\\u0040\\u005b-\\u0060\\u007b-\\u007e]', ' ', 'g'), '[\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af]', ' \\& ', 'g'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("first_seen", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_contacts_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["channels.id"], name=op.f("fk_contacts_channel_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contacts")),
        sa.UniqueConstraint(
            "channel_id", "external_user_id", name=op.f("uq_contacts_channel_id_external_user_id")
        ),
    )
    op.create_index(
        "ix_contacts_blocked",
        "contacts",
        ["business_id"],
        unique=False,
        postgresql_where=sa.text("blocked"),
    )
    op.create_index(
        op.f("ix_contacts_business_id_last_seen_id"),
        "contacts",
        ["business_id", "last_seen", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_contacts_business_id_search_vector"),
        "contacts",
        ["business_id", "search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_index(
        op.f("ix_contacts_channel_id_phone"), "contacts", ["channel_id", "phone"], unique=False
    )
    op.create_index(
        op.f("ix_contacts_phone"),
        "contacts",
        ["phone"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"phone": "gin_trgm_ops"},
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "search_name",
            sa.Text(),
            sa.Computed(
                "lower(regexp_replace(normalize(name, NFKD), '[\\u0300-\\u036f]', '', 'g'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("stock", sa.Integer(), nullable=False),
        sa.Column("reserved", sa.Integer(), server_default="0", nullable=False),
        sa.Column("unlimited", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("price >= 0", name=op.f("ck_products_price")),
        sa.CheckConstraint(
            "reserved >= 0 AND (unlimited OR reserved <= stock)", name=op.f("ck_products_reserved")
        ),
        sa.CheckConstraint("stock >= 0", name=op.f("ck_products_stock")),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_products_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["image_id"], ["media_files.id"], name=op.f("fk_products_image_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(
        op.f("ix_products_business_id_search_name_id"),
        "products",
        ["business_id", "search_name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_products_business_id_updated_at"),
        "products",
        ["business_id", "updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_products_image_id"),
        "products",
        ["image_id"],
        unique=False,
        postgresql_where=sa.text("image_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_products_search_name"),
        "products",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_table(
        "storage_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("media_file_id", sa.Uuid(), nullable=True),
        sa.Column("reserved_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_file_id"],
            ["media_files.id"],
            name=op.f("fk_storage_entries_media_file_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_storage_entries")),
    )
    op.create_index(
        op.f("ix_storage_entries_media_file_id"), "storage_entries", ["media_file_id"], unique=False
    )
    op.create_table(
        "comment_replies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Text(), nullable=False),
        sa.Column("comment_id", sa.Text(), nullable=False),
        sa.Column("parent_comment_id", sa.Text(), nullable=True),
        sa.Column("thread_id", sa.Text(), nullable=False),
        sa.Column("comment_text", sa.Text(), nullable=False),
        sa.Column("commented_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_external_id", sa.Text(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("author_handle", sa.Text(), nullable=True),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("reply_text", sa.Text(), nullable=False),
        sa.Column("reply_comment_id", sa.Text(), nullable=True),
        sa.Column("unsent_text", sa.Text(), nullable=True),
        sa.Column("reply_author", sa.String(40), nullable=True),
        sa.Column("trace", postgresql.JSONB(), nullable=True),
        sa.Column("skip_reason", sa.String(40), nullable=True),
        sa.Column("failure_reason", sa.String(40), nullable=True),
        sa.Column("attention_reason", sa.String(40), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pending_step", sa.String(40), nullable=True),
        sa.Column("step_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("step_attempt_count", sa.Integer(), nullable=False),
        sa.Column("lease_token", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_comment_replies_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["channel_id"],
            ["channels.id"],
            name=op.f("fk_comment_replies_channel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["post_id", "channel_id"],
            ["comment_posts.post_id", "comment_posts.channel_id"],
            name=op.f("fk_comment_replies_post_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comment_replies")),
        sa.UniqueConstraint(
            "channel_id", "comment_id", name=op.f("uq_comment_replies_channel_id_comment_id")
        ),
    )
    op.create_index(
        op.f("ix_comment_replies_business_id"),
        "comment_replies",
        ["business_id"],
        unique=False,
        postgresql_where=sa.text("attention_reason IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_comment_replies_business_id_created_at_id"),
        "comment_replies",
        ["business_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_comment_replies_business_id_post_id_created_at_id"),
        "comment_replies",
        ["business_id", "post_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_comment_replies_channel_id_post_id"),
        "comment_replies",
        ["channel_id", "post_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_comment_replies_channel_id_reply_comment_id"),
        "comment_replies",
        ["channel_id", "reply_comment_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_comment_replies_channel_id_thread_id"),
        "comment_replies",
        ["channel_id", "thread_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_comment_replies_step_due_at"),
        "comment_replies",
        ["step_due_at"],
        unique=False,
        postgresql_where=sa.text("step_due_at IS NOT NULL"),
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("external_thread_id", sa.Text(), nullable=False),
        sa.Column("listing", postgresql.JSONB(), nullable=True),
        sa.Column("mode", sa.String(40), nullable=False),
        sa.Column("human_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unread", sa.Boolean(), nullable=False),
        sa.Column("attention_reason", sa.String(40), nullable=True),
        sa.Column("handoff_sequence", sa.Integer(), nullable=True),
        sa.Column("receipt_to_check", postgresql.JSONB(), nullable=True),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_inbound_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("follow_up_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("follow_up_sequence", sa.Integer(), nullable=True),
        sa.Column(
            "follow_ups_stopped", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_answered_sequence", sa.Integer(), nullable=False),
        sa.Column("consecutive_sent_count", sa.Integer(), nullable=False),
        sa.Column("automated_turn_count", sa.Integer(), nullable=False),
        sa.Column(
            "dialog_state",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("reply_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("burst_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_token", sa.Uuid(), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reply_attempt_count", sa.Integer(), nullable=False),
        sa.Column("discarded_draft_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_conversations_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["channel_id"],
            ["channels.id"],
            name=op.f("fk_conversations_channel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["contact_id"],
            ["contacts.id"],
            name=op.f("fk_conversations_contact_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "contact_id",
            "external_thread_id",
            name=op.f("uq_conversations_contact_id_external_thread_id"),
        ),
    )
    op.create_index(
        "ix_conversations_attention",
        "conversations",
        ["business_id", "last_message_at", "id"],
        unique=False,
        postgresql_where=sa.text("attention_reason IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_conversations_business_id"),
        "conversations",
        ["business_id"],
        unique=False,
        postgresql_where=sa.text("follow_up_sequence IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_conversations_business_id_last_message_at_id"),
        "conversations",
        ["business_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversations_business_id_updated_at"),
        "conversations",
        ["business_id", "updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversations_channel_id_last_message_at_id"),
        "conversations",
        ["channel_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversations_human_since"),
        "conversations",
        ["human_since"],
        unique=False,
        postgresql_where=sa.text("human_since IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_conversations_reply_due_at"),
        "conversations",
        ["reply_due_at"],
        unique=False,
        postgresql_where=sa.text("reply_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_conversations_unread",
        "conversations",
        ["business_id", "last_message_at", "id"],
        unique=False,
        postgresql_where=sa.text("unread"),
    )
    op.create_table(
        "chat_activities",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("needs_attention", sa.Boolean(), nullable=False),
        sa.Column("customer_dates", sa.ARRAY(sa.Date()), nullable=False),
        sa.Column("owner_dates", sa.ARRAY(sa.Date()), nullable=False),
        sa.Column("reply_dates", sa.ARRAY(sa.Date()), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_chat_activities_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("conversation_id", name=op.f("pk_chat_activities")),
    )
    op.create_index(
        op.f("ix_chat_activities_business_id"), "chat_activities", ["business_id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("author", sa.String(40), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("context", postgresql.JSONB(), nullable=True),
        sa.Column("template", postgresql.JSONB(), nullable=True),
        sa.Column("trace", postgresql.JSONB(), nullable=True),
        sa.Column("is_notice", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("is_receipt", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("media_file_id", sa.Uuid(), nullable=True),
        sa.Column(
            "media_source",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("media_status", sa.String(40), nullable=True),
        sa.Column("transcript", sa.Text(), nullable=True),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "to_tsvector('simple', regexp_replace(regexp_replace(replace(translate(lower(normalize(regexp_replace(normalize(left(coalesce(text, '') || ' ' || coalesce(transcript, ''), 20000), NFKD), '[\\u0300-\\u036f\\u05b0-\\u05bd\\u064b-\\u065f\\u0670\\u0640\\u093c\\ufe0f]', '', 'g'), NFC)), 'ıłøđςةى’', $$ilodσهي'$$), 'ß', 'ss'), '[\\u0021-\\u002f\\u003a-\\u0040\\u005b-\\u0060\\u007b-\\u007e]', ' ', 'g'), '[\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af]', ' \\& ', 'g'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("failure_reason", sa.String(40), nullable=True),
        sa.Column("delivery_attempt_count", sa.Integer(), nullable=False),
        sa.Column("delivery_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivery_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("echo_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_messages_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["channels.id"], name=op.f("fk_messages_channel_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["media_file_id"],
            ["media_files.id"],
            name=op.f("fk_messages_media_file_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "channel_id", "external_id", name=op.f("uq_messages_channel_id_external_id")
        ),
        sa.UniqueConstraint(
            "conversation_id", "client_id", name=op.f("uq_messages_conversation_id_client_id")
        ),
        sa.UniqueConstraint(
            "conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")
        ),
    )
    op.create_index(
        op.f("ix_messages_business_id_created_at"),
        "messages",
        ["business_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_business_id_search_vector"),
        "messages",
        ["business_id", "search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_index(
        op.f("ix_messages_media_file_id"),
        "messages",
        ["media_file_id"],
        unique=False,
        postgresql_where=sa.text("media_file_id IS NOT NULL"),
    )
    op.create_index(
        "ix_messages_pending",
        "messages",
        ["conversation_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        "ix_messages_pending_media",
        "messages",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("media_status = 'pending'"),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("max_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount >= 0", name=op.f("ck_payments_amount")),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_payments_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_payments_conversation_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(op.f("ix_payments_business_id"), "payments", ["business_id"], unique=False)
    op.create_index(
        op.f("ix_payments_conversation_id"), "payments", ["conversation_id"], unique=False
    )
    op.create_index(
        op.f("ix_payments_due_at"),
        "payments",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("status = 'due'"),
    )
    op.create_table(
        "appointments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=True),
        sa.Column("service_name", sa.Text(), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("cancel_reason", sa.String(40), nullable=True),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("blocked_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reminder_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("calendar_event_id", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("contact_id", sa.Uuid(), nullable=True),
        sa.Column("conversation_id", sa.Uuid(), nullable=True),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("walk_in_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("business_id"), "="),
            (sa.text("tstzrange(start, blocked_until)"), "&&"),
            where=sa.text("status <> 'cancelled'"),
            using="gist",
            name="ex_appointments_overlap",
        ),
        sa.CheckConstraint(
            'start < "end" AND "end" <= blocked_until', name=op.f("ck_appointments_period")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_appointments_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["contact_id"],
            ["contacts.id"],
            name=op.f("fk_appointments_contact_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_appointments_conversation_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"],
            ["payments.id"],
            name=op.f("fk_appointments_payment_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["service_id"],
            ["services.id"],
            name=op.f("fk_appointments_service_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appointments")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_appointments_business_id_client_id")
        ),
        sa.UniqueConstraint("payment_id", name=op.f("uq_appointments_payment_id")),
    )
    op.create_index(
        op.f("ix_appointments_business_id_start_id"),
        "appointments",
        ["business_id", "start", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_contact_id"), "appointments", ["contact_id"], unique=False
    )
    op.create_index(
        op.f("ix_appointments_conversation_id"), "appointments", ["conversation_id"], unique=False
    )
    op.create_index(
        op.f("ix_appointments_service_id"), "appointments", ["service_id"], unique=False
    )
    op.create_index(
        op.f("ix_appointments_start"),
        "appointments",
        ["start"],
        unique=False,
        postgresql_where=sa.text("status = 'confirmed'"),
    )
    op.create_index(
        op.f("ix_appointments_sync_due_at"), "appointments", ["sync_due_at"], unique=False
    )
    op.create_table(
        "extraction_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("asset_id", sa.Uuid(), nullable=True),
        sa.Column("uses_model", sa.Boolean(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("requeue_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(message_id, asset_id) = 1", name=op.f("ck_extraction_jobs_subject")
        ),
        sa.ForeignKeyConstraint(
            ["asset_id"],
            ["assets.id"],
            name=op.f("fk_extraction_jobs_asset_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_extraction_jobs_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_extraction_jobs_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_extraction_jobs")),
        sa.UniqueConstraint("asset_id", name=op.f("uq_extraction_jobs_asset_id")),
        sa.UniqueConstraint("message_id", name=op.f("uq_extraction_jobs_message_id")),
    )
    op.create_index(
        op.f("ix_extraction_jobs_business_id"), "extraction_jobs", ["business_id"], unique=False
    )
    op.create_index(
        op.f("ix_extraction_jobs_requeue_at"), "extraction_jobs", ["requeue_at"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("deduplication_key", sa.Text(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column(
            "parameters", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("seen", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_notifications_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_notifications_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_notifications_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "business_id",
            "type",
            "deduplication_key",
            name=op.f("uq_notifications_business_id_type_deduplication_key"),
        ),
    )
    op.create_index(
        op.f("ix_notifications_business_id_created_at_id"),
        "notifications",
        ["business_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_conversation_id"), "notifications", ["conversation_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_message_id"), "notifications", ["message_id"], unique=False
    )
    op.create_index(
        "ix_notifications_unseen",
        "notifications",
        ["business_id"],
        unique=False,
        postgresql_where=sa.text("NOT seen"),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("is_manual", sa.Boolean(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("delivery_fee", sa.Numeric(), nullable=False),
        sa.Column("total", sa.Numeric(), nullable=False),
        sa.Column("delivery_address", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("fulfilled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancel_reason", sa.String(40), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirmation_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sheet_synced", sa.Boolean(), nullable=False),
        sa.Column("sync_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("contact_id", sa.Uuid(), nullable=True),
        sa.Column("conversation_id", sa.Uuid(), nullable=True),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("walk_in_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status NOT IN ('paid', 'fulfilled') OR paid_at IS NOT NULL",
            name=op.f("ck_orders_paid"),
        ),
        sa.CheckConstraint("delivery_fee BETWEEN 0 AND total", name=op.f("ck_orders_total")),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_orders_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contacts.id"], name=op.f("fk_orders_contact_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_orders_conversation_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_orders_payment_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_orders_business_id_client_id")
        ),
        sa.UniqueConstraint("business_id", "number", name=op.f("uq_orders_business_id_number")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_orders_payment_id")),
    )
    op.create_index(
        op.f("ix_orders_business_id_paid_at"), "orders", ["business_id", "paid_at"], unique=False
    )
    op.create_index(
        op.f("ix_orders_business_id_status_number"),
        "orders",
        ["business_id", "status", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_confirmation_due_at"),
        "orders",
        ["confirmation_due_at"],
        unique=False,
        postgresql_where=sa.text("confirmation_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_orders_contact_id"), "orders", ["contact_id"], unique=False)
    op.create_index(op.f("ix_orders_conversation_id"), "orders", ["conversation_id"], unique=False)
    op.create_index(op.f("ix_orders_sync_due_at"), "orders", ["sync_due_at"], unique=False)
    op.create_table(
        "receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sha256", sa.Text(), nullable=True),
        sa.Column("reused_from_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_receipts_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_receipts_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_receipts_payment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reused_from_id"],
            ["payments.id"],
            name=op.f("fk_receipts_reused_from_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipts")),
        sa.UniqueConstraint("message_id", name=op.f("uq_receipts_message_id")),
    )
    op.create_index(
        op.f("ix_receipts_business_id_sha256"), "receipts", ["business_id", "sha256"], unique=False
    )
    op.create_index(op.f("ix_receipts_payment_id"), "receipts", ["payment_id"], unique=False)
    op.create_index(
        "ix_receipts_pending",
        "receipts",
        ["business_id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_receipts_reused_from_id"), "receipts", ["reused_from_id"], unique=False
    )
    op.create_table(
        "topic_mentions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("label_rank", sa.Integer(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_topic_mentions_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_topic_mentions_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_topic_mentions_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_topic_mentions")),
    )
    op.create_index(
        op.f("ix_topic_mentions_business_id_sent_at"),
        "topic_mentions",
        ["business_id", "sent_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_topic_mentions_conversation_id"),
        "topic_mentions",
        ["conversation_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_topic_mentions_group_id_label_rank"),
        "topic_mentions",
        ["group_id", "label_rank"],
        unique=False,
    )
    op.create_index(
        op.f("ix_topic_mentions_group_id_sent_at_id"),
        "topic_mentions",
        ["group_id", "sent_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_topic_mentions_message_id"), "topic_mentions", ["message_id"], unique=False
    )
    op.create_table(
        "unanswered_questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("keywords", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_unanswered_questions_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_unanswered_questions_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_unanswered_questions_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unanswered_questions")),
    )
    op.create_index(
        op.f("ix_unanswered_questions_business_id_created_at_id"),
        "unanswered_questions",
        ["business_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_unanswered_questions_conversation_id"),
        "unanswered_questions",
        ["conversation_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_unanswered_questions_group_id_created_at_id"),
        "unanswered_questions",
        ["group_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_unanswered_questions_message_id"),
        "unanswered_questions",
        ["message_id"],
        unique=False,
    )
    op.create_table(
        "order_items",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(), nullable=False),
        sa.Column("is_stock_deducted", sa.Boolean(), nullable=False),
        sa.CheckConstraint("qty > 0", name=op.f("ck_order_items_qty")),
        sa.CheckConstraint("unit_price >= 0", name=op.f("ck_order_items_unit_price")),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_order_items_order_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_order_items_product_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("order_id", "position", name=op.f("pk_order_items")),
    )
    op.create_index(op.f("ix_order_items_product_id"), "order_items", ["product_id"], unique=False)
    op.create_table(
        "push_deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ticket_id", sa.Text(), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_push_deliveries_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_push_deliveries_device_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_push_deliveries_notification_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_deliveries")),
    )
    op.create_index(
        op.f("ix_push_deliveries_business_id"), "push_deliveries", ["business_id"], unique=False
    )
    op.create_index(
        op.f("ix_push_deliveries_device_id"), "push_deliveries", ["device_id"], unique=False
    )
    op.create_index(op.f("ix_push_deliveries_due_at"), "push_deliveries", ["due_at"], unique=False)
    op.create_index(
        op.f("ix_push_deliveries_notification_id"),
        "push_deliveries",
        ["notification_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_push_deliveries_notification_id"), table_name="push_deliveries")
    op.drop_index(op.f("ix_push_deliveries_due_at"), table_name="push_deliveries")
    op.drop_index(op.f("ix_push_deliveries_device_id"), table_name="push_deliveries")
    op.drop_index(op.f("ix_push_deliveries_business_id"), table_name="push_deliveries")
    op.drop_table("push_deliveries")
    op.drop_index(op.f("ix_order_items_product_id"), table_name="order_items")
    op.drop_table("order_items")
    op.drop_index(op.f("ix_unanswered_questions_message_id"), table_name="unanswered_questions")
    op.drop_index(
        op.f("ix_unanswered_questions_group_id_created_at_id"), table_name="unanswered_questions"
    )
    op.drop_index(
        op.f("ix_unanswered_questions_conversation_id"), table_name="unanswered_questions"
    )
    op.drop_index(
        op.f("ix_unanswered_questions_business_id_created_at_id"), table_name="unanswered_questions"
    )
    op.drop_table("unanswered_questions")
    op.drop_index(op.f("ix_topic_mentions_message_id"), table_name="topic_mentions")
    op.drop_index(op.f("ix_topic_mentions_group_id_sent_at_id"), table_name="topic_mentions")
    op.drop_index(op.f("ix_topic_mentions_group_id_label_rank"), table_name="topic_mentions")
    op.drop_index(op.f("ix_topic_mentions_conversation_id"), table_name="topic_mentions")
    op.drop_index(op.f("ix_topic_mentions_business_id_sent_at"), table_name="topic_mentions")
    op.drop_table("topic_mentions")
    op.drop_index(op.f("ix_receipts_reused_from_id"), table_name="receipts")
    op.drop_index(
        "ix_receipts_pending", table_name="receipts", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_index(op.f("ix_receipts_payment_id"), table_name="receipts")
    op.drop_index(op.f("ix_receipts_business_id_sha256"), table_name="receipts")
    op.drop_table("receipts")
    op.drop_index(op.f("ix_orders_sync_due_at"), table_name="orders")
    op.drop_index(op.f("ix_orders_conversation_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_contact_id"), table_name="orders")
    op.drop_index(
        op.f("ix_orders_confirmation_due_at"),
        table_name="orders",
        postgresql_where=sa.text("confirmation_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_orders_business_id_status_number"), table_name="orders")
    op.drop_index(op.f("ix_orders_business_id_paid_at"), table_name="orders")
    op.drop_table("orders")
    op.drop_index(
        "ix_notifications_unseen", table_name="notifications", postgresql_where=sa.text("NOT seen")
    )
    op.drop_index(op.f("ix_notifications_message_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_conversation_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_business_id_created_at_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_extraction_jobs_requeue_at"), table_name="extraction_jobs")
    op.drop_index(op.f("ix_extraction_jobs_business_id"), table_name="extraction_jobs")
    op.drop_table("extraction_jobs")
    op.drop_index(op.f("ix_appointments_sync_due_at"), table_name="appointments")
    op.drop_index(
        op.f("ix_appointments_start"),
        table_name="appointments",
        postgresql_where=sa.text("status = 'confirmed'"),
    )
    op.drop_index(op.f("ix_appointments_service_id"), table_name="appointments")
    op.drop_index(op.f("ix_appointments_conversation_id"), table_name="appointments")
    op.drop_index(op.f("ix_appointments_contact_id"), table_name="appointments")
    op.drop_index(op.f("ix_appointments_business_id_start_id"), table_name="appointments")
    op.drop_table("appointments")
    op.drop_index(
        op.f("ix_payments_due_at"),
        table_name="payments",
        postgresql_where=sa.text("status = 'due'"),
    )
    op.drop_index(op.f("ix_payments_conversation_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_business_id"), table_name="payments")
    op.drop_table("payments")
    op.drop_index(
        "ix_messages_pending_media",
        table_name="messages",
        postgresql_where=sa.text("media_status = 'pending'"),
    )
    op.drop_index(
        "ix_messages_pending", table_name="messages", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_index(
        op.f("ix_messages_media_file_id"),
        table_name="messages",
        postgresql_where=sa.text("media_file_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_messages_business_id_search_vector"),
        table_name="messages",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.drop_index(op.f("ix_messages_business_id_created_at"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_chat_activities_business_id"), table_name="chat_activities")
    op.drop_table("chat_activities")
    op.drop_index(
        "ix_conversations_unread", table_name="conversations", postgresql_where=sa.text("unread")
    )
    op.drop_index(
        op.f("ix_conversations_reply_due_at"),
        table_name="conversations",
        postgresql_where=sa.text("reply_due_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_conversations_human_since"),
        table_name="conversations",
        postgresql_where=sa.text("human_since IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_conversations_channel_id_last_message_at_id"), table_name="conversations"
    )
    op.drop_index(op.f("ix_conversations_business_id_updated_at"), table_name="conversations")
    op.drop_index(
        op.f("ix_conversations_business_id_last_message_at_id"), table_name="conversations"
    )
    op.drop_index(
        op.f("ix_conversations_business_id"),
        table_name="conversations",
        postgresql_where=sa.text("follow_up_sequence IS NOT NULL"),
    )
    op.drop_index(
        "ix_conversations_attention",
        table_name="conversations",
        postgresql_where=sa.text("attention_reason IS NOT NULL"),
    )
    op.drop_table("conversations")
    op.drop_index(
        op.f("ix_comment_replies_step_due_at"),
        table_name="comment_replies",
        postgresql_where=sa.text("step_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_comment_replies_channel_id_thread_id"), table_name="comment_replies")
    op.drop_index(
        op.f("ix_comment_replies_channel_id_reply_comment_id"), table_name="comment_replies"
    )
    op.drop_index(op.f("ix_comment_replies_channel_id_post_id"), table_name="comment_replies")
    op.drop_index(
        op.f("ix_comment_replies_business_id_post_id_created_at_id"), table_name="comment_replies"
    )
    op.drop_index(
        op.f("ix_comment_replies_business_id_created_at_id"), table_name="comment_replies"
    )
    op.drop_index(
        op.f("ix_comment_replies_business_id"),
        table_name="comment_replies",
        postgresql_where=sa.text("attention_reason IS NOT NULL"),
    )
    op.drop_table("comment_replies")
    op.drop_index(op.f("ix_storage_entries_media_file_id"), table_name="storage_entries")
    op.drop_table("storage_entries")
    op.drop_index(
        op.f("ix_products_search_name"),
        table_name="products",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.drop_index(
        op.f("ix_products_image_id"),
        table_name="products",
        postgresql_where=sa.text("image_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_products_business_id_updated_at"), table_name="products")
    op.drop_index(op.f("ix_products_business_id_search_name_id"), table_name="products")
    op.drop_table("products")
    op.drop_index(
        op.f("ix_contacts_phone"),
        table_name="contacts",
        postgresql_using="gin",
        postgresql_ops={"phone": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_contacts_channel_id_phone"), table_name="contacts")
    op.drop_index(
        op.f("ix_contacts_business_id_search_vector"),
        table_name="contacts",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.drop_index(op.f("ix_contacts_business_id_last_seen_id"), table_name="contacts")
    op.drop_index("ix_contacts_blocked", table_name="contacts", postgresql_where=sa.text("blocked"))
    op.drop_table("contacts")
    op.drop_index(op.f("ix_connection_attempts_expires_at"), table_name="connection_attempts")
    op.drop_index(op.f("ix_connection_attempts_channel_id"), table_name="connection_attempts")
    op.drop_index(op.f("ix_connection_attempts_business_id"), table_name="connection_attempts")
    op.drop_table("connection_attempts")
    op.drop_index(
        op.f("ix_comment_posts_fetch_due_at"),
        table_name="comment_posts",
        postgresql_where=sa.text("fetch_due_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_comment_posts_business_id_last_comment_at_id"), table_name="comment_posts"
    )
    op.drop_table("comment_posts")
    op.drop_index(op.f("ix_assets_media_file_id"), table_name="assets")
    op.drop_index(op.f("ix_assets_business_id_created_at_id"), table_name="assets")
    op.drop_table("assets")
    op.drop_index(op.f("ix_website_crawls_due_at"), table_name="website_crawls")
    op.drop_table("website_crawls")
    op.drop_index(op.f("ix_visitor_connections_business_id"), table_name="visitor_connections")
    op.drop_table("visitor_connections")
    op.drop_index(op.f("ix_translations_business_id_language"), table_name="translations")
    op.drop_table("translations")
    op.drop_index(op.f("ix_time_off_business_id_end"), table_name="time_off")
    op.drop_table("time_off")
    op.drop_index(op.f("ix_socket_connections_auth_session_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_index(op.f("ix_services_business_id_name_id"), table_name="services")
    op.drop_table("services")
    op.drop_table("saved_identifiers")
    op.drop_table("report_snapshots")
    op.drop_table("plans")
    op.drop_index(op.f("ix_media_files_business_id_sha256"), table_name="media_files")
    op.drop_table("media_files")
    op.drop_index(
        op.f("ix_knowledge_items_business_id_updated_at_id"), table_name="knowledge_items"
    )
    op.drop_table("knowledge_items")
    op.drop_index(op.f("ix_google_connections_account_id"), table_name="google_connections")
    op.drop_table("google_connections")
    op.drop_index(op.f("ix_google_attempts_expires_at"), table_name="google_attempts")
    op.drop_index(op.f("ix_google_attempts_business_id"), table_name="google_attempts")
    op.drop_table("google_attempts")
    op.drop_index(op.f("ix_devices_business_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(
        "uq_channels_active_account",
        table_name="channels",
        postgresql_where=sa.text("status <> 'disconnected'"),
    )
    op.drop_index(op.f("ix_channels_refresh_due_at"), table_name="channels")
    op.drop_index(op.f("ix_channels_poll_due_at"), table_name="channels")
    op.drop_index(op.f("ix_channels_allowed_domain"), table_name="channels")
    op.drop_table("channels")
    op.drop_index(op.f("ix_busy_periods_business_id_start"), table_name="busy_periods")
    op.drop_table("busy_periods")
    op.drop_index(op.f("ix_bot_previews_updated_at"), table_name="bot_previews")
    op.drop_index(op.f("ix_bot_previews_business_id_updated_at"), table_name="bot_previews")
    op.drop_table("bot_previews")
    op.drop_table("blacklist_entries")
    op.drop_table("availability")
    op.drop_table("alert_keywords")
    op.drop_table("activity_checkpoints")
    op.drop_table("password_reset_codes")
    op.drop_table("businesses")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        op.f("ix_webhook_events_retry_at"),
        table_name="webhook_events",
        postgresql_where=sa.text("retry_at IS NOT NULL"),
    )
    op.drop_table("webhook_events")
    op.drop_table("users")
