import { mdiAlertCircleOutline, mdiCalendarBlankOutline, mdiCancel, mdiCheck, mdiClockOutline, mdiHandBackRight } from '@mdi/js'

/** Returns how a reservation's checks stand at `nowMs`, as `StatusBadge` props. The most serious state wins. */
export function getReservationCoverage (reservation, nowMs) {
  const { pre_check: preCheck, post_check: postCheck, pre_window: preWindow, post_window: postWindow } = reservation

  if (preCheck?.result === 'detected' || postCheck?.result === 'detected') return { label: 'Detected', color: 'danger', icon: mdiHandBackRight }
  if (reservation.status === 'cancelled') return { label: 'Cancelled', color: 'neutral', icon: mdiCancel }
  if (reservation.is_driving_without_check) return { label: 'No pre-check', color: 'warning', icon: mdiAlertCircleOutline }
  if (!postCheck && nowMs > Date.parse(postWindow.closes_at)) return { label: 'No post-check', color: 'warning', icon: mdiAlertCircleOutline }
  if (preCheck) return { label: 'Checked', color: 'success', icon: mdiCheck }
  if (nowMs >= Date.parse(preWindow.opens_at)) return { label: 'Check due', color: 'primary', icon: mdiClockOutline }
  return { label: 'Booked', color: 'neutral', icon: mdiCalendarBlankOutline }
}
