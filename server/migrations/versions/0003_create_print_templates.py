"""Create print templates"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "print_catalogs",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("logo_version", sa.Integer(), nullable=False),
        sa.Column("logo_png", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_print_catalogs_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", name=op.f("pk_print_catalogs")),
    )
    op.create_table(
        "print_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_zh_hant", sa.Text(), nullable=True),
        sa.Column(
            "document_type",
            sa.Enum(
                "order", "request", "attendance", name="documenttype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "target",
            sa.Enum(
                "receipt",
                "label",
                "dotMatrix",
                "a4",
                name="printtarget",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("paper_width_mm", sa.Double(), nullable=False),
        sa.Column("paper_height_mm", sa.Double(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("detail_rows_per_page", sa.Integer(), nullable=False),
        sa.Column("bw_threshold", sa.Integer(), nullable=False),
        sa.Column("shrink_to_fit", sa.Boolean(), nullable=False),
        sa.Column("custom_commands", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_version", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "bw_threshold BETWEEN 0 AND 255", name=op.f("ck_print_templates_bw_threshold_is_a_byte")
        ),
        sa.CheckConstraint(
            "detail_rows_per_page > 0",
            name=op.f("ck_print_templates_detail_rows_per_page_is_positive"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_print_templates_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_print_templates")),
    )
    op.create_index(
        op.f("ix_print_templates_company_id_version"),
        "print_templates",
        ["company_id", "version"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_print_templates_company_id_version"), table_name="print_templates")
    op.drop_table("print_templates")
    op.drop_table("print_catalogs")
