import { startTransition, useState } from 'react'
import { useBeforeUnload, useBlocker } from 'react-router'

import { ConfirmDialog } from '../ui'
import { UnsavedChangesContext } from './unsavedChanges'

function getFormAddress ({ pathname, search }, { recordParameter }) {
  return `${pathname}?${new URLSearchParams(search).get(recordParameter)}`
}

/**
 * Asks before a form with unsaved input is unmounted: by leaving the page, or by a change of the URL parameter that holds
 * its record, as when its drawer closes. The router supports one blocker, so all forms share this one.
 */
export function UnsavedChangesGuard ({ children }) {
  // Mutable, so that a form can mark itself saved and navigate in the same event.
  const [dirtyForms] = useState(() => new Set())
  const [pendingDismissal, setPendingDismissal] = useState(null)

  const blocker = useBlocker(({ currentLocation, nextLocation }) => {
    return [...dirtyForms].some((form) => getFormAddress(currentLocation, form) !== getFormAddress(nextLocation, form))
  })
  useBeforeUnload((event) => {
    if (dirtyForms.size > 0) event.preventDefault()
  })

  function confirmDiscard (dismissForm) {
    if (dirtyForms.size === 0) return dismissForm()
    // Every dialog listens for Escape on the window. An urgent update would open the question in time for the same key press to close it.
    startTransition(() => setPendingDismissal({ dismissForm }))
  }

  function discardChanges () {
    blocker.proceed?.()
    pendingDismissal?.dismissForm()
    setPendingDismissal(null)
  }

  function keepChanges () {
    blocker.reset?.()
    setPendingDismissal(null)
  }

  const isAskingToDiscard = blocker.state === 'blocked' || pendingDismissal !== null

  return (
    <UnsavedChangesContext value={{ dirtyForms, confirmDiscard, isAskingToDiscard }}>
      {children}
      <ConfirmDialog isOpen={isAskingToDiscard} title='Discard your changes?' confirmLabel='Discard' cancelLabel='Keep editing' onConfirm={discardChanges} onClose={keepChanges}>
        What you typed hasn’t been saved.
      </ConfirmDialog>
    </UnsavedChangesContext>
  )
}
