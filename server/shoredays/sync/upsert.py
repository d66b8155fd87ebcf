"""The one statement that writes the records of every type, in a single round trip."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    Connection,
    DateTime,
    Select,
    Text,
    Uuid,
    bindparam,
    cast,
    func,
    literal_column,
    null,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import JSON, insert

from shoredays.schemas.records import SyncedRecord
from shoredays.sync.tables import RECORD_TABLES, RecordTable

MICROSECOND = timedelta(microseconds=1)

RecordsById = dict[UUID | None, SyncedRecord]
RecordKey = tuple[RecordTable, UUID | None]


def build_table_upsert(record_table: RecordTable, table_index: int) -> Select[Any, Any, Any]:
    """Write the JSON array `records_<table_index>`, and select the rows that were written."""
    table = record_table.table
    names = list(record_table.schema.model_fields)
    records = func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"),
        cast(bindparam(f"records_{table_index}", type_=Text), JSON),
    ).table_valued(*names, with_ordinality="ordinality")
    changed_at = bindparam(f"start_{table_index}", type_=DateTime(timezone=True)) + (
        records.c.ordinality * literal_column("interval '1 microsecond'")
    )
    statement = insert(table).from_select(
        ["user_id", "changed_at", *names],
        select(bindparam("owner_id", type_=Uuid), changed_at, *(records.c[name] for name in names)),
    )
    upsert = statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={
            column: statement.excluded[column.name] for column in table.c if not column.primary_key
        },
        where=statement.excluded.updated_at > table.c.updated_at,
    ).returning(
        table.c.id if record_table.is_list else cast(null(), Uuid).label("id"),
        # `xmax` is 0 in an inserted row and the transaction's id in an updated one.
        literal_column("xmax = 0").label("is_new"),
    )
    written = upsert.cte(f"written_{table.name}")
    return select(literal_column(str(table_index)), written.c.id, written.c.is_new)


UPSERT_RECORDS = union_all(
    *(build_table_upsert(record_table, index) for index, record_table in enumerate(RECORD_TABLES))
)


def upsert_records(
    connection: Connection,
    user_id: UUID,
    records_by_table: Mapping[RecordTable, RecordsById],
    start: datetime,
) -> dict[RecordKey, bool]:
    """Give each record its own microsecond after `start`, and write those that are latest.

    Return whether each written record is new.
    """
    parameters: dict[str, object] = {"owner_id": user_id}
    for index, record_table in enumerate(RECORD_TABLES):
        records = list(records_by_table.get(record_table, {}).values())
        parameters[f"records_{index}"] = to_json(records, by_alias=False).decode()
        parameters[f"start_{index}"] = start
        start += len(records) * MICROSECOND
    rows = connection.execute(UPSERT_RECORDS, parameters).all()
    return {(RECORD_TABLES[index], record_id): is_new for index, record_id, is_new in rows}
