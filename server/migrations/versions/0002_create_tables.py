"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

ONLINE_PRICE = "CASE WHEN 'online' = ANY (modes) THEN price_online END"
IN_PERSON_PRICE = "CASE WHEN 'in_person' = ANY (modes) THEN price_in_person END"


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column("role", sa.Enum("client", "dietitian", name="role", native_enum=False, length=40), nullable=False),
        sa.Column("full_name", sa.String(collation="tr-x-icu"), nullable=False),
        sa.Column("photo_name", sa.String(), nullable=True),
        sa.Column("locale", sa.Enum("tr", "en", name="locale", native_enum=False, length=40), nullable=False),
        sa.Column("accepted_terms_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("terms_version", sa.String(), nullable=False),
        sa.Column("acknowledged_notice_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("notice_version", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "verification_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_hash", sa.String(), nullable=False),
        sa.Column("ip_hash", sa.String(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "sign_in",
                "cancel_appointment",
                "publish_profile",
                "change_phone",
                "confirm_new_phone",
                "delete_account",
                name="verificationaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_sent", sa.Boolean(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_codes")),
    )
    op.create_index(op.f("ix_verification_codes_created_at"), "verification_codes", ["created_at"], unique=False)
    op.create_index(op.f("ix_verification_codes_ip_hash"), "verification_codes", ["ip_hash"], unique=False)
    op.create_index(op.f("ix_verification_codes_phone_hash"), "verification_codes", ["phone_hash"], unique=False)
    op.create_table(
        "appointments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("dietitian_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("mode", sa.Enum("online", "in_person", name="mode", native_enum=False, length=40), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "confirmed",
                "declined",
                "cancelled_by_client",
                "cancelled_by_dietitian",
                "completed",
                "no_show",
                name="appointmentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("price", sa.Integer(), nullable=False),
        sa.Column("note", sa.LargeBinary(), nullable=True),
        sa.Column("cancel_reason", sa.String(), nullable=True),
        sa.Column("response_deadline", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("dietitian_id"), "="),
            (sa.literal_column('tstzrange(start, "end")'), "&&"),
            where=sa.text("status IN ('pending', 'confirmed')"),
            using="gist",
            name="ex_appointments_overlap",
        ),
        sa.ForeignKeyConstraint(["client_id"], ["users.id"], name=op.f("fk_appointments_client_id")),
        sa.ForeignKeyConstraint(["dietitian_id"], ["users.id"], name=op.f("fk_appointments_dietitian_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appointments")),
    )
    op.create_index(
        op.f("ix_appointments_client_id_start_id_dietitian_id"),
        "appointments",
        ["client_id", "start", "id", "dietitian_id"],
        unique=False,
        postgresql_include=["end", "status"],
    )
    op.create_index(
        op.f("ix_appointments_dietitian_id_start_id"),
        "appointments",
        ["dietitian_id", "start", "id"],
        unique=False,
        postgresql_include=["end", "status"],
    )
    op.create_index(
        op.f("ix_appointments_dietitian_id_status_start_id"),
        "appointments",
        ["dietitian_id", "status", "start", "id"],
        unique=False,
        postgresql_include=["end", "response_deadline"],
    )
    op.create_index(
        op.f("ix_appointments_response_deadline"),
        "appointments",
        ["response_deadline"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "client_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dietitian_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("client_name", sa.String(collation="tr-x-icu"), nullable=False),
        sa.Column(
            "client_search_name",
            sa.String(),
            sa.Computed("fold_search_text(client_name)", persisted=True),
            nullable=True,
        ),
        sa.Column("has_confirmed_booking", sa.Boolean(), nullable=False),
        sa.Column("birth_year", sa.Integer(), nullable=True),
        sa.Column("height_cm", sa.Integer(), nullable=True),
        sa.Column("goal", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(["client_id"], ["users.id"], name=op.f("fk_client_records_client_id")),
        sa.ForeignKeyConstraint(["dietitian_id"], ["users.id"], name=op.f("fk_client_records_dietitian_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_client_records")),
    )
    op.create_index(op.f("ix_client_records_client_id"), "client_records", ["client_id"], unique=False)
    op.create_index(
        op.f("ix_client_records_dietitian_id_client_id"),
        "client_records",
        ["dietitian_id", "client_id"],
        unique=True,
        postgresql_include=["id"],
    )
    op.create_index(
        op.f("ix_client_records_dietitian_id_client_name_id"),
        "client_records",
        ["dietitian_id", "client_name", "id"],
        unique=False,
        postgresql_include=["client_id", "client_search_name"],
    )
    op.create_table(
        "dietitian_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("dietitian_name", sa.String(collation="tr-x-icu"), nullable=False),
        sa.Column(
            "search_name", sa.String(), sa.Computed("fold_search_text(dietitian_name)", persisted=True), nullable=True
        ),
        sa.Column("bio", sa.String(), nullable=False),
        sa.Column(
            "specialties",
            postgresql.ARRAY(
                sa.Enum(
                    "weight_management",
                    "weight_gain",
                    "diabetes",
                    "sports_nutrition",
                    "pregnancy",
                    "pediatric",
                    "pcos",
                    "thyroid",
                    "digestive_health",
                    "heart_health",
                    "kidney_health",
                    "oncology",
                    "bariatric",
                    "eating_disorders",
                    "food_allergies",
                    "plant_based",
                    name="specialty",
                    native_enum=False,
                    length=40,
                )
            ),
            nullable=False,
        ),
        sa.Column("city", sa.String(), nullable=True),
        sa.Column("district", sa.String(), nullable=True),
        sa.Column("clinic_address", sa.String(), nullable=True),
        sa.Column("license_no", sa.String(), nullable=True),
        sa.Column("license_verified", sa.Boolean(), nullable=False),
        sa.Column(
            "modes",
            postgresql.ARRAY(sa.Enum("online", "in_person", name="mode", native_enum=False, length=40)),
            nullable=False,
        ),
        sa.Column("price_online", sa.Integer(), nullable=True),
        sa.Column("price_in_person", sa.Integer(), nullable=True),
        sa.Column("slot_minutes", sa.Integer(), nullable=False),
        sa.Column("buffer_minutes", sa.Integer(), nullable=False),
        sa.Column("published", sa.Boolean(), nullable=False),
        sa.Column("rating_avg", sa.Numeric(precision=2, scale=1), nullable=True),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_dietitian_profiles_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_dietitian_profiles")),
    )
    op.create_index(op.f("ix_dietitian_profiles_city"), "dietitian_profiles", ["city"], unique=False)
    op.create_index(
        "ix_dietitian_profiles_lowest_price",
        "dietitian_profiles",
        [
            sa.literal_column(f"(LEAST({ONLINE_PRICE}, {IN_PERSON_PRICE}))"),
            "rating_count",
            "user_id",
        ],
        unique=False,
        postgresql_where=sa.text("published"),
        postgresql_include=[
            "search_name",
            "city",
            "modes",
            "specialties",
            "rating_avg",
            "price_online",
            "price_in_person",
        ],
    )
    op.create_index(
        "ix_dietitian_profiles_price_in_person",
        "dietitian_profiles",
        [
            sa.literal_column(f"({IN_PERSON_PRICE})"),
            "rating_count",
            "user_id",
        ],
        unique=False,
        postgresql_where=sa.text("published"),
        postgresql_include=[
            "search_name",
            "city",
            "modes",
            "specialties",
            "rating_avg",
            "price_online",
            "price_in_person",
        ],
    )
    op.create_index(
        "ix_dietitian_profiles_price_online",
        "dietitian_profiles",
        [
            sa.literal_column(f"({ONLINE_PRICE})"),
            "rating_count",
            "user_id",
        ],
        unique=False,
        postgresql_where=sa.text("published"),
        postgresql_include=[
            "search_name",
            "city",
            "modes",
            "specialties",
            "rating_avg",
            "price_online",
            "price_in_person",
        ],
    )
    op.create_index(
        "ix_dietitian_profiles_rating",
        "dietitian_profiles",
        [sa.literal_column("(COALESCE(rating_avg, 0::numeric))"), "rating_count", "user_id"],
        unique=False,
        postgresql_where=sa.text("published"),
        postgresql_include=[
            "search_name",
            "city",
            "modes",
            "specialties",
            "rating_avg",
            "price_online",
            "price_in_person",
        ],
    )
    op.create_table(
        "programs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dietitian_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "assigned", "archived", name="programstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["client_id"], ["users.id"], name=op.f("fk_programs_client_id")),
        sa.ForeignKeyConstraint(["dietitian_id"], ["users.id"], name=op.f("fk_programs_dietitian_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_programs")),
    )
    op.create_index(
        op.f("ix_programs_client_id_start_date_id"), "programs", ["client_id", "start_date", "id"], unique=False
    )
    op.create_index(
        op.f("ix_programs_dietitian_id_start_date_id"), "programs", ["dietitian_id", "start_date", "id"], unique=False
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_expires_at"), "user_sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dietitian_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["dietitian_id"], ["dietitian_profiles.user_id"], name=op.f("fk_blocks_dietitian_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocks")),
        sa.UniqueConstraint("dietitian_id", "end", "start", name=op.f("uq_blocks_dietitian_id_end_start")),
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dietitian_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type", sa.Enum("income", "expense", name="ledgerentrytype", native_enum=False, length=40), nullable=False
        ),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "session",
                "package",
                "consulting",
                "rent",
                "utilities",
                "equipment",
                "marketing",
                "training",
                "tax",
                "other",
                name="ledgercategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column("memo", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(["appointment_id"], ["appointments.id"], name=op.f("fk_ledger_entries_appointment_id")),
        sa.ForeignKeyConstraint(["dietitian_id"], ["users.id"], name=op.f("fk_ledger_entries_dietitian_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
        sa.UniqueConstraint("appointment_id", name=op.f("uq_ledger_entries_appointment_id")),
    )
    op.create_index(
        op.f("ix_ledger_entries_dietitian_id_date_id"),
        "ledger_entries",
        ["dietitian_id", "date", "id"],
        unique=False,
        postgresql_include=["type", "amount"],
    )
    op.create_table(
        "measurements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("weight_kg", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("waist_cm", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["record_id"], ["client_records.id"], name=op.f("fk_measurements_record_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_measurements")),
    )
    op.create_index(op.f("ix_measurements_record_id_date"), "measurements", ["record_id", "date"], unique=False)
    op.create_table(
        "notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["record_id"], ["client_records.id"], name=op.f("fk_notes_record_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notes")),
    )
    op.create_index(op.f("ix_notes_record_id_created_at_id"), "notes", ["record_id", "created_at", "id"], unique=False)
    op.create_table(
        "program_days",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("program_id", sa.Uuid(), nullable=False),
        sa.Column("day_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["program_id"], ["programs.id"], name=op.f("fk_program_days_program_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_program_days")),
        sa.UniqueConstraint("program_id", "day_index", name=op.f("uq_program_days_program_id_day_index")),
    )
    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("h24", "h1", name="reminderkind", native_enum=False, length=40), nullable=False),
        sa.Column("send_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent", sa.Boolean(), nullable=False),
        sa.Column("local_session_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["appointment_id"], ["appointments.id"], name=op.f("fk_reminders_appointment_id")),
        sa.ForeignKeyConstraint(
            ["local_session_id"], ["user_sessions.id"], name=op.f("fk_reminders_local_session_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reminders_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
    )
    op.create_index(op.f("ix_reminders_appointment_id"), "reminders", ["appointment_id"], unique=False)
    op.create_index(
        op.f("ix_reminders_local_session_id"),
        "reminders",
        ["local_session_id"],
        unique=False,
        postgresql_where=sa.text("local_session_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_reminders_send_at"), "reminders", ["send_at"], unique=False, postgresql_where=sa.text("NOT sent")
    )
    op.create_index(op.f("ix_reminders_user_id_send_at"), "reminders", ["user_id", "send_at"], unique=False)
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("dietitian_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("comment", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["appointment_id"], ["appointments.id"], name=op.f("fk_reviews_appointment_id")),
        sa.ForeignKeyConstraint(["client_id"], ["users.id"], name=op.f("fk_reviews_client_id")),
        sa.ForeignKeyConstraint(
            ["dietitian_id"], ["dietitian_profiles.user_id"], name=op.f("fk_reviews_dietitian_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("appointment_id", name=op.f("uq_reviews_appointment_id")),
    )
    op.create_index(op.f("ix_reviews_client_id"), "reviews", ["client_id"], unique=False)
    op.create_index(
        op.f("ix_reviews_dietitian_id_created_at_id"),
        "reviews",
        ["dietitian_id", "created_at", "id"],
        unique=False,
        postgresql_include=["stars"],
    )
    op.create_table(
        "rooms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("host_url", sa.LargeBinary(), nullable=True),
        sa.Column("guest_url", sa.LargeBinary(), nullable=True),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["appointment_id"], ["appointments.id"], name=op.f("fk_rooms_appointment_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rooms")),
    )
    op.create_index(
        op.f("ix_rooms_appointment_id"),
        "rooms",
        ["appointment_id"],
        unique=True,
        postgresql_where=sa.text("NOT is_revoked"),
    )
    op.create_index(op.f("ix_rooms_due_at"), "rooms", ["due_at"], unique=False)
    op.create_table(
        "stored_pdfs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("program_id", sa.Uuid(), nullable=True),
        sa.Column("report_month", sa.String(), nullable=True),
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_stored_pdfs_owner_id")),
        sa.ForeignKeyConstraint(["program_id"], ["programs.id"], name=op.f("fk_stored_pdfs_program_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stored_pdfs")),
        sa.UniqueConstraint("owner_id", "report_month", name=op.f("uq_stored_pdfs_owner_id_report_month")),
        sa.UniqueConstraint("program_id", name=op.f("uq_stored_pdfs_program_id")),
    )
    op.create_table(
        "support_tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("message", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "answered", "closed", name="ticketstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("reply", sa.String(), nullable=True),
        sa.Column("replied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("btrim(reply) <> ''", name=op.f("ck_support_tickets_reply_not_blank")),
        sa.CheckConstraint(
            "status <> 'answered' OR reply IS NOT NULL", name=op.f("ck_support_tickets_answered_has_reply")
        ),
        sa.CheckConstraint("status IN ('open', 'answered', 'closed')", name=op.f("ck_support_tickets_status_known")),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_support_tickets_appointment_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_support_tickets_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_tickets")),
    )
    op.create_index(
        op.f("ix_support_tickets_created_at"),
        "support_tickets",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_support_tickets_user_id_created_at_id"),
        "support_tickets",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "verifications",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "sign_in",
                "cancel_appointment",
                "publish_profile",
                "change_phone",
                "confirm_new_phone",
                "delete_account",
                name="verificationaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("phone_hash", sa.String(), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["user_sessions.id"], name=op.f("fk_verifications_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("session_id", "action", name=op.f("pk_verifications")),
    )
    op.create_index(op.f("ix_verifications_verified_at"), "verifications", ["verified_at"], unique=False)
    op.create_table(
        "working_hours",
        sa.Column("dietitian_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start", sa.Time(), nullable=False),
        sa.Column("end", sa.Time(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dietitian_id"],
            ["dietitian_profiles.user_id"],
            name=op.f("fk_working_hours_dietitian_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("dietitian_id", "weekday", "start", name=op.f("pk_working_hours")),
    )
    op.create_table(
        "meals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("day_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("time", sa.Time(), nullable=False),
        sa.Column("items", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["day_id"], ["program_days.id"], name=op.f("fk_meals_day_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meals")),
    )
    op.create_index(op.f("ix_meals_day_id"), "meals", ["day_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "appointment_requested",
                "appointment_confirmed",
                "appointment_declined",
                "appointment_expired",
                "appointment_cancelled",
                "appointment_rescheduled",
                "follow_up_booked",
                "reminder_h24",
                "reminder_h1",
                "program_assigned",
                "program_updated",
                "ticket_answered",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column("appointment_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("program_id", sa.Uuid(), nullable=True),
        sa.Column("ticket_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("pushed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sms_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sms_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(["appointment_id"], ["appointments.id"], name=op.f("fk_notifications_appointment_id")),
        sa.ForeignKeyConstraint(
            ["program_id"], ["programs.id"], name=op.f("fk_notifications_program_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["support_tickets.id"], name=op.f("fk_notifications_ticket_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_appointment_id"), "notifications", ["appointment_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_program_id"),
        "notifications",
        ["program_id"],
        unique=False,
        postgresql_where=sa.text("program_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_sms_due_at"),
        "notifications",
        ["sms_due_at"],
        unique=False,
        postgresql_where=sa.text("sms_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_ticket_id"),
        "notifications",
        ["ticket_id"],
        unique=False,
        postgresql_where=sa.text("ticket_id IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_unpushed",
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("pushed_at IS NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id", "pushed_at"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"), "notifications", ["user_id", "created_at", "id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index("ix_notifications_unread", table_name="notifications", postgresql_where=sa.text("read_at IS NULL"))
    op.drop_index(
        "ix_notifications_unpushed", table_name="notifications", postgresql_where=sa.text("pushed_at IS NULL")
    )
    op.drop_index(
        op.f("ix_notifications_ticket_id"),
        table_name="notifications",
        postgresql_where=sa.text("ticket_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_notifications_sms_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("sms_due_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_notifications_program_id"),
        table_name="notifications",
        postgresql_where=sa.text("program_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_notifications_appointment_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_meals_day_id"), table_name="meals")
    op.drop_table("meals")
    op.drop_table("working_hours")
    op.drop_index(op.f("ix_verifications_verified_at"), table_name="verifications")
    op.drop_table("verifications")
    op.drop_index(op.f("ix_support_tickets_user_id_created_at_id"), table_name="support_tickets")
    op.drop_index(
        op.f("ix_support_tickets_created_at"), table_name="support_tickets", postgresql_where=sa.text("status = 'open'")
    )
    op.drop_table("support_tickets")
    op.drop_table("stored_pdfs")
    op.drop_index(op.f("ix_rooms_due_at"), table_name="rooms")
    op.drop_index(op.f("ix_rooms_appointment_id"), table_name="rooms", postgresql_where=sa.text("NOT is_revoked"))
    op.drop_table("rooms")
    op.drop_index(op.f("ix_reviews_dietitian_id_created_at_id"), table_name="reviews", postgresql_include=["stars"])
    op.drop_index(op.f("ix_reviews_client_id"), table_name="reviews")
    op.drop_table("reviews")
    op.drop_index(op.f("ix_reminders_user_id_send_at"), table_name="reminders")
    op.drop_index(op.f("ix_reminders_send_at"), table_name="reminders", postgresql_where=sa.text("NOT sent"))
    op.drop_index(
        op.f("ix_reminders_local_session_id"),
        table_name="reminders",
        postgresql_where=sa.text("local_session_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_reminders_appointment_id"), table_name="reminders")
    op.drop_table("reminders")
    op.drop_table("program_days")
    op.drop_index(op.f("ix_notes_record_id_created_at_id"), table_name="notes")
    op.drop_table("notes")
    op.drop_index(op.f("ix_measurements_record_id_date"), table_name="measurements")
    op.drop_table("measurements")
    op.drop_index(
        op.f("ix_ledger_entries_dietitian_id_date_id"),
        table_name="ledger_entries",
        postgresql_include=["type", "amount"],
    )
    op.drop_table("ledger_entries")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_index(op.f("ix_user_sessions_expires_at"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_programs_dietitian_id_start_date_id"), table_name="programs")
    op.drop_index(op.f("ix_programs_client_id_start_date_id"), table_name="programs")
    op.drop_table("programs")
    op.drop_index(
        "ix_dietitian_profiles_rating",
        table_name="dietitian_profiles",
        postgresql_where=sa.text("published"),
        postgresql_include=[
            "search_name",
            "city",
            "modes",
            "specialties",
            "rating_avg",
            "price_online",
            "price_in_person",
        ],
    )
    op.drop_index(
        "ix_dietitian_profiles_price_online",
        table_name="dietitian_profiles",
        postgresql_where=sa.text("published"),
        postgresql_include=[
            "search_name",
            "city",
            "modes",
            "specialties",
            "rating_avg",
            "price_online",
            "price_in_person",
        ],
    )
    op.drop_index(
        "ix_dietitian_profiles_price_in_person",
        table_name="dietitian_profiles",
        postgresql_where=sa.text("published"),
        postgresql_include=[
            "search_name",
            "city",
            "modes",
            "specialties",
            "rating_avg",
            "price_online",
            "price_in_person",
        ],
    )
    op.drop_index(
        "ix_dietitian_profiles_lowest_price",
        table_name="dietitian_profiles",
        postgresql_where=sa.text("published"),
        postgresql_include=[
            "search_name",
            "city",
            "modes",
            "specialties",
            "rating_avg",
            "price_online",
            "price_in_person",
        ],
    )
    op.drop_index(op.f("ix_dietitian_profiles_city"), table_name="dietitian_profiles")
    op.drop_table("dietitian_profiles")
    op.drop_index(
        op.f("ix_client_records_dietitian_id_client_name_id"),
        table_name="client_records",
        postgresql_include=["client_id", "client_search_name"],
    )
    op.drop_index(
        op.f("ix_client_records_dietitian_id_client_id"), table_name="client_records", postgresql_include=["id"]
    )
    op.drop_index(op.f("ix_client_records_client_id"), table_name="client_records")
    op.drop_table("client_records")
    op.drop_index(
        op.f("ix_appointments_response_deadline"),
        table_name="appointments",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(
        op.f("ix_appointments_dietitian_id_status_start_id"),
        table_name="appointments",
        postgresql_include=["end", "response_deadline"],
    )
    op.drop_index(
        op.f("ix_appointments_dietitian_id_start_id"), table_name="appointments", postgresql_include=["end", "status"]
    )
    op.drop_index(
        op.f("ix_appointments_client_id_start_id_dietitian_id"),
        table_name="appointments",
        postgresql_include=["end", "status"],
    )
    op.drop_table("appointments")
    op.drop_index(op.f("ix_verification_codes_phone_hash"), table_name="verification_codes")
    op.drop_index(op.f("ix_verification_codes_ip_hash"), table_name="verification_codes")
    op.drop_index(op.f("ix_verification_codes_created_at"), table_name="verification_codes")
    op.drop_table("verification_codes")
    op.drop_table("users")
