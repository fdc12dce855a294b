import { screen } from '@testing-library/react-native'

import { buildDetector, createFakeServer } from '../../../test/support'
import { renderApp } from '../../../test/support/renderApp'
import { getRouteNames, pressButton } from '../../../test/support/screenActions'
import { ApiError } from '../../api'

async function renderNewForm () {
  const app = await renderApp({ route: 'AddDetector', server: createFakeServer({ detectors: [] }) })
  await pressButton(app, /Standalone detector/)
  return app
}

async function renderFilledForm (texts) {
  const app = await renderNewForm()
  for (const [label, text] of Object.entries({ Maker: 'Tanita', Model: 'EA-100', ...texts })) {
    await app.user.paste(screen.getByLabelText(label), text)
  }
  await app.user.press(screen.getByRole('radio', { name: /mg\/L/ }))
  return app
}

function renderExistingForm (overrides) {
  const detector = buildDetector(overrides)
  return renderApp({ route: 'DetectorForm', params: { detectorId: detector.id }, server: createFakeServer({ detectors: [detector] }) })
}

describe('adding a standalone detector', () => {
  it('saves normalized text and returns to where adding began', async () => {
    const app = await renderFilledForm({ Maker: ' Tanita ', Model: 'ＥＡ－１００' })

    await pressButton(app, 'Save detector')

    expect(app.server.detectors).toMatchObject([{ maker: 'Tanita', model: 'EA-100', serial: '', kind: 'standalone', unit: 'mg_l_breath' }])
    expect(getRouteNames(app)).toEqual(['Tabs'])
  })

  it('requires a maker, a model and an explicit unit', async () => {
    const app = await renderNewForm()

    await pressButton(app, 'Save detector')

    expect(screen.getAllByText(/^(Enter|Choose) the/)).toHaveLength(3)
    expect(app.server.detectors).toEqual([])
  })

  it('names the length limit', async () => {
    await pressButton(await renderFilledForm({ 'Serial number': 'A'.repeat(101) }), 'Save detector')

    expect(screen.getByText('Use at most 100 characters.')).toBeOnTheScreen()
  })

  it('shows the server’s refusal at its field', async () => {
    const app = await renderFilledForm()
    app.server.failNextRequest('createDetector', new ApiError({ status: 422, code: 'invalid', message: 'Invalid.', fields: { model: 'Use one line.' } }))

    await pressButton(app, 'Save detector')

    expect(screen.getByLabelText('Model')).toHaveProp('accessibilityHint', 'Use one line.')
  })

  it('keeps the input when saving fails offline', async () => {
    const app = await renderFilledForm()
    app.server.isReachable = false

    await pressButton(app, 'Save detector')

    expect(screen.getByText('Not saved')).toBeOnTheScreen()
    expect(screen.getByLabelText('Maker')).toHaveDisplayValue('Tanita')
  })

  it.each([
    ['Keep editing', ['Tabs', 'AddDetector', 'DetectorForm']],
    ['Discard', ['Tabs', 'AddDetector']]
  ])('asks before losing typed text, and obeys "%s"', async (answer, expectedRouteNames) => {
    const app = await renderFilledForm()

    await pressButton(app, 'Back')
    await pressButton(app, answer)

    expect(getRouteNames(app)).toEqual(expectedRouteNames)
  })

  it('leaves an untouched form without asking', async () => {
    const app = await renderNewForm()

    await pressButton(app, 'Back')

    expect(getRouteNames(app)).toEqual(['Tabs', 'AddDetector'])
  })
})

describe('an existing detector', () => {
  it('keeps its Bluetooth identifiers through an edit', async () => {
    const identifiers = { kind: 'ble', ble_adapter_id: 'titan', ble_device_id: 'C4:7F:51:00:00:09' }
    const app = await renderExistingForm(identifiers)

    await app.user.paste(screen.getByLabelText('Model'), 'Deimos')
    await pressButton(app, 'Save detector')

    expect(app.server.detectors).toMatchObject([{ model: 'Deimos', ...identifiers }])
  })

  it('is deleted only after confirmation', async () => {
    const app = await renderExistingForm()

    await pressButton(app, 'Delete detector')
    expect(app.server.detectors).toHaveLength(1)
    await pressButton(app, 'Delete')

    expect(app.server.detectors).toEqual([])
    expect(getRouteNames(app)).toEqual(['Tabs'])
  })

  it('reports a failed deletion', async () => {
    const app = await renderExistingForm()
    app.server.isReachable = false

    await pressButton(app, 'Delete detector')
    await pressButton(app, 'Delete')

    expect(screen.getByText('Not deleted')).toBeOnTheScreen()
  })

  it('cannot be edited or deleted when it belongs to the company', async () => {
    await renderExistingForm({ owner: null })

    expect(screen.getByRole('heading', { name: 'Company detector' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /Save|Delete/ })).toBeNull()
  })

  it('can be paired on this phone when it belongs to the company', async () => {
    const app = await renderExistingForm({ owner: null, kind: 'ble' })

    await pressButton(app, 'Pair on this phone')

    expect(app.navigation.getCurrentRoute()).toMatchObject({ name: 'PairDetector', params: { detectorId: app.server.detectors[0].id } })
  })
})
