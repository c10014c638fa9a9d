"""Allow songs of no band, which form the shared database."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.alter_column("songs", "band_id", nullable=True)
    op.add_column("songs", sa.Column("source_path", sa.String))


def downgrade() -> None:
    op.execute("DELETE FROM songs WHERE band_id IS NULL")
    op.drop_column("songs", "source_path")
    op.alter_column("songs", "band_id", nullable=False)
