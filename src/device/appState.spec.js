import { AppState } from 'react-native'

import { appState } from './appState'

function collectReports (initialState, laterStates) {
  AppState.currentState = initialState
  const reports = []
  appState.subscribe(isActive => reports.push(isActive))
  const [, handleChange] = AppState.addEventListener.mock.lastCall
  laterStates.forEach(handleChange)
  return reports
}

it('reports a move to the background and back once each', () => {
  expect(collectReports('active', ['inactive', 'background', 'inactive', 'active'])).toEqual([false, true])
})

it('reports nothing for an iOS system prompt', () => {
  expect(collectReports('active', ['inactive', 'active'])).toEqual([])
})

it('reports the first foreground of a process that the background task started', () => {
  expect(collectReports('background', ['active'])).toEqual([true])
})

it('removes its listener on unsubscribe', () => {
  appState.subscribe(() => {})()

  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled()
})
