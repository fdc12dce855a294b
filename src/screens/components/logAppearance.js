export const LOG_STATUS_APPEARANCES = {
  draft: { icon: 'pencil-outline', tone: 'primary' },
  returned: { icon: 'keyboard-return', tone: 'warning' },
  submitted: { icon: 'clock-outline', tone: 'neutral' },
  approved: { icon: 'check-decagram-outline', tone: 'success' }
}
