"""Create the tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column(
            "interface_language",
            sa.Enum("en-US", "en-GB", "es", "fr", "de", "pt", name="language", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("adult_birth_years", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("consented_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account")),
    )
    op.create_index(
        "uq_account_auth_subject",
        "account",
        ["auth_subject"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "code_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email_hash", sa.String(), nullable=False),
        sa.Column("network_hash", sa.String(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_code_request")),
    )
    op.create_index(op.f("ix_code_request_email_hash"), "code_request", ["email_hash"], unique=False)
    op.create_index(op.f("ix_code_request_network_hash"), "code_request", ["network_hash"], unique=False)
    op.create_table(
        "sign_in_code",
        sa.Column("email_hash", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_code")),
    )
    op.create_table(
        "auth_token",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["account.id"], name=op.f("fk_auth_token_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_token")),
    )
    op.create_index(op.f("ix_auth_token_account_id"), "auth_token", ["account_id"], unique=False)
    op.create_index(op.f("ix_auth_token_expires_at"), "auth_token", ["expires_at"], unique=False)
    op.create_table(
        "export",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "ready", "failed", name="exportstatus", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["account.id"], name=op.f("fk_export_account_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_export")),
    )
    op.create_index(op.f("ix_export_account_id"), "export", ["account_id"], unique=False)
    op.create_table(
        "profile",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("avatar", sa.String(), nullable=False),
        sa.Column("birth_year", sa.Integer(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en-US", "en-GB", "es", "fr", "de", "pt", name="language", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("lexile", sa.Integer(), nullable=False),
        sa.Column("confirmed_lexile", sa.Integer(), nullable=False),
        sa.Column("level_edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("auto_level", sa.Boolean(), nullable=False),
        sa.Column(
            "values",
            postgresql.ARRAY(
                sa.Enum(
                    "kindness",
                    "curiosity",
                    "perseverance",
                    "honesty",
                    "courage",
                    "teamwork",
                    name="storyvalue",
                    native_enum=False,
                    length=20,
                )
            ),
            nullable=False,
        ),
        sa.Column(
            "font", sa.Enum("standard", "dyslexic", name="font", native_enum=False, length=20), nullable=False
        ),
        sa.Column(
            "text_size",
            sa.Enum("s", "m", "l", "xl", name="textsize", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("passage_mode", sa.Boolean(), nullable=False),
        sa.Column("tts_voice", sa.String(), nullable=True),
        sa.Column("tts_rate", sa.Float(), nullable=False),
        sa.Column("quizzes_on", sa.Boolean(), nullable=False),
        sa.Column("hero_name", sa.String(), nullable=False),
        sa.Column(
            "hero_pronoun",
            sa.Enum("she", "he", "they", name="heropronoun", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("story_count", sa.Integer(), nullable=False),
        sa.Column("activated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint('cardinality("values") <= 3', name=op.f("ck_profile_values")),
        sa.CheckConstraint("char_length(name) BETWEEN 1 AND 20", name=op.f("ck_profile_name")),
        sa.CheckConstraint("lexile BETWEEN 100 AND 1400", name=op.f("ck_profile_lexile")),
        sa.CheckConstraint("tts_rate BETWEEN 0.5 AND 1.5", name=op.f("ck_profile_tts_rate")),
        sa.ForeignKeyConstraint(
            ["account_id"], ["account.id"], name=op.f("fk_profile_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profile")),
    )
    op.create_index(op.f("ix_profile_account_id"), "profile", ["account_id"], unique=False)
    op.create_table(
        "subscription",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "plan", sa.Enum("individual", "family", name="plan", native_enum=False, length=20), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "trialing",
                "active",
                "past_due",
                "canceled",
                "expired",
                name="subscriptionstatus",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("trial_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("current_period_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("external_id", sa.String(), nullable=True),
        sa.Column("replaced_external_id", sa.String(), nullable=True),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refresh_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["account.id"], name=op.f("fk_subscription_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_subscription")),
        sa.UniqueConstraint("store", "external_id", name=op.f("uq_subscription_store_external_id")),
    )
    op.create_index(op.f("ix_subscription_refresh_at"), "subscription", ["refresh_at"], unique=False)
    op.create_table(
        "usage_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "name",
            sa.Enum(
                "signed_in",
                "purchase_verified",
                "profile_created",
                "profile_deleted",
                "story_created",
                "story_failed",
                "story_reported",
                "story_completed",
                "export_requested",
                name="usageeventname",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["account.id"], name=op.f("fk_usage_event_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_usage_event")),
    )
    op.create_index(op.f("ix_usage_event_account_id"), "usage_event", ["account_id"], unique=False)
    op.create_index(op.f("ix_usage_event_occurred_at"), "usage_event", ["occurred_at"], unique=False)
    op.create_table(
        "level_change",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("from_lexile", sa.Integer(), nullable=False),
        sa.Column("to_lexile", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum("auto", "manual", name="levelchangereason", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("quiz_score", sa.Integer(), nullable=True),
        sa.Column("story_wpm", sa.Integer(), nullable=True),
        sa.Column("median_wpm", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profile.id"], name=op.f("fk_level_change_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_level_change")),
    )
    op.create_index(
        op.f("ix_level_change_profile_id_sequence_number"),
        "level_change",
        ["profile_id", "sequence_number"],
        unique=True,
    )
    op.create_table(
        "practice_word",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("word", sa.String(), nullable=False),
        sa.Column("folded_word", sa.String(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en-US", "en-GB", "es", "fr", "de", "pt", name="language", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("definition", sa.String(), nullable=True),
        sa.Column("definition_attempt_count", sa.Integer(), nullable=False),
        sa.Column("times_seen", sa.Integer(), nullable=False),
        sa.Column("mastered", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("char_length(word) BETWEEN 1 AND 30", name=op.f("ck_practice_word_word")),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profile.id"], name=op.f("fk_practice_word_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_practice_word")),
        sa.UniqueConstraint(
            "profile_id",
            "language",
            "folded_word",
            name=op.f("uq_practice_word_profile_id_language_folded_word"),
        ),
    )
    op.create_index(
        "ix_practice_word_undefined",
        "practice_word",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("definition IS NULL"),
    )
    op.create_table(
        "story",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("source_story_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.String(), nullable=True),
        sa.Column("premise", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column(
            "theme",
            sa.Enum(
                "space",
                "ocean",
                "jungle",
                "castle",
                "city",
                "mystery",
                name="theme",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("length_nodes", sa.Integer(), nullable=False),
        sa.Column("lexile_at_start", sa.Integer(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en-US", "en-GB", "es", "fr", "de", "pt", name="language", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column(
            "values",
            postgresql.ARRAY(
                sa.Enum(
                    "kindness",
                    "curiosity",
                    "perseverance",
                    "honesty",
                    "courage",
                    "teamwork",
                    name="storyvalue",
                    native_enum=False,
                    length=20,
                )
            ),
            nullable=False,
        ),
        sa.Column("hero_name", sa.String(), nullable=False),
        sa.Column(
            "hero_pronoun",
            sa.Enum("she", "he", "they", name="heropronoun", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "generating",
                "in_progress",
                "completed",
                "failed",
                name="storystatus",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("node_count", sa.Integer(), nullable=False),
        sa.Column("current_node_index", sa.Integer(), nullable=False),
        sa.Column("quiz_score", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("length_nodes IN (5, 8, 12)", name=op.f("ck_story_length_nodes")),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profile.id"], name=op.f("fk_story_profile_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["source_story_id"], ["story.id"], name=op.f("fk_story_source_story_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_story")),
    )
    op.create_index(
        "ix_story_library_order",
        "story",
        [
            "profile_id",
            sa.literal_column("(completed_at IS NULL)"),
            sa.literal_column("COALESCE(completed_at, last_read_at)"),
            "id",
        ],
        unique=False,
    )
    op.create_index(
        op.f("ix_story_profile_id_completed_at"), "story", ["profile_id", "completed_at"], unique=False
    )
    op.create_index(
        op.f("ix_story_profile_id_created_at"), "story", ["profile_id", "created_at"], unique=False
    )
    op.create_index(op.f("ix_story_source_story_id"), "story", ["source_story_id"], unique=False)
    op.create_table(
        "node_draft",
        sa.Column("story_id", sa.Uuid(), nullable=False),
        sa.Column("input_hash", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("started", "ready", "failed", name="draftstatus", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["story_id"], ["story.id"], name=op.f("fk_node_draft_story_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("story_id", "input_hash", name=op.f("pk_node_draft")),
    )
    op.create_index(op.f("ix_node_draft_started_at"), "node_draft", ["started_at"], unique=False)
    op.create_table(
        "quiz",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("story_id", sa.Uuid(), nullable=False),
        sa.Column("questions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("answers", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.CheckConstraint("score BETWEEN 0 AND 3", name=op.f("ck_quiz_score")),
        sa.ForeignKeyConstraint(
            ["story_id"], ["story.id"], name=op.f("fk_quiz_story_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quiz")),
        sa.UniqueConstraint("story_id", name=op.f("uq_quiz_story_id")),
    )
    op.create_table(
        "reading_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("story_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("words_read", sa.Integer(), nullable=False),
        sa.Column("listened_word_count", sa.Integer(), nullable=False),
        sa.Column("active_seconds", sa.Integer(), nullable=False),
        sa.Column("wpm", sa.Float(), nullable=False),
        sa.Column("is_measured", sa.Boolean(), nullable=False),
        sa.CheckConstraint("active_seconds >= 30", name=op.f("ck_reading_session_active_seconds")),
        sa.CheckConstraint(
            "words_read >= 0 AND listened_word_count >= 0", name=op.f("ck_reading_session_word_counts")
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profile.id"], name=op.f("fk_reading_session_profile_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["story_id"], ["story.id"], name=op.f("fk_reading_session_story_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reading_session")),
    )
    op.create_index(
        op.f("ix_reading_session_profile_id_ended_at"),
        "reading_session",
        ["profile_id", "ended_at"],
        unique=False,
    )
    op.create_index(op.f("ix_reading_session_story_id"), "reading_session", ["story_id"], unique=False)
    op.create_table(
        "story_node",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("story_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("word_count", sa.Integer(), nullable=False),
        sa.Column("choices", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("chosen_choice_id", sa.String(), nullable=True),
        sa.Column("is_ending", sa.Boolean(), nullable=False),
        sa.Column("sprite_id", sa.String(), nullable=False),
        sa.Column("estimated_lexile", sa.Integer(), nullable=False),
        sa.Column("is_copy", sa.Boolean(), nullable=False),
        sa.Column("practice_word_spans", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["story_id"], ["story.id"], name=op.f("fk_story_node_story_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_story_node")),
        sa.UniqueConstraint("story_id", "index", name=op.f("uq_story_node_story_id_index")),
    )
    op.create_table(
        "story_practice_word",
        sa.Column("story_id", sa.Uuid(), nullable=False),
        sa.Column("practice_word_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["practice_word_id"],
            ["practice_word.id"],
            name=op.f("fk_story_practice_word_practice_word_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["story_id"], ["story.id"], name=op.f("fk_story_practice_word_story_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("story_id", "practice_word_id", name=op.f("pk_story_practice_word")),
    )
    op.create_index(
        op.f("ix_story_practice_word_practice_word_id"),
        "story_practice_word",
        ["practice_word_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_story_practice_word_practice_word_id"), table_name="story_practice_word")
    op.drop_table("story_practice_word")
    op.drop_table("story_node")
    op.drop_index(op.f("ix_reading_session_story_id"), table_name="reading_session")
    op.drop_index(op.f("ix_reading_session_profile_id_ended_at"), table_name="reading_session")
    op.drop_table("reading_session")
    op.drop_table("quiz")
    op.drop_index(op.f("ix_node_draft_started_at"), table_name="node_draft")
    op.drop_table("node_draft")
    op.drop_index(op.f("ix_story_source_story_id"), table_name="story")
    op.drop_index(op.f("ix_story_profile_id_created_at"), table_name="story")
    op.drop_index(op.f("ix_story_profile_id_completed_at"), table_name="story")
    op.drop_index("ix_story_library_order", table_name="story")
    op.drop_table("story")
    op.drop_index(
        "ix_practice_word_undefined",
        table_name="practice_word",
        postgresql_where=sa.text("definition IS NULL"),
    )
    op.drop_table("practice_word")
    op.drop_index(op.f("ix_level_change_profile_id_sequence_number"), table_name="level_change")
    op.drop_table("level_change")
    op.drop_index(op.f("ix_usage_event_occurred_at"), table_name="usage_event")
    op.drop_index(op.f("ix_usage_event_account_id"), table_name="usage_event")
    op.drop_table("usage_event")
    op.drop_index(op.f("ix_subscription_refresh_at"), table_name="subscription")
    op.drop_table("subscription")
    op.drop_index(op.f("ix_profile_account_id"), table_name="profile")
    op.drop_table("profile")
    op.drop_index(op.f("ix_export_account_id"), table_name="export")
    op.drop_table("export")
    op.drop_index(op.f("ix_auth_token_expires_at"), table_name="auth_token")
    op.drop_index(op.f("ix_auth_token_account_id"), table_name="auth_token")
    op.drop_table("auth_token")
    op.drop_table("sign_in_code")
    op.drop_index(op.f("ix_code_request_network_hash"), table_name="code_request")
    op.drop_index(op.f("ix_code_request_email_hash"), table_name="code_request")
    op.drop_table("code_request")
    op.drop_index(
        "uq_account_auth_subject", table_name="account", postgresql_where=sa.text("deleted_at IS NULL")
    )
    op.drop_table("account")
