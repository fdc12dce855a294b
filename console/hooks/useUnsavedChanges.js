import { useCallback, useRef } from 'react'
import { useBeforeUnload, useBlocker } from 'react-router'

function getFormAddress ({ pathname, search }, recordParameter) {
  return `${pathname}?${new URLSearchParams(search).get(recordParameter)}`
}

/**
 * Blocks a navigation that would unmount a form with unsaved input: to another page, or one that changes the URL
 * parameter `recordParameter`, as closing a drawer does. `dialogProps` are the props of `DiscardDialog`.
 * The router supports one blocker, so a page calls this once.
 */
export function useUnsavedChanges (recordParameter) {
  // A ref, so that a form can mark itself saved and navigate in the same event.
  const isDirtyRef = useRef(false)
  const setIsDirty = useCallback((isDirty) => { isDirtyRef.current = isDirty }, [])

  const blocker = useBlocker(({ currentLocation, nextLocation }) => {
    return isDirtyRef.current && getFormAddress(currentLocation, recordParameter) !== getFormAddress(nextLocation, recordParameter)
  })
  useBeforeUnload((event) => {
    if (isDirtyRef.current) event.preventDefault()
  })

  return {
    setIsDirty,
    dialogProps: { isOpen: blocker.state === 'blocked', onConfirm: () => blocker.proceed(), onClose: () => blocker.reset() }
  }
}
