"""Create the invites table, and delete write_log rows together with their band."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "invites",
        sa.Column("code", sa.String, primary_key=True),
        sa.Column("band_id", sa.Uuid, nullable=False, index=True),
        sa.Column("role", sa.String(16), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid),
        sa.Column("used_by", sa.Uuid),
        sa.Column("used_at", sa.DateTime(timezone=True)),
        sa.ForeignKeyConstraint(["band_id"], ["bands.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["used_by"], ["users.id"], ondelete="SET NULL"),
    )
    op.add_column(
        "write_log",
        sa.Column("band_id", sa.Uuid, sa.ForeignKey("bands.id", ondelete="CASCADE"), index=True),
    )
    op.execute("UPDATE write_log SET band_id = songs.band_id FROM songs WHERE songs.id = entity_id")


def downgrade() -> None:
    op.drop_column("write_log", "band_id")
    op.drop_table("invites")
