"""Create attendance and apps"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "app_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("builtIn", "distributed", name="appkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "route",
            sa.Enum(
                "attendance",
                "requests",
                "approvals",
                "team",
                "orders",
                "schedule",
                "printers",
                "assistant",
                name="approute",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("roles", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(kind = 'builtIn') = (route IS NOT NULL)", name=op.f("ck_app_entries_route_by_kind")
        ),
        sa.CheckConstraint(
            "(kind = 'distributed') = (url IS NOT NULL)", name=op.f("ck_app_entries_url_by_kind")
        ),
        sa.CheckConstraint("url ILIKE 'https://%%'", name=op.f("ck_app_entries_https_url")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_app_entries_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_app_entries")),
        sa.UniqueConstraint("company_id", "route", name=op.f("uq_app_entries_company_id_route")),
    )
    op.create_table(
        "holidays",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_holidays_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_holidays")),
        sa.UniqueConstraint("company_id", "date", name=op.f("uq_holidays_company_id_date")),
    )
    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("start", sa.Time(), nullable=False),
        sa.Column("end", sa.Time(), nullable=False),
        sa.Column("grace_minutes", sa.Integer(), nullable=False),
        sa.Column("break_start", sa.Time(), nullable=True),
        sa.Column("break_end", sa.Time(), nullable=True),
        sa.CheckConstraint(
            "(break_start IS NULL) = (break_end IS NULL)", name=op.f("ck_shifts_complete_break")
        ),
        sa.CheckConstraint("grace_minutes >= 0", name=op.f("ck_shifts_non_negative_grace")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_shifts_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
        sa.UniqueConstraint("company_id", "name", name=op.f("uq_shifts_company_id_name")),
    )
    op.create_table(
        "approved_intervals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("leave", "overtime", name="intervalkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("leave_kind_name", sa.Text(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "starts_at < ends_at", name=op.f("ck_approved_intervals_positive_duration")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_approved_intervals_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_approved_intervals_employee_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_approved_intervals")),
        sa.UniqueConstraint("request_id", name=op.f("uq_approved_intervals_request_id")),
    )
    op.create_index(
        op.f("ix_approved_intervals_employee_id_ends_at"),
        "approved_intervals",
        ["employee_id", "ends_at"],
        unique=False,
    )
    op.create_table(
        "punches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("in", "out", name="punchkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("server_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_time", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column(
            "source",
            sa.Enum("app", "request", "admin", name="punchsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("work_date", sa.Date(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by_id", sa.Uuid(), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(source = 'app') = (work_date IS NULL)", name=op.f("ck_punches_work_date_by_source")
        ),
        sa.CheckConstraint(
            "(lat IS NULL) = (lng IS NULL)", name=op.f("ck_punches_complete_location")
        ),
        sa.CheckConstraint(
            "num_nulls(voided_at, voided_by_id, void_reason) IN (0, 3)",
            name=op.f("ck_punches_complete_void"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_punches_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_punches_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["voided_by_id"], ["employees.id"], name=op.f("fk_punches_voided_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_punches")),
    )
    op.create_index(
        op.f("ix_punches_employee_id_server_time"),
        "punches",
        ["employee_id", "server_time"],
        unique=False,
    )
    op.create_table(
        "shift_assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column("shift_name", sa.Text(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("grace_minutes", sa.Integer(), nullable=True),
        sa.Column("break_starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("break_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "num_nulls(shift_id, shift_name, starts_at, ends_at, grace_minutes) IN (0, 5)",
            name=op.f("ck_shift_assignments_complete_snapshot"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_shift_assignments_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_shift_assignments_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shifts.id"], name=op.f("fk_shift_assignments_shift_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shift_assignments")),
        sa.UniqueConstraint(
            "employee_id", "date", name=op.f("uq_shift_assignments_employee_id_date")
        ),
    )
    op.create_index(
        op.f("ix_shift_assignments_company_id_date"),
        "shift_assignments",
        ["company_id", "date"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_shift_assignments_company_id_date"), table_name="shift_assignments")
    op.drop_table("shift_assignments")
    op.drop_index(op.f("ix_punches_employee_id_server_time"), table_name="punches")
    op.drop_table("punches")
    op.drop_index(
        op.f("ix_approved_intervals_employee_id_ends_at"), table_name="approved_intervals"
    )
    op.drop_table("approved_intervals")
    op.drop_table("shifts")
    op.drop_table("holidays")
    op.drop_table("app_entries")
