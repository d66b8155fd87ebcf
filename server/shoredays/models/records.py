"""One table for each synced record type, with the columns of its schema."""

import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from shoredays.models.accounts import User
from shoredays.models.base import Base


class RecordRow(Base):
    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    # The device's time of the edit, which settles conflicts.
    updated_at: Mapped[dt.datetime]
    # The server's time of the write, unique and increasing per user, which orders pulls.
    changed_at: Mapped[dt.datetime]


class ListRecordRow(RecordRow):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    deleted: Mapped[bool]

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index]:
        return (Index(None, "user_id", "changed_at"),)


class RangeColumns:
    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date]
    note: Mapped[str]


class PayRuleColumns:
    accrual_rate: Mapped[Decimal]
    vacation_per_period: Mapped[Decimal]
    period_type: Mapped[str]
    period_days: Mapped[int | None]
    period_anchor: Mapped[dt.date]
    close_day_of_month: Mapped[int]


class ProfileRow(PayRuleColumns, RecordRow):
    __tablename__ = "profiles"

    opening_days_off: Mapped[Decimal]
    opening_vacation: Mapped[Decimal]
    opening_date: Mapped[dt.date]
    opening_from_payslip: Mapped[bool]
    country_code: Mapped[str]
    region_code: Mapped[str | None]
    time_zone: Mapped[str]
    close_reminder_lead_days: Mapped[int]
    close_reminder_on: Mapped[bool]
    event_reminders_on: Mapped[bool]
    created_at: Mapped[dt.datetime]


class TripRow(RangeColumns, ListRecordRow):
    __tablename__ = "trips"

    travel_out_days: Mapped[int]
    travel_back_days: Mapped[int]


class LeaveRow(RangeColumns, ListRecordRow):
    __tablename__ = "leaves"

    kind: Mapped[str]


class CashOutRow(ListRecordRow):
    __tablename__ = "cash_outs"

    date: Mapped[dt.date]
    days: Mapped[Decimal]
    note: Mapped[str]


class AdjustmentRow(ListRecordRow):
    __tablename__ = "adjustments"

    date: Mapped[dt.date]
    balance: Mapped[str]
    amount: Mapped[Decimal]
    reason: Mapped[str]


class EventRow(RangeColumns, ListRecordRow):
    __tablename__ = "events"

    title: Mapped[str]
    all_day: Mapped[bool]
    time: Mapped[str | None]
    reminder_offset_min: Mapped[int | None]


class ActivityRow(RangeColumns, ListRecordRow):
    __tablename__ = "activities"

    kind: Mapped[str]
    effect: Mapped[str]


class PayRuleChangeRow(PayRuleColumns, ListRecordRow):
    __tablename__ = "pay_rule_changes"

    effective_date: Mapped[dt.date]


class PayslipCheckRow(ListRecordRow):
    __tablename__ = "payslip_checks"

    close_date: Mapped[dt.date]
    days_off: Mapped[Decimal | None]
    vacation: Mapped[Decimal | None]
    note: Mapped[str]
