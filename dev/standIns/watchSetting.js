/**
 * Calls `listener` whenever the simulated phone's setting `name` changes, until this page unloads.
 *
 * @returns {() => void} Removes the listener.
 */
export function watchSetting (simulatedPhone, name, listener) {
  let previousValue = simulatedPhone.getSettings()[name]
  const unsubscribe = simulatedPhone.subscribe(() => {
    const value = simulatedPhone.getSettings()[name]
    if (value === previousValue) return
    previousValue = value
    listener(value)
  })
  window.addEventListener('pagehide', unsubscribe)
  return unsubscribe
}
