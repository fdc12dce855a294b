import {
  mdiAccountMultipleOutline, mdiCalendarBlankOutline, mdiClipboardTextOutline, mdiClockAlertOutline, mdiCogOutline,
  mdiGauge, mdiNotebookCheckOutline, mdiPulse, mdiVanUtility
} from '@mdi/js'

import { CheckRecordsPage } from './pages/CheckRecordsPage'
import { DashboardPage } from './pages/DashboardPage'
import { DetectorsPage } from './pages/DetectorsPage'
import { DriversPage } from './pages/DriversPage'
import { LogApprovalPage } from './pages/LogApprovalPage'
import { MissedChecksPage } from './pages/MissedChecksPage'
import { ReservationsPage } from './pages/ReservationsPage'
import { SettingsPage } from './pages/SettingsPage'
import { VehiclesPage } from './pages/VehiclesPage'

/**
 * Every page, in navigation order. `handle` describes the page's navigation item:
 * `section` is 'daily', 'fleet' or 'footer'; `badgeField` names a count of GET /admin/dashboard;
 * `requiresLogPlan` hides the item while the organization's driving-log plan is off.
 */
export const pageRoutes = [
  { path: '/', Component: DashboardPage, handle: { label: 'Live dashboard', icon: mdiPulse, section: 'daily' } },
  { path: '/missed', Component: MissedChecksPage, handle: { label: 'Missed checks', icon: mdiClockAlertOutline, section: 'daily', badgeField: 'open_missed_count' } },
  { path: '/checks', Component: CheckRecordsPage, handle: { label: 'Check records', icon: mdiClipboardTextOutline, section: 'daily' } },
  { path: '/logs', Component: LogApprovalPage, handle: { label: 'Log approval', icon: mdiNotebookCheckOutline, section: 'daily', badgeField: 'submitted_log_count', requiresLogPlan: true } },
  { path: '/reservations', Component: ReservationsPage, handle: { label: 'Reservations', icon: mdiCalendarBlankOutline, section: 'fleet' } },
  { path: '/drivers', Component: DriversPage, handle: { label: 'Drivers', icon: mdiAccountMultipleOutline, section: 'fleet' } },
  { path: '/vehicles', Component: VehiclesPage, handle: { label: 'Vehicles', icon: mdiVanUtility, section: 'fleet' } },
  { path: '/detectors', Component: DetectorsPage, handle: { label: 'Detectors', icon: mdiGauge, section: 'fleet' } },
  { path: '/settings', Component: SettingsPage, handle: { label: 'Settings', icon: mdiCogOutline, section: 'footer' } }
]
