// The screens show the same facts, so a notification that fails must not disturb the work that raised it.
function ignoreNotificationError () {}

/** Displays `{ id, title, body }`, in place of any notification with that id. Never rejects. */
export function displayNotification (notification) {
  return (dispatch, getState, { services }) => services.notifications.displayNotification(notification).catch(ignoreNotificationError)
}

/** Never rejects. */
export function cancelNotification (id) {
  return (dispatch, getState, { services }) => services.notifications.cancelNotification(id).catch(ignoreNotificationError)
}
