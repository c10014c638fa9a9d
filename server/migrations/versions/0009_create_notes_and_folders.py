"""Create the notes and folders tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.schema import SchemaItem

revision = "0009"
down_revision = "0008"


def create_user_content_table(name: str, *content: SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, nullable=False, index=True),
        sa.Column("version_id", sa.Uuid, nullable=False),
        sa.Column("is_deleted", sa.Boolean, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        *content,
    )


def upgrade() -> None:
    create_user_content_table(
        "notes",
        sa.Column("song_id", sa.Uuid, nullable=False, index=True),
        sa.Column("line_index", sa.Integer),
        sa.Column("line_text", sa.String, nullable=False),
        sa.Column("text", sa.String, nullable=False),
        sa.ForeignKeyConstraint(["song_id"], ["songs.id"], ondelete="CASCADE"),
    )
    create_user_content_table(
        "folders",
        sa.Column("parent_id", sa.Uuid, index=True),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("song_ids", sa.ARRAY(sa.Uuid), nullable=False),
        sa.ForeignKeyConstraint(["parent_id"], ["folders.id"], ondelete="CASCADE"),
    )


def downgrade() -> None:
    op.drop_table("folders")
    op.drop_table("notes")
