import { act, fireEvent, screen } from '@testing-library/react-native'

import { buildReservation, setAirplaneMode, waitUntilIdle } from '../../../../test/support'
import { LOG_ID } from '../../../../test/support/buildLog'
import { createLogsTestApp } from '../../../../test/support/createLogsTestApp'
import { renderApp } from '../../../../test/support/renderApp'
import { editLog } from '../../../store/logs'

const TITLE = 'Hiace 2 goes home with you'
const TAKE_HOME = { take_home: true, take_home_return_at: '2027-01-12T08:30:00+09:00' }

async function renderHome (logOverrides) {
  const reservation = buildReservation({ start_at: '2027-01-11T09:00:00+09:00', end_at: '2027-01-11T11:00:00+09:00' })
  return renderApp({ testApp: await createLogsTestApp({ reservations: [reservation], logs: [{ reservation, ...logOverrides }] }) })
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-11T12:00:00+09:00') }))
afterEach(() => jest.useRealTimers())

describe('TakeHomeCard', () => {
  it('is absent without a take-home', async () => {
    await renderHome()

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen()
  })

  it('shows the return time', async () => {
    await renderHome(TAKE_HOME)

    expect(screen.getByText('Return by tomorrow 08:30')).toBeOnTheScreen()
  })

  it('is absent after the return time', async () => {
    await renderHome({ take_home: true, take_home_return_at: '2027-01-11T11:30:00+09:00' })

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen()
  })

  it('says when the administrator does not know yet', async () => {
    const app = await renderHome()

    await act(async () => {
      await setAirplaneMode(app, true)
      app.store.dispatch(editLog({ logId: LOG_ID, values: TAKE_HOME }))
    })

    expect(screen.getByText('Not sent to your administrator yet')).toBeOnTheScreen()
  })

  it('opens the log', async () => {
    const { navigation } = await renderHome(TAKE_HOME)

    fireEvent.press(screen.getByText(TITLE))
    await act(waitUntilIdle)

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'LogForm', params: { logId: LOG_ID } })
  })
})
