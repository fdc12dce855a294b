import { formatMonth } from '../../domain/time'
import { i18n } from '../../i18n'

export const STATUSES_BY_FILTER = {
  open: ['returned', 'draft'],
  submitted: ['submitted'],
  approved: ['approved']
}

/** Groups a filter's logs: by status for open logs, and by month for the others. */
export function buildLogSections (logs, filter, timeZone) {
  const logsByTitle = new Map()
  for (const status of STATUSES_BY_FILTER[filter]) {
    for (const log of logs.filter(log => log.status === status)) {
      const title = filter === 'open' ? i18n.t(`logs.section.${status}`) : formatMonth(log.reservation.start_at, timeZone)
      if (!logsByTitle.has(title)) logsByTitle.set(title, [])
      logsByTitle.get(title).push(log)
    }
  }

  return Array.from(logsByTitle, ([title, records]) => ({ key: title, title, records }))
}
