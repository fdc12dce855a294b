export { createPersistence } from './createPersistence'
export { scopeToDriver } from './scopeToDriver'

/** Writes all persisted state now. Resolves to whether it is in storage. */
export function saveState () {
  return (dispatch, getState, { persistence }) => persistence.saveSlices()
}
