import datetime

from pydantic import Field

from clearstart.schemas import Schema


class Dashboard(Schema):
    date: datetime.date
    check_count: int
    pre_check_count: int
    post_check_count: int
    detected_count: int
    unacknowledged_count: int = Field(description="Open alerts on checks, from any day.")
    missed_count: int = Field(description="Unresolved missed checks raised today.")
    driving_without_check_count: int = Field(description="Vehicles that are out now.")
    due_soon_count: int = Field(description="Checks due within an hour, or still open and due.")
    next_due_at: datetime.datetime | None
    open_missed_count: int
    submitted_log_count: int
