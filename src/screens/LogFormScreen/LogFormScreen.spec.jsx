import { act, fireEvent, screen } from '@testing-library/react-native'
import { DatePickerModal, TimePickerModal } from 'react-native-paper-dates'

import { setAirplaneMode, waitUntilIdle } from '../../../test/support'
import { buildReview, LOG_ID } from '../../../test/support/buildLog'
import { createLogsTestApp } from '../../../test/support/createLogsTestApp'
import { renderApp } from '../../../test/support/renderApp'
import { ApiError } from '../../api'

async function renderLogForm (logOverrides = {}) {
  const testApp = await createLogsTestApp({ logs: [logOverrides] })
  const app = await renderApp({ testApp, route: 'LogForm', params: { logId: LOG_ID } })
  await act(waitUntilIdle)
  return app
}

async function enterText (label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await act(waitUntilIdle)
}

async function pressControl (role, name) {
  fireEvent.press(screen.getByRole(role, { name }))
  await act(waitUntilIdle)
}

function submitForm () {
  return pressControl('button', 'Submit for approval')
}

// The clock face and the calendar take positions from native layout, so the tests call the modals' callbacks.
async function confirmPicker (name, PickerModal, selection) {
  await pressControl('button', name)
  fireEvent(screen.UNSAFE_getByType(PickerModal.type), 'confirm', selection)
  await act(waitUntilIdle)
}

