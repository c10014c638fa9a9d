"""Create the playlists table."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "playlists",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("band_id", sa.Uuid, nullable=False),
        sa.Column("version_id", sa.Uuid, nullable=False),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("is_deleted", sa.Boolean, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("date", sa.Date, nullable=False),
        sa.Column("is_template", sa.Boolean, nullable=False),
        sa.Column("sections", JSONB, nullable=False),
        sa.ForeignKeyConstraint(["band_id"], ["bands.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["updated_by"], ["users.id"], ondelete="SET NULL"),
    )
    op.create_index(
        "ix_playlists_band_id_revision", "playlists", ["band_id", "revision"], unique=True
    )


def downgrade() -> None:
    op.drop_table("playlists")
