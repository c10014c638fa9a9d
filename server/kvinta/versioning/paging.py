from typing import Annotated

from fastapi import Query
from sqlalchemy import ColumnElement
from sqlmodel import Session, col, select

from kvinta.versioning.models import RevisionedRow
from kvinta.versioning.schemas import ItemT, RevisionPage

PAGE_ROW_COUNT = 500
MAX_REVISION = 2**53 - 1  # The largest integer that JavaScript represents exactly.

SinceRevision = Annotated[int, Query(alias="sinceRevision", ge=0, le=MAX_REVISION)]


def read_revision_page(
    session: Session,
    *,
    model: type[RevisionedRow],
    schema: type[ItemT],
    collection_filter: ColumnElement[bool],
    since_revision: int,
    current_revision: int,
) -> RevisionPage[ItemT]:
    """Return the rows changed after `since_revision`, oldest change first.

    `current_revision` was read before the rows. A write that commits in between is therefore
    sent twice at worst, and never skipped.
    """
    query = (
        select(model)
        .where(collection_filter, model.revision > since_revision)
        .order_by(col(model.revision))
        .limit(PAGE_ROW_COUNT + 1)
    )
    # Plain rows take much less CPU time than ORM instances.
    rows = session.connection().execute(query).all()
    has_more = len(rows) > PAGE_ROW_COUNT
    page_rows = rows[:PAGE_ROW_COUNT]
    return RevisionPage(
        items=[schema.model_validate(row._asdict()) for row in page_rows if not row.is_deleted],
        deleted_ids=[row.id for row in page_rows if row.is_deleted],
        revision=page_rows[-1].revision if has_more else current_revision,
        has_more=has_more,
    )
