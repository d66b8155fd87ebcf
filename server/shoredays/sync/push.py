"""Storing a batch of records in one transaction. The latest `updated_at` wins."""

from collections.abc import Container, Mapping, Sequence
from uuid import UUID

from sqlalchemy import Connection, Interval, bindparam, func, update

from shoredays.accounts.sessions import IS_SESSION_USER, create_revocation_error
from shoredays.context import AppContext
from shoredays.errors import RequestError
from shoredays.models.accounts import User
from shoredays.schemas.errors import ErrorCode, RefusedRecord
from shoredays.schemas.fields import RefusalReason
from shoredays.schemas.records import SyncedRecord
from shoredays.schemas.sync import PushResponse, PushResult, RecordSet
from shoredays.security import SessionClaims
from shoredays.sync.live import Channel, notify_workers
from shoredays.sync.tables import RECORD_TABLES, RecordTable, get_record_id
from shoredays.sync.upsert import MICROSECOND, RecordKey, RecordsById, upsert_records

MAX_RECORD_COUNT = 50_000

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


def remove_repeated_ids(records: Sequence[SyncedRecord]) -> RecordsById:
    """Keep the latest version of each id, because one upsert cannot write a row twice."""
    latest_records: RecordsById = {}
    for record in records:
        record_id = get_record_id(record)
        if record.updated_at > latest_records.setdefault(record_id, record).updated_at:
            latest_records[record_id] = record
    return latest_records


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


def enforce_record_limit(stored_count: int, new_keys: Sequence[RecordKey]) -> None:
    message = f"An account holds at most {MAX_RECORD_COUNT} records"
    refused_records = [
        RefusedRecord(
            record_type=record_table.record_type,
            id=str(record_id) if record_id else None,
            reason=RefusalReason.RECORD_LIMIT_EXCEEDED,
            message=message,
        )
        for record_table, record_id in new_keys[max(0, MAX_RECORD_COUNT - stored_count) :]
    ]
    if refused_records:
        raise RequestError(ErrorCode.INVALID_RECORDS, message, refused_records=refused_records)


def build_response(
    connection: Connection,
    user_id: UUID,
    records_by_table: Mapping[RecordTable, RecordsById],
    written_keys: Container[RecordKey],
) -> PushResponse:
    response = PushResponse(results=[], conflicts=RecordSet())
    for record_table, records in records_by_table.items():
        unwritten = {
            record_id: record
            for record_id, record in records.items()
            if (record_table, record_id) not in written_keys
        }
        conflicts = find_conflicts(connection, record_table, user_id, unwritten)
        record_table.set_records(response.conflicts, conflicts)
        conflict_ids = set(map(get_record_id, conflicts))
        response.results += [
            PushResult(
                record_type=record_table.record_type,
                id=record_id,
                status="conflict" if record_id in conflict_ids else "synced",
            )
            for record_id in records
        ]
    return response


def write_changes(context: AppContext, claims: SessionClaims, batch: RecordSet) -> PushResponse:
    user_id = claims.user_id
    records_by_table = {
        record_table: remove_repeated_ids(records)
        for record_table in RECORD_TABLES
        if (records := record_table.get_records(batch))
    }
    duration = sum(map(len, records_by_table.values())) * MICROSECOND

    with context.engine.begin() as connection:
        user = connection.execute(
            RESERVE_TIMESTAMPS, {"session_id": claims.session_id, "duration": duration}
        ).first()
        if user is None:
            raise create_revocation_error(context, claims)

        start = user.last_changed_at - duration
        written = upsert_records(connection, user_id, records_by_table, start)
        new_keys = [key for key, is_new in written.items() if is_new]
        if new_keys:
            enforce_record_limit(user.record_count, new_keys)
            total = user.record_count + len(new_keys)
            connection.execute(UPDATE_RECORD_COUNT, {"user_id": user_id, "total": total})
        if written:
            notify_workers(connection, Channel.RECORDS_CHANGED, user_id)
        return build_response(connection, user_id, records_by_table, written)
