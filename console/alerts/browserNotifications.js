/** Returns 'default', 'granted', 'denied', or 'unsupported' where the browser lacks the API, as on an iPad. */
export function getNotificationPermission () {
  return window.Notification?.permission ?? 'unsupported'
}

/** `tag` keeps two open tabs from showing the same notification twice. */
export function showBrowserNotification ({ tag, title, body, requireInteraction, onClick }) {
  if (getNotificationPermission() !== 'granted') return

  try {
    const notification = new window.Notification(title, { tag, body, requireInteraction })
    notification.onclick = () => {
      window.focus()
      notification.close()
      onClick()
    }
  } catch (error) {
    // Chrome on Android grants the permission, but its constructor throws a TypeError outside a service worker.
    if (!(error instanceof TypeError)) throw error
  }
}
