"""Reading the records that changed after a cursor.

A push holds the `users` row lock while it writes, and gives each row a `changed_at` above every
earlier one of that user. So all changes up to a committed `last_changed_at` are visible, and a row
that changes during a pull moves above that bound, where the next pull finds it.

A page is read from one snapshot, so it still holds that row's earlier version. The app takes a
record that a full pull lacks, such as the profile, for one that does not exist.
"""

from datetime import datetime
from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Executable,
    Select,
    and_,
    bindparam,
    literal_column,
    select,
    union_all,
)

from shoredays.accounts.sessions import IS_SESSION_USER, create_revocation_error
from shoredays.context import AppContext
from shoredays.models.accounts import User
from shoredays.schemas.fields import MIN_TIMESTAMP
from shoredays.schemas.sync import MAX_BATCH_SIZE, PullResponse
from shoredays.security import SessionClaims
from shoredays.sync.tables import RECORD_TABLES, RecordTable

SELECT_LAST_CHANGED_AT = select(User.last_changed_at).where(IS_SESSION_USER)


def build_range_condition(record_table: RecordTable) -> ColumnElement[bool]:
    changed_at = record_table.model.changed_at
    return and_(changed_at > bindparam("since"), changed_at <= bindparam("until"))


# The `changed_at` and `RECORD_TABLES` index of one page of changes, and of one change more.
SELECT_CHANGES: Executable = (
    union_all(
        *(
            select(record_table.model.changed_at, literal_column(str(index)).label("table_index"))
            .where(record_table.model.user_id == bindparam("user_id"))
            .where(build_range_condition(record_table))
            .order_by(record_table.model.changed_at)
            .limit(literal_column(str(MAX_BATCH_SIZE + 1)))
            for index, record_table in enumerate(RECORD_TABLES)
        )
    )
    .order_by("changed_at")
    .limit(literal_column(str(MAX_BATCH_SIZE + 1)))
)


@cache
def build_page_query(record_table: RecordTable) -> Select[*tuple[Any, ...]]:
    return (
        record_table.build_select()
        .where(build_range_condition(record_table))
        .order_by(record_table.model.changed_at)
    )


def read_changes(
    context: AppContext, claims: SessionClaims, since: datetime | None
) -> PullResponse:
    since = since or MIN_TIMESTAMP
    with context.engine.connect() as connection:
        connection.execution_options(isolation_level="REPEATABLE READ")
        last_changed_at = connection.scalar(
            SELECT_LAST_CHANGED_AT, {"session_id": claims.session_id}
        )
        if last_changed_at is None:
            raise create_revocation_error(context, claims)
        page = PullResponse(cursor=last_changed_at, has_more=False)
        if last_changed_at <= since:
            return page

        parameters = {"user_id": claims.user_id, "since": since, "until": last_changed_at}
        changes = connection.execute(SELECT_CHANGES, parameters).all()
        if len(changes) > MAX_BATCH_SIZE:
            changes = changes[:MAX_BATCH_SIZE]
            page.cursor = parameters["until"] = changes[-1].changed_at
            page.has_more = True
        for table_index in {change.table_index for change in changes}:
            record_table = RECORD_TABLES[table_index]
            query = build_page_query(record_table)
            record_table.set_records(page, record_table.load_records(connection, query, parameters))
        return page
