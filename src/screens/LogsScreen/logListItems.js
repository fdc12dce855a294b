import { formatMonth } from '../../domain/time'
import { i18n } from '../../i18n'

export const STATUSES_BY_FILTER = {
  open: ['returned', 'draft'],
  submitted: ['submitted'],
  approved: ['approved']
}

/** Flattens a filter's logs into section titles and rows: by status for open logs, and by month for the others. */
export function buildLogListItems (logs, filter, timeZone) {
  const logsByTitle = new Map()
  for (const status of STATUSES_BY_FILTER[filter]) {
    for (const log of logs.filter((log) => log.status === status)) {
      const title = filter === 'open' ? i18n.t(`logs.section.${status}`) : formatMonth(log.reservation.start_at, timeZone)
      if (!logsByTitle.has(title)) logsByTitle.set(title, [])
      logsByTitle.get(title).push(log)
    }
  }

  return [...logsByTitle].flatMap(([title, sectionLogs]) => [
    { type: 'title', key: title, title },
    ...sectionLogs.map((log, index) => (
      { type: 'log', key: log.id, log, isFirst: index === 0, isLast: index === sectionLogs.length - 1 }
    ))
  ])
}
