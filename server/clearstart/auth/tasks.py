from sqlalchemy import delete

from clearstart.auth.codes import REQUEST_WINDOW
from clearstart.auth.models import AuthSession, SignInCode
from clearstart.database import get_current_time
from clearstart.task_context import TaskContext


async def delete_expired_credentials(context: TaskContext) -> None:
    now = get_current_time()
    async with context.session_factory.begin() as session:
        # An expired code still counts toward the request limit until the window has passed.
        await session.execute(
            delete(SignInCode).where(SignInCode.created_at < now - REQUEST_WINDOW)
        )
        await session.execute(delete(AuthSession).where(AuthSession.expires_at < now))
