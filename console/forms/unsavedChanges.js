import { createContext, useContext } from 'react'

export const UnsavedChangesContext = createContext(null)

/**
 * @typedef {object} UnsavedChanges
 * @property {Set<{ recordParameter?: string }>} dirtyForms The forms that have unsaved input.
 * @property {(dismissForm: () => void) => void} confirmDiscard Calls `dismissForm`, after asking if input would be lost.
 * @property {boolean} isAskingToDiscard
 */

/** @returns {UnsavedChanges} */
export function useUnsavedChanges () {
  return useContext(UnsavedChangesContext)
}
