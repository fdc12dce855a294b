import { mdiCheck, mdiHandBackRight } from '@mdi/js'

import { StatusBadge } from '../ui'

export function ResultBadge ({ result }) {
  return result === 'detected'
    ? <StatusBadge color='danger' icon={mdiHandBackRight} label='Detected' />
    : <StatusBadge color='success' icon={mdiCheck} label='Not detected' />
}
