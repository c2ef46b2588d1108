"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "banned_subjects",
        sa.Column("subject_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("subject_hash", name=op.f("pk_banned_subjects")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "request_matched",
                "direct_request_received",
                "direct_request_declined",
                "direct_request_unanswered",
                "request_cancelled",
                "request_expired",
                "offer_received",
                "offer_revised",
                "offer_withdrawn",
                "offer_accepted",
                "offer_declined",
                "provider_on_the_way",
                "provider_delayed",
                "inspection_started",
                "price_set",
                "work_started",
                "work_done",
                "job_reopened",
                "job_closed",
                "price_change_proposed",
                "price_change_approved",
                "price_change_rejected",
                "confirmation_reminder",
                "message_received",
                "review_received",
                "review_replied",
                "provider_suspended",
                "application_approved",
                "application_rejected",
                "account_suspended",
                "account_reinstated",
                name="notificationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        "ix_notifications_by_user", "notifications", ["user_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_email_due_at"),
        "notifications",
        ["email_due_at"],
        unique=False,
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_push_due_at"),
        "notifications",
        ["push_due_at"],
        unique=False,
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id", "request_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("google_subject", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("customer", "provider", "reviewer", name="role", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("city_id", sa.Text(), nullable=True),
        sa.Column("area_id", sa.Text(), nullable=True),
        sa.Column("locale", sa.Enum("ar", "en", name="locale", native_enum=False, length=32), nullable=False),
        sa.Column("muted_categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_email_enabled", sa.Boolean(), nullable=False),
        sa.Column("last_digest_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("terms_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspension_reason", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("google_subject", name=op.f("uq_users_google_subject")),
    )
    op.create_index(op.f("ix_users_email"), "users", ["email"], unique=False)
    op.create_index(
        "ix_users_suspended",
        "users",
        ["suspended_at", "id"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "approve_provider",
                "reject_provider",
                "suspend_user",
                "reinstate_user",
                "dismiss_report",
                "hide_content",
                "grant_reviewer",
                "revoke_reviewer",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_user_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["reviewer_id"], ["users.id"], name=op.f("fk_audit_entries_reviewer_id")),
        sa.ForeignKeyConstraint(
            ["target_user_id"], ["users.id"], name=op.f("fk_audit_entries_target_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index("ix_audit_entries_by_time", "audit_entries", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_target_user_id"), "audit_entries", ["target_user_id"], unique=False
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("email", "push", name="deliverychannel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("notification_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_deliveries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deliveries")),
    )
    op.create_index(op.f("ix_deliveries_next_attempt_at"), "deliveries", ["next_attempt_at"], unique=False)
    op.create_index(op.f("ix_deliveries_user_id"), "deliveries", ["user_id"], unique=False)
    op.create_table(
        "favourites",
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_favourites_customer_id")),
        sa.ForeignKeyConstraint(["provider_id"], ["users.id"], name=op.f("fk_favourites_provider_id")),
        sa.PrimaryKeyConstraint("customer_id", "provider_id", name=op.f("pk_favourites")),
    )
    op.create_index(op.f("ix_favourites_provider_id"), "favourites", ["provider_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "request",
                "message",
                "portfolio",
                "identity",
                name="mediapurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delete_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(
        op.f("ix_media_delete_at"),
        "media",
        ["delete_at"],
        unique=False,
        postgresql_where=sa.text("delete_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_table(
        "providers",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("craftsperson", "shop", name="providerkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("fields", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column("area_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("portfolio", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("identity_photo", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "suspended",
                name="providerstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("available", sa.Boolean(), nullable=False),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column(
            "rating_average",
            sa.Numeric(precision=2, scale=1),
            sa.Computed("round(rating_sum::numeric / greatest(rating_count, 1), 1)", persisted=True),
            nullable=False,
        ),
        sa.Column("jobs_done", sa.Integer(), nullable=False),
        sa.Column("within_estimate_count", sa.Integer(), nullable=False),
        sa.Column("on_time_count", sa.Integer(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "rating_sum BETWEEN rating_count AND 5 * rating_count", name=op.f("ck_providers_rating_sum")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_providers_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_providers")),
    )
    op.create_index(
        "ix_providers_by_jobs",
        "providers",
        ["city_id", "jobs_done", "user_id"],
        unique=False,
        postgresql_where=sa.text("status = 'approved'"),
    )
    op.create_index(
        "ix_providers_by_rating",
        "providers",
        ["city_id", "rating_average", "rating_count", "user_id"],
        unique=False,
        postgresql_where=sa.text("status = 'approved'"),
    )
    op.create_index(
        "ix_providers_by_status", "providers", ["status", "submitted_at", "user_id"], unique=False
    )
    op.create_index("ix_providers_by_submission", "providers", ["submitted_at", "user_id"], unique=False)
    op.create_index(
        "ix_providers_routing",
        "providers",
        ["area_ids", "fields"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("status = 'approved'"),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reported_user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "subject_type",
            sa.Enum(
                "profile", "review", "request", "message", name="reportsubject", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "abuse",
                "fraud",
                "inappropriate",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "dismissed",
                "content_hidden",
                "user_suspended",
                name="reportstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["reported_user_id"], ["users.id"], name=op.f("fk_reports_reported_user_id")),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index("ix_reports_by_status", "reports", ["status", "created_at", "id"], unique=False)
    op.create_index(op.f("ix_reports_subject_id"), "reports", ["subject_id"], unique=False)
    op.create_index(
        "uq_reports_open",
        "reports",
        ["reporter_id", "subject_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "field",
            sa.Enum(
                "electric",
                "plumbing",
                "carpentry",
                "hvac",
                "painting",
                "metalwork",
                "general",
                "cleaning",
                "supplies",
                name="servicefield",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("photos", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("address_text", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column("area_id", sa.Text(), nullable=False),
        sa.Column("preferred_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "mode",
            sa.Enum("open", "direct", name="requestmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target_provider_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "accepted",
                "on_the_way",
                "inspecting",
                "price_set",
                "in_progress",
                "done",
                "closed",
                "cancelled",
                "expired",
                name="requeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("notified_count", sa.Integer(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("declined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decline_reason", sa.Text(), nullable=True),
        sa.Column("provider_id", sa.Uuid(), nullable=True),
        sa.Column("accepted_offer_id", sa.Uuid(), nullable=True),
        sa.Column("final_price", sa.Numeric(precision=7, scale=2), nullable=True),
        sa.Column("pending_price_change_id", sa.Uuid(), nullable=True),
        sa.Column("promised_arrival_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expected_arrival_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "delay_reason",
            sa.Enum(
                "checkpoint",
                "road_closed",
                "traffic",
                "previous_job",
                "other",
                name="delayreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reopen_reason", sa.Text(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "cancelled_by",
            sa.Enum("customer", "provider", "reviewer", name="role", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("is_inspection_fee_owed", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("direct_notice_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_event_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(mode = 'direct') = (target_provider_id IS NOT NULL)", name=op.f("ck_requests_direct_target")
        ),
        sa.CheckConstraint(
            "status NOT IN ('in_progress', 'done', 'closed') OR final_price IS NOT NULL",
            name=op.f("ck_requests_final_price"),
        ),
        sa.CheckConstraint(
            "(provider_id IS NULL) = (accepted_offer_id IS NULL)", name=op.f("ck_requests_accepted_provider")
        ),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_requests_customer_id")),
        sa.ForeignKeyConstraint(["provider_id"], ["users.id"], name=op.f("fk_requests_provider_id")),
        sa.ForeignKeyConstraint(
            ["target_provider_id"], ["users.id"], name=op.f("fk_requests_target_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_requests")),
    )
    op.create_index("ix_requests_by_customer", "requests", ["customer_id", "created_at", "id"], unique=False)
    op.create_index("ix_requests_by_provider", "requests", ["provider_id", "created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_requests_direct_notice_at"),
        "requests",
        ["direct_notice_at"],
        unique=False,
        postgresql_where=sa.text("direct_notice_at IS NOT NULL"),
    )
    op.create_index(
        "ix_requests_expiry",
        "requests",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        "ix_requests_open_by_city",
        "requests",
        ["city_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        "ix_requests_open_by_target",
        "requests",
        ["target_provider_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_requests_reminder_at"),
        "requests",
        ["reminder_at"],
        unique=False,
        postgresql_where=sa.text("reminder_at IS NOT NULL"),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
        sa.UniqueConstraint("push_token", name=op.f("uq_sessions_push_token")),
    )
    op.create_index(op.f("ix_sessions_expires_at"), "sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "status",
                "offer",
                "price_change",
                "message",
                "read",
                "delay",
                "decline",
                "review",
                name="eventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=True),
        sa.Column("provider_id", sa.Uuid(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["request_id"], ["requests.id"], name=op.f("fk_events_request_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sa.UniqueConstraint("request_id", "occurred_at", name=op.f("uq_events_request_id")),
    )
    op.create_table(
        "hidden_requests",
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["provider_id"], ["users.id"], name=op.f("fk_hidden_requests_provider_id")),
        sa.ForeignKeyConstraint(["request_id"], ["requests.id"], name=op.f("fk_hidden_requests_request_id")),
        sa.PrimaryKeyConstraint("provider_id", "request_id", name=op.f("pk_hidden_requests")),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("photo", sa.Text(), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["provider_id"], ["users.id"], name=op.f("fk_messages_provider_id")),
        sa.ForeignKeyConstraint(["request_id"], ["requests.id"], name=op.f("fk_messages_request_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
    )
    op.create_index(
        "ix_messages_by_thread", "messages", ["request_id", "provider_id", "sent_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_messages_photo"),
        "messages",
        ["photo"],
        unique=False,
        postgresql_where=sa.text("photo IS NOT NULL"),
    )
    op.create_index(op.f("ix_messages_sender_id"), "messages", ["sender_id"], unique=False)
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("inspection_fee", sa.Numeric(precision=7, scale=2), nullable=False),
        sa.Column("est_min", sa.Numeric(precision=7, scale=2), nullable=False),
        sa.Column("est_max", sa.Numeric(precision=7, scale=2), nullable=False),
        sa.Column("arrival_minutes", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "withdrawn",
                name="offerstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "inspection_fee >= 0 AND est_min BETWEEN 0 AND est_max", name=op.f("ck_offers_amounts")
        ),
        sa.ForeignKeyConstraint(["provider_id"], ["users.id"], name=op.f("fk_offers_provider_id")),
        sa.ForeignKeyConstraint(["request_id"], ["requests.id"], name=op.f("fk_offers_request_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
    )
    op.create_index("ix_offers_by_provider", "offers", ["provider_id", "created_at", "id"], unique=False)
    op.create_index("ix_offers_by_request", "offers", ["request_id", "created_at", "id"], unique=False)
    op.create_index(
        "uq_offers_accepted",
        "offers",
        ["request_id"],
        unique=True,
        postgresql_where=sa.text("status = 'accepted'"),
    )
    op.create_index(
        "uq_offers_pending",
        "offers",
        ["request_id", "provider_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "price_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=7, scale=2), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "superseded",
                name="pricechangestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["request_id"], ["requests.id"], name=op.f("fk_price_changes_request_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_changes")),
    )
    op.create_index(
        "ix_price_changes_by_request", "price_changes", ["request_id", "created_at"], unique=False
    )
    op.create_index(
        "uq_price_changes_pending",
        "price_changes",
        ["request_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("reply", sa.Text(), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_reviews_stars")),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_reviews_customer_id")),
        sa.ForeignKeyConstraint(["provider_id"], ["users.id"], name=op.f("fk_reviews_provider_id")),
        sa.ForeignKeyConstraint(["request_id"], ["requests.id"], name=op.f("fk_reviews_request_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("request_id", name=op.f("uq_reviews_request_id")),
    )
    op.create_index("ix_reviews_by_provider", "reviews", ["provider_id", "created_at", "id"], unique=False)
    op.create_table(
        "threads",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("customer_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("provider_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["provider_id"], ["users.id"], name=op.f("fk_threads_provider_id")),
        sa.ForeignKeyConstraint(["request_id"], ["requests.id"], name=op.f("fk_threads_request_id")),
        sa.PrimaryKeyConstraint("request_id", "provider_id", name=op.f("pk_threads")),
    )


def downgrade() -> None:
    op.drop_table("threads")
    op.drop_index("ix_reviews_by_provider", table_name="reviews")
    op.drop_table("reviews")
    op.drop_index(
        "uq_price_changes_pending", table_name="price_changes", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_index("ix_price_changes_by_request", table_name="price_changes")
    op.drop_table("price_changes")
    op.drop_index("uq_offers_pending", table_name="offers", postgresql_where=sa.text("status = 'pending'"))
    op.drop_index("uq_offers_accepted", table_name="offers", postgresql_where=sa.text("status = 'accepted'"))
    op.drop_index("ix_offers_by_request", table_name="offers")
    op.drop_index("ix_offers_by_provider", table_name="offers")
    op.drop_table("offers")
    op.drop_index(op.f("ix_messages_sender_id"), table_name="messages")
    op.drop_index(
        op.f("ix_messages_photo"), table_name="messages", postgresql_where=sa.text("photo IS NOT NULL")
    )
    op.drop_index("ix_messages_by_thread", table_name="messages")
    op.drop_table("messages")
    op.drop_table("hidden_requests")
    op.drop_table("events")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_expires_at"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(
        op.f("ix_requests_reminder_at"),
        table_name="requests",
        postgresql_where=sa.text("reminder_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_requests_open_by_target", table_name="requests", postgresql_where=sa.text("status = 'open'")
    )
    op.drop_index(
        "ix_requests_open_by_city", table_name="requests", postgresql_where=sa.text("status = 'open'")
    )
    op.drop_index("ix_requests_expiry", table_name="requests", postgresql_where=sa.text("status = 'open'"))
    op.drop_index(
        op.f("ix_requests_direct_notice_at"),
        table_name="requests",
        postgresql_where=sa.text("direct_notice_at IS NOT NULL"),
    )
    op.drop_index("ix_requests_by_provider", table_name="requests")
    op.drop_index("ix_requests_by_customer", table_name="requests")
    op.drop_table("requests")
    op.drop_index("uq_reports_open", table_name="reports", postgresql_where=sa.text("status = 'open'"))
    op.drop_index(op.f("ix_reports_subject_id"), table_name="reports")
    op.drop_index("ix_reports_by_status", table_name="reports")
    op.drop_table("reports")
    op.drop_index(
        "ix_providers_routing",
        table_name="providers",
        postgresql_using="gin",
        postgresql_where=sa.text("status = 'approved'"),
    )
    op.drop_index("ix_providers_by_submission", table_name="providers")
    op.drop_index("ix_providers_by_status", table_name="providers")
    op.drop_index(
        "ix_providers_by_rating", table_name="providers", postgresql_where=sa.text("status = 'approved'")
    )
    op.drop_index(
        "ix_providers_by_jobs", table_name="providers", postgresql_where=sa.text("status = 'approved'")
    )
    op.drop_table("providers")
    op.drop_index(op.f("ix_media_owner_id"), table_name="media")
    op.drop_index(
        op.f("ix_media_delete_at"), table_name="media", postgresql_where=sa.text("delete_at IS NOT NULL")
    )
    op.drop_table("media")
    op.drop_index(op.f("ix_favourites_provider_id"), table_name="favourites")
    op.drop_table("favourites")
    op.drop_index(op.f("ix_deliveries_user_id"), table_name="deliveries")
    op.drop_index(op.f("ix_deliveries_next_attempt_at"), table_name="deliveries")
    op.drop_table("deliveries")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_audit_entries_target_user_id"), table_name="audit_entries")
    op.drop_index("ix_audit_entries_by_time", table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(
        "ix_users_suspended", table_name="users", postgresql_where=sa.text("suspended_at IS NOT NULL")
    )
    op.drop_index(op.f("ix_users_email"), table_name="users")
    op.drop_table("users")
    op.drop_index(
        "ix_notifications_unread", table_name="notifications", postgresql_where=sa.text("read_at IS NULL")
    )
    op.drop_index(
        op.f("ix_notifications_push_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_notifications_email_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.drop_index("ix_notifications_by_user", table_name="notifications")
    op.drop_table("notifications")
    op.drop_table("banned_subjects")
