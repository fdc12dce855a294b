import { advanceTime } from '../../../test/support'
import { buildLog, LOG_ID } from '../../../test/support/buildLog'
import { changeValues, createLogsTestApp, getEdit } from '../../../test/support/createLogsTestApp'
import { refreshLogs } from '.'

const DEBOUNCE_DELAY_MS = 1000
const RETRY_DELAY_MS = 30_000

beforeEach(() => jest.useFakeTimers())

async function withholdReturnTimeThenShortenReservation (app) {
  const { reservation } = app.server.logs[0]
  changeValues(app, { take_home: true, take_home_return_at: reservation.end_at })
  await advanceTime(DEBOUNCE_DELAY_MS)
  app.server.changeLog(LOG_ID, { reservation: { ...reservation, end_at: reservation.start_at } })
}

it('sends a return time that was too early once the reservation is shortened', async () => {
  const app = await createLogsTestApp()
  await withholdReturnTimeThenShortenReservation(app)

  await app.store.dispatch(refreshLogs())
  await advanceTime(DEBOUNCE_DELAY_MS)

  expect(app.server.logs[0].take_home_return_at).toBe(buildLog().reservation.end_at)
})

it('does not repeat a withheld return time that the server then refuses', async () => {
  const app = await createLogsTestApp()
  await withholdReturnTimeThenShortenReservation(app)
  app.server.failNextRequest('updateLog', 422)

  await app.store.dispatch(refreshLogs())
  await advanceTime(DEBOUNCE_DELAY_MS + RETRY_DELAY_MS)

  expect(getEdit(app).syncState).toBe('refused')
})
