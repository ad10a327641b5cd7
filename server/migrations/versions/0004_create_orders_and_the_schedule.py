"""Create orders and the schedule"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "order_counters",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_order_counters_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "year", name=op.f("pk_order_counters")),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("customer", sa.Text(), nullable=False),
        sa.Column("product", sa.Text(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("done_qty", sa.Integer(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("baseline_qty", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "received",
                "scheduled",
                "inProduction",
                "done",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("unscheduled_qty", sa.Integer(), nullable=False),
        sa.Column("last_job_date", sa.Date(), nullable=True),
        sa.Column(
            "is_open",
            sa.Boolean(),
            sa.Computed("status NOT IN ('done', 'cancelled')", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(number || chr(10) || customer || chr(10) || product)", persisted=True
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "qty > 0 AND done_qty BETWEEN 0 AND qty", name=op.f("ck_orders_output_within_qty")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_orders_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint(
            "company_id", "year", "sequence", name=op.f("uq_orders_company_id_year_sequence")
        ),
    )
    op.create_index(
        op.f("ix_orders_company_id_status_year_sequence"),
        "orders",
        ["company_id", "status", "year", "sequence"],
        unique=False,
    )
    op.create_index(
        "ix_orders_open",
        "orders",
        ["company_id", "due_date", "year", "sequence"],
        unique=False,
        postgresql_include=["unscheduled_qty", "last_job_date"],
        postgresql_where=sa.text("is_open"),
    )
    op.create_index(
        "ix_orders_search_characters",
        "orders",
        [sa.literal_column("string_to_array(search_text, NULL::text)")],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_orders_search_trigrams",
        "orders",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "production_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_production_lines_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_production_lines")),
    )
    op.create_index(
        "uq_production_lines_active_name",
        "production_lines",
        ["company_id", sa.literal_column("lower(name)")],
        unique=True,
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "progress_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("order_version", sa.Integer(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("batch", "total", name="progresskind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("qty_change", sa.Integer(), nullable=False),
        sa.Column("done_qty", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_progress_entries_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_progress_entries_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_progress_entries_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_progress_entries")),
        sa.UniqueConstraint(
            "order_id", "order_version", name=op.f("uq_progress_entries_order_id_order_version")
        ),
    )
    op.create_table(
        "schedule_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("line_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "planned", "running", "finished", name="jobstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("line_id"), "="),
            (sa.text("tstzrange(starts_at, ends_at, '[)')"), "&&"),
            using="gist",
            name="ex_schedule_jobs_line_overlap",
        ),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_schedule_jobs_end_after_start")),
        sa.CheckConstraint("qty > 0", name=op.f("ck_schedule_jobs_positive_qty")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_schedule_jobs_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["line_id"], ["production_lines.id"], name=op.f("fk_schedule_jobs_line_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_schedule_jobs_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedule_jobs")),
    )
    op.create_index(
        op.f("ix_schedule_jobs_company_id_ends_at_starts_at"),
        "schedule_jobs",
        ["company_id", "ends_at", "starts_at"],
        unique=False,
    )
    op.create_index(op.f("ix_schedule_jobs_order_id"), "schedule_jobs", ["order_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_schedule_jobs_order_id"), table_name="schedule_jobs")
    op.drop_index(op.f("ix_schedule_jobs_company_id_ends_at_starts_at"), table_name="schedule_jobs")
    op.drop_table("schedule_jobs")
    op.drop_table("progress_entries")
    op.drop_index(
        "uq_production_lines_active_name",
        table_name="production_lines",
        postgresql_where=sa.text("active"),
    )
    op.drop_table("production_lines")
    op.drop_index(
        "ix_orders_search_trigrams",
        table_name="orders",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(
        "ix_orders_search_characters",
        table_name="orders",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(
        "ix_orders_open",
        table_name="orders",
        postgresql_include=["unscheduled_qty", "last_job_date"],
        postgresql_where=sa.text("is_open"),
    )
    op.drop_index(op.f("ix_orders_company_id_status_year_sequence"), table_name="orders")
    op.drop_table("orders")
    op.drop_table("order_counters")
