"""Lists and acknowledges alerts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, any_, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from clearstart.alerts.models import IS_ALERT_OPEN, Alert, AlertKind
from clearstart.alerts.schemas import AlertAcknowledgement, AlertListQuery
from clearstart.auth.caller import Caller
from clearstart.checks.confirmations import confirm_check
from clearstart.checks.models import Check
from clearstart.checks.queries import build_check_options
from clearstart.checks.schemas import ConfirmationCreate
from clearstart.database import get_current_time
from clearstart.errors import ConflictError, InvalidFieldsError, NotFoundError
from clearstart.live.events import EventType, publish_event
from clearstart.pagination import apply_cursor, split_cursor_page
from clearstart.reservations.models import Reservation
from clearstart.users.models import User


def select_alerts() -> Select[Alert]:
    """Select alerts with everything that AlertRecord and the e-mail show."""
    load_holders = (joinedload(Reservation.driver), joinedload(Reservation.vehicle))
    return select(Alert).options(
        joinedload(Alert.acknowledged_by),
        joinedload(Alert.check).options(
            *build_check_options(), joinedload(Check.reservation).options(*load_holders)
        ),
        joinedload(Alert.reservation).options(*load_holders),
    )


async def list_alerts(
    session: AsyncSession, caller: Caller, query: AlertListQuery
) -> tuple[Sequence[Alert], str | None]:
    alert_ids = select(Alert.id).where(Alert.org_id == caller.org_id).correlate(None)
    if query.state:
        alert_ids = alert_ids.where(IS_ALERT_OPEN if query.state == "open" else ~IS_ALERT_OPEN)
    # One page per kind, each from its own index range, keeps a rare kind as fast as a common one.
    pages = (
        apply_cursor(alert_ids.where(Alert.kind == kind), query, Alert.created_at, Alert.id)
        for kind in set(query.kind or AlertKind)
    )
    statement = select_alerts().where(
        Alert.id == any_(func.array(union_all(*pages).scalar_subquery()))
    )
    alerts = await session.scalars(apply_cursor(statement, query, Alert.created_at, Alert.id))
    return split_cursor_page(alerts.all(), query, lambda alert: (alert.created_at, alert.id))


def _build_confirmation(payload: AlertAcknowledgement) -> ConfirmationCreate:
    fields = {}
    if payload.method is None:
        fields["method"] = "Choose how you confirmed this check with the driver."
    if not payload.instructions:
        fields["instructions"] = "Enter the instructions that you gave the driver."
    if fields:
        raise InvalidFieldsError(fields)
    return ConfirmationCreate.model_validate(payload)


async def acknowledge_alert(
    session: AsyncSession, caller: Caller, alert_id: UUID, payload: AlertAcknowledgement
) -> Alert:
    is_target = (Alert.id == alert_id) & (Alert.org_id == caller.org_id)
    # Locking first lets the next statement see who won a concurrent acknowledgement.
    if await session.scalar(select(Alert.id).where(is_target).with_for_update()) is None:
        raise NotFoundError("alert")
    alert = (await session.scalars(select_alerts().where(is_target))).one()
    if alert.acknowledged_by:
        raise ConflictError(
            "alert_already_acknowledged",
            f"{alert.acknowledged_by.display_name} has already acknowledged this alert.",
        )
    if alert.check:
        await confirm_check(session, caller, alert.check, _build_confirmation(payload))
    alert.acknowledged_by = await session.get_one(User, caller.user_id)
    alert.acknowledged_at = get_current_time()
    alert.notes = "\n".join(filter(None, [payload.instructions, payload.notes]))
    await publish_event(
        session, EventType.ALERT_UPDATED, alert.id, org_id=caller.org_id, alert_kind=alert.kind
    )
    return alert
