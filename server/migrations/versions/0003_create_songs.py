"""Create the songs and write_log tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "songs",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("band_id", sa.Uuid, nullable=False),
        sa.Column("version_id", sa.Uuid, nullable=False),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("is_deleted", sa.Boolean, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid),
        sa.Column("title", sa.String, nullable=False),
        sa.Column("author", sa.String, nullable=False),
        sa.Column("key", sa.String, nullable=False),
        sa.Column("bpm", sa.Integer),
        sa.Column("time_signature", sa.String, nullable=False),
        sa.Column("notation", sa.String(16), nullable=False),
        sa.Column("body", sa.String, nullable=False),
        sa.Column("sections", JSONB, nullable=False),
        sa.ForeignKeyConstraint(["band_id"], ["bands.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["updated_by"], ["users.id"], ondelete="SET NULL"),
    )
    op.create_index("ix_songs_band_id_revision", "songs", ["band_id", "revision"], unique=True)
    op.create_table(
        "write_log",
        sa.Column("entity_id", sa.Uuid, primary_key=True),
        sa.Column("version_id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, primary_key=True),
        sa.Column("conflict", JSONB),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_index("ix_write_log_user_id_created_at", "write_log", ["user_id", "created_at"])


def downgrade() -> None:
    op.drop_table("write_log")
    op.drop_table("songs")
