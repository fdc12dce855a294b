import { useDocumentTitle } from '@mantine/hooks'
import { useMatches } from 'react-router'

import { ALERT_KINDS } from '../alerts/alertText'
import { useOpenAlerts } from '../alerts/useOpenAlerts'

/** Titles the tab with the page's name, after any open alert: a background tab may be allowed neither sound nor notifications. */
export function usePageTitle () {
  const pageLabel = useMatches().at(-1).handle?.label
  const newestAlert = useOpenAlerts('readings').data?.items[0]
  const alertLabel = newestAlert && `⚠ ${ALERT_KINDS[newestAlert.kind].label}`
  useDocumentTitle([alertLabel, pageLabel, 'Clearstart'].filter(Boolean).join(' · '))
}
