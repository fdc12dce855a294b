from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from clearstart.database import Base, CreationTime, PrimaryKey


class SignInCode(Base):
    """A one-time code. Unknown addresses get rows too, so that rate limits reveal no account."""

    __tablename__ = "sign_in_codes"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class AuthSession(Base):
    """One sign-in. Its tokens are valid only while this row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]
    created_at: Mapped[CreationTime]
