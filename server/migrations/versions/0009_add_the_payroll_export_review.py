"""Add the payroll export review"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column("payroll_exports", sa.Column("review", postgresql.JSONB(), nullable=True))


def downgrade() -> None:
    op.drop_column("payroll_exports", "review")
