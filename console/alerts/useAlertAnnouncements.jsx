import { Anchor } from '@mantine/core'
import { notifications } from '@mantine/notifications'
import { useEffect, useEffectEvent, useState } from 'react'
import { useNavigate } from 'react-router'

import { useTimeZone } from '../session/session'
import { Icon } from '../ui'
import { playAlertSound, useSoundPreference } from './alertSound'
import { ALERT_KINDS, describeAlert, getAlertPath } from './alertText'
import { showBrowserNotification } from './browserNotifications'
import { createNewAlertTracker } from './newAlertTracker'
import { useOpenAlerts } from './useOpenAlerts'

const TOAST_DURATION_MS = 10_000

function useNewAlerts (group, onNewAlerts) {
  const alerts = useOpenAlerts(group).data?.items
  const [selectNewAlerts] = useState(createNewAlertTracker)
  const handleNewAlerts = useEffectEvent(onNewAlerts)

  useEffect(() => {
    const newAlerts = alerts ? selectNewAlerts(alerts) : []
    if (newAlerts.length > 0) handleNewAlerts(newAlerts)
  }, [alerts, selectNewAlerts])
}

/** Announces each new alert by browser notification, a reading also by sound, and the others by a toast. */
export function useAlertAnnouncements () {
  const navigate = useNavigate()
  const timeZone = useTimeZone()
  const [isSoundOn] = useSoundPreference()

  function notifyBrowser (alert) {
    const { title, description } = describeAlert(alert, Date.now(), timeZone)
    showBrowserNotification({ tag: alert.id, title, body: description, requireInteraction: alert.check !== null, onClick: () => navigate(getAlertPath(alert)) })
  }

  function showToast (alert) {
    const { title, description } = describeAlert(alert, Date.now(), timeZone)
    const { icon, color } = ALERT_KINDS[alert.kind]

    function reviewAlert () {
      notifications.hide(alert.id)
      navigate(getAlertPath(alert))
    }

    const message = <>{description} · <Anchor component='button' fw={500} onClick={reviewAlert}>Review</Anchor></>
    notifications.show({ id: alert.id, title, message, color, icon: <Icon path={icon} size={18} />, autoClose: TOAST_DURATION_MS })
  }

  function announceReadings (alerts) {
    if (isSoundOn) playAlertSound()
    alerts.forEach(notifyBrowser)
  }

  function announceReservations (alerts) {
    alerts.forEach(showToast)
    alerts.forEach(notifyBrowser)
  }

  useNewAlerts('readings', announceReadings)
  useNewAlerts('conflicts', announceReservations)
  useNewAlerts('missed', announceReservations)
}
