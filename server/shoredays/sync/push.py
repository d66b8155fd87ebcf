"""Storing a batch of records in one transaction. The latest `updated_at` wins."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    Connection,
    DateTime,
    Executable,
    Interval,
    Text,
    Uuid,
    bindparam,
    cast,
    func,
    literal_column,
    null,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import JSON, insert

from shoredays.accounts.sessions import IS_SESSION_USER, create_revocation_error
from shoredays.context import AppContext
from shoredays.errors import RequestError
from shoredays.models.accounts import User
from shoredays.schemas.errors import ErrorCode, RefusedRecord
from shoredays.schemas.fields import RefusalReason
from shoredays.schemas.records import SyncedRecord
from shoredays.schemas.sync import PushResponse, PushResult, RecordSet, RecordType
from shoredays.security import SessionClaims
from shoredays.sync.live import Channel, notify_workers
from shoredays.sync.tables import RECORD_TABLES, RecordTable, get_record_id

MAX_RECORD_COUNT = 50_000
MICROSECOND = timedelta(microseconds=1)

RecordsById = dict[UUID | None, SyncedRecord]

# Locks the `users` row until the commit, which serialises the pushes of one user.
RESERVE_TIMESTAMPS = (
    update(User)
    .where(IS_SESSION_USER)
    .values(
        last_changed_at=func.greatest(User.last_changed_at, func.clock_timestamp())
        + bindparam("duration", type_=Interval)
    )
    .returning(User.last_changed_at, User.record_count)
)
UPDATE_RECORD_COUNT = (
    update(User).where(User.id == bindparam("user_id")).values(record_count=bindparam("total"))
)


@cache
def build_upsert(record_table: RecordTable) -> Executable:
    """Build a statement that writes the JSON array `records` and returns the rows that won."""
    table = record_table.table
    names = list(record_table.schema.model_fields)
    records = func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"), cast(bindparam("records", type_=Text), JSON)
    ).table_valued(*names, with_ordinality="ordinality")
    changed_at = bindparam("start", type_=DateTime(timezone=True)) + (
        records.c.ordinality * literal_column("interval '1 microsecond'")
    )
    statement = insert(table).from_select(
        ["user_id", "changed_at", *names],
        select(bindparam("owner_id", type_=Uuid), changed_at, *(records.c[name] for name in names)),
    )
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={
            column: statement.excluded[column.name] for column in table.c if not column.primary_key
        },
        where=statement.excluded.updated_at > table.c.updated_at,
    ).returning(
        table.c.id if record_table.is_list else null(),
        # `xmax` is 0 in an inserted row and the transaction's id in an updated one.
        literal_column("xmax = 0"),
    )


def remove_repeated_ids(records: Sequence[SyncedRecord]) -> RecordsById:
    """Keep the latest version of each id, because one upsert cannot write a row twice."""
    latest_records: RecordsById = {}
    for record in records:
        record_id = get_record_id(record)
        if record.updated_at > latest_records.setdefault(record_id, record).updated_at:
            latest_records[record_id] = record
    return latest_records


def upsert_records(
    connection: Connection,
    record_table: RecordTable,
    user_id: UUID,
    records: RecordsById,
    start: datetime,
) -> dict[UUID | None, bool]:
    """Write `records` in the microseconds after `start`. Map each written id to "is new"."""
    records_json = to_json(list(records.values()), by_alias=False).decode()
    parameters = {"owner_id": user_id, "start": start, "records": records_json}
    rows: Sequence[Any] = connection.execute(build_upsert(record_table), parameters).all()
    return dict(rows)


def find_conflicts(
    connection: Connection, record_table: RecordTable, user_id: UUID, unwritten: RecordsById
) -> list[SyncedRecord]:
    """Return the stored versions that differ from `unwritten`. The others were replays."""
    if not unwritten:
        return []
    query = record_table.build_select()
    if record_table.is_list:
        query = query.where(record_table.table.c.id.in_(unwritten))
    stored_records = record_table.load_records(connection, query, {"user_id": user_id})
    return [record for record in stored_records if record != unwritten[get_record_id(record)]]


def enforce_record_limit(
    stored_count: int, new_keys: Sequence[tuple[RecordType, UUID | None]]
) -> None:
    message = f"An account holds at most {MAX_RECORD_COUNT} records"
    refused_records = [
        RefusedRecord(
            record_type=record_type,
            id=str(record_id) if record_id else None,
            reason=RefusalReason.RECORD_LIMIT_EXCEEDED,
            message=message,
        )
        for record_type, record_id in new_keys[max(0, MAX_RECORD_COUNT - stored_count) :]
    ]
    if refused_records:
        raise RequestError(ErrorCode.INVALID_RECORDS, message, refused_records=refused_records)


def write_changes(context: AppContext, claims: SessionClaims, batch: RecordSet) -> PushResponse:
    records_by_table = {
        record_table: remove_repeated_ids(records)
        for record_table in RECORD_TABLES
        if (records := record_table.get_records(batch))
    }
    duration = sum(map(len, records_by_table.values())) * MICROSECOND
    response = PushResponse(results=[], conflicts=RecordSet())
    new_keys: list[tuple[RecordType, UUID | None]] = []
    written_count = 0

    with context.engine.begin() as connection:
        user = connection.execute(
            RESERVE_TIMESTAMPS, {"session_id": claims.session_id, "duration": duration}
        ).first()
        if user is None:
            raise create_revocation_error(context, claims)
        start = user.last_changed_at - duration

        for record_table, pushed in records_by_table.items():
            record_type = record_table.record_type
            written = upsert_records(connection, record_table, claims.user_id, pushed, start)
            start += len(pushed) * MICROSECOND
            written_count += len(written)
            new_keys += [(record_type, key) for key, is_new in written.items() if is_new]

            unwritten = {key: record for key, record in pushed.items() if key not in written}
            conflicts = find_conflicts(connection, record_table, claims.user_id, unwritten)
            record_table.set_records(response.conflicts, conflicts)
            conflict_ids = set(map(get_record_id, conflicts))
            response.results += [
                PushResult(
                    record_type=record_type,
                    id=key,
                    status="conflict" if key in conflict_ids else "synced",
                )
                for key in pushed
            ]

        if new_keys:
            enforce_record_limit(user.record_count, new_keys)
            total = user.record_count + len(new_keys)
            connection.execute(UPDATE_RECORD_COUNT, {"user_id": claims.user_id, "total": total})
        if written_count:
            notify_workers(connection, Channel.RECORDS_CHANGED, claims.user_id)
    return response
