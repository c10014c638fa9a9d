from datetime import timedelta
from typing import Annotated

from fastapi import Query
from sqlalchemy import ColumnElement
from sqlmodel import Session, col, func, select

from kvinta.clock import get_current_time
from kvinta.schemas import MAX_SAFE_INTEGER
from kvinta.versioning.models import RevisionedRow
from kvinta.versioning.schemas import UNIX_EPOCH, ItemT, RevisionPage

PAGE_ROW_COUNT = 500

SinceRevision = Annotated[int, Query(alias="sinceRevision", ge=0, le=MAX_SAFE_INTEGER)]


def generate_base_revision() -> int:
    """Return a revision above every one issued so far, even those that a restore has erased.

    A write adds 1 and takes longer than a microsecond, so revisions never overtake this clock.
    """
    return (get_current_time() - UNIX_EPOCH) // timedelta(microseconds=1)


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
    min_revision = session.exec(select(func.min(model.revision)).where(collection_filter)).one()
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
        min_revision=min_revision or current_revision,
        has_more=has_more,
    )
