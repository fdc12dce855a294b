from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from clearstart.auth.caller import Caller
from clearstart.database import get_current_time
from clearstart.detectors.models import Detector
from clearstart.detectors.schemas import DetectorInput, DetectorRecord
from clearstart.errors import ForbiddenError, NotFoundError
from clearstart.live.events import EventType, publish_event
from clearstart.pagination import Page, PageQuery, build_search_condition, fetch_page
from clearstart.users.models import User
from clearstart.users.service import load_user


def _select_detectors(caller: Caller) -> Select[Detector]:
    return (
        select(Detector)
        .outerjoin(Detector.owner)
        .options(contains_eager(Detector.owner))
        .where(Detector.org_id == caller.org_id, Detector.archived_at.is_(None))
    )


def build_usable_condition(caller: Caller) -> ColumnElement[bool]:
    return or_(Detector.owner_user_id == caller.user_id, Detector.owner_user_id.is_(None))


async def list_detectors(
    session: AsyncSession, caller: Caller, query: PageQuery, *conditions: ColumnElement[bool]
) -> Page[DetectorRecord]:
    full_name = func.concat_ws(" ", Detector.maker, Detector.model, Detector.serial)
    statement = (
        _select_detectors(caller)
        .where(build_search_condition(query.search, full_name, User.display_name), *conditions)
        # A driver's own detectors come first, so that they are on the phone's first page.
        .order_by(
            Detector.owner_user_id.is_distinct_from(caller.user_id),
            Detector.maker,
            Detector.model,
            Detector.serial,
            Detector.id,
        )
    )
    detectors, total = await fetch_page(session, statement, query)
    return Page[DetectorRecord](items=detectors, total=total)


async def load_detector(
    session: AsyncSession, caller: Caller, detector_id: UUID, *conditions: ColumnElement[bool]
) -> Detector:
    detector = await session.scalar(
        _select_detectors(caller).where(Detector.id == detector_id, *conditions)
    )
    if detector is None:
        raise NotFoundError("detector")
    return detector


async def load_own_detector(session: AsyncSession, caller: Caller, detector_id: UUID) -> Detector:
    detector = await load_detector(session, caller, detector_id, build_usable_condition(caller))
    if detector.owner_user_id is None:
        raise ForbiddenError(
            "company_detector", "Only an administrator can change a company detector."
        )
    return detector


async def create_detector(
    session: AsyncSession, caller: Caller, values: DetectorInput, owner_user_id: UUID | None
) -> Detector:
    detector = Detector(id=uuid4(), org_id=caller.org_id, owner_user_id=owner_user_id)
    await update_detector(session, caller, detector, values, owner_user_id)
    return detector


async def update_detector(
    session: AsyncSession,
    caller: Caller,
    detector: Detector,
    values: DetectorInput,
    owner_user_id: UUID | None,
) -> None:
    owner_ids = {detector.owner_user_id, owner_user_id}
    detector.owner = await load_user(session, caller, owner_user_id) if owner_user_id else None
    for field_name in DetectorInput.model_fields:
        setattr(detector, field_name, getattr(values, field_name))
    session.add(detector)
    for owner_id in owner_ids:
        await _publish_detector_update(session, detector, owner_id)


async def archive_detector(session: AsyncSession, detector: Detector) -> None:
    detector.archived_at = get_current_time()
    await _publish_detector_update(session, detector, detector.owner_user_id)


async def _publish_detector_update(
    session: AsyncSession, detector: Detector, owner_user_id: UUID | None
) -> None:
    await publish_event(
        session,
        EventType.DETECTOR_UPDATED,
        detector.id,
        org_id=detector.org_id,
        user_id=owner_user_id,
        is_for_all_users=owner_user_id is None,
    )
