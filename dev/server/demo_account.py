"""The demo login: three weeks on and three weeks off, on day 13 of a trip today."""

from datetime import UTC, date, datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select, update

from shoredays.accounts.users import create_user
from shoredays.context import AppContext
from shoredays.models.accounts import User
from shoredays.schemas.sync import RecordSet
from shoredays.sync.push import write_changes

DEMO_EMAIL = "demo@example.com"
DEMO_PASSWORD = "shoredays-demo"
TIME_ZONE = "Europe/London"
CLOSE_DAY_OF_MONTH = 25

# The first and last day of each record, in days from today.
TRIP_OFFSETS = [(-138, -116), (-96, -74), (-54, -32), (-12, 10), (30, 52)]
HOME_LEAVE_OFFSETS = [(-115, -97), (-73, -55), (-31, -13), (11, 19), (23, 29), (53, 71)]
COURSE_OFFSETS = (20, 22)


def get_opening_date(today: date) -> date:
    """Return the latest period close that is at least 75 days before `today`."""
    day = today - timedelta(days=75)
    while day.day != CLOSE_DAY_OF_MONTH:
        day -= timedelta(days=1)
    return day


def build_demo_records(now: datetime) -> RecordSet:
    today = now.astimezone(ZoneInfo(TIME_ZONE)).date()
    opening_date = get_opening_date(today).isoformat()

    def build_range(offsets: tuple[int, int], **fields: object) -> dict[str, object]:
        start_date, end_date = (today + timedelta(days=offset) for offset in offsets)
        return {
            "id": str(uuid4()),
            "updatedAt": now.isoformat(),
            "deleted": False,
            "startDate": start_date.isoformat(),
            "endDate": end_date.isoformat(),
            "note": "",
            **fields,
        }

    return RecordSet.model_validate(
        {
            "profile": {
                "accrualRate": "1",
                "vacationPerPeriod": "2.08",
                "periodType": "monthly",
                "periodDays": None,
                "periodAnchor": opening_date,
                "closeDayOfMonth": CLOSE_DAY_OF_MONTH,
                "openingDaysOff": "25.5",
                "openingVacation": "6.25",
                "openingDate": opening_date,
                "openingFromPayslip": True,
                "countryCode": "GB",
                "regionCode": "GB-SCT",
                "timeZone": TIME_ZONE,
                "closeReminderLeadDays": 1,
                "closeReminderOn": True,
                "eventRemindersOn": True,
                "createdAt": now.isoformat(),
                "updatedAt": now.isoformat(),
            },
            "trips": [
                build_range(offsets, travelOutDays=1, travelBackDays=1) for offsets in TRIP_OFFSETS
            ],
            "leaves": [build_range(offsets, kind="home") for offsets in HOME_LEAVE_OFFSETS],
            "activities": [
                build_range(
                    COURSE_OFFSETS, kind="training", effect="neutral", note="Survival refresher"
                )
            ],
            "events": [
                build_range(
                    (14, 14),
                    title="Offshore medical",
                    allDay=False,
                    time="10:30",
                    reminderOffsetMin=1440,
                ),
                build_range(
                    (25, 26), title="Family visit", allDay=True, time=None, reminderOffsetMin=None
                ),
            ],
        }
    )


def seed_demo_account(context: AppContext) -> None:
    """Create the demo login unless it exists, so that edits survive a restart."""
    with context.orm() as db:
        if db.scalar(select(User.id).where(User.email == DEMO_EMAIL)):
            return
    tokens = create_user(context, DEMO_EMAIL, DEMO_PASSWORD)
    with context.orm.begin() as db:
        db.execute(update(User).where(User.id == tokens.user_id).values(email_confirmed=True))
    claims = context.signer.decode_access_token(tokens.access_token)
    write_changes(context, claims, build_demo_records(datetime.now(UTC)))
