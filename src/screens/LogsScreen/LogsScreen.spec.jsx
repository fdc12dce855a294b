import { act, fireEvent, screen } from '@testing-library/react-native'

import { LOG_PAGE_SIZE } from '../../../test/fakes/logsRoutes'
import { setAirplaneMode, signInAs, waitUntilIdle } from '../../../test/support'
import { buildReview, LOG_ID } from '../../../test/support/buildLog'
import { createLogsTestApp } from '../../../test/support/createLogsTestApp'
import { renderApp } from '../../../test/support/renderApp'
import { editLog, selectLogs } from '../../store/logs'

function buildVehicleLog (name, overrides) {
  return { id: name, vehicle: { id: name, name, plate: '' }, ...overrides }
}

const MORE_THAN_A_PAGE_OF_LOGS = Array.from({ length: LOG_PAGE_SIZE + 1 }, (_, index) => buildVehicleLog(`Van ${index}`))

async function renderLogs (logs) {
  return renderApp({ testApp: await createLogsTestApp({ logs }), route: 'Logs' })
}

async function pressControl (role, name) {
  fireEvent.press(screen.getByRole(role, { name }))
  await act(waitUntilIdle)
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T18:30:00+09:00') }))
afterEach(() => jest.useRealTimers())

describe('LogsScreen', () => {
  const logs = [
    buildVehicleLog('Van draft'),
    buildVehicleLog('Van returned', buildReview('returned', 'Add the customer.')),
    buildVehicleLog('Van submitted', buildReview('submitted')),
    buildVehicleLog('Van approved', buildReview('approved'))
  ]

  it.each([
    ['To do', ['Van returned', 'Van draft']],
    ['Submitted', ['Van submitted']],
    ['Approved', ['Van approved']]
  ])('lists under %s the logs %j', async (tabName, expectedNames) => {
    await renderLogs(logs)

    await pressControl('tab', tabName)

    expect(screen.getAllByText(/^Van /).map(text => text.props.children)).toEqual(expectedNames)
  })

  it('shows the comment of a returned log', async () => {
    await renderLogs(logs)

    expect(screen.getByText('“Add the customer.”')).toBeOnTheScreen()
  })

  it('opens a log', async () => {
    const { navigation } = await renderLogs([{}])

    await pressControl('button', /Hiace 2/)

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'LogForm', params: { logId: LOG_ID } })
  })

  it('marks a log whose changes are not sent', async () => {
    const { store } = await renderLogs([{}])

    await act(async () => store.dispatch(editLog({ logId: LOG_ID, values: { notes: 'Toll road' } })))

    expect(screen.getByText('Changes not sent yet')).toBeOnTheScreen()
  })

  it('loads the next page at the end of the list', async () => {
    const { store } = await renderLogs(MORE_THAN_A_PAGE_OF_LOGS)

    fireEvent(screen.getByTestId('log-list'), 'endReached')
    await act(waitUntilIdle)

    expect(selectLogs(store.getState())).toHaveLength(LOG_PAGE_SIZE + 1)
  })

  it('offers a retry when the next page fails', async () => {
    const { server, store } = await renderLogs(MORE_THAN_A_PAGE_OF_LOGS)
    server.isReachable = false
    await pressControl('button', 'Show older logs')
    expect(screen.getByText('Couldn’t load older logs')).toBeOnTheScreen()

    server.isReachable = true
    await pressControl('button', 'Try again')

    expect(selectLogs(store.getState())).toHaveLength(LOG_PAGE_SIZE + 1)
  })

  it('explains an empty list', async () => {
    await renderLogs([])

    expect(screen.getByText('A log appears here after your first check for a reservation.')).toBeOnTheScreen()
  })

  it('shows cached logs with their age when offline', async () => {
    const app = await createLogsTestApp()
    await setAirplaneMode(app, true)

    await renderApp({ testApp: await app.restart(), route: 'Logs' })

    expect(screen.getByText('Hiace 2')).toBeOnTheScreen()
    expect(screen.getByText(/^You’re offline\. Last updated/)).toBeOnTheScreen()
  })

  it('offers a retry when the first load fails', async () => {
    const testApp = await createLogsTestApp({ isSignedIn: false })
    testApp.server.failNextRequest('listLogs', 503)
    await signInAs(testApp, testApp.server.driver)
    await renderApp({ testApp, route: 'Logs' })
    expect(screen.getByText('Couldn’t load your logs')).toBeOnTheScreen()

    await pressControl('button', 'Try again')

    expect(screen.getByText('Hiace 2')).toBeOnTheScreen()
  })
})