async function emitMessage ({ services }, type) {
  await act(async () => {
    services.pushGateway.emitMessage({ type, id: LOG_ID })
    await waitUntilIdle()
  })
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T18:30:00+09:00') }))
afterEach(() => jest.useRealTimers())

describe('odometers', () => {
  it('blocks submission when the end is below the start @acceptance-9', async () => {
    const { server } = await renderLogForm({ odo_start: 5000, odo_end: 4990 })

    await submitForm()

    expect(screen.getByText('Can’t be below the start odometer.')).toBeOnTheScreen()
    expect(server.logs[0].status).toBe('draft')
  })

  it('shows the distance for full-width digits', async () => {
    await renderLogForm()

    await enterText('End (km)', '４８，２９６')

    expect(screen.getByText('86 km driven')).toBeOnTheScreen()
  })

  it('names the cause of an unreadable value once the field loses focus', async () => {
    await renderLogForm()
    await enterText('End (km)', '48296.5')
    expect(screen.queryByText('Use whole kilometers, no decimals.')).not.toBeOnTheScreen()

    fireEvent(screen.getByLabelText('End (km)'), 'blur')

    expect(screen.getByText('Use whole kilometers, no decimals.')).toBeOnTheScreen()
  })
})

describe('take-home', () => {
  it('asks for a return time, then submits @acceptance-10', async () => {
    const { server } = await renderLogForm({ odo_end: 48296 })
    await pressControl('switch', 'Take vehicle home')
    await submitForm()
    expect(screen.getByText('Choose a return time.')).toBeOnTheScreen()

    await confirmPicker(/^Return time/, TimePickerModal, { hours: 8, minutes: 30 })
    await submitForm()

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen()
    expect(server.logs[0]).toMatchObject({ status: 'submitted', take_home: true, take_home_return_at: '2027-01-08T23:30:00.000Z' })
  })

  it('reads the picked date in the organization\'s time zone', async () => {
    const { server } = await renderLogForm({ odo_end: 48296, take_home: true, take_home_return_at: '2027-01-09T08:30:00+09:00' })

    await confirmPicker(/^Return date/, DatePickerModal, { date: new Date(2027, 0, 11, 23, 59) })
    await submitForm()

    expect(server.logs[0].take_home_return_at).toBe('2027-01-10T23:30:00.000Z')
  })

  it('names the reservation\'s end when the return time is too early', async () => {
    await renderLogForm({ take_home: true, take_home_return_at: '2027-01-08T20:00:00+09:00' })

    await confirmPicker(/^Return time/, TimePickerModal, { hours: 17, minutes: 0 })

    expect(screen.getByText('Choose a time after the reservation ends (8 Jan 2027, 18:00).')).toBeOnTheScreen()
  })
})

describe('review', () => {
  it('shows the comment of a returned log and makes it editable again @acceptance-11', async () => {
    const app = await renderLogForm(buildReview('submitted'))
    app.server.changeLog(LOG_ID, buildReview('returned', 'Please add the customer’s name.'))

    await emitMessage(app, 'log.returned')

    expect(screen.getByText('Returned by Ken Sato')).toBeOnTheScreen()
    expect(screen.getByText('Please add the customer’s name.')).toBeOnTheScreen()
    await enterText('Destination', 'Kawasaki warehouse')
    await submitForm()
    expect(app.server.logs[0]).toMatchObject({ status: 'submitted', destination: 'Kawasaki warehouse' })
  })

  it.each([['submitted', 'Waiting for approval'], ['approved', 'Approved by Ken Sato']])('shows a %s log read-only', async (status, title) => {
    await renderLogForm(buildReview(status))

    expect(screen.getByText(title)).toBeOnTheScreen()
    expect(screen.getByText('48,296 km')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Submit for approval' })).not.toBeOnTheScreen()
  })

  it('marks a detected check', async () => {
    await renderLogForm({ pre_check: { result: 'detected', measured_at: '2027-01-08T03:50:00Z' } })

    expect(screen.getByText('Pre-check 12:50 detected')).toBeOnTheScreen()
  })
})

describe('failures', () => {
  it('says that submitting needs a connection and keeps the draft', async () => {
    const app = await renderLogForm()
    await act(async () => setAirplaneMode(app, true))
    await enterText('End (km)', '48296')

    await submitForm()

    expect(screen.getByText('Connect to submit')).toBeOnTheScreen()
    expect(screen.getByLabelText('End (km)')).toHaveDisplayValue('48296')
  })

  it('does not claim that an edit is saved when storage is full', async () => {
    const app = await renderLogForm()
    await act(async () => setAirplaneMode(app, true))
    app.services.keyValueStorage.isFull = true

    await enterText('Destination', 'Kawasaki')

    expect(screen.getByText('Your changes weren’t saved')).toBeOnTheScreen()
  })

  it('shows a refusal by the server at its field', async () => {
    const { server } = await renderLogForm({ odo_end: 48296 })
    server.failNextRequest('submitLog', new ApiError({ status: 422, code: 'invalid', message: 'Check the form.', fields: { odo_end: 'Too far.' } }))

    await submitForm()

    expect(screen.getByText('Too far.')).toBeOnTheScreen()
  })

  it('says that changes are not in a log that was submitted elsewhere', async () => {
    const { server } = await renderLogForm()
    server.changeLog(LOG_ID, buildReview('submitted'))
    await enterText('End (km)', '48300')

    await submitForm()

    expect(screen.getByText('This log was already submitted')).toBeOnTheScreen()
    expect(screen.getByText('48,296 km')).toBeOnTheScreen()
  })

  it('says so when the plan is turned off', async () => {
    const app = await renderLogForm()
    app.server.organization.log_plan = false

    await emitMessage(app, 'settings.updated')

    expect(screen.getByText('Driving logs are off')).toBeOnTheScreen()
  })

  it('says so when the log is gone', async () => {
    const app = await renderLogForm()
    app.server.logs = []

    await emitMessage(app, 'log.updated')

    expect(screen.getByText('This log isn’t available')).toBeOnTheScreen()
  })
})

describe('full storage', () => {
  it('does not call the draft kept when submitting offline', async () => {
    const app = await renderLogForm({ odo_start: 5000, odo_end: 5010 })
    await act(() => setAirplaneMode(app, true))
    app.services.keyValueStorage.isFull = true

    await enterText('Destination', 'Kawasaki')
    await submitForm()

    expect(screen.getByText('Your changes weren’t saved')).toBeOnTheScreen()
    expect(screen.queryByText(/kept on this phone|Saved on this phone/)).toBeNull()
  })
})
