"""Create assistant messages"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "assistant_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "assistant", name="messagerole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "intent",
            sa.Enum(
                "requestStatus",
                "leaveBalance",
                "nextHoliday",
                "shiftLookup",
                "clockStatus",
                "attendanceSummary",
                "pendingApprovals",
                "draftLeave",
                "draftOvertime",
                "draftMissedPunch",
                "withdrawRequest",
                "draftPunch",
                "openApp",
                "clarifyIntent",
                "showHelp",
                name="intent",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "action", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("extras", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(role = 'assistant') = (intent IS NOT NULL)",
            name=op.f("ck_assistant_messages_reply_has_intent"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_assistant_messages_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_assistant_messages_employee_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assistant_messages")),
    )
    op.create_index(
        op.f("ix_assistant_messages_employee_id_sequence_number"),
        "assistant_messages",
        ["employee_id", "sequence_number"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_assistant_messages_employee_id_sequence_number"), table_name="assistant_messages"
    )
    op.drop_table("assistant_messages")
