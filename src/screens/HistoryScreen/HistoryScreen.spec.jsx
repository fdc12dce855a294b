import { act, fireEvent, screen } from '@testing-library/react-native'

import { buildCheck, createFakeServer, createTestApp, recordCheck, setAirplaneMode, waitUntilIdle } from '../../../test/support'
import { renderApp } from '../../../test/support/renderApp'
import { getTokyoTime, installTokyoClock } from '../../../test/support/schedule'
import { loadMoreHistory, selectChecks, selectHasMoreHistory } from '../../store/checks'

const HOUR_MS = 60 * 60 * 1000

installTokyoClock('08:42')

function createServerWithChecks (checkCount) {
  const checks = Array.from({ length: checkCount }, (_, index) => buildCheck({ measured_at: new Date(Date.now() - (index + 1) * HOUR_MS).toISOString() }))
  return createFakeServer({ checks })
}

function getCheckRows () {
  return screen.getAllByRole('button', { name: /^(Pre|Post)-drive/ })
}

async function reachEndOfList () {
  fireEvent(screen.getByTestId('history-list'), 'endReached')
  await act(waitUntilIdle)
}

describe('HistoryScreen', () => {
  it('groups checks by day', async () => {
    const checks = ['2027-01-11', '2027-01-10', '2027-01-08'].map(dateKey => buildCheck({ measured_at: getTokyoTime('05:00', dateKey) }))

    await renderApp({ route: 'History', server: createFakeServer({ checks }) })

    expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual(['History', 'Today', 'Yesterday', 'Friday 8 January'])
  })

  it('lists a queued check above the sent ones', async () => {
    const testApp = await createTestApp({ server: createServerWithChecks(1) })
    await setAirplaneMode(testApp, true)
    await recordCheck(testApp)

    await renderApp({ testApp, route: 'History' })

    const [firstRow, secondRow] = getCheckRows()
    expect(firstRow).toHaveTextContent(/08:42.*Queued/)
    expect(secondRow).toHaveTextContent(/07:42.*Sent/)
  })

  it('opens the details of a check', async () => {
    const { user, navigation, server } = await renderApp({ route: 'History', server: createServerWithChecks(1) })

    await user.press(getCheckRows()[0])

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'CheckDetails', params: { checkId: server.checks[0].id } })
  })

  it('loads the next page at the end of the list', async () => {
    const { store } = await renderApp({ route: 'History', server: createServerWithChecks(60) })
    expect(selectChecks(store.getState())).toHaveLength(50)

    await reachEndOfList()

    expect(selectChecks(store.getState())).toHaveLength(60)
  })

  it('retries a page that failed to load', async () => {
    const { store, server, user } = await renderApp({ route: 'History', server: createServerWithChecks(60) })
    server.failNextRequest('listChecks', 503)
    await reachEndOfList()

    await user.press(screen.getByRole('button', { name: 'Try again' }))

    expect(selectChecks(store.getState())).toHaveLength(60)
  })

  it('renders only the visible rows of 5,000 checks', async () => {
    const testApp = await createTestApp({ server: createServerWithChecks(5000) })
    while (selectHasMoreHistory(testApp.store.getState())) await testApp.store.dispatch(loadMoreHistory())

    await renderApp({ testApp, route: 'History' })

    expect(selectChecks(testApp.store.getState())).toHaveLength(5000)
    expect(getCheckRows().length).toBeLessThan(30)
  })

  it('shows the empty state without checks', async () => {
    await renderApp({ route: 'History' })

    expect(screen.getByRole('heading', { name: 'No checks yet' })).toBeOnTheScreen()
  })

  it('retries a first page that failed to load', async () => {
    const server = createServerWithChecks(1)
    server.failNextRequest('listChecks', 503)
    const { user } = await renderApp({ route: 'History', server })

    await user.press(screen.getByRole('button', { name: 'Try again' }))

    expect(getCheckRows()).toHaveLength(1)
  })
})
