from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.auth.caller import Caller
from clearstart.checks.models import Check, Confirmation
from clearstart.checks.schemas import ConfirmationCreate
from clearstart.live.events import EventType, publish_event


async def confirm_check(
    session: AsyncSession, caller: Caller, check: Check, payload: ConfirmationCreate
) -> Confirmation:
    confirmation = Confirmation(
        org_id=caller.org_id, check_id=check.id, confirmer_id=caller.user_id, **payload.model_dump()
    )
    session.add(confirmation)
    check.is_confirmed = True
    await publish_event(session, EventType.CHECK_UPDATED, check.id, org_id=caller.org_id)
    return confirmation
