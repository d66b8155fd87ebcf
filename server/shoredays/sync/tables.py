"""The table of record types that drives push and pull."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Connection, Select, Table, bindparam, select

from shoredays.models import Base
from shoredays.models import records as models
from shoredays.schemas import records as schemas
from shoredays.schemas.records import ListRecord, SyncedRecord
from shoredays.schemas.sync import RecordSet, RecordType


@dataclass(frozen=True, eq=False)
class RecordTable:
    record_type: RecordType
    # The `RecordSet` field that holds this type.
    field_name: str
    schema: type[SyncedRecord]
    model: type[models.RecordRow]

    @property
    def table(self) -> Table:
        return Base.metadata.tables[self.model.__tablename__]

    @property
    def is_list(self) -> bool:
        """False for the profile, of which a user has one, with no `id`."""
        return issubclass(self.schema, ListRecord)

    def get_records(self, record_set: RecordSet) -> Sequence[SyncedRecord]:
        value = getattr(record_set, self.field_name)
        return [value] if isinstance(value, SyncedRecord) else value or []

    def set_records(self, record_set: RecordSet, records: list[SyncedRecord]) -> None:
        value = records if self.is_list else next(iter(records), None)
        setattr(record_set, self.field_name, value)

    def build_select(self) -> Select[*tuple[Any, ...]]:
        """Select the schema's columns for the user in the `user_id` parameter."""
        columns = [self.table.c[name] for name in self.schema.model_fields]
        return select(*columns).where(self.model.user_id == bindparam("user_id"))

    def load_records(
        self,
        connection: Connection,
        query: Select[*tuple[Any, ...]],
        parameters: Mapping[str, object],
    ) -> list[SyncedRecord]:
        """Skip validation, which the rows passed when they were pushed."""
        rows = connection.execute(query, parameters).mappings()
        return [self.schema.model_construct(**row) for row in rows]


def get_record_id(record: SyncedRecord) -> UUID | None:
    return getattr(record, "id", None)


RECORD_TABLES = (
    RecordTable(RecordType.PROFILE, "profile", schemas.Profile, models.ProfileRow),
    RecordTable(RecordType.TRIP, "trips", schemas.Trip, models.TripRow),
    RecordTable(RecordType.LEAVE, "leaves", schemas.Leave, models.LeaveRow),
    RecordTable(RecordType.CASH_OUT, "cash_outs", schemas.CashOut, models.CashOutRow),
    RecordTable(RecordType.ADJUSTMENT, "adjustments", schemas.Adjustment, models.AdjustmentRow),
    RecordTable(RecordType.EVENT, "events", schemas.Event, models.EventRow),
    RecordTable(RecordType.ACTIVITY, "activities", schemas.Activity, models.ActivityRow),
    RecordTable(
        RecordType.PAY_RULE_CHANGE,
        "pay_rule_changes",
        schemas.PayRuleChange,
        models.PayRuleChangeRow,
    ),
    RecordTable(
        RecordType.PAYSLIP_CHECK, "payslip_checks", schemas.PayslipCheck, models.PayslipCheckRow
    ),
)
