"""Calendar days in an organization's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression

from clearstart.fields import CalendarDate
from clearstart.schemas import Schema


def get_day_start(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def get_day_end(day: date, time_zone: str) -> datetime:
    """Return the exclusive end of day, which is not 24 hours after its start on every day."""
    return get_day_start(day + timedelta(days=1), time_zone)


def format_local_time(instant: datetime, time_zone: str) -> str:
    """Format instant for an e-mail, such as "Mon 11 Jan 2027, 05:00 JST"."""
    local_time = instant.astimezone(ZoneInfo(time_zone))
    return f"{local_time:%a} {local_time.day} {local_time:%b %Y, %H:%M %Z}"


def get_today(time_zone: str) -> date:
    return datetime.now(ZoneInfo(time_zone)).date()


class DateRange(Schema):
    """A filter by calendar days. Both bounds are optional and inclusive."""

    date_from: CalendarDate | None = None
    date_to: CalendarDate | None = None

    def build_date_conditions(
        self, column: SQLColumnExpression[datetime], time_zone: str
    ) -> list[ColumnElement[bool]]:
        conditions = []
        if self.date_from:
            conditions.append(column >= get_day_start(self.date_from, time_zone))
        if self.date_to:
            conditions.append(column < get_day_end(self.date_to, time_zone))
        return conditions
