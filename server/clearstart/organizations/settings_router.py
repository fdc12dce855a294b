from fastapi import APIRouter

from clearstart.auth.dependencies import AdminCaller
from clearstart.dependencies import DatabaseSession
from clearstart.live.events import EventType, publish_event
from clearstart.organizations.models import Organization
from clearstart.organizations.settings_schemas import OrganizationSettings, SettingsUpdate
from clearstart.reservations.booking import resize_pending_windows

router = APIRouter(prefix="/admin/settings", tags=["settings"])


@router.get("")
async def get_settings(session: DatabaseSession, caller: AdminCaller) -> OrganizationSettings:
    return OrganizationSettings.model_validate(await session.get_one(Organization, caller.org_id))


@router.put("")
async def update_settings(
    session: DatabaseSession, caller: AdminCaller, payload: SettingsUpdate
) -> OrganizationSettings:
    organization = await session.get_one(Organization, caller.org_id)
    for field_name, value in payload:
        setattr(organization, field_name, value)
    await resize_pending_windows(session, organization)
    await publish_event(
        session,
        EventType.SETTINGS_UPDATED,
        organization.id,
        org_id=organization.id,
        is_for_all_users=True,
    )
    await session.commit()
    return OrganizationSettings.model_validate(organization)
