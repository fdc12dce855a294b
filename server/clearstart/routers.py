"""Every router of the API. Requests are matched in this order, so the busiest comes first."""

from clearstart.alerts.router import router as alerts_router
from clearstart.auth.router import router as auth_router
from clearstart.checks.admin_router import router as admin_checks_router
from clearstart.checks.router import router as checks_router
from clearstart.dashboard.router import router as dashboard_router
from clearstart.detectors.router import admin_router as admin_detectors_router
from clearstart.detectors.router import router as detectors_router
from clearstart.health.router import router as health_router
from clearstart.live.router import router as live_router
from clearstart.logs.router import admin_router as admin_logs_router
from clearstart.logs.router import router as logs_router
from clearstart.missed_checks.router import router as missed_checks_router
from clearstart.organizations.router import router as me_router
from clearstart.organizations.settings_router import router as settings_router
from clearstart.reservations.router import admin_router as admin_reservations_router
from clearstart.reservations.router import router as reservations_router
from clearstart.users.admin_router import router as admin_users_router
from clearstart.vehicles.router import admin_router as admin_vehicles_router
from clearstart.vehicles.router import router as vehicles_router

ROUTERS = [
    checks_router,
    auth_router,
    me_router,
    reservations_router,
    detectors_router,
    vehicles_router,
    logs_router,
    dashboard_router,
    admin_checks_router,
    alerts_router,
    missed_checks_router,
    admin_reservations_router,
    admin_logs_router,
    admin_users_router,
    admin_vehicles_router,
    admin_detectors_router,
    settings_router,
    live_router,
    health_router,
]
