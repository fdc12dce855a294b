"""Every router of the API. Requests are matched in this order, so the busiest comes first."""

from clearstart.alerts.router import router as alerts_router
from clearstart.auth.router import router as auth_router
from clearstart.checks.admin_router import router as admin_checks_router
from clearstart.checks.router import router as checks_router
from clearstart.health.router import router as health_router
from clearstart.live.router import router as live_router
from clearstart.organizations.router import router as me_router

ROUTERS = [
    checks_router,
    auth_router,
    me_router,
    admin_checks_router,
    alerts_router,
    live_router,
    health_router,
]
