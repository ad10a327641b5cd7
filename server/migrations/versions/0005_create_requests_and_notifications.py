"""Create requests and notifications"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "leave_kinds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("yearly_allowance_minutes", sa.Integer(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "yearly_allowance_minutes >= 0", name=op.f("ck_leave_kinds_allowance_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_leave_kinds_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leave_kinds")),
        sa.UniqueConstraint("company_id", "name", name=op.f("uq_leave_kinds_company_id_name")),
    )
    op.create_table(
        "employee_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("approver_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "leave", "missedPunch", "overtime", name="requesttype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "withdrawn",
                name="requeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("last_work_date", sa.Date(), nullable=False),
        sa.Column("leave_kind_id", sa.Uuid(), nullable=True),
        sa.Column(
            "leave_span",
            sa.Enum(
                "wholeShifts",
                "firstHalf",
                "secondHalf",
                "exactTimes",
                name="leavespan",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "punch_kind",
            sa.Enum("in", "out", name="punchkind", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column("is_provisional", sa.Boolean(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("is_unread_by_approver", sa.Boolean(), nullable=False),
        sa.Column("is_unread_by_requester", sa.Boolean(), nullable=False),
        sa.Column("assistant_message_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'rejected') = (reject_reason IS NOT NULL)",
            name=op.f("ck_employee_requests_rejection_has_reason"),
        ),
        sa.CheckConstraint(
            "(type = 'leave') = (leave_kind_id IS NOT NULL)",
            name=op.f("ck_employee_requests_leave_has_kind"),
        ),
        sa.CheckConstraint(
            "(type = 'missedPunch') = (punch_kind IS NOT NULL)",
            name=op.f("ck_employee_requests_missed_punch_has_kind"),
        ),
        sa.CheckConstraint(
            "CASE type WHEN 'missedPunch' THEN ends_at = starts_at ELSE ends_at > starts_at END",
            name=op.f("ck_employee_requests_end_after_start"),
        ),
        sa.CheckConstraint(
            "approver_id <> employee_id", name=op.f("ck_employee_requests_not_own_approver")
        ),
        sa.ForeignKeyConstraint(
            ["approver_id"], ["employees.id"], name=op.f("fk_employee_requests_approver_id")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_employee_requests_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_employee_requests_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["leave_kind_id"], ["leave_kinds.id"], name=op.f("fk_employee_requests_leave_kind_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_employee_requests")),
        sa.UniqueConstraint(
            "employee_id",
            "assistant_message_id",
            name=op.f("uq_employee_requests_employee_id_assistant_message_id"),
        ),
    )
    op.create_index(
        op.f("ix_employee_requests_approver_id_created_at_id"),
        "employee_requests",
        ["approver_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_employee_requests_approver_id_status_created_at_id"),
        "employee_requests",
        ["approver_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_employee_requests_employee_id_created_at_id"),
        "employee_requests",
        ["employee_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_employee_requests_employee_id_last_work_date"),
        "employee_requests",
        ["employee_id", "last_work_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_employee_requests_employee_id_status_created_at_id"),
        "employee_requests",
        ["employee_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_employee_requests_unread_decisions",
        "employee_requests",
        ["employee_id"],
        unique=False,
        postgresql_where=sa.text("is_unread_by_requester"),
    )
    op.create_table(
        "leave_allowances",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("leave_kind_id", sa.Uuid(), nullable=False),
        sa.Column("yearly_allowance_minutes", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "yearly_allowance_minutes >= 0", name=op.f("ck_leave_allowances_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_leave_allowances_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_leave_allowances_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["leave_kind_id"], ["leave_kinds.id"], name=op.f("fk_leave_allowances_leave_kind_id")
        ),
        sa.PrimaryKeyConstraint("employee_id", "leave_kind_id", name=op.f("pk_leave_allowances")),
    )
    op.create_table(
        "password_resets",
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("credential_hash", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_password_resets_employee_id")
        ),
        sa.PrimaryKeyConstraint("employee_id", name=op.f("pk_password_resets")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_password_resets_token_hash")),
    )
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_index(
        op.f("ix_employee_requests_reason"),
        "employee_requests",
        ["reason"],
        postgresql_using="gin",
        postgresql_ops={"reason": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_employee_requests_leave_kind_id"), "employee_requests", ["leave_kind_id"]
    )
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("storage_name", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_attachments_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["employee_requests.id"], name=op.f("fk_attachments_request_id")
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["employees.id"], name=op.f("fk_attachments_uploader_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(op.f("ix_attachments_request_id"), "attachments", ["request_id"], unique=False)
    op.create_table(
        "leave_charges",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("is_provisional", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_leave_charges_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["employee_requests.id"], name=op.f("fk_leave_charges_request_id")
        ),
        sa.PrimaryKeyConstraint("request_id", "work_date", name=op.f("pk_leave_charges")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "requestSubmitted",
                "requestAssigned",
                "requestApproved",
                "requestRejected",
                "requestWithdrawn",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("person_name", sa.Text(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column(
            "request_type",
            sa.Enum(
                "leave", "missedPunch", "overtime", name="requesttype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_notifications_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["employees.id"], name=op.f("fk_notifications_recipient_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["employee_requests.id"], name=op.f("fk_notifications_request_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_recipient_id_created_at_id"),
        "notifications",
        ["recipient_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_request_id"), "notifications", ["request_id"], unique=False
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["recipient_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_read"),
    )
    op.create_table(
        "request_events",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "submitted",
                "seen",
                "reassigned",
                "approved",
                "rejected",
                "withdrawn",
                name="requesteventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_request_events_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["person_id"], ["employees.id"], name=op.f("fk_request_events_person_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["employee_requests.id"], name=op.f("fk_request_events_request_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_request_events")),
    )
    op.create_index(
        op.f("ix_request_events_request_id"), "request_events", ["request_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_request_events_request_id"), table_name="request_events")
    op.drop_table("request_events")
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("NOT is_read"),
    )
    op.drop_index(op.f("ix_notifications_request_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_recipient_id_created_at_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_table("leave_charges")
    op.drop_index(op.f("ix_attachments_request_id"), table_name="attachments")
    op.drop_table("attachments")
    op.drop_table("password_resets")
    op.drop_table("leave_allowances")
    op.drop_index(
        "ix_employee_requests_unread_decisions",
        table_name="employee_requests",
        postgresql_where=sa.text("is_unread_by_requester"),
    )
    op.drop_index(
        op.f("ix_employee_requests_employee_id_status_created_at_id"),
        table_name="employee_requests",
    )
    op.drop_index(
        op.f("ix_employee_requests_employee_id_last_work_date"), table_name="employee_requests"
    )
    op.drop_index(
        op.f("ix_employee_requests_employee_id_created_at_id"), table_name="employee_requests"
    )
    op.drop_index(
        op.f("ix_employee_requests_approver_id_status_created_at_id"),
        table_name="employee_requests",
    )
    op.drop_index(
        op.f("ix_employee_requests_approver_id_created_at_id"), table_name="employee_requests"
    )
    op.drop_table("employee_requests")
    op.drop_table("leave_kinds")
