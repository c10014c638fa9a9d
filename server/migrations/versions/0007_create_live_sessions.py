"""Create live sessions, and give each band a secret for local Wi-Fi sessions."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

RANDOM_HEX_SQL = "replace(gen_random_uuid()::text || gen_random_uuid()::text, '-', '')"


def upgrade() -> None:
    op.add_column(
        "bands",
        sa.Column(
            "local_secret", sa.String(), nullable=False, server_default=sa.text(RANDOM_HEX_SQL)
        ),
    )
    op.alter_column("bands", "local_secret", server_default=None)
    op.create_table(
        "live_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("band_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("playlist_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("leader_id", sa.Uuid(), nullable=False),
        sa.Column("projector_id", sa.String(), nullable=False, unique=True),
        sa.Column("state", sa.String(16), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("section_idx", sa.Integer(), nullable=False),
        sa.Column("item_idx", sa.Integer(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("song_section_id", sa.String()),
        sa.Column("is_blank", sa.Boolean(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("planned_end", sa.DateTime(timezone=True)),
        sa.Column("is_warning_sent", sa.Boolean(), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("leader_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("can_take_over", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["band_id"], ["bands.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["playlist_id"], ["playlists.id"], ondelete="CASCADE"),
    )
    op.create_index(
        "ix_live_sessions_live_band_id",
        "live_sessions",
        ["band_id"],
        unique=True,
        postgresql_where=sa.text("state = 'live'"),
    )


def downgrade() -> None:
    op.drop_table("live_sessions")
    op.drop_column("bands", "local_secret")
