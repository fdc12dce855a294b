import { mdiClipboardTextOutline, mdiClockAlertOutline, mdiPulse } from '@mdi/js'

import { CheckRecordsPage } from './pages/CheckRecordsPage'
import { DashboardPage } from './pages/DashboardPage'
import { MissedChecksPage } from './pages/MissedChecksPage'

/**
 * Every page, in navigation order. `handle` describes the page's navigation item:
 * `section` is 'daily', 'fleet' or 'footer'; `badgeField` names a count of GET /admin/dashboard;
 * `requiresLogPlan` hides the item while the organization's driving-log plan is off.
 */
export const pageRoutes = [
  { path: '/', Component: DashboardPage, handle: { label: 'Live dashboard', icon: mdiPulse, section: 'daily' } },
  { path: '/missed', Component: MissedChecksPage, handle: { label: 'Missed checks', icon: mdiClockAlertOutline, section: 'daily', badgeField: 'open_missed_count' } },
  { path: '/checks', Component: CheckRecordsPage, handle: { label: 'Check records', icon: mdiClipboardTextOutline, section: 'daily' } }
]
